import type { ReactNode } from 'react';

import { saveChair } from '../../data/commands/chairCommands';
import { useDatabase, useRecordsSelector } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { useRecordId } from '../../device/useRecordId';
import { suggestChairName } from '../../domain/availability/suggestChairName';
import type { Chair } from '../../domain/schemas/chair';
import { chairFormSchema } from '../../domain/schemas/settingsForms';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/useAppForm';
import { useShowToast } from '../../ui/toast/ToastProvider';

interface ChairSheetProps {
  /** Undefined adds a chair. */
  chair: Chair | undefined;
  onClose: () => void;
}

export function ChairSheet({ chair, onClose }: ChairSheetProps): ReactNode {
  const database = useDatabase();
  const showToast = useShowToast();
  const chairId = useRecordId(chair?.id);
  const suggestedName = useRecordsSelector((records) => suggestChairName(listChairs(records)));
  const form = useAppForm(chairFormSchema, { name: chair?.name ?? suggestedName });

  async function saveName({ name }: Pick<Chair, 'name'>): Promise<void> {
    await saveChair(database, chairId, name);
    showToast({ message: 'Chair saved' });
  }

  return (
    <FormSheet
      form={form}
      title={chair ? 'Rename chair' : 'New chair'}
      subtitle="Each chair has its own free times and its own column in the day view."
      onSave={saveName}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Chair name"
        autoCapitalize="words"
        returnKeyType="done"
        autoFocus={chair !== undefined}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
