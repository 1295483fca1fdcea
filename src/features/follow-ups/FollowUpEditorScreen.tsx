import type { ReactNode } from 'react';

import { DeskFileField } from '../../components/desk-files/DeskFileField';
import { deleteFollowUp, saveFollowUp } from '../../data/commands/followUpCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useRecordId } from '../../device/useRecordId';
import { addDays, DAYS_PER_WEEK } from '../../domain/localDate';
import type { FollowUp } from '../../domain/schemas/followUp';
import { followUpFormSchema } from '../../domain/schemas/followUpForm';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteButton } from '../../ui/DeleteButton';
import { DateChipsField } from '../../ui/form/DateChipsField';
import { FormScreen } from '../../ui/form/FormScreen';
import { NotesField } from '../../ui/form/NotesField';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/useAppForm';
import { RowGroup } from '../../ui/RowGroup';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';

export function FollowUpEditorScreen({ route }: ScreenProps<'FollowUpEditor'>): ReactNode {
  const { followUpId, deskFileId = null } = route.params ?? {};
  const followUp = useRecord('followUps', followUpId);
  if (followUpId && !followUp) return <DeletedRecordScreen recordKind="follow-up" />;
  return <FollowUpForm followUp={followUp} defaultDeskFileId={deskFileId} />;
}

interface FollowUpFormProps {
  followUp: FollowUp | undefined;
  defaultDeskFileId: string | null;
}

function FollowUpForm({ followUp, defaultDeskFileId }: FollowUpFormProps): ReactNode {
  const database = useDatabase();
  const today = useCurrentDate();
  const followUpId = useRecordId(followUp?.id);
  const form = useAppForm(followUpFormSchema, {
    title: followUp?.title ?? '',
    dueDate: followUp?.dueDate ?? today,
    deskFileId: followUp ? followUp.deskFileId : defaultDeskFileId,
    note: followUp?.note ?? '',
    done: followUp?.done ?? false,
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      header={followUp ? 'Edit follow-up' : 'New follow-up'}
      savedMessage="Follow-up saved"
      onSave={(fields) => saveFollowUp(database, followUpId, fields)}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        returnKeyType="done"
        autoFocus={!followUp}
      />
      <DateChipsField
        control={control}
        name="dueDate"
        label="Due date"
        presets={[
          { label: 'Today', date: today },
          { label: 'Tomorrow', date: addDays(today, 1) },
          { label: '1 week', date: addDays(today, DAYS_PER_WEEK) },
        ]}
      />
      <DeskFileField control={control} name="deskFileId" />
      <NotesField control={control} name="note" label="Note" />
      {followUp && (
        <RowGroup>
          <SwitchField control={control} name="done" label="Done" />
        </RowGroup>
      )}
      {followUp && (
        <DeleteButton
          recordKind="follow-up"
          recordName={`“${followUp.title}”`}
          message="The task and its note will be erased. This cannot be undone."
          onDelete={() => deleteFollowUp(database, followUpId)}
        />
      )}
    </FormScreen>
  );
}
