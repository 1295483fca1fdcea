import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './interactions';

/** Drags the SwipeArea with `testID` and releases it. A negative `translationX` is to the left. */
export function swipeHorizontally(testID: string, translationX: number) {
  return flushUpdates(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(testID), [
      { state: State.BEGAN, translationX: 0, velocityX: 0 },
      { state: State.ACTIVE, translationX, velocityX: 0 },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}
