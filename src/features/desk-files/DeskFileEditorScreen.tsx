import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeskFileIdentityFields } from '../../components/desk-files/DeskFileIdentityFields';
import { useDeskFileForm } from '../../components/desk-files/useDeskFileForm';
import { useRecord } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { addCalendarMonths, addDays, DAYS_PER_WEEK } from '../../domain/localDate';
import type { DeskFile } from '../../domain/schemas/deskFile';
import type { ScreenProps, StackNavigation } from '../../navigation/routes';
import { DateChipsField } from '../../ui/form/DateChipsField';
import { FormScreen } from '../../ui/form/FormScreen';
import { NotesField } from '../../ui/form/NotesField';
import { TextField } from '../../ui/form/TextField';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';

import { LastVisitRow } from './LastVisitRow';

export function DeskFileEditorScreen({ route }: ScreenProps<'DeskFileEditor'>): ReactNode {
  const deskFileId = route.params?.deskFileId;
  const deskFile = useRecord('deskFiles', deskFileId);
  if (deskFileId && !deskFile) return <DeletedRecordScreen recordKind="desk file" />;
  return <DeskFileForm deskFile={deskFile} />;
}

function DeskFileForm({ deskFile }: { deskFile: DeskFile | undefined }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const today = useCurrentDate();
  const { deskFileId, form, saveFields } = useDeskFileForm(deskFile);
  const { control } = form;

  // The usual next step for a new file is to book it, which its detail screen offers.
  const openNewDeskFile = (): void => navigation.replace('DeskFileDetail', { deskFileId });

  return (
    <FormScreen
      form={form}
      header={deskFile ? 'Edit desk file' : 'New desk file'}
      savedMessage="Desk file saved"
      onSave={saveFields}
      onSaved={deskFile ? undefined : openNewDeskFile}
    >
      <DeskFileIdentityFields control={control} isNewFile={!deskFile} isNameFocused={!deskFile} />
      <TextField
        control={control}
        name="email"
        label="Email (optional)"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DateChipsField
        control={control}
        name="nextFollowUp"
        label="Next follow-up"
        presets={[
          { label: 'None', date: null },
          { label: '1 week', date: addDays(today, DAYS_PER_WEEK) },
          { label: '6 months', date: addCalendarMonths(today, 6) },
        ]}
      />
      <NotesField control={control} name="notes" label="Notes" />
      {deskFile && <LastVisitRow deskFileId={deskFile.id} />}
    </FormScreen>
  );
}
