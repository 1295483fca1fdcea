import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from 'remeda';

import type { DayDimensions } from '../../domain/day-layout/calculateDayLayout';
import { SPACING } from '../../ui/theme/metrics';
import { MAX_FONT_SCALE } from '../../ui/theme/typography';

/** The margins of the chair columns. The hour labels are in the left one. */
export const GRID_INSETS = { left: 58, right: SPACING.lg };

export const TIME_LABEL_HEIGHT = 20;

/** Half of the space between two blocks. */
export const BLOCK_INSET = 1.5;

/** The factor by which the user's text size enlarges the grid. */
export function useGridScale(): number {
  return clamp(useWindowDimensions().fontScale, { min: 1, max: MAX_FONT_SCALE });
}

export function useDayDimensions(): DayDimensions {
  const { width } = useWindowDimensions();
  const scale = useGridScale();
  return useMemo(
    () => ({
      gridWidth: width - GRID_INSETS.left - GRID_INSETS.right,
      pointsPerMinute: 1.6 * scale,
      minBlockHeight: 48 * scale,
      minColumnWidth: 100 * scale,
      minLaneWidth: 72 * scale,
    }),
    [width, scale],
  );
}
