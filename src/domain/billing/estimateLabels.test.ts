import { createFormatters } from '../format/formatters';
import { DEFAULT_LOCALE } from '../format/locale';
import { toMoney } from '../money';

import { formatEstimateNotes } from './estimateLabels';

const FORMATTERS = createFormatters(DEFAULT_LOCALE, 'USD');
const INPUT = {
  lines: [{ qty: 1, unitFee: toMoney('150') }],
  deposit: toMoney('50'),
  visitCount: 3,
  minutesPerVisit: 45,
  startDate: '2026-09-01',
  intervalDays: 14,
};

test('lists the deposit and the visit terms', () => {
  expect(formatEstimateNotes(INPUT, FORMATTERS).split('\n')).toEqual([
    'Deposit: $50.00',
    'Balance after deposit: $100.00',
    'Per visit: 2 × $33.33 + 1 × $33.34',
    'Visits: 3 × 45 min',
    'Dates: Sep 1, 2026 to Sep 29, 2026, 14 days apart',
  ]);
});

test('gives one date for a single visit', () => {
  expect(formatEstimateNotes({ ...INPUT, visitCount: 1 }, FORMATTERS)).toMatch(/: Sep 1, 2026$/);
});

test('lists only the deposit for 0 visits', () => {
  expect(formatEstimateNotes({ ...INPUT, visitCount: 0 }, FORMATTERS)).toBe('Deposit: $50.00');
});
