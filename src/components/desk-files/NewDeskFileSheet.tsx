import type { ReactNode } from 'react';
import { capitalize } from 'remeda';

import type { DeskFile, DeskFileFields } from '../../domain/schemas/deskFile';
import { parsePhoneQuery } from '../../domain/search';
import { FormSheet } from '../../ui/form/FormSheet';

import { DeskFileIdentityFields } from './DeskFileIdentityFields';
import { useDeskFileForm } from './useDeskFileForm';

interface NewDeskFileSheetProps {
  /** The picker's search text, which prefills the phone, the code or the name. */
  query: string;
  onCreate: (deskFileId: string) => void;
  onClose: () => void;
}

// Capitalizes as each field's keyboard would; the search field's keyboard does not.
function getPrefilledFields(query: string): Partial<DeskFile> {
  if (parsePhoneQuery(query) !== null) return { phone: query };
  if (/\d/.test(query)) return { fileCode: query.toUpperCase() };
  return { name: query.replace(/\S+/g, (word) => capitalize(word)) };
}

export function NewDeskFileSheet({ query, onCreate, onClose }: NewDeskFileSheetProps): ReactNode {
  const { deskFileId, form, saveFields } = useDeskFileForm(getPrefilledFields(query.trim()));

  async function createDeskFile(fields: DeskFileFields): Promise<void> {
    await saveFields(fields);
    onCreate(deskFileId);
  }

  return (
    <FormSheet
      form={form}
      title="New desk file"
      saveLabel="Create desk file"
      onSave={createDeskFile}
      onClose={onClose}
    >
      <DeskFileIdentityFields control={form.control} isNewFile phoneReturnKeyType="done" />
    </FormSheet>
  );
}
