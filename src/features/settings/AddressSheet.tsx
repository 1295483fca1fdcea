import type { ReactNode } from 'react';

import { saveSettings } from '../../data/commands/settingsCommands';
import { useDatabase, useSettings } from '../../data/hooks';
import type { Settings } from '../../domain/schemas/settings';
import { addressFormSchema } from '../../domain/schemas/settingsForms';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/useAppForm';
import { useShowToast } from '../../ui/toast/ToastProvider';

export function AddressSheet({ onClose }: { onClose: () => void }): ReactNode {
  const database = useDatabase();
  const showToast = useShowToast();
  const { practiceAddress } = useSettings();
  const form = useAppForm(addressFormSchema, { practiceAddress });

  async function saveAddress(fields: Partial<Settings>): Promise<void> {
    await saveSettings(database, fields);
    showToast({ message: 'Address saved' });
  }

  return (
    <FormSheet form={form} title="Practice address" onSave={saveAddress} onClose={onClose}>
      <TextField
        control={form.control}
        name="practiceAddress"
        label="Address"
        placeholder="Street, city and postal code"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
