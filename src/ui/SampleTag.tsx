import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

export function SampleTag({ isOnHero }: { isOnHero?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isOnHero && styles.onHero]}>
      <Text variant="caption" color={isOnHero ? 'onHeroMuted' : 'textMuted'} style={styles.label}>
        Sample
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  tag: { paddingHorizontal: SPACING.xs, borderRadius: 5, backgroundColor: tones.gray.soft },
  onHero: { backgroundColor: colors.heroMuted },
  label: { fontSize: 10 },
}));
