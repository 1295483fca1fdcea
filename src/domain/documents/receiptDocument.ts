import type { QuoteBalance } from '../billing/quoteBalance';
import { getDeskFileLabel } from '../deskFileLabels';
import type { DeskFile } from '../schemas/deskFile';
import type { Payment } from '../schemas/payment';
import type { Quote } from '../schemas/quote';

import { buildDocument, type DocumentContext, type PrintableDocument } from './documentLayout';
import {
  renderMultilineText,
  renderQuoteBalance,
  renderSection,
  renderSummary,
  renderTable,
} from './documentParts';
import { html } from './html';

export interface Receipt {
  payment: Payment;
  deskFile: DeskFile | undefined;
  /** The balance counts every payment on the quote, also those after this one. */
  quote: (QuoteBalance & Pick<Quote, 'title' | 'status'>) | undefined;
}

export function buildReceiptDocument(
  { payment, deskFile, quote }: Receipt,
  context: DocumentContext,
): PrintableDocument {
  const { formatters, today } = context;
  const { formatDate, formatMoney } = formatters;
  const balanceHeading = `Balance as of ${formatDate(today, 'monthDayYear')}`;

  const body = [
    renderSummary(
      {
        title: 'Payment received',
        subtitle: deskFile && `From ${getDeskFileLabel(deskFile)}`,
        label: 'Amount paid',
        amount: payment.amount,
      },
      formatters,
    ),
    renderTable(
      [payment],
      [
        { heading: 'Description', renderCell: () => html`<b>${quote?.title ?? 'Payment'}</b>` },
        { heading: 'Method', className: 'nowrap', renderCell: ({ method }) => method },
        { heading: 'Amount', className: 'amount', renderCell: ({ amount }) => formatMoney(amount) },
      ],
    ),
    quote && renderSection(balanceHeading, renderQuoteBalance(quote, quote.status, formatters)),
    payment.note !== '' && renderSection('Note', renderMultilineText(payment.note)),
  ];

  return buildDocument(
    {
      title: 'Receipt',
      date: payment.date,
      fileCode: deskFile?.fileCode,
      body,
      footnote: 'Thank you. Please keep this receipt for your records.',
    },
    context,
  );
}
