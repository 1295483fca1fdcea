import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

export function SampleTag(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text variant="caption" tone="gray" style={styles.label}>
        Sample
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  tag: { paddingHorizontal: SPACING.xs, borderRadius: 5, backgroundColor: tones.gray.soft },
  label: { fontSize: 10 },
}));
