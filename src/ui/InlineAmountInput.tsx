import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'remeda';

import { ZERO_MONEY } from '../domain/money';

import { useFormatters } from './FormattersContext';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { MIN_TOUCH_TARGET, RADII, SPACING } from './theme/metrics';
import { FONT_FAMILIES } from './theme/typography';
import { createStylesHook } from './theme/useTheme';
import { useFontScale } from './useFontScale';

const CHARACTER_WIDTH = 10;
const VISIBLE_CHARACTER_RANGE = { min: 6, max: 12 };

/** A compact amount input for a row, in the style of Stepper. It widens with its text. */
export function InlineAmountInput({
  hasError,
  ...props
}: TextInputProps & { value: string; hasError?: boolean }): ReactNode {
  const styles = useStyles();
  const { currencySymbol, formatMoneyInput } = useFormatters();
  const fontScale = useFontScale();
  const characterCount = clamp(
    (props.value || props.placeholder || '').length,
    VISIBLE_CHARACTER_RANGE,
  );
  const textWidth = characterCount * CHARACTER_WIDTH * fontScale;

  return (
    <View style={[styles.box, hasError && styles.invalid]}>
      <Text color="textMuted">{currencySymbol}</Text>
      <TextInput
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        placeholder={formatMoneyInput(ZERO_MONEY)}
        {...props}
        style={[styles.input, { width: textWidth + SPACING.md }]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { boxShadow: `0 0 0 2px ${colors.danger}` },
  input: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, fontFamily: FONT_FAMILIES.medium },
}));
