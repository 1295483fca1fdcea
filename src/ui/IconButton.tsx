import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { useButtonColors, type ButtonVariant } from './theme/buttonColors';
import { MIN_TOUCH_TARGET, RADII } from './theme/metrics';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  iconSize,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const { backgroundColor, contentColorName } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      isRepeatable
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      <Icon icon={icon} size={iconSize} color={contentColorName} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
