import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../screen/Screen';
import { ScreenFooter } from '../screen/ScreenFooter';
import { StackHeader } from '../screen/StackHeader';
import { useToastControls } from '../toast/ToastProvider';
import { SAVE_ERROR_MESSAGE } from '../useSubmission';

import { FormScrollView } from './FormScrollView';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useFormSubmission } from './useFormSubmission';

interface FormScreenProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** A title for the default header with Cancel, or elements that stay above the fields. */
  header: ReactNode;
  children: ReactNode;
  /** Stays above the Save button. */
  footer?: ReactNode;
  saveLabel?: string;
  isSaveDisabled?: boolean;
  /** The text of the toast after a successful save. */
  savedMessage?: string;
  onSave: (values: Output) => Promise<void>;
  /** Leaves the screen after a successful save. Default: go back. */
  onSaved?: () => void;
}

/** Owns keyboard avoidance, Save, the save error and the unsaved-changes guard of every editor. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  header,
  children,
  footer,
  saveLabel = 'Save',
  isSaveDisabled,
  savedMessage,
  onSave,
  onSaved,
}: FormScreenProps<Input, Output>): ReactNode {
  const navigation = useNavigation();
  const { showToast, removeToastAction } = useToastControls();
  const [isSaved, setIsSaved] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  const { submitForm, isSubmitting, hasFailed } = useFormSubmission(form, async (values) => {
    await onSave(values);
    Keyboard.dismiss();
    if (savedMessage) showToast({ message: savedMessage });
    setIsSaved(true);
  });

  // An Undo could change a record after the form has read its default values from it.
  useEffect(removeToastAction, [removeToastAction]);

  // Navigation waits for the render that disables the guard.
  const leaveScreen = useEffectEvent(onSaved ?? navigation.goBack);
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <Screen>
      {typeof header === 'string' ? <StackHeader title={header} backControl="cancel" /> : header}
      <FormScrollView footerHeight={footerHeight}>{children}</FormScrollView>
      <ScreenFooter onHeightChange={setFooterHeight}>
        {footer}
        {hasFailed && <Banner kind="error" message={SAVE_ERROR_MESSAGE} />}
        <Button
          label={saveLabel}
          isDisabled={isSaveDisabled}
          isBusy={isSubmitting || isSaved}
          onPress={submitForm}
        />
      </ScreenFooter>
      <UnsavedChangesGuard control={form.control} isEnabled={!isSaved} />
    </Screen>
  );
}
