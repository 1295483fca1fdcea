import type { ReactNode } from 'react';

import { changeQuoteStatus } from '../../data/commands/quoteCommands';
import { useDatabase } from '../../data/hooks';
import { QUOTE_STATUSES, type Quote, type QuoteStatus } from '../../domain/schemas/quote';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Section } from '../../ui/Section';
import { useRunCommand } from '../../ui/useRunCommand';

export function QuoteStatusSection({ quote }: { quote: Quote }): ReactNode {
  const database = useDatabase();
  const runCommand = useRunCommand();

  function changeStatus(status: QuoteStatus): void {
    if (status === quote.status) return;
    void runCommand(() => changeQuoteStatus(database, quote.id, status), {
      message: `Quote marked ${status}`,
      undoCommand: () => changeQuoteStatus(database, quote.id, quote.status),
    });
  }

  return (
    <Section title="Status">
      <ChoiceChips options={QUOTE_STATUSES} value={quote.status} onChange={changeStatus} />
    </Section>
  );
}
