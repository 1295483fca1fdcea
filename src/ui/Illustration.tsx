import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { ToneName } from './theme/colors';
import { RADII, SHADOWS, SPACING } from './theme/metrics';
import { createStylesHook, useTheme } from './theme/useTheme';

const CARD_POSITIONS = [
  { left: 0, top: 22 },
  { left: 24, top: 66 },
];

/** Two record cards on a disc, with `icon` in a badge. */
export function Illustration({ icon, tone }: { icon: LucideIcon; tone: ToneName }): ReactNode {
  const styles = useStyles();
  const { soft, text } = useTheme().tones[tone];
  return (
    <View aria-hidden style={styles.canvas}>
      <View style={[styles.disc, { backgroundColor: soft }]} />
      {CARD_POSITIONS.map((position) => (
        <View key={position.top} style={[styles.card, position]}>
          <View style={[styles.dot, { backgroundColor: soft }]} />
          <View style={styles.line} />
        </View>
      ))}
      <View style={[styles.badge, { backgroundColor: text }]}>
        <Icon icon={icon} size={22} color="surface" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  canvas: { width: 170, height: 124 },
  disc: { position: 'absolute', left: 23, width: 124, height: 124, borderRadius: RADII.full },
  card: {
    position: 'absolute',
    width: 146,
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: RADII.small,
    backgroundColor: isDark ? colors.border : colors.surface,
    boxShadow: SHADOWS.raised,
  },
  dot: { width: 16, height: 16, borderRadius: RADII.full },
  line: {
    width: 70,
    height: 8,
    borderRadius: RADII.full,
    backgroundColor: isDark ? colors.surface : colors.surfaceMuted,
  },
  badge: {
    position: 'absolute',
    right: 8,
    top: 2,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
}));
