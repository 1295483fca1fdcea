import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

const OTHER_SECTIONS = [
  { state: 'recall', chipName: /^Recall/, patientName: 'Hana Novak' },
  { state: 'rebook', chipName: /^Rebook/, patientName: 'Idris Bello' },
  { state: 'wants-earlier', chipName: /^Wants earlier/, patientName: 'Elena Petrova' },
];

test('visits to confirm', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Call list');
  await captureScreen(app, 'CallListScreen', 'default');
  await app.tapRow(/^Priya Nair/);
  await captureScreen(app, 'CallOptionsSheet', 'default');
  await app.tapRow(/^No answer/);
  await app.tapButton(/^Confirm Grace Whitfield/);
  await captureScreen(app, 'CallListScreen', 'done');
  await app.failWrites();
  await app.tapButton(/^Confirm Priya Nair/);
  await captureScreen(app, 'CallListScreen', 'save-failed');
});

test('recalls, rebookings and waitlisted visits', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openMoreItem('Call list');
  for (const { state, chipName, patientName } of OTHER_SECTIONS) {
    await app.selectOption(chipName);
    await captureScreen(app, 'CallListScreen', state);
    await app.tapRow(patientName);
    await captureScreen(app, 'CallOptionsSheet', state);
    await app.tapButton('Close');
  }
});

test('call list without records', async ({ app }) => {
  await app.openApp();
  await app.openMoreItem('Call list');
  await captureScreen(app, 'CallListScreen', 'empty');
  for (const { state, chipName } of OTHER_SECTIONS) {
    await app.selectOption(chipName);
    await captureScreen(app, 'CallListScreen', `${state}-empty`);
  }
});

test('call list on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openMoreItem('Call list');
  await captureScreen(app, 'CallListScreen', 'first-launch');
});
