import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../sheet/Sheet';
import { SAVE_ERROR_MESSAGE } from '../useSubmission';

import { DiscardChangesSheet } from './DiscardChangesSheet';
import { useFormSubmission } from './useFormSubmission';

interface FormSheetProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  subtitle?: string;
  children: ReactNode;
  saveLabel?: string;
  saveIcon?: LucideIcon;
  /** If it rejects, the sheet stays open and shows the error. Otherwise `onClose` follows. */
  onSave: (values: Output) => Promise<void> | void;
  onClose: () => void;
}

/** FormScreen's counterpart for a short form in a sheet. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  saveLabel = 'Save',
  saveIcon,
  onSave,
  onClose,
  ...sheetProps
}: FormSheetProps<Input, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { submitForm, isSubmitting, hasFailed } = useFormSubmission(form, async (values) => {
    await onSave(values);
    onClose();
  });

  return (
    <>
      <Sheet
        {...sheetProps}
        isLocked={isSubmitting}
        isDraggable={!isDirty}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <>
            {hasFailed && <Banner kind="error" message={SAVE_ERROR_MESSAGE} />}
            <Button label={saveLabel} icon={saveIcon} isBusy={isSubmitting} onPress={submitForm} />
          </>
        }
      />
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
