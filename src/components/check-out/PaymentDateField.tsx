import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getDatePart } from '../../domain/localDate';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { useFormatters } from '../../ui/FormattersContext';

import type { CheckOutFieldProps } from './CheckOutFieldProps';

/** Renders nothing unless the visit was on an earlier day. */
export function PaymentDateField({ form: { control }, checkOut }: CheckOutFieldProps): ReactNode {
  const today = useCurrentDate();
  const { formatRelativeDate } = useFormatters();
  const { value, onChange } = useController({ control, name: 'paymentDate' }).field;
  const visitDate = getDatePart(checkOut.appointment.start);
  if (visitDate >= today) return null;

  return (
    <FieldFrame label="Paid">
      <ChoiceChips
        options={[today, visitDate]}
        value={value ?? today}
        getLabel={(date) => formatRelativeDate(date, today)}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
