import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from './theme/colors';
import { RADII, SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface BarSegment {
  /** Null is an unfilled segment. */
  tone: ToneName | null;
  /** The relative width. A segment of weight 0 is omitted. */
  weight: number;
}

// Above this count the steps are too narrow to tell apart, and each tone is drawn as one segment.
const MAX_STEP_COUNT = 16;

/** Splits each segment, whose weight is a count, into that many segments of equal width. */
export function splitIntoSteps(segments: readonly BarSegment[]): readonly BarSegment[] {
  const steps = segments.flatMap(({ tone, weight }) =>
    Array.from({ length: weight }, () => ({ tone, weight: 1 })),
  );
  return steps.length > MAX_STEP_COUNT ? segments : steps;
}

interface SegmentedBarProps {
  segments: readonly BarSegment[];
  isOnHero?: boolean;
}

/** A decorative bar of parts. The text beside it must state the same values. */
export function SegmentedBar({ segments, isOnHero }: SegmentedBarProps): ReactNode {
  const { colors, tones } = useTheme();
  const trackColor = isOnHero ? colors.heroMuted : colors.border;
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ weight }) => weight > 0)
        .map(({ tone, weight }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { flexGrow: weight, backgroundColor: tone ? tones[tone].chart : trackColor },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { minWidth: 6, height: 6, borderRadius: RADII.full },
});
