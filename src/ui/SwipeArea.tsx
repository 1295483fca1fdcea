import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from './theme/metrics';

// A native scroll view takes a drag after 8 to 10 vertical points, so a larger distance loses
// diagonal swipes.
const ACTIVATION_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 56;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DRAG_RESISTANCE = 0.4;
const SLIDE_IN_DISTANCE = 48;

/** 1 is the next page, after a swipe to the left. */
export type SwipeDirection = 1 | -1;

interface SwipeAreaProps extends PropsWithChildren {
  testID: string;
  style?: StyleProp<ViewStyle>;
  onSwipe: (direction: SwipeDirection) => void;
}

/** Follows a horizontal drag and reports a swipe. A vertical drag is left to scroll views. */
export function SwipeArea({ testID, style, onSwipe, children }: SwipeAreaProps): ReactNode {
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  const panGesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedDistance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedDistance) >= MIN_SWIPE_DISTANCE) {
        const direction = projectedDistance < 0 ? 1 : -1;
        scheduleOnRN(onSwipe, direction);
        translateX.set(direction * SLIDE_IN_DISTANCE);
      }
      translateX.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
