import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TextInput, type TextInputProps } from './TextInput';
import { RADII, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

export interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** A TextInput in a frame that shows focus and error. */
export function InputBox({
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}: InputBoxProps): ReactNode {
  const styles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export const useInputBoxStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: { flex: 1, minHeight: 46 },
  multiline: {
    minHeight: 94,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  trailingButton: { marginRight: -SPACING.md },
}));
