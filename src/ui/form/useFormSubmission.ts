import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useDevice } from '../../device/DeviceContext';
import { FieldError } from '../../domain/FieldError';
import { useSubmission } from '../useSubmission';

interface FormSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  hasFailed: boolean;
}

/** Validates `form`, then calls `saveValues`. A FieldError from it is shown on its field. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<void>,
): FormSubmission {
  const { playHaptic } = useDevice();
  const { submitAction, isSubmitting, hasFailed } = useSubmission();

  async function saveOrSetFieldError(values: Output): Promise<void> {
    try {
      await saveValues(values);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      playHaptic('error');
      form.setError(
        error.fieldName as Path<Input>,
        { message: error.userMessage },
        { shouldFocus: true },
      );
    }
  }

  return {
    submitForm: () =>
      submitAction(form.handleSubmit(saveOrSetFieldError, () => playHaptic('error'))),
    isSubmitting,
    hasFailed,
  };
}
