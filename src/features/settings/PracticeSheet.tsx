import type { ReactNode } from 'react';

import { saveSettings } from '../../data/commands/settingsCommands';
import { useDatabase, useSettings } from '../../data/hooks';
import type { Settings } from '../../domain/schemas/settings';
import { practiceFormSchema } from '../../domain/schemas/settingsForms';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/useAppForm';
import { useShowToast } from '../../ui/toast/ToastProvider';

interface PracticeSheetProps {
  focusedField: 'practiceName' | 'practicePhone';
  onClose: () => void;
}

export function PracticeSheet({ focusedField, onClose }: PracticeSheetProps): ReactNode {
  const database = useDatabase();
  const showToast = useShowToast();
  const { practiceName, practicePhone } = useSettings();
  const form = useAppForm(practiceFormSchema, {
    practiceName: practiceName ?? '',
    practicePhone: practicePhone ?? '',
  });

  async function savePractice(fields: Partial<Settings>): Promise<void> {
    await saveSettings(database, fields);
    showToast({ message: 'Practice details saved' });
  }

  return (
    <FormSheet
      form={form}
      title="Your practice"
      subtitle="Shown on quotes, receipts and day sheets."
      onSave={savePractice}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="practiceName"
        label="Practice name (optional)"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={focusedField === 'practiceName'}
      />
      <TextField
        control={form.control}
        name="practicePhone"
        label="Phone (optional)"
        keyboardType="phone-pad"
        returnKeyType="done"
        autoFocus={focusedField === 'practicePhone'}
      />
    </FormSheet>
  );
}
