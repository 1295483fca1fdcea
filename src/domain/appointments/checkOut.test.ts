import {
  buildAppointment,
  buildDeskFile,
  buildPlan,
  buildService,
  TODAY,
} from '../../../test/support/builders';
import { toMoney } from '../money';

import {
  getCheckOutDefaults,
  buildNextVisitPrefill,
  listSuggestedAmounts,
  type CheckOut,
} from './checkOut';

const plan = buildPlan({ id: 'plan', title: 'Crown' });
const planVisit = { plan, visitNumber: 1, toBookCount: 2, isLastVisit: false };
const checkOut: CheckOut = {
  appointment: buildAppointment({ title: 'Cleaning' }),
  deskFile: buildDeskFile({ id: 'file' }),
  service: buildService({ id: 'service' }),
  planVisit: undefined,
  payableQuotes: [],
  nextAppointment: undefined,
};

function buildPayableQuote(title: string, balance = '900') {
  return { id: title, title, balance: toMoney(balance) };
}

describe('getCheckOutDefaults', () => {
  const payableQuotes = [buildPayableQuote('Filling'), buildPayableQuote('Crown')];

  test('has no amount, even with a quote and a service', () => {
    expect(getCheckOutDefaults({ ...checkOut, payableQuotes }).amount).toBe('');
  });

  test('selects the oldest quote', () => {
    expect(getCheckOutDefaults({ ...checkOut, payableQuotes }).quoteId).toBe('Filling');
  });

  test("prefers the quote that has the plan's title", () => {
    expect(getCheckOutDefaults({ ...checkOut, payableQuotes, planVisit }).quoteId).toBe('Crown');
  });

  test.each([
    ['Active', 1, true],
    ['Active', 0, false],
    ['On Hold', 1, false],
  ] as const)(
    'for an %s plan with %i visits to book, isBookingNextVisit is %s',
    (status, toBookCount, isBookingNextVisit) => {
      const defaults = getCheckOutDefaults({
        ...checkOut,
        planVisit: { ...planVisit, plan: { ...plan, status }, toBookCount },
      });

      expect(defaults).toMatchObject({ isBookingNextVisit });
    },
  );
});

test.each([
  ['95', '130', null, ['95.00', '130.00']],
  ['60', '60', null, ['60.00']],
  ['0', '0', null, []],
  ['95', '130', '100', ['100.00', '95.00']],
  ['95', '130', '95', ['95.00']],
  ['95', '95', '1000000.01', ['95.00']],
])('for fees of %s to %s and the balance %s, suggests %j', (feeMin, feeMax, balance, expected) => {
  const service = buildService({ feeMin: toMoney(feeMin), feeMax: toMoney(feeMax) });
  const quote = balance === null ? undefined : buildPayableQuote('Crown', balance);

  const suggestions = listSuggestedAmounts({ ...checkOut, service }, quote);

  expect(suggestions.map(({ amount }) => amount)).toEqual(expected);
});

test.each([
  [2, ['100.00', '33.33']],
  [4, ['100.00']],
  [5, ['100.00']],
])('for visit %i of 4 and a balance of 100, suggests %j', (visitNumber, expected) => {
  const suggestions = listSuggestedAmounts(
    { ...checkOut, service: undefined, planVisit: { ...planVisit, visitNumber } },
    buildPayableQuote('Crown', '100'),
  );

  expect(suggestions.map(({ amount }) => amount)).toEqual(expected);
});

describe('buildNextVisitPrefill', () => {
  test('repeats the visit a week later', () => {
    expect(buildNextVisitPrefill(checkOut, null, TODAY)).toEqual({
      deskFileId: 'file',
      serviceId: 'service',
      title: 'Cleaning',
      durationMinutes: 30,
      date: '2027-01-19',
    });
  });

  test('starts at the recall date', () => {
    expect(buildNextVisitPrefill(checkOut, '2027-07-12', TODAY).date).toBe('2027-07-12');
  });

  test('continues a plan a week later, whatever the recall date', () => {
    expect(buildNextVisitPrefill({ ...checkOut, planVisit }, '2027-07-12', TODAY)).toEqual({
      deskFileId: 'file',
      planId: 'plan',
      title: 'Crown',
      durationMinutes: 30,
      date: '2027-01-19',
    });
  });

  test('omits an inactive service', () => {
    const service = buildService({ active: false });

    expect(buildNextVisitPrefill({ ...checkOut, service }, null, TODAY).serviceId).toBeUndefined();
  });
});
