import { useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { TextInput } from 'react-native';

import {
  INTERVAL_DAYS_RANGE,
  MINUTES_PER_VISIT_RANGE,
  VISIT_COUNT_RANGE,
  type EstimateFields,
  type EstimateFormValues,
} from '../../domain/schemas/estimateForm';
import { DateField } from '../../ui/form/DateField';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { StepperField } from '../../ui/form/StepperField';
import { InlineAmountInput } from '../../ui/InlineAmountInput';
import { RowGroup } from '../../ui/RowGroup';

interface TermFieldProps {
  control: Control<EstimateFormValues, unknown, EstimateFields>;
}

export function EstimateTermFields({ control }: TermFieldProps): ReactNode {
  return (
    <RowGroup>
      <DepositField control={control} />
      <StepperField control={control} name="visitCount" label="Visits" range={VISIT_COUNT_RANGE} />
      <StepperField
        control={control}
        name="minutesPerVisit"
        label="Minutes per visit"
        range={MINUTES_PER_VISIT_RANGE}
        step={15}
      />
      <DateField control={control} name="startDate" label="Start date" />
      <StepperField
        control={control}
        name="intervalDays"
        label="Days between visits"
        range={INTERVAL_DAYS_RANGE}
      />
    </RowGroup>
  );
}

function DepositField({ control }: TermFieldProps): ReactNode {
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'deposit' });
  const inputRef = useRef<TextInput>(null);

  return (
    <FieldFrame
      layout="row"
      label="Deposit"
      errorMessage={fieldState.error?.message}
      fieldRef={fieldRef}
      inputRef={inputRef}
    >
      <InlineAmountInput
        ref={inputRef}
        aria-label="Deposit"
        value={value}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
