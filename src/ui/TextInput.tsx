import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from './theme/typography';
import { useTheme } from './theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

const NEXT_FIELD_PROPS: NativeTextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** An unframed input in the theme's font. `returnKeyType="next"` moves to the next input. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      // The values belong to patients, so the phone's autofill must neither offer nor store them.
      autoComplete="off"
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      {...(props.returnKeyType === 'next' && NEXT_FIELD_PROPS)}
      {...props}
      style={[styles.input, { color: colors.text }, style, !props.value && styles.empty]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  // In a heavier font, a placeholder looks like an entered value.
  empty: { fontFamily: FONT_FAMILIES.regular },
});
