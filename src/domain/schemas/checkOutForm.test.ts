import * as v from 'valibot';

import { createCheckOutFormSchema } from './checkOutForm';

function parseWithAmount(amount: string) {
  return v.safeParse(createCheckOutFormSchema('.'), {
    amount,
    method: 'Cash',
    quoteId: null,
    paymentDate: null,
    recallDate: null,
    isBookingNextVisit: false,
    isCompletingPlan: false,
    isOpeningReceipt: false,
  });
}

test.each([
  ['', null],
  ['  ', null],
  ['0.01', '0.01'],
  ['7,50', '7.50'],
  ['1000000', '1000000.00'],
])('reads the amount "%s" as %s', (text, amount) => {
  expect(parseWithAmount(text)).toMatchObject({ success: true, output: { amount } });
});

test.each(['0', '1000000.01', '-5', '10.005', 'ten'])('rejects the amount "%s"', (text) => {
  expect(parseWithAmount(text).success).toBe(false);
});
