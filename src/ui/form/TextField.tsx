import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { InputBox, type InputBoxProps } from '../InputBox';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { useInputField } from './useInputField';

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
  const { frameProps, inputRef, value, hasError, onChange, onBlur } = useInputField({
    control,
    name,
    label,
  });

  return (
    <FieldFrame {...frameProps}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        accessibilityHint={frameProps.errorMessage}
        returnKeyType={inputProps.multiline ? undefined : 'next'}
        {...inputProps}
        value={value ?? ''}
        hasError={hasError}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}
