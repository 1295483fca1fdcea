import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceChips } from '../ChoiceChips';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FieldProps<Values, Output> & { options: readonly string[] }): ReactNode {
  const {
    field: { ref: fieldRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message} fieldRef={fieldRef}>
      <ChoiceChips options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
