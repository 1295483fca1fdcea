import { describeBalance, type QuoteBalance } from '../billing/quoteBalance';
import type { Formatters } from '../format/formatters';
import { ZERO_MONEY, type Money } from '../money';
import type { QuoteStatus } from '../schemas/quote';

import { html, type HtmlValue, type SafeHtml } from './html';

interface LabelledAmount {
  label: string;
  amount: Money;
}

interface Summary extends LabelledAmount {
  title: string;
  subtitle: string | undefined;
  /** The parts of `amount`. */
  breakdown?: readonly LabelledAmount[];
}

interface Column<Row> {
  heading: string;
  /** `amount` aligns right. `reserved` keeps its width beside another column's long text. */
  className?: 'nowrap' | 'amount' | 'reserved';
  renderCell: (row: Row) => HtmlValue;
}

export function renderMultilineText(text: string): HtmlValue {
  return text.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
}

export function renderSection(heading: string, content: HtmlValue): SafeHtml {
  return html`<h2>${heading}</h2>
    <section>${content}</section>`;
}

/** The tinted panel that holds the document's subject and its main amount. */
export function renderSummary(
  { title, subtitle, label, amount, breakdown }: Summary,
  { formatMoney }: Formatters,
): SafeHtml {
  const parts = breakdown?.map(
    (part) =>
      html`<div>
        <p class="muted">${part.label}</p>
        <b>${formatMoney(part.amount)}</b>
      </div>`,
  );
  return html`<div class="summary">
    <div class="headline">
      <div>
        <p class="name">${title}</p>
        <p class="muted">${subtitle}</p>
      </div>
      <div class="amount">
        <p class="muted">${label}</p>
        <p class="figure">${formatMoney(amount)}</p>
      </div>
    </div>
    ${parts && html`<div class="breakdown">${parts}</div>`}
  </div>`;
}

export function renderTable<Row>(rows: readonly Row[], columns: readonly Column<Row>[]): SafeHtml {
  const headingCells = columns.map(
    ({ heading, className }) => html`<th class="${className}">${heading}</th>`,
  );
  const renderCells = (row: Row): SafeHtml[] =>
    columns.map(
      ({ className, renderCell }) => html`<td class="${className}">${renderCell(row)}</td>`,
    );
  return html`<table>
    <thead>
      <tr>
        ${headingCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

/** Emphasizes the last of `totals`, and keeps all of them on one page. */
export function renderTotals(
  totals: readonly LabelledAmount[],
  { formatMoney }: Formatters,
): SafeHtml {
  const rows = totals.map(
    ({ label, amount }) =>
      html`<tr>
        <td>${label}</td>
        <td class="amount">${formatMoney(amount)}</td>
      </tr>`,
  );
  return html`<table class="totals">
    ${rows}
  </table>`;
}

export function renderQuoteBalance(
  quoteBalance: QuoteBalance,
  status: QuoteStatus,
  formatters: Formatters,
): SafeHtml {
  const total = { label: 'Estimated total', amount: quoteBalance.total };
  if (quoteBalance.paid === ZERO_MONEY) return renderTotals([total], formatters);

  const paid = { label: 'Paid so far', amount: quoteBalance.paid };
  const balance = describeBalance(quoteBalance, status);
  return renderTotals(balance ? [total, paid, balance] : [total, paid], formatters);
}
