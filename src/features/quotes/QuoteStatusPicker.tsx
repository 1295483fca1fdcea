import type { ReactNode } from 'react';

import { StatusPicker } from '../../components/StatusPicker';
import { changeQuoteStatus } from '../../data/commands/quoteCommands';
import { useDatabase } from '../../data/hooks';
import { QUOTE_STATUSES, type Quote } from '../../domain/schemas/quote';
import { useRunCommand } from '../../ui/useRunCommand';

export function QuoteStatusPicker({ quote }: { quote: Quote }): ReactNode {
  const database = useDatabase();
  const runCommand = useRunCommand();

  return (
    <StatusPicker
      options={QUOTE_STATUSES}
      value={quote.status}
      description="Only an Accepted quote counts in the desk file's balance and is offered at check-out."
      onChange={(status) =>
        runCommand(() => changeQuoteStatus(database, quote.id, status), {
          message: `Quote marked ${status}`,
          undoCommand: () => changeQuoteStatus(database, quote.id, quote.status),
        })
      }
    />
  );
}
