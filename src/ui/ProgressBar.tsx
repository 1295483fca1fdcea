import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'remeda';

import { RADII } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  isOnHero?: boolean;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  isOnHero,
}: ProgressBarProps): ReactNode {
  const { colors, tones } = useTheme();
  const percent = Math.round(clamp(fraction, { min: 0, max: 1 }) * 100);
  const trackColor = isOnHero ? colors.heroMuted : colors.border;
  const fillColor = isOnHero ? colors.heroAccent : tones.teal.chart;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.full } });
