import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { ToneName } from './theme/colors';
import { RADII, SPACING } from './theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from './theme/typography';
import { useTheme } from './theme/useTheme';

export function Badge({ label, tone }: { label: string; tone: ToneName }): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
      <Text
        variant="caption"
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.full },
});
