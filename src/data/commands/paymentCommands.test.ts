import { buildDeskFile, buildPayment, buildQuote } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import type { Payment } from '../../domain/schemas/payment';
import { QUOTE_STATUSES, type Quote } from '../../domain/schemas/quote';

import { savePayment } from './paymentCommands';

const payment = buildPayment({ quoteId: 'crown', deskFileId: 'ana' });

async function savePaymentOnQuote(overrides: Partial<Quote>, storedPayments: Payment[] = []) {
  const { database } = await createTestDatabase({
    deskFiles: [buildDeskFile({ id: 'ana' }), buildDeskFile({ id: 'ben' })],
    quotes: [buildQuote({ id: 'crown', ...overrides })],
    payments: storedPayments,
  });
  await savePayment(database, payment.id, payment);
  return database.getRecords().quotes.get('crown');
}

test.each(QUOTE_STATUSES)('a new payment leaves a %s quote Accepted', async (status) => {
  expect(await savePaymentOnQuote({ status })).toMatchObject({ status: 'Accepted' });
});

test('an update of a linked payment keeps the status of its quote', async () => {
  expect(await savePaymentOnQuote({ status: 'Declined' }, [payment])).toMatchObject({
    status: 'Declined',
  });
});

test.each([
  [null, 'ana'],
  ['ben', 'ben'],
])(
  'a new payment leaves a quote of the desk file %s on the desk file %s',
  async (deskFileId, expectedId) => {
    expect(await savePaymentOnQuote({ deskFileId })).toMatchObject({ deskFileId: expectedId });
  },
);
