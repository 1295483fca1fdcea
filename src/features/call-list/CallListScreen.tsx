import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { fromKeys } from 'remeda';

import { RescheduleSheet } from '../../components/appointments/RescheduleSheet';
import { useAppointmentStatusChange } from '../../components/appointments/useAppointmentStatusChange';
import { useWaitlistSheet } from '../../components/appointments/useWaitlistSheet';
import { useRecords } from '../../data/hooks';
import { countCalls } from '../../data/queries/callListQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { CALL_REASONS, type Call } from '../../domain/calls/call';
import { buildRebookingPrefill } from '../../domain/calls/rebooking';
import type { Appointment } from '../../domain/schemas/appointment';
import type { ScreenProps } from '../../navigation/routes';
import { CardSegment } from '../../ui/CardSegment';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { useFormatters } from '../../ui/FormattersContext';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme/metrics';
import { VirtualList } from '../../ui/VirtualList';

import type { CallListItem } from './callListItems';
import { CallOptionsSheet } from './CallOptionsSheet';
import { CallRow } from './CallRow';
import { ConfirmationDayHeader } from './ConfirmationDayHeader';
import { NoCallsState } from './NoCallsState';
import { useCallListItems } from './useCallListItems';

export function CallListScreen({ navigation }: ScreenProps<'CallList'>): ReactNode {
  const records = useRecords();
  const now = useCurrentTime();
  const { formatNumber } = useFormatters();
  const changeStatus = useAppointmentStatusChange();
  const { waitlistSheet, openWaitlistSheet } = useWaitlistSheet();
  const [selectedCall, setSelectedCall] = useState<Call | null>(null);
  const [movingAppointment, setMovingAppointment] = useState<Appointment | null>(null);

  const callCounts = useMemo(
    () => fromKeys(CALL_REASONS, (option) => countCalls(records, option, now)),
    [records, now],
  );
  const [reason, setReason] = useState(
    () => CALL_REASONS.find((option) => callCounts[option] > 0) ?? 'Confirm',
  );
  const items = useCallListItems(reason);

  const runMainAction = useCallback(
    (call: Call) => {
      switch (call.reason) {
        case 'Confirm':
          return changeStatus(call.appointment, 'Confirmed');
        case 'Recall':
          return navigation.navigate('AppointmentEditor', {
            deskFileId: call.deskFile.id,
            title: 'Recall visit',
          });
        case 'Rebook':
          return navigation.navigate('AppointmentEditor', buildRebookingPrefill(call.appointment));
        case 'Wants earlier':
          return setMovingAppointment(call.appointment);
      }
    },
    [changeStatus, navigation],
  );

  async function cancelVisit(appointment: Appointment): Promise<void> {
    if (await changeStatus(appointment, 'Cancelled')) openWaitlistSheet(appointment);
  }

  function renderItem({ item }: { item: CallListItem }): ReactElement {
    switch (item.kind) {
      case 'header':
        return (
          <View style={{ paddingTop: SPACING.sm }}>
            <SectionHeader title={item.title} trailing={item.detail} />
          </View>
        );
      case 'dayHeader':
        return <ConfirmationDayHeader {...item.progress} />;
      case 'row':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <CallRow {...item.call} onPress={setSelectedCall} onMainAction={runMainAction} />
          </CardSegment>
        );
    }
  }

  return (
    <Screen>
      <StackHeader title="Call list" />
      <Toolbar>
        <ChoiceChips
          options={CALL_REASONS}
          value={reason}
          getLabel={(option) => `${option} ${formatNumber(callCounts[option])}`}
          onChange={setReason}
        />
      </Toolbar>
      <VirtualList
        data={items}
        scrollResetKey={reason}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListEmptyComponent={<NoCallsState reason={reason} />}
      />
      {selectedCall && (
        <CallOptionsSheet
          call={selectedCall}
          onReschedule={setMovingAppointment}
          onCancelVisit={cancelVisit}
          onClose={() => setSelectedCall(null)}
        />
      )}
      {movingAppointment && (
        <RescheduleSheet
          appointment={movingAppointment}
          onClose={() => setMovingAppointment(null)}
        />
      )}
      {waitlistSheet}
    </Screen>
  );
}
