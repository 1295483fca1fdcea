import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

export function EstimatorNotice(): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.notice}>
      <Icon icon={Info} size={16} />
      <Text
        variant={isNarrow ? 'caption' : 'secondary'}
        color="textMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        Administrative planning aid, not a diagnosis
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: -SPACING.xxs,
  },
  text: { flexShrink: 1 },
});
