import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import {
  getDatePart,
  MILLISECONDS_PER_MINUTE,
  toLocalTimestamp,
  truncateToMinute,
  type LocalDate,
  type LocalDateTime,
} from '../domain/localDate';

import { useDevice } from './DeviceContext';

const CurrentTimeContext = createContext<LocalDateTime>('');
const CurrentDateContext = createContext<LocalDate>('');

/** Reads the clock at the start of each minute, and whenever the app returns to the foreground. */
export function CurrentTimeProvider({ children }: PropsWithChildren): ReactNode {
  const { getCurrentTime } = useDevice();
  const [instant, setInstant] = useState(getCurrentTime);

  useEffect(() => {
    const updateInstant = (): void => setInstant(getCurrentTime());
    const elapsedMilliseconds = instant.getTime() % MILLISECONDS_PER_MINUTE;
    const timeoutId = setTimeout(updateInstant, MILLISECONDS_PER_MINUTE - elapsedMilliseconds);
    const subscription = AppState.addEventListener('change', updateInstant);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [getCurrentTime, instant]);

  const currentTime = truncateToMinute(toLocalTimestamp(instant));
  return (
    <CurrentDateContext value={getDatePart(currentTime)}>
      <CurrentTimeContext value={currentTime}>{children}</CurrentTimeContext>
    </CurrentDateContext>
  );
}

/** Re-renders every minute. */
export function useCurrentTime(): LocalDateTime {
  return use(CurrentTimeContext);
}

/** Re-renders at midnight. */
export function useCurrentDate(): LocalDate {
  return use(CurrentDateContext);
}
