import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { MIN_TOUCH_TARGET, SPACING } from '../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { Touchable } from '../Touchable';

interface HeaderButtonProps {
  label: string;
  weight?: 'regular' | 'semibold';
  onPress: () => void;
}

export function HeaderButton({
  label,
  weight = 'semibold',
  onPress,
}: HeaderButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text weight={weight} color="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
