import { formatLineAmount } from '../billing/lineItemLabels';
import type { QuoteBalance } from '../billing/quoteBalance';
import { getDeskFileLabel } from '../deskFileLabels';
import { getDatePart } from '../localDate';
import { ZERO_MONEY } from '../money';
import type { DeskFile } from '../schemas/deskFile';
import type { LineItem } from '../schemas/lineItem';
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

const ESTIMATE_NOTICE =
  'This is an estimate, not an invoice or a diagnosis. Final fees may differ.';

interface QuoteContent {
  quote: Quote;
  deskFile: DeskFile | undefined;
  lines: readonly LineItem[];
  quoteBalance: QuoteBalance;
}

export function buildQuoteDocument(
  { quote, deskFile, lines, quoteBalance }: QuoteContent,
  context: DocumentContext,
): PrintableDocument {
  const { formatters, today } = context;
  const { formatDate, formatMoney, formatNumber } = formatters;

  const body = [
    renderSummary(
      {
        title: quote.title,
        subtitle: deskFile && `For ${getDeskFileLabel(deskFile)}`,
        label: 'Estimated total',
        amount: quoteBalance.total,
      },
      formatters,
    ),
    renderTable(lines, [
      { heading: 'Description', renderCell: ({ label }) => html`<b>${label}</b>` },
      { heading: 'Quantity', className: 'amount', renderCell: ({ qty }) => formatNumber(qty) },
      {
        heading: 'Unit fee',
        className: 'amount',
        renderCell: ({ unitFee }) => unitFee !== ZERO_MONEY && formatMoney(unitFee),
      },
      {
        heading: 'Amount',
        className: 'amount',
        renderCell: (line) => formatLineAmount(line, formatters),
      },
    ]),
    renderQuoteBalance(quoteBalance, quote.status, formatters),
    quote.notes !== '' && renderSection('Notes', renderMultilineText(quote.notes)),
  ];

  return buildDocument(
    {
      title: 'Estimate',
      date: getDatePart(quote.createdAt),
      fileCode: deskFile?.fileCode,
      body,
      footnote: `${ESTIMATE_NOTICE} Amounts as of ${formatDate(today, 'monthDayYear')}.`,
    },
    context,
  );
}
