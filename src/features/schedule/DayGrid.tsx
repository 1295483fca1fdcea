import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { sumBy } from 'remeda';

import type { DayColumn, DayLayout } from '../../domain/day-layout/calculateDayLayout';
import type { LocalTime } from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';

import { ChairColumn } from './ChairColumn';
import { CurrentTimeLine } from './CurrentTimeLine';
import { BLOCK_INSET, GRID_INSETS, TIME_LABEL_HEIGHT, useDayDimensions } from './dayDimensions';

interface DayGridProps {
  layout: DayLayout;
  /** One of `layout.pages`. */
  columns: readonly DayColumn[];
}

export function DayGrid({ layout, columns }: DayGridProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { height, hourMarks, closedBands, nowTop } = layout;
  const widthRatio = useDayDimensions().gridWidth / sumBy(columns, ({ minWidth }) => minWidth);
  const formatHour = (time: LocalTime): string => formatTime(time).replace(':00 ', ' ');
  const isCoveredByNow = (top: number): boolean =>
    nowTop !== null && Math.abs(top - nowTop) < TIME_LABEL_HEIGHT;

  return (
    <View style={[styles.grid, { height }]}>
      {hourMarks.map(({ time, top }) => (
        <View key={top} aria-hidden style={[styles.hourMark, { top }]}>
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.hourLabel}
          >
            {!isCoveredByNow(top) && formatHour(time)}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
      {closedBands.map(({ kind, labelExtent, ...extent }) => (
        <Fragment key={extent.top}>
          <View style={[styles.bandFrame, extent]}>
            <View style={styles.band} />
          </View>
          {labelExtent && labelExtent.height >= TIME_LABEL_HEIGHT && (
            <View style={[styles.bandFrame, styles.bandLabel, labelExtent]}>
              <Text variant="caption" color="textMuted">
                {kind}
              </Text>
            </View>
          )}
        </Fragment>
      ))}
      <View style={styles.columns}>
        {columns.map((column, columnIndex) => (
          <ChairColumn key={columnIndex} column={column} width={column.minWidth * widthRatio} />
        ))}
      </View>
      {nowTop !== null && <CurrentTimeLine top={nowTop} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { marginTop: TIME_LABEL_HEIGHT / 2 },
  hourMark: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TIME_LABEL_HEIGHT,
    marginTop: -TIME_LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  hourLabel: { width: GRID_INSETS.left - SPACING.sm, textAlign: 'right' },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  bandFrame: { position: 'absolute', ...GRID_INSETS, padding: BLOCK_INSET },
  band: { flex: 1, borderRadius: RADII.small, backgroundColor: colors.surfaceMuted },
  bandLabel: { alignItems: 'center', justifyContent: 'center' },
  columns: { position: 'absolute', ...GRID_INSETS, top: 0, bottom: 0, flexDirection: 'row' },
}));
