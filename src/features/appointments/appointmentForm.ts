import type { Control, UseFormReturn } from 'react-hook-form';

import type { AppointmentFormValues } from '../../domain/schemas/appointmentForm';

export type AppointmentForm = UseFormReturn<AppointmentFormValues, unknown, AppointmentFormValues>;
export type AppointmentControl = Control<AppointmentFormValues, unknown, AppointmentFormValues>;

/** Sets several fields as the user's edit, and validates them together. */
export function setFormValues(form: AppointmentForm, values: Partial<AppointmentFormValues>): void {
  form.setValues(values, { shouldDirty: true, shouldValidate: true });
}
