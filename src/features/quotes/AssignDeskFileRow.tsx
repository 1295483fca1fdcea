import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactNode } from 'react';

import { DeskFilePickerSheet } from '../../components/desk-files/DeskFilePickerSheet';
import { saveQuote } from '../../data/commands/quoteCommands';
import { useDatabase } from '../../data/hooks';
import { listQuoteLines } from '../../data/queries/lineItemQueries';
import type { Quote } from '../../domain/schemas/quote';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';
import { useRunCommand } from '../../ui/useRunCommand';

export function AssignDeskFileRow({ quote }: { quote: Quote }): ReactNode {
  const database = useDatabase();
  const runCommand = useRunCommand();
  const [isPicking, setIsPicking] = useState(false);

  async function assignDeskFile(deskFileId: string): Promise<void> {
    setIsPicking(false);
    const lines = listQuoteLines(database.getRecords(), quote.id);
    await runCommand(() => saveQuote(database, quote.id, { ...quote, lines, deskFileId }), {
      message: 'Quote saved',
    });
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          icon={FolderPlus}
          tone="teal"
          title="Choose a desk file"
          subtitle="Names the patient on the estimate"
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <DeskFilePickerSheet onSelect={assignDeskFile} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
