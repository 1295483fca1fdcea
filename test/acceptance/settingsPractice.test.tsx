import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { toMoney } from '../../src/domain/money';
import { buildService } from '../support/builders';
import { openMoreItem, pressButton, selectOption, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('the practice name and phone', () => {
  async function openPracticeSheet() {
    const app = await renderApp();
    await openMoreItem('Settings');
    await pressButton('Practice name');
    await typeText('Practice name (optional)', ' Harbor Dental ');
    return app;
  }

  test('are stored', async () => {
    const { readStoredRecords } = await openPracticeSheet();
    await typeText('Phone (optional)', '(202) 555-0100');

    await pressButton('Save');

    expect((await readStoredRecords()).settings).toMatchObject({
      practiceName: 'Harbor Dental',
      practicePhone: '(202) 555-0100',
    });
  });

  test('show a field error for letters in the phone', async () => {
    await openPracticeSheet();
    await typeText('Phone (optional)', 'call us');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use only digits, spaces and + ( ) -');
  });

  test('stay in the form after a failed save', async () => {
    const { driver } = await openPracticeSheet();
    driver.isDiskFull = true;

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(screen.getByLabelText('Practice name (optional)')).toHaveDisplayValue(/Harbor Dental/);
  });
});

describe('the currency', () => {
  async function selectYen() {
    const fee = toMoney('8000');
    const app = await renderApp({ services: [buildService({ feeMin: fee, feeMax: fee })] });
    await openMoreItem('Settings');
    await pressButton('Currency');
    await typeText('Search currencies', 'yen');
    await selectOption('Japanese Yen');
    return app;
  }

  test('is stored', async () => {
    const { readStoredRecords } = await selectYen();

    expect((await readStoredRecords()).settings.currencyCode).toBe('JPY');
  });

  test('changes the symbol and converts no amount', async () => {
    await selectYen();
    await pressButton('Back');

    await pressButton('Service Catalog');

    expect(screen.getByText(/¥8,000/)).toBeOnTheScreen();
  });

  test('is restored by Undo', async () => {
    await selectYen();

    await pressButton('Undo');

    expect(screen.getByText('US Dollar · USD')).toBeOnTheScreen();
  });
});

describe('Practice Location', () => {
  async function openLocation(practiceAddress: string) {
    const app = await renderApp({ settings: { practiceAddress } });
    await openMoreItem('Practice Location');
    return app;
  }

  test('disables Open in maps without an address', async () => {
    await openLocation('');

    expect(screen.getByRole('button', { name: 'Open in maps' })).toBeDisabled();
  });

  test('stores the address', async () => {
    const { readStoredRecords } = await openLocation('');
    await pressButton('Add address');
    await typeText('Address', '12 Harbor Street\nSpringfield ');

    await pressButton('Save');

    expect((await readStoredRecords()).settings.practiceAddress).toBe(
      '12 Harbor Street\nSpringfield',
    );
  });

  test('passes the encoded address to the maps app', async () => {
    const { adapters } = await openLocation('5th & Main #2');
    const scheme = Platform.OS === 'ios' ? 'maps' : 'geo';

    await pressButton('Open in maps');

    expect(adapters.openUrl).toHaveBeenCalledWith(`${scheme}:0,0?q=5th%20%26%20Main%20%232`);
  });

  test('shows a toast if no maps app is installed', async () => {
    const { adapters } = await openLocation('12 Harbor Street');
    adapters.openUrl.mockResolvedValue(false);

    await pressButton('Open in maps');

    expect(screen.getByText('No app available for this action')).toBeOnTheScreen();
  });
});
