import { toMoney } from '../../src/domain/money';
import { buildPayment } from '../../test/support/builders';

import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

test('quotes with records', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Quotes');
  await captureScreen(app, 'QuotesScreen', 'default');
  await app.selectOption('Declined');
  await captureScreen(app, 'QuotesScreen', 'no-match');
  await app.tapButton('Clear filter');

  await app.tapRow('Crown and whitening');
  await captureScreen(app, 'QuoteDetailScreen', 'default');
  await app.tapButton('Delete quote');
  await captureScreen(app, 'QuoteDetailScreen', 'destructive');
  await app.tapButton('Keep it');

  await app.tapButton('Edit');
  await captureScreen(app, 'QuoteEditorScreen', 'default');
  await app.failWrites();
  await app.tapButton('Save');
  await captureScreen(app, 'QuoteEditorScreen', 'save-failed');
  await app.typeText('Unit fee of line 1', '10.005');
  await app.typeText('Title', '');
  await app.tapButton('Save');
  await captureScreen(app, 'QuoteEditorScreen', 'field-error');
});

test('quotes that are unpaid or overpaid', async ({ app }) => {
  const payments = ['300', '200'].map((amount) =>
    buildPayment({ quoteId: 'guard', deskFileId: 'Grace', amount: toMoney(amount) }),
  );
  await app.openApp(adaptToVariant({ ...PRACTICE, payments }));
  await app.openMoreItem('Quotes');
  await app.tapRow('Night guard');
  await captureScreen(app, 'QuoteDetailScreen', 'overpaid');
  await app.tapButton('Back');

  await app.tapRow('Implant visits');
  await captureScreen(app, 'QuoteDetailScreen', 'unpaid');
  await app.tapButton('Status: Sent');
  await captureScreen(app, 'QuoteDetailScreen', 'status');
  await app.selectOption('Accepted');
  await captureScreen(app, 'QuoteDetailScreen', 'done');
});

test('quotes without records', async ({ app }) => {
  await app.openApp();
  await app.openMoreItem('Quotes');
  await captureScreen(app, 'QuotesScreen', 'empty');
  await app.tapButton('Add quote');
  await captureScreen(app, 'QuoteEditorScreen', 'empty');
  await app.typeText('Title', 'Night guard');
  await app.tapButton('Save');
  await captureScreen(app, 'QuoteDetailScreen', 'empty');
});

test('quotes on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openMoreItem('Quotes');
  await captureScreen(app, 'QuotesScreen', 'first-launch');
  await app.tapRow('Sample');
  await captureScreen(app, 'QuoteDetailScreen', 'first-launch');
});
