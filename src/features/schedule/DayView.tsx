import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChairHeader } from './ChairHeader';
import { ClosedDayState } from './ClosedDayState';
import { useDayDimensions } from './dayDimensions';
import { DayGrid } from './DayGrid';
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

/** The height of the grid that stays visible above the current time. */
const FOCUS_MARGIN = 170;

interface DayViewProps {
  date: LocalDate;
  /** The grid scrolls back to the current time, or to the start of the day, when this changes. */
  jumpCount: number;
  onSelectDate: (date: LocalDate) => void;
}

export function DayView({ date, jumpCount, onSelectDate }: DayViewProps): ReactNode {
  const records = useRecords();
  const now = useCurrentTime();
  const dimensions = useDayDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  // A native scroll view clamps scrollTo to its size, which is 0 before its first layout.
  const [isMeasured, setIsMeasured] = useState(false);

  const isLoaded = hasLoadedDate(records, date, getDatePart(now));
  const layout = useMemo(
    () => (isLoaded ? calculateDayLayout(getDaySchedule(records, date, now), dimensions) : null),
    [isLoaded, records, date, now, dimensions],
  );
  const pages = layout?.pages ?? [];
  const pageIndex = Math.min(selectedPageIndex, pages.length - 1);

  const scrollToFocus = useEffectEvent(() => {
    const y = Math.max(0, (layout?.focusTop ?? 0) - FOCUS_MARGIN);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  });
  useEffect(() => scrollToFocus(), [jumpCount, isMeasured, isLoaded]);

  return (
    <>
      <ChairHeader pages={pages} pageIndex={pageIndex} onSelectPage={setSelectedPageIndex} />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        onLayout={() => setIsMeasured(true)}
      >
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
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  swipeArea: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
