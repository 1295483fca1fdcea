import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';

import { HeaderButton } from './HeaderButton';

interface StackHeaderProps {
  title: string;
  backControl?: 'back' | 'cancel';
  /** A HeaderButton or an IconButton. */
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({
  title,
  backControl = 'back',
  trailing,
}: StackHeaderProps): ReactNode {
  const { goBack } = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {backControl === 'cancel' ? (
          <HeaderButton label="Cancel" weight="regular" onPress={goBack} />
        ) : (
          <IconButton icon={ChevronLeft} iconSize={26} accessibilityLabel="Back" onPress={goBack} />
        )}
      </View>
      <Text
        role="heading"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: { flexGrow: 1, flexBasis: 88, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
