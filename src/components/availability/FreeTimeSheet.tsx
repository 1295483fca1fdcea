import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRecord, useRecords } from '../../data/hooks';
import { findFirstFreeTime, listFreeTimes } from '../../data/queries/freeTimeQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { getSearchStartDate, type FreeTimeCriteria } from '../../domain/availability/findFreeTimes';
import { spreadFreeTimes } from '../../domain/availability/spreadFreeTimes';
import type { TimeSlot } from '../../domain/availability/timeSlot';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { formatDuration } from '../../domain/format/timeFormatters';
import {
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../../domain/localDate';
import { joinDetails } from '../../domain/text';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/sheet/Sheet';
import { SPACING } from '../../ui/theme/metrics';

import { CustomTimeSheet } from './CustomTimeSheet';
import { FreeTimeGrid } from './FreeTimeGrid';
import { NoFreeTimesCard } from './NoFreeTimesCard';
import { WeekNavigationBar } from './WeekNavigationBar';
import { WeekStrip } from './WeekStrip';

/** Returns the height of the grid for a free day with the default opening hours. */
function estimateGridHeight(durationMinutes: number): number {
  return durationMinutes <= 30 ? 360 : 256;
}

interface FreeTimeSheetProps {
  title: string;
  criteria: FreeTimeCriteria;
  /** The start that the choice replaces. The sheet does not offer it. */
  currentStart: LocalDateTime;
  /** The sheet opens on the first day with a free time from this date, or from `currentStart`. */
  initialDate?: LocalDate;
  /** The owner unmounts the sheet when it has accepted the slot. */
  onSelect: (slot: TimeSlot) => void;
  onClose: () => void;
}

export function FreeTimeSheet({
  title,
  criteria,
  currentStart,
  initialDate = getDatePart(currentStart),
  onSelect,
  onClose,
}: FreeTimeSheetProps): ReactNode {
  const records = useRecords();
  const deskFile = useRecord('deskFiles', criteria.deskFileId);
  const now = useCurrentTime();
  const [date, setDate] = useState(() => {
    const startDate = getSearchStartDate(initialDate, now);
    const freeTime = findFirstFreeTime(records, { ...criteria, startDate, now });
    return freeTime ? getDatePart(freeTime.start) : startDate;
  });
  const [isEnteringTime, setIsEnteringTime] = useState(false);
  // The grid never shrinks, so that changing the day does not move the week strip.
  const [gridHeight, setGridHeight] = useState(estimateGridHeight(criteria.durationMinutes));
  const freeTimes = spreadFreeTimes(
    listFreeTimes(records, { ...criteria, startDate: date, dayCount: 1, now }),
  ).filter(({ start }) => start !== currentStart);
  const weekProps = { selectedDate: date, minimumDate: getDatePart(now), onSelectDate: setDate };

  return (
    <>
      <Sheet
        title={title}
        subtitle={joinDetails(
          deskFile && getDeskFileTitle(deskFile),
          `Free times for ${formatDuration(criteria.durationMinutes)}`,
        )}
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
        <View
          onLayout={({ nativeEvent }) => setGridHeight(nativeEvent.layout.height)}
          style={{ minHeight: gridHeight, gap: SPACING.md }}
        >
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
