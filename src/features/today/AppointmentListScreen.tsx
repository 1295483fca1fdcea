import { useMemo, type ReactNode } from 'react';

import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { useRecord, useRecords } from '../../data/hooks';
import { getDeskFileLinks } from '../../data/queries/deskFileLinks';
import { listRangeAppointments } from '../../data/queries/todayMetrics';
import { getDayOverview } from '../../data/queries/todayQueries';
import { useCurrentDate, useCurrentTime } from '../../device/CurrentTimeProvider';
import type { VisitFilter } from '../../domain/appointments/visitMetrics';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { ScreenProps } from '../../navigation/routes';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';

import { AppointmentListLayout } from './AppointmentListLayout';
import { OpenVisitRow } from './OpenVisitRow';
import { useCheckOutSheet } from './useCheckOutSheet';

const GROUP_TEXTS = {
  checkedIn: {
    title: 'Checked in',
    heading: 'In the practice',
    emptyMessage: 'Nobody is checked in right now.',
  },
  current: {
    title: 'Right now',
    heading: 'Here or expected',
    emptyMessage: 'Nobody is checked in or late.',
  },
  unresolved: {
    title: 'Still open',
    heading: 'Past visits',
    emptyMessage: 'Every past visit has been closed.',
  },
};

export function AppointmentListScreen({
  route: { params },
}: ScreenProps<'AppointmentList'>): ReactNode {
  if ('deskFileId' in params) return <DeskFileAppointmentList {...params} />;
  if ('group' in params) return <OpenVisitList {...params} />;
  return <RangeAppointmentList {...params} />;
}

function DeskFileAppointmentList({ deskFileId }: { deskFileId: string }): ReactNode {
  const { openAppointment } = useRecordNavigation();
  const records = useRecords();
  const deskFile = useRecord('deskFiles', deskFileId);
  const links = useMemo(() => getDeskFileLinks(records, deskFileId), [records, deskFileId]);
  if (!deskFile) return <DeletedRecordScreen recordKind="desk file" />;

  return (
    <AppointmentListLayout
      title="Appointments"
      heading={getDeskFileTitle(deskFile)}
      emptyMessage="Nothing has been booked on this desk file."
      appointments={links.appointments}
      requiredStage="history"
      deskFileId={deskFileId}
      renderRow={(visit) => (
        <AppointmentRow
          appointment={visit}
          isDateVisible
          isDeskFileHidden
          onPress={openAppointment}
        />
      )}
    />
  );
}

function OpenVisitList({ group }: { group: keyof typeof GROUP_TEXTS }): ReactNode {
  const { checkOutSheet, openCheckOutSheet } = useCheckOutSheet();
  const records = useRecords();
  const now = useCurrentTime();
  const overview = useMemo(() => getDayOverview(records, now), [records, now]);

  return (
    <>
      <AppointmentListLayout
        {...GROUP_TEXTS[group]}
        countNoun="visit"
        appointments={overview[group]}
        requiredStage="schedule"
        renderRow={(visit) => <OpenVisitRow appointment={visit} onCheckOut={openCheckOutSheet} />}
      />
      {checkOutSheet}
    </>
  );
}

function RangeAppointmentList({
  dayCount,
  filter,
}: {
  dayCount: number;
  filter: VisitFilter;
}): ReactNode {
  const { openAppointment } = useRecordNavigation();
  const records = useRecords();
  const today = useCurrentDate();
  const isSingleDay = dayCount === 1;
  const appointments = useMemo(
    () => listRangeAppointments(records, { today, dayCount, filter }),
    [records, today, dayCount, filter],
  );

  return (
    <AppointmentListLayout
      title={filter === 'All' ? 'Appointments' : filter}
      heading={isSingleDay ? 'Today' : `Last ${dayCount} days`}
      countNoun={filter === 'Visits' ? 'visit' : 'appointment'}
      emptyMessage={
        isSingleDay
          ? 'Nothing is booked for today.'
          : `There were none in the last ${dayCount} days.`
      }
      appointments={appointments}
      requiredStage={isSingleDay ? 'schedule' : 'history'}
      renderRow={(visit) => (
        <AppointmentRow
          appointment={visit}
          isDateVisible={!isSingleDay}
          onPress={openAppointment}
        />
      )}
    />
  );
}
