import { useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { InputBox, type InputBoxProps } from '../InputBox';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputBoxProps, 'value' | 'onBlur' | 'ref' | 'hasError'>;

/** `onChangeText` is called after the form has the typed text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);

  return (
    <FieldFrame
      label={label}
      errorMessage={fieldState.error?.message}
      fieldRef={fieldRef}
      inputRef={inputRef}
    >
      <InputBox
        ref={inputRef}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        returnKeyType={inputProps.multiline ? undefined : 'next'}
        {...inputProps}
        value={value}
        hasError={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}
