import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';

import type { DayHoursFormValues } from '../../domain/schemas/settingsForms';
import { DateTimeButton } from '../../ui/DateTimeButton';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { Text } from '../../ui/Text';

const TIME_RANGES = {
  opening: {
    label: 'Hours',
    start: { name: 'hours.opensAt', label: 'Opens' },
    end: { name: 'hours.closesAt', label: 'Closes' },
  },
  break: {
    label: 'Break',
    start: { name: 'hours.breakStart', label: 'Break starts' },
    end: { name: 'hours.breakEnd', label: 'Break ends' },
  },
} as const;

// The schema reports errors on the two end times, and a change of any time can resolve them.
const DEPENDENT_FIELDS: FieldPath<DayHoursFormValues>[] = ['hours.closesAt', 'hours.breakEnd'];

interface TimeRangeFieldProps {
  control: Control<DayHoursFormValues>;
  range: keyof typeof TIME_RANGES;
}

export function TimeRangeField({ control, range }: TimeRangeFieldProps): ReactNode {
  const { label, start, end } = TIME_RANGES[range];
  const rules = { deps: DEPENDENT_FIELDS };
  const { field: startField } = useController({ control, name: start.name, rules });
  const { field: endField, fieldState } = useController({ control, name: end.name, rules });

  return (
    <FieldFrame layout="row" label={label} errorMessage={fieldState.error?.message}>
      <DateTimeButton
        label={start.label}
        mode="time"
        value={startField.value}
        onChange={startField.onChange}
      />
      <Text aria-hidden color="textMuted">
        –
      </Text>
      <DateTimeButton
        label={end.label}
        mode="time"
        value={endField.value}
        hasError={fieldState.invalid}
        onChange={endField.onChange}
      />
    </FieldFrame>
  );
}
