import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

test('estimator', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Estimator');
  await captureScreen(app, 'EstimatorScreen', 'empty');

  await app.tapButton('Add service');
  await app.tapRow('Filling');
  await app.typeText('Quantity of line 1', '3');
  await app.typeText('Deposit', '80');
  await app.typeText('Visits', '3');
  await captureScreen(app, 'EstimatorScreen', 'exact-split');
  await app.tapButton('Increase Visits');
  await captureScreen(app, 'EstimatorScreen', 'default');

  await app.typeText('Deposit', '5000000');
  await captureScreen(app, 'EstimatorScreen', 'deposit-warning');
  await app.typeText('Deposit', '80');
  await app.typeText('Visits', '0');
  await captureScreen(app, 'EstimatorScreen', 'no-visits');

  await app.typeText('Visits', '61');
  await app.tapButton('Save as quote');
  await captureScreen(app, 'EstimatorScreen', 'field-error');
  await app.typeText('Visits', '4');
  await app.failWrites();
  await app.tapButton('Save as quote');
  await captureScreen(app, 'EstimatorScreen', 'save-failed');
});
