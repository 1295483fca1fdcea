import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { PaymentControl } from './usePaymentForm';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { DateTimeButton } from '../../ui/DateTimeButton';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { RowGroup } from '../../ui/RowGroup';

const LABEL = 'Date';

export function PaymentDateField({ control }: { control: PaymentControl }): ReactNode {
  const today = useCurrentDate();
  const {
    field: { ref: fieldRef, value, onChange },
    fieldState,
  } = useController({ control, name: 'date' });

  return (
    <RowGroup>
      <FieldFrame
        layout="row"
        label={LABEL}
        errorMessage={fieldState.error?.message}
        fieldRef={fieldRef}
      >
        <DateTimeButton
          label={LABEL}
          mode="date"
          value={value}
          maximumDate={today}
          hasError={fieldState.invalid}
          onChange={onChange}
        />
      </FieldFrame>
    </RowGroup>
  );
}
