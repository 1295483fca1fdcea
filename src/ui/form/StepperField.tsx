import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { IntegerRange } from '../../domain/schemas/fields';
import { Stepper } from '../Stepper';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { useInputField } from './useInputField';

/** A row of a RowGroup. Holds typed text, which `createIntegerInputSchema` parses. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  range,
  step,
}: FieldProps<Values, Output> & { range: IntegerRange; step?: number }): ReactNode {
  const { frameProps, inputRef, value, hasError, onChange, onBlur } = useInputField({
    control,
    name,
    label,
  });

  return (
    <FieldFrame layout="row" {...frameProps}>
      <Stepper
        label={label}
        value={value ?? ''}
        range={range}
        step={step}
        hasError={hasError}
        inputRef={inputRef}
        onChange={onChange}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
