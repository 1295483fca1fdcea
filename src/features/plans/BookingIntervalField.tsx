import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import {
  BOOKING_INTERVAL_RANGE,
  type PlanBookingFields,
  type PlanBookingFormValues,
} from '../../domain/schemas/planBookingForm';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { StepperField } from '../../ui/form/StepperField';
import { RowGroup } from '../../ui/RowGroup';

const INTERVAL_PRESETS = [
  { label: '1 week', value: '7' },
  { label: '2 weeks', value: '14' },
  { label: '4 weeks', value: '28' },
  { label: '6 weeks', value: '42' },
];

interface BookingIntervalFieldProps {
  form: UseFormReturn<PlanBookingFormValues, unknown, PlanBookingFields>;
}

export function BookingIntervalField({
  form: { control, setValue },
}: BookingIntervalFieldProps): ReactNode {
  const intervalText = useWatch({ control, name: 'intervalDays' });
  return (
    <>
      <RowGroup>
        <StepperField
          control={control}
          name="intervalDays"
          label="Days between visits"
          range={BOOKING_INTERVAL_RANGE}
        />
      </RowGroup>
      <ChipRow>
        {INTERVAL_PRESETS.map(({ label, value }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === intervalText}
            onPress={() =>
              setValue('intervalDays', value, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}
