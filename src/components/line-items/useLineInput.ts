import { useRef, type RefObject } from 'react';
import { useController, useFormContext, type FieldError } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import type { LineListFormValues } from '../../domain/schemas/lineItemForm';
import { useFieldFocus } from '../../ui/form/useFieldFocus';

interface LineInput {
  value: string;
  error: FieldError | undefined;
  /** The view to which the form scrolls when it focuses the input. */
  viewRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
  onChange: (text: string) => void;
  onBlur: () => void;
}

/** Binds one input of the line at `index` to the form of the enclosing LineItemEditor. */
export function useLineInput(index: number, fieldName: 'label' | 'unitFee' | 'qty'): LineInput {
  const { control } = useFormContext<LineListFormValues>();
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `lines.${index}.${fieldName}` });
  const inputRef = useRef<TextInput>(null);
  const viewRef = useFieldFocus(fieldRef, inputRef);
  return { value, error, viewRef, inputRef, onChange, onBlur };
}
