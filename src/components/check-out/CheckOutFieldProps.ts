import type { UseFormReturn } from 'react-hook-form';

import type { CheckOut } from '../../domain/appointments/checkOut';
import type { CheckOutFields, CheckOutFormValues } from '../../domain/schemas/checkOutForm';

export interface CheckOutFieldProps {
  form: UseFormReturn<CheckOutFormValues, unknown, CheckOutFields>;
  checkOut: CheckOut;
}
