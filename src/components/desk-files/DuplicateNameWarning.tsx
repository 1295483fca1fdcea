import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useDatabase } from '../../data/hooks';
import { searchDeskFiles } from '../../data/queries/deskFileQueries';
import { formatInlinePhone } from '../../domain/deskFileLabels';
import { isSameName } from '../../domain/isSameName';
import type { DeskFileFields, DeskFileFormValues } from '../../domain/schemas/deskFile';
import { joinDetails } from '../../domain/text';
import { Banner } from '../../ui/Banner';

interface DuplicateNameWarningProps {
  control: Control<DeskFileFormValues, unknown, DeskFileFields>;
}

/** For a new desk file. Does not subscribe to the records, so the saved file never matches itself. */
export function DuplicateNameWarning({ control }: DuplicateNameWarningProps): ReactNode {
  const database = useDatabase();
  const typedName = useDeferredValue(useWatch({ control, name: 'name' }));
  const duplicate = useMemo(
    () =>
      typedName !== '' &&
      searchDeskFiles(database.getRecords(), typedName).find(
        ({ name }) => name !== null && isSameName(name, typedName),
      ),
    [database, typedName],
  );
  if (!duplicate) return null;

  const { name, fileCode, phone } = duplicate;
  const details = joinDetails(fileCode, phone && formatInlinePhone(phone));
  return <Banner kind="warning" message={`${name} already has a desk file: ${details}`} />;
}
