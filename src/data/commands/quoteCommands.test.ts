import {
  buildDeskFile,
  buildPayment,
  buildQuote,
  buildQuoteLine,
  NOW,
} from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { readStoredRecords } from '../../../test/support/testDatabase';
import { toMoney } from '../../domain/money';
import type { QuoteFields } from '../../domain/schemas/quoteForm';

import { changeQuoteStatus, deleteQuote, saveQuote } from './quoteCommands';

const quote = buildQuote({ isSample: true });
const quoteId = quote.id;
const payment = buildPayment({ quoteId });
const fields: QuoteFields = {
  deskFileId: null,
  title: 'Bridge',
  status: 'Sent',
  notes: '',
  lines: [{ serviceId: null, label: 'Bridge', qty: 2, unitFee: toMoney('900') }],
};

function createDatabaseWithQuote() {
  return createTestDatabase({
    deskFiles: [buildDeskFile({ id: 'ana' })],
    quotes: [quote],
    quoteLines: [buildQuoteLine({ quoteId }), buildQuoteLine({ quoteId })],
    payments: [payment],
  });
}

describe('saveQuote', () => {
  test('replaces the stored lines', async () => {
    const { database, driver } = await createDatabaseWithQuote();

    await saveQuote(database, quoteId, fields);

    expect([...(await readStoredRecords(driver)).quoteLines.values()]).toMatchObject(fields.lines);
  });

  test('assigns its desk file to a payment that has none', async () => {
    const { database } = await createDatabaseWithQuote();

    await saveQuote(database, quoteId, { ...fields, deskFileId: 'ana' });

    expect(database.getRecords().payments.get(payment.id)?.deskFileId).toBe('ana');
  });

  test('keeps createdAt and clears isSample', async () => {
    const { database } = await createDatabaseWithQuote();

    await saveQuote(database, quoteId, fields);

    expect(database.getRecords().quotes.get(quoteId)).toMatchObject({
      isSample: false,
      createdAt: quote.createdAt,
      updatedAt: `${NOW}:00`,
    });
  });
});

describe('changeQuoteStatus', () => {
  test('keeps isSample', async () => {
    const { database } = await createDatabaseWithQuote();

    await changeQuoteStatus(database, quoteId, 'Expired');

    expect(database.getRecords().quotes.get(quoteId)).toMatchObject({
      status: 'Expired',
      isSample: true,
    });
  });

  test('rejects for a deleted quote', async () => {
    const { database } = await createDatabaseWithQuote();
    await deleteQuote(database, quoteId);

    await expect(changeQuoteStatus(database, quoteId, 'Sent')).rejects.toThrow(quoteId);
  });
});

describe('deleteQuote', () => {
  test('removes the lines', async () => {
    const { database, driver } = await createDatabaseWithQuote();

    await deleteQuote(database, quoteId);

    expect((await readStoredRecords(driver)).quoteLines.size).toBe(0);
  });

  test('keeps the payments and sets their quoteId to null', async () => {
    const { database, driver } = await createDatabaseWithQuote();

    await deleteQuote(database, quoteId);

    expect([...(await readStoredRecords(driver)).payments.values()]).toEqual([
      { ...payment, quoteId: null },
    ]);
  });
});
