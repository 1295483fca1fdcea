import type { ReactNode } from 'react';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { SAVE_ERROR_MESSAGE, useSubmission } from '../useSubmission';

import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  /** A question that names the record. */
  title: string;
  /** The consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  children?: ReactNode;
  /** If it rejects, the sheet stays open and shows the save error. Otherwise `onClose` follows. */
  onConfirm: () => Promise<void> | void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Keep it',
  children,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { submitAction, isSubmitting, hasFailed } = useSubmission();

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={message}
      isLocked={isSubmitting}
      onClose={onClose}
      footer={
        <>
          {hasFailed && <Banner kind="error" message={SAVE_ERROR_MESSAGE} />}
          <Button
            label={confirmLabel}
            variant="danger"
            isBusy={isSubmitting}
            onPress={() => submitAction(confirmAndClose)}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isSubmitting}
            onPress={onClose}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
