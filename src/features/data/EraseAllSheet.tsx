import { useState, type ReactNode } from 'react';

import { eraseAllData } from '../../data/commands/eraseCommands';
import { useDatabase } from '../../data/hooks';
import { useDevice } from '../../device/DeviceContext';
import { ERASE_CONFIRMATION_WORD, eraseFormSchema } from '../../domain/schemas/eraseForm';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/useAppForm';
import { useFormSubmission } from '../../ui/form/useFormSubmission';
import { useFormatters } from '../../ui/FormattersContext';
import { Sheet } from '../../ui/sheet/Sheet';
import { useShowToast } from '../../ui/toast/ToastProvider';

import { formatRecordTotals } from './backupLabels';
import { MissingBackupBanner } from './MissingBackupBanner';

interface EraseAllSheetProps {
  onErased: () => void;
  onClose: () => void;
}

export function EraseAllSheet({ onErased, onClose }: EraseAllSheetProps): ReactNode {
  const database = useDatabase();
  const adapters = useDevice();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const [recordTotals] = useState(() => formatRecordTotals(database.getRecords(), formatters));
  const form = useAppForm(eraseFormSchema, { confirmation: '' });
  const { submitForm, isSubmitting, hasFailed } = useFormSubmission(form, async () => {
    await eraseAllData(database, adapters);
    onErased();
    showToast({ message: 'Everything was erased' });
    onClose();
  });

  return (
    <Sheet
      title="Erase everything?"
      subtitle={`Every record and setting on this phone will be erased, including ${recordTotals}. This can't be undone.`}
      isLocked={isSubmitting}
      onClose={onClose}
      footer={
        <>
          {/* In the footer, so that it stays above the keyboard on a small phone. */}
          <TextField
            control={form.control}
            name="confirmation"
            label={`Type ${ERASE_CONFIRMATION_WORD} to confirm`}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
          {hasFailed && <Banner kind="error" message="Couldn't finish erasing — try again" />}
          <Button label="Erase all" variant="danger" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <MissingBackupBanner />
      <Banner
        kind="warning"
        message="The recovery key is erased too. Your backup files stay, and only your written key will open them."
      />
    </Sheet>
  );
}
