import { useWindowDimensions } from 'react-native';
import { clamp } from 'remeda';

import { MAX_FONT_SCALE } from './theme/typography';

/** Returns the factor by which a box must grow with its text. The system's own factor exceeds 3. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, { min: 1, max: MAX_FONT_SCALE });
}
