import { useRef, type RefObject } from 'react';
import { useController, type FieldValues, type RefCallBack } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { FieldProps } from './FieldProps';

interface InputField {
  /** The props of the enclosing FieldFrame. */
  frameProps: {
    label: string;
    errorMessage: string | undefined;
    fieldRef: RefCallBack;
    inputRef: RefObject<TextInput | null>;
  };
  inputRef: RefObject<TextInput | null>;
  value: string | null;
  hasError: boolean;
  onChange: (text: string | null) => void;
  onBlur: () => void;
}

/** Binds a text input to a field of a form. */
export function useInputField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): InputField {
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const frameProps = { label, errorMessage: error?.message, fieldRef, inputRef };
  return { frameProps, inputRef, value, hasError: invalid, onChange, onBlur };
}
