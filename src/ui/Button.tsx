import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useButtonColors, type ButtonVariant } from './theme/buttonColors';
import { getHitSlop, RADII, SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

const COMPACT_HEIGHT = 40;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { backgroundColor, contentColorName, contentColor } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? getHitSlop(COMPACT_HEIGHT) : 0}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={contentColor} />}
      {!isBusy && icon && <Icon icon={icon} size={isCompact ? 17 : 20} color={contentColorName} />}
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={contentColorName}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
});
