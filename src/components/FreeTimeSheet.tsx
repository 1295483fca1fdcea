import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CustomTimeSheet } from './CustomTimeSheet';
import { FreeTimeGrid } from './FreeTimeGrid';
import { NoFreeTimesCard } from './NoFreeTimesCard';
import { WeekNavigationBar } from './WeekNavigationBar';
import { WeekStrip } from './WeekStrip';
import { useRecords } from '../data/hooks';
import { listFreeTimes } from '../data/queries/freeTimeQueries';
import { useCurrentTime } from '../device/CurrentTimeProvider';
import type { FreeTimeCriteria } from '../domain/findFreeTimes';
import { formatDuration } from '../domain/format/timeFormatters';
import { getDatePart, getTimePart, joinDateTime, type LocalDateTime } from '../domain/localDate';
import { spreadFreeTimes } from '../domain/spreadFreeTimes';
import type { TimeSlot } from '../domain/timeSlot';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/sheet/Sheet';
import { SPACING } from '../ui/theme/metrics';

interface FreeTimeSheetProps {
  title: string;
  criteria: FreeTimeCriteria;
  /** The start that the choice replaces. The sheet opens on its day, and does not offer it. */
  currentStart: LocalDateTime;
  /** The owner unmounts the sheet when it has accepted the slot. */
  onSelect: (slot: TimeSlot) => void;
  onClose: () => void;
}

export function FreeTimeSheet({
  title,
  criteria,
  currentStart,
  onSelect,
  onClose,
}: FreeTimeSheetProps): ReactNode {
  const records = useRecords();
  const now = useCurrentTime();
  const [date, setDate] = useState(getDatePart(currentStart < now ? now : currentStart));
  const [isEnteringTime, setIsEnteringTime] = useState(false);
  const freeTimes = spreadFreeTimes(
    listFreeTimes(records, { ...criteria, startDate: date, dayCount: 1, now }),
  ).filter(({ start }) => start !== currentStart);
  const weekProps = { selectedDate: date, minimumDate: getDatePart(now), onSelectDate: setDate };

  return (
    <>
      <Sheet
        title={title}
        subtitle={`Free times for ${formatDuration(criteria.durationMinutes)}`}
        onClose={onClose}
        footer={
          <Button
            label="Choose another time"
            variant="secondary"
            onPress={() => setIsEnteringTime(true)}
          />
        }
      >
        <View>
          <WeekNavigationBar {...weekProps} />
          <WeekStrip {...weekProps} />
        </View>
        <View style={styles.times}>
          {freeTimes.length > 0 ? (
            <FreeTimeGrid freeTimes={freeTimes} onSelect={onSelect} />
          ) : (
            <NoFreeTimesCard date={date} criteria={criteria} onSelectDate={setDate} />
          )}
        </View>
      </Sheet>
      {isEnteringTime && (
        <CustomTimeSheet
          criteria={criteria}
          initialStart={joinDateTime(date, getTimePart(currentStart))}
          onSelect={onSelect}
          onClose={() => setIsEnteringTime(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The height of four rows of times keeps the week strip in one position for most days.
  times: { minHeight: 256, gap: SPACING.md },
});
