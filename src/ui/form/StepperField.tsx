import { useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { IntegerRange } from '../../domain/schemas/fields';
import { Stepper } from '../Stepper';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

/** A row of a RowGroup. Holds typed text, which `createIntegerInputSchema` parses. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  range,
  step,
}: FieldProps<Values, Output> & { range: IntegerRange; step?: number }): ReactNode {
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);

  return (
    <FieldFrame
      layout="row"
      label={label}
      errorMessage={fieldState.error?.message}
      fieldRef={fieldRef}
      inputRef={inputRef}
    >
      <Stepper
        label={label}
        value={value}
        range={range}
        step={step}
        hasError={fieldState.invalid}
        inputRef={inputRef}
        onChange={onChange}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
