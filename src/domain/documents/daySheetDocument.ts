import { getChairLabel, type ChairList } from '../availability/chairs';
import { sumPayments, sumPaymentsByMethod } from '../billing/takings';
import { getDeskFileTitle } from '../deskFileLabels';
import type { Formatters } from '../format/formatters';
import type { LocalDate } from '../localDate';
import { APPOINTMENT_STATUSES, type Appointment } from '../schemas/appointment';
import type { DeskFile } from '../schemas/deskFile';
import type { Payment } from '../schemas/payment';
import { joinDetails } from '../text';

import { buildDocument, type DocumentContext, type PrintableDocument } from './documentLayout';
import { renderSection, renderSummary, renderTable, renderTotals } from './documentParts';
import { html, type SafeHtml } from './html';

export interface DaySheet {
  date: LocalDate;
  /** Of every status, earliest first. */
  appointments: Appointment[];
  /** In the order in which they were recorded. */
  payments: Payment[];
  chairs: ChairList;
  findDeskFile: (deskFileId: string | null) => DeskFile | undefined;
}

function formatStatusCounts(appointments: readonly Appointment[], formatters: Formatters): string {
  return joinDetails(
    ...APPOINTMENT_STATUSES.map((status) => {
      const count = appointments.filter((appointment) => appointment.status === status).length;
      return count > 0 && `${formatters.formatNumber(count)} ${status}`;
    }),
  );
}

function renderTitleWithDetail(title: string, detail: string | null | undefined): SafeHtml {
  return html`<b>${title}</b> <span class="muted detail">${detail}</span>`;
}

function renderDeskFile(deskFile: DeskFile | undefined): SafeHtml {
  return renderTitleWithDetail(getDeskFileTitle(deskFile), deskFile?.name && deskFile.fileCode);
}

function renderVisits(
  { appointments, chairs, findDeskFile }: DaySheet,
  { formatTimeRange }: Formatters,
): SafeHtml {
  if (appointments.length === 0) return html`<p class="muted">No visits on this day</p>`;
  return renderTable(appointments, [
    {
      heading: 'Time',
      className: 'nowrap',
      renderCell: ({ start, end }) => formatTimeRange(start, end),
    },
    {
      heading: 'Desk file',
      className: 'reserved',
      renderCell: (visit) => renderDeskFile(findDeskFile(visit.deskFileId)),
    },
    {
      heading: 'Visit',
      renderCell: ({ title, chairId }) =>
        renderTitleWithDetail(title, getChairLabel(chairs, chairId)),
    },
    { heading: 'Status', className: 'nowrap', renderCell: ({ status }) => status },
  ]);
}

function renderPayments({ payments, findDeskFile }: DaySheet, formatters: Formatters): SafeHtml {
  if (payments.length === 0) return html`<p class="muted">No payments on this day</p>`;
  const { formatMoney } = formatters;
  const table = renderTable(payments, [
    {
      heading: 'Desk file',
      renderCell: ({ deskFileId, note }) => [
        renderDeskFile(findDeskFile(deskFileId)),
        html`<p class="muted">${note}</p>`,
      ],
    },
    { heading: 'Method', className: 'nowrap', renderCell: ({ method }) => method },
    { heading: 'Amount', className: 'amount', renderCell: ({ amount }) => formatMoney(amount) },
  ]);
  const totals = [{ label: 'Collected', amount: sumPayments(payments) }];
  return html`${table}${renderTotals(totals, formatters)}`;
}

export function buildDaySheetDocument(
  daySheet: DaySheet,
  context: DocumentContext,
): PrintableDocument {
  const { date, appointments, payments } = daySheet;
  const { formatters, today } = context;

  const body = [
    renderSummary(
      {
        title: formatters.formatCount(appointments.length, 'appointment'),
        subtitle: formatStatusCounts(appointments, formatters),
        label: 'Collected',
        amount: sumPayments(payments),
        breakdown: sumPaymentsByMethod(payments).map(({ method, total }) => ({
          label: method,
          amount: total,
        })),
      },
      formatters,
    ),
    renderSection('Visits', renderVisits(daySheet, formatters)),
    renderSection('Payments', renderPayments(daySheet, formatters)),
  ];
  const footnote = `For the practice's own use. Records as of ${formatters.formatDate(today, 'monthDayYear')}.`;

  return buildDocument({ title: 'Day sheet', date, body, footnote }, context);
}
