import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { saveDeskFile } from '../../data/commands/deskFileCommands';
import { useDatabase } from '../../data/hooks';
import { getFileCodeConflictMessage, suggestFileCode } from '../../data/queries/deskFileQueries';
import { useRecordId } from '../../device/useRecordId';
import {
  deskFileFormSchema,
  type DeskFile,
  type DeskFileFields,
  type DeskFileFormValues,
} from '../../domain/schemas/deskFile';
import { useAppForm } from '../../ui/form/useAppForm';

interface DeskFileForm {
  deskFileId: string;
  form: UseFormReturn<DeskFileFormValues, unknown, DeskFileFields>;
  saveFields: (fields: DeskFileFields) => Promise<void>;
}

/** `initialValues` is a stored desk file, or the prefilled fields of a new one. */
export function useDeskFileForm(initialValues: Partial<DeskFile> = {}): DeskFileForm {
  const database = useDatabase();
  const deskFileId = useRecordId(initialValues.id);
  const [fileCode] = useState(
    () => initialValues.fileCode ?? suggestFileCode(database.getRecords()),
  );

  const uniqueFileCodeSchema = v.pipe(
    deskFileFormSchema.entries.fileCode,
    v.rawCheck(({ dataset, addIssue }) => {
      const message = getFileCodeConflictMessage(
        database.getRecords(),
        deskFileId,
        String(dataset.value),
      );
      if (message) addIssue({ message });
    }),
  );
  const form = useAppForm(
    v.object({ ...deskFileFormSchema.entries, fileCode: uniqueFileCodeSchema }),
    {
      fileCode,
      name: initialValues.name ?? '',
      phone: initialValues.phone ?? '',
      email: initialValues.email ?? '',
      nextFollowUp: initialValues.nextFollowUp ?? null,
      notes: initialValues.notes ?? '',
    },
  );

  return { deskFileId, form, saveFields: (fields) => saveDeskFile(database, deskFileId, fields) };
}
