import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { LocalDate } from '../../domain/localDate';
import { DateTimeButton } from '../DateTimeButton';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

/** A row of a RowGroup. Holds a LocalDate. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  maximumDate,
}: FieldProps<Values, Output> & { maximumDate?: LocalDate }): ReactNode {
  const {
    field: { ref: fieldRef, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldFrame
      layout="row"
      label={label}
      errorMessage={fieldState.error?.message}
      fieldRef={fieldRef}
    >
      <DateTimeButton
        label={label}
        mode="date"
        value={value}
        maximumDate={maximumDate}
        hasError={fieldState.invalid}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
