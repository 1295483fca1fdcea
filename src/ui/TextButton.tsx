import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_TARGET } from './theme/metrics';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A link at the end of a heading, such as "See all". */
export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Text variant="secondary" weight="semibold" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
