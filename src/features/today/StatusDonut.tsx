import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { STATUS_TONES } from '../../components/StatusBadge';
import type { StatusCounts } from '../../domain/appointments/visitMetrics';
import { APPOINTMENT_STATUSES } from '../../domain/schemas/appointment';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

const OUTER_RADIUS = 64;
const INNER_RADIUS = 46;

interface StatusDonutProps {
  /** At least one count must be positive: the library draws a full ring for all zeros. */
  statusCounts: StatusCounts;
  totalText: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** The button covers the chart, whose own touch handler has no role or label. */
export function StatusDonut({
  statusCounts,
  totalText,
  accessibilityLabel,
  onPress,
}: StatusDonutProps): ReactNode {
  const { colors, tones } = useTheme();
  const slices = APPOINTMENT_STATUSES.filter((status) => statusCounts[status] > 0).map(
    (status) => ({ value: statusCounts[status], color: tones[STATUS_TONES[status]].chart }),
  );

  return (
    <View>
      <View aria-hidden>
        <PieChart
          donut
          data={slices}
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={1}
        />
      </View>
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.center}>
        <Text variant="title" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {totalText}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          booked
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
