import type { ReactNode } from 'react';
import { mapValues, pickBy, sumBy, values } from 'remeda';

import { RecordCounts } from '../../components/RecordCounts';
import { deleteDeskFile } from '../../data/commands/deskFileCommands';
import { useDatabase } from '../../data/hooks';
import type { DeskFileLinks } from '../../data/queries/deskFileLinks';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { DeleteButton } from '../../ui/DeleteButton';
import { useFormatters } from '../../ui/FormattersContext';

interface DeleteDeskFileButtonProps {
  deskFile: DeskFile;
  links: DeskFileLinks;
}

export function DeleteDeskFileButton({ deskFile, links }: DeleteDeskFileButtonProps): ReactNode {
  const database = useDatabase();
  const { formatCount } = useFormatters();
  const countByTable = pickBy(
    mapValues(links, ({ length }) => length),
    (count) => count > 0,
  );
  const linkedRecordCount = sumBy(values(links), ({ length }) => length);

  return (
    <DeleteButton
      recordKind="desk file"
      recordName={deskFile.name ? `${deskFile.fileCode} (${deskFile.name})` : deskFile.fileCode}
      message={
        linkedRecordCount > 0
          ? `${formatCount(linkedRecordCount, 'linked record')} will be kept and unlinked.`
          : 'No other records are linked to it.'
      }
      onDelete={() => deleteDeskFile(database, deskFile.id)}
    >
      {linkedRecordCount > 0 && <RecordCounts countByTable={countByTable} />}
    </DeleteButton>
  );
}
