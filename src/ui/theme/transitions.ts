import { FadeIn, FadeOut } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from './metrics';

/** Props of an Animated.View. Reanimated skips both under the reduce-motion setting. */
export const FADE_TRANSITIONS = {
  entering: FadeIn.duration(ANIMATION_DURATION_MS),
  exiting: FadeOut.duration(ANIMATION_DURATION_MS),
};
