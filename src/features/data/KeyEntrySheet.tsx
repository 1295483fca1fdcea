import type { ReactNode } from 'react';

import { recoveryKeyFormSchema, type RecoveryKey } from '../../domain/backup/recoveryKey';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/useAppForm';

interface KeyEntrySheetProps {
  title: string;
  subtitle: string;
  saveLabel: string;
  children?: ReactNode;
  /** Rejects with a FieldError for `recoveryKey` if the key is wrong. */
  onSubmit: (recoveryKey: RecoveryKey) => Promise<void>;
  onClose: () => void;
}

export function KeyEntrySheet({
  children,
  onSubmit,
  ...sheetProps
}: KeyEntrySheetProps): ReactNode {
  const form = useAppForm(recoveryKeyFormSchema, { recoveryKey: '' });
  return (
    <FormSheet {...sheetProps} form={form} onSave={({ recoveryKey }) => onSubmit(recoveryKey)}>
      <TextField
        control={form.control}
        name="recoveryKey"
        label="Recovery key"
        placeholder="Capitals and spaces don't matter"
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={{ minHeight: 68 }}
      />
      {children}
    </FormSheet>
  );
}
