import {
  buildAppointment,
  buildChair,
  buildDeskFile,
  buildPayment,
  TODAY,
} from '../../../test/support/builders';
import {
  buildDocumentContext,
  countOccurrences,
  extractText,
  MARKUP_TEXT,
} from '../../../test/support/documents';
import { DEFAULT_CHAIR } from '../availability/chairs';
import { toMoney } from '../money';

import { buildDaySheetDocument, type DaySheet } from './daySheetDocument';

function buildText(overrides: Partial<DaySheet> = {}) {
  const daySheet: DaySheet = {
    date: TODAY,
    appointments: [],
    payments: [],
    chairs: [DEFAULT_CHAIR],
    findDeskFile: () => buildDeskFile({ name: 'Ana Silva', fileCode: 'A-100' }),
    ...overrides,
  };
  return extractText(buildDaySheetDocument(daySheet, buildDocumentContext()).html);
}

test("lists a visit's time, desk file, title and status", () => {
  expect(buildText({ appointments: [buildAppointment()] })).toContain(
    '10:00 – 10:30 AM Ana Silva A-100 Cleaning Scheduled',
  );
});

test('counts the appointments by status', () => {
  const appointments = (['Completed', 'Cancelled', 'Completed'] as const).map((status) =>
    buildAppointment({ status }),
  );

  expect(buildText({ appointments })).toContain('3 appointments 2 Completed · 1 Cancelled');
});

test('totals the payments by method', () => {
  const payments = [
    buildPayment({ amount: toMoney('0.10') }),
    buildPayment({ amount: toMoney('0.20') }),
    buildPayment({ amount: toMoney('50'), method: 'Other' }),
  ];

  expect(buildText({ payments })).toContain(
    'Collected $50.30 Cash $0.30 Card terminal $0.00 Transfer $0.00 Other $50.00',
  );
});

test('states that a day has no records', () => {
  expect(buildText()).toContain('Visits No visits on this day Payments No payments on this day');
});

test('prints markup in the title, chair, note, names and codes as text', () => {
  const text = buildText({
    appointments: [buildAppointment({ title: MARKUP_TEXT })],
    payments: [buildPayment({ note: MARKUP_TEXT })],
    chairs: [buildChair({ name: MARKUP_TEXT }), buildChair()],
    findDeskFile: () => buildDeskFile({ name: MARKUP_TEXT, fileCode: MARKUP_TEXT }),
  });

  expect(countOccurrences(text, MARKUP_TEXT)).toBe(7);
});
