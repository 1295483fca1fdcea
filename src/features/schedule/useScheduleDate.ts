import { useCallback, useState } from 'react';

import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { LocalDate } from '../../domain/localDate';
import type { StackParamList } from '../../navigation/routes';

interface ScheduleDate {
  selectedDate: LocalDate;
  /** Increases with every jump, also to the date that is already selected. */
  jumpCount: number;
  jumpToDate: (date: LocalDate) => void;
  /** Selects the date that the user has scrolled or swiped to, without a jump. */
  selectDate: (date: LocalDate) => void;
}

/** Also jumps to the date of new route parameters, and to today when the day changes. */
export function useScheduleDate(params: StackParamList['Schedule']): ScheduleDate {
  const today = useCurrentDate();
  const [selectedDate, setSelectedDate] = useState(params?.date ?? today);
  const [jumpCount, setJumpCount] = useState(0);
  const [previousInputs, setPreviousInputs] = useState({ params, today });

  const jumpToDate = useCallback((date: LocalDate) => {
    setSelectedDate(date);
    setJumpCount((count) => count + 1);
  }, []);

  if (params !== previousInputs.params || today !== previousInputs.today) {
    setPreviousInputs({ params, today });
    jumpToDate(params === previousInputs.params ? today : (params?.date ?? today));
  }

  return { selectedDate, jumpCount, jumpToDate, selectDate: setSelectedDate };
}
