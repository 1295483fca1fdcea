import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DayDimensions } from '../../domain/day-layout/calculateDayLayout';
import { SPACING } from '../../ui/theme/metrics';
import { useFontScale } from '../../ui/useFontScale';

/** The margins of the chair columns. The hour labels are in the left one. */
export const GRID_INSETS = { left: 58, right: SPACING.lg };

export const TIME_LABEL_HEIGHT = 20;

/** Half of the space between two blocks. */
export const BLOCK_INSET = 1.5;

export function useDayDimensions(): DayDimensions {
  const { width } = useWindowDimensions();
  const scale = useFontScale();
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
