import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { range } from 'remeda';

import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { useTheme } from '../../ui/theme/useTheme';

const PLOT_HEIGHT = 84;
// The library draws its top rule this far below its top edge.
const PLOT_INSET = 10;
const SECTION_COUNT = 2;
const BAR_WIDTH_FRACTION = 0.68;
const X_LABEL_WIDTH = 56;

interface VisitBarsProps {
  /** The last bar is highlighted. At least one value must be positive. */
  bars: readonly { value: number; label: string | null }[];
}

/**
 * Decorative: its parent handles touches and has the text summary. The axis labels are drawn here,
 * because the library clips each to the width of its bar.
 */
export function VisitBars({ bars }: VisitBarsProps): ReactNode {
  const { colors, tones } = useTheme();
  const { formatNumber } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);
  // The first and the last bar touch the edges of the plot.
  const barInterval = plotWidth / (bars.length - 1 + BAR_WIDTH_FRACTION);
  const barWidth = barInterval * BAR_WIDTH_FRACTION;
  const stepValue = Math.ceil(Math.max(...bars.map(({ value }) => value)) / SECTION_COUNT);

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.yAxis}>
        {range(0, SECTION_COUNT + 1).map((index) => (
          <AxisLabel key={index}>{formatNumber(index * stepValue)}</AxisLabel>
        ))}
      </View>
      <View
        testID="visit-bars"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {plotWidth > 0 && (
          <BarChart
            data={bars.map(({ value }, index) => ({
              value,
              frontColor: index === bars.length - 1 ? colors.text : tones.teal.chart,
            }))}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxValue={stepValue * SECTION_COUNT}
            noOfSections={SECTION_COUNT}
            barWidth={barWidth}
            spacing={barInterval - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={PLOT_INSET}
            hideYAxisText
            disablePress
            disableScroll
          />
        )}
        {bars.map(
          ({ label }, index) =>
            label !== null && (
              <AxisLabel
                key={index}
                style={[styles.xLabel, { left: index * barInterval + barWidth / 2 }]}
              >
                {label}
              </AxisLabel>
            ),
        )}
      </View>
    </View>
  );
}

function AxisLabel(props: Pick<TextProps, 'children' | 'style'>): ReactNode {
  return (
    <Text
      {...props}
      variant="caption"
      color="textMuted"
      isTabular
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.sm, pointerEvents: 'none' },
  yAxis: {
    height: PLOT_HEIGHT + 2 * PLOT_INSET,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xxs,
  },
  plot: { flex: 1, height: PLOT_HEIGHT + PLOT_INSET + SPACING.xxl },
  xLabel: {
    position: 'absolute',
    bottom: 0,
    width: X_LABEL_WIDTH,
    marginLeft: -X_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
