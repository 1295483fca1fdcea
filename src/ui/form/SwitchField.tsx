import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../SwitchRow';

import type { FieldProps } from './FieldProps';

/** A row of a RowGroup. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldProps<Values, Output> & { description?: string }): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...rowProps} value={value} onChange={onChange} />;
}
