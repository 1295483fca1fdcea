import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { getHitSlop, MIN_TOUCH_TARGET, RADII } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;

export interface ChipProps {
  /** An icon-only chip omits it, and sets `accessibilityLabel`. */
  label?: string;
  icon?: LucideIcon;
  /** If defined, the chip is a radio button. Otherwise it is a plain button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  isSelected,
  accessibilityLabel = label,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      hasHaptic
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      {label !== undefined && (
        <Text
          variant="secondary"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
