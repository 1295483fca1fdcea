import { useId, useRef } from 'react';
import type { PressableProps } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from './theme/metrics';

const DOUBLE_TAP_DISTANCE = 16;

interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
  timeMs: number;
}

// All controls share it, because the first tap can move another control under the finger.
let previousTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return distance < DOUBLE_TAP_DISTANCE && second.timeMs - first.timeMs < DOUBLE_TAP_INTERVAL_MS;
}

/** Returns handlers that call `onPress`, except for the second tap of a double tap. */
export function useDoubleTapGuard(
  onPress: () => void,
  isRepeatable = false,
): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const controlId = useId();
  // Stays null if a screen reader activates the control.
  const tapRef = useRef<Tap>(null);

  return {
    onPressIn: ({ nativeEvent: { pageX, pageY, timestamp } }) => {
      tapRef.current = { controlId, pageX, pageY, timeMs: timestamp };
    },
    onPress: () => {
      const tap = tapRef.current;
      tapRef.current = null;
      const isAllowedRepeat = isRepeatable && previousTap?.controlId === controlId;
      if (tap && previousTap && !isAllowedRepeat && isDoubleTap(previousTap, tap)) return;
      previousTap = tap;
      onPress();
    },
  };
}
