import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRecords } from '../../data/hooks';
import { hasLoadedDate } from '../../data/queries/dayLoadQueries';
import { getDaySchedule } from '../../data/queries/dayScheduleQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { calculateDayLayout } from '../../domain/day-layout/calculateDayLayout';
import { addDays, getDatePart, type LocalDate } from '../../domain/localDate';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/FloatingAddButton';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { SwipeArea } from '../../ui/SwipeArea';

import { ChairHeader } from './ChairHeader';
import { ClosedDayState } from './ClosedDayState';
import { useDayDimensions } from './dayDimensions';
import { DayGrid } from './DayGrid';
import { DayScrollView } from './DayScrollView';

/** The height of the grid that stays visible above the current time. */
const FOCUS_MARGIN = 170;

interface DayViewProps {
  date: LocalDate;
  /** The grid scrolls back to the current time, or to the start of the day, when this changes. */
  jumpCount: number;
  /** Must keep `jumpCount`, so that a swipe shows the same hours of another day. */
  onSelectDate: (date: LocalDate) => void;
}

export function DayView({ date, jumpCount, onSelectDate }: DayViewProps): ReactNode {
  const records = useRecords();
  const now = useCurrentTime();
  const dimensions = useDayDimensions();
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);

  const isLoaded = hasLoadedDate(records, date, getDatePart(now));
  const layout = useMemo(
    () => (isLoaded ? calculateDayLayout(getDaySchedule(records, date, now), dimensions) : null),
    [isLoaded, records, date, now, dimensions],
  );
  const pages = layout?.pages ?? [];
  const pageIndex = Math.min(selectedPageIndex, pages.length - 1);
  const focusOffset = Math.max(0, (layout?.focusTop ?? 0) - FOCUS_MARGIN);

  return (
    <>
      <ChairHeader pages={pages} pageIndex={pageIndex} onSelectPage={setSelectedPageIndex} />
      <DayScrollView key={`${jumpCount}/${isLoaded}`} initialOffset={focusOffset}>
        <SwipeArea
          testID="day-view"
          onSwipe={(direction) => onSelectDate(addDays(date, direction))}
          style={styles.swipeArea}
        >
          {layout && <DayGrid layout={layout} columns={pages[pageIndex] ?? []} />}
          {!layout && isLoaded && <ClosedDayState date={date} onSelectDate={onSelectDate} />}
          {!isLoaded && (
            <Toolbar>
              <SkeletonRows rowCount={6} />
            </Toolbar>
          )}
        </SwipeArea>
      </DayScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  swipeArea: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
