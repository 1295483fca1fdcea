import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SHADOWS, SPACING, TAB_BAR_HEIGHT } from './theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from './theme/typography';
import { createStylesHook } from './theme/useTheme';
import { useToastClearance } from './toast/useToastClearance';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

interface FloatingAddButtonProps {
  label: string;
  isLabelVisible?: boolean;
  onPress: () => void;
}

export function FloatingAddButton({
  label,
  isLabelVisible,
  onPress,
}: FloatingAddButtonProps): ReactNode {
  const styles = useStyles();
  useToastClearance(TAB_BAR_HEIGHT + SPACING.lg + BUTTON_SIZE);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={Plus} size={24} color="onPrimary" />
      {isLabelVisible && (
        <Text weight="semibold" color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    height: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
}));
