import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

test('payments with records', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Payments');
  await captureScreen(app, 'PaymentsScreen', 'default');
  await app.tapButton('Search');
  await app.typeText('Search payments', 'card');
  await captureScreen(app, 'PaymentsScreen', 'search');
  await app.typeText('Search payments', 'Zed');
  await captureScreen(app, 'PaymentsScreen', 'no-match');
  await app.tapButton('Cancel');

  await app.tapButton('Day sheet');
  await captureScreen(app, 'DaySheetScreen', 'default');
  await app.pickDateTime('Date', '2027-01-10');
  await captureScreen(app, 'DaySheetScreen', 'empty');
});

test("payment of a quote's balance", async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Payments');
  await app.tapButton('New payment');
  await captureScreen(app, 'PaymentEditorScreen', 'empty');
  await app.tapButton('Choose a quote');
  await captureScreen(app, 'QuotePickerSheet', 'default');
  await app.typeText('Search quotes', 'Zed');
  await captureScreen(app, 'QuotePickerSheet', 'no-match');
  await app.tapButton('Clear search');
  await app.tapRow('Night guard');
  await captureScreen(app, 'PaymentEditorScreen', 'prefilled');

  await app.typeText('Amount', '950');
  await captureScreen(app, 'PaymentEditorScreen', 'overpayment');
  await app.tapButton('Save');
  await captureScreen(app, 'PaymentsScreen', 'done');
});

test('payments of a date range', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.tapButton(/^Collected:/);
  await captureScreen(app, 'PaymentsScreen', 'range');
});

test('stored payment', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Quotes');
  await app.tapRow('Crown and whitening');
  await app.tapRow('Card terminal');
  await captureScreen(app, 'PaymentEditorScreen', 'default');
  await app.tapButton('Receipt');
  await captureScreen(app, 'ReceiptScreen', 'default');
  await app.tapButton('Back');

  await app.failWrites();
  await app.tapButton('Save');
  await captureScreen(app, 'PaymentEditorScreen', 'save-failed');
  await app.typeText('Amount', '0');
  await app.tapButton('Save');
  await captureScreen(app, 'PaymentEditorScreen', 'field-error');
  await app.tapButton('Delete payment');
  await captureScreen(app, 'PaymentEditorScreen', 'destructive');
});

test('payments without records', async ({ app }) => {
  await app.openApp();
  await app.openMoreItem('Payments');
  await captureScreen(app, 'PaymentsScreen', 'empty');
  await app.tapButton('Add payment');
  await app.tapButton('Choose a quote');
  await captureScreen(app, 'QuotePickerSheet', 'empty');
  await app.tapButton('Continue without a quote');
  await app.typeText('Amount', '80');
  await app.tapButton('Save');
  await app.getVisibleText('Collected today').waitFor();
  await app.tapButton('Receipt');
  await captureScreen(app, 'ReceiptScreen', 'unlinked');
});

test('payments on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openMoreItem('Payments');
  await captureScreen(app, 'PaymentsScreen', 'first-launch');
  await app.tapButton('Day sheet');
  await captureScreen(app, 'DaySheetScreen', 'first-launch');
});
