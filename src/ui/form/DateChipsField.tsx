import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { LocalDate } from '../../domain/localDate';
import { DateChips } from '../DateChips';
import { useFormatters } from '../FormattersContext';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

interface DateChipsFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  presets: readonly { label: string; date: LocalDate | null }[];
}

/** Holds a LocalDate, or null if a preset has it. The label includes the chosen date. */
export function DateChipsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  presets,
}: DateChipsFieldProps<Values, Output>): ReactNode {
  const { formatDate } = useFormatters();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <FieldFrame label={value ? `${label}: ${formatDate(value, 'weekdayMonthDayYear')}` : label}>
      <DateChips label={label} presets={presets} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
