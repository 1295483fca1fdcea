import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLoaded, useRecordsSelector } from '../../data/hooks';
import { hasAppointments } from '../../data/queries/agendaQueries';
import { hasLoadedDate } from '../../data/queries/dayLoadQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { LocalDate } from '../../domain/localDate';
import { APPOINTMENT_STATUSES } from '../../domain/schemas/appointment';
import { Button } from '../../ui/Button';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { EmptyState } from '../../ui/EmptyState';
import { NoMatchState } from '../../ui/NoMatchState';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { SPACING } from '../../ui/theme/metrics';

import { AgendaList } from './AgendaList';

const STATUS_FILTERS = ['All', ...APPOINTMENT_STATUSES] as const;

interface AgendaViewProps {
  date: LocalDate;
  /** The list reopens at `date` when this changes. */
  jumpCount: number;
  onScrollToDate: (date: LocalDate) => void;
  onAddAppointment: () => void;
}

export function AgendaView({
  date,
  jumpCount,
  onScrollToDate,
  onAddAppointment,
}: AgendaViewProps): ReactNode {
  const today = useCurrentDate();
  const [filter, setFilter] = useState<(typeof STATUS_FILTERS)[number]>('All');
  const status = filter === 'All' ? undefined : filter;
  const hasLoadedHistory = useHasLoaded('history');
  const isDateLoaded = useRecordsSelector((records) => hasLoadedDate(records, date, today));
  const isEmpty = useRecordsSelector((records) => hasLoadedHistory && !hasAppointments(records));
  const hasNoMatch = useRecordsSelector(
    (records) => hasLoadedHistory && !hasAppointments(records, status),
  );

  if (isEmpty) {
    return (
      <ScrollContent hasFloatingButton>
        <EmptyState
          icon={CalendarPlus}
          title="No appointments yet"
          message="Booked visits appear here, day by day."
        >
          <Button label="Add appointment" icon={Plus} onPress={onAddAppointment} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <ChoiceChips options={STATUS_FILTERS} value={filter} onChange={setFilter} />
      </View>
      {isDateLoaded && !hasNoMatch ? (
        <AgendaList
          key={`${jumpCount}/${filter}`}
          initialDate={date}
          status={status}
          onScrollToDate={onScrollToDate}
        />
      ) : (
        <ScrollContent hasFloatingButton>
          {hasNoMatch ? (
            <NoMatchState filterLabel={filter} onClear={() => setFilter('All')} />
          ) : (
            <SkeletonRows rowCount={6} />
          )}
        </ScrollContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
