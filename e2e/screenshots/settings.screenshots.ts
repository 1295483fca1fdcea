import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

const CLOSED_DATES = ['2027-01-18', '2027-03-26', '2027-03-27', '2027-03-28', '2027-03-29'];

test.describe('with records', () => {
  test.beforeEach(({ app }) =>
    app.openApp(
      adaptToVariant({
        ...PRACTICE,
        settings: { ...PRACTICE.settings, closedDates: CLOSED_DATES },
      }),
    ),
  );

  test('practice details and currency', async ({ app }) => {
    await app.openMoreItem('Settings');
    await captureScreen(app, 'SettingsScreen', 'default');
    await app.tapRow('Currency');
    await captureScreen(app, 'CurrencySheet', 'default');
    await app.typeText('Search currencies', 'doubloon');
    await captureScreen(app, 'CurrencySheet', 'no-match');
    await app.tapButton('Close');

    await app.tapRow('Practice name');
    await captureScreen(app, 'PracticeSheet', 'default');
    await app.failWrites();
    await app.typeText('Phone (optional)', '(202) 555-0101');
    await app.tapButton('Save');
    await captureScreen(app, 'PracticeSheet', 'save-failed');
    await app.typeText('Phone (optional)', '555');
    await app.tapButton('Save');
    await captureScreen(app, 'PracticeSheet', 'field-error');
  });

  test('opening hours', async ({ app }) => {
    await app.openMoreItem('Settings');
    await app.tapRow('Wednesday');
    await captureScreen(app, 'DayHoursSheet', 'default');
    await app.pickDateTime('Closes', '12:30');
    await app.tapButton('Save');
    await captureScreen(app, 'DayHoursSheet', 'field-error');
    await app.tapControl('switch', 'Close for a break');
    await app.tapButton('Save');
    await captureScreen(app, 'SettingsScreen', 'done');
  });

  test('closed dates', async ({ app }) => {
    await app.openMoreItem('Settings');
    await app.getVisibleText('4 days').scrollIntoViewIfNeeded();
    await captureScreen(app, 'SettingsScreen', 'closed-dates');
    await app.tapButton('Add closed dates');
    await captureScreen(app, 'ClosedDatesSheet', 'default');
    await app.pickDateTime('Last day', '2029-01-13');
    await app.tapButton('Save');
    await captureScreen(app, 'ClosedDatesSheet', 'field-error');
  });

  test('chairs', async ({ app }) => {
    await app.openMoreItem('Settings');
    await app.tapButton(/^Delete Chair 2/);
    await captureScreen(app, 'DeleteChairSheet', 'destructive');
    await app.tapButton('Keep it');
    await app.tapButton('Add chair');
    await captureScreen(app, 'ChairSheet', 'default');
    await app.typeText('Chair name', '');
    await app.tapButton('Save');
    await captureScreen(app, 'ChairSheet', 'field-error');
  });

  test('practice location', async ({ app }) => {
    await app.openMoreItem('Practice Location');
    await captureScreen(app, 'PracticeLocationScreen', 'default');
    await app.tapButton('Edit address');
    await captureScreen(app, 'AddressSheet', 'default');
    await app.failWrites();
    await app.typeText('Address', '14 Harbor Street, Springfield');
    await app.tapButton('Save');
    await captureScreen(app, 'AddressSheet', 'save-failed');
    await app.typeText('Address', '12 Harbor Street, '.repeat(120));
    await app.tapButton('Save');
    await captureScreen(app, 'AddressSheet', 'field-error');
  });

  for (const [sheetName, buttonName] of [
    ['ChairSheet', 'Add chair'],
    ['ClosedDatesSheet', 'Add closed dates'],
    ['DayHoursSheet', 'Wednesday'],
  ] as const) {
    test(`${sheetName} after a failed save`, async ({ app }) => {
      await app.openMoreItem('Settings');
      await app.tapRow(buttonName);
      await app.failWrites();
      await app.tapButton('Save');
      await captureScreen(app, sheetName, 'save-failed');
    });
  }
});

test('settings on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openMoreItem('Settings');
  await captureScreen(app, 'SettingsScreen', 'first-launch');
  await app.tapButton('Back');
  await app.tapRow('Practice Location');
  await captureScreen(app, 'PracticeLocationScreen', 'empty');
});
