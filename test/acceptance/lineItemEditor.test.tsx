import { screen } from '@testing-library/react-native';

import { listPlanLines } from '../../src/data/queries/lineItemQueries';
import type { Locale } from '../../src/domain/format/locale';
import { blurField, openTab, pressButton, typeText } from '../support/interactions';
import { buildPlanSeedData } from '../support/planFixtures';
import { renderApp } from '../support/renderApp';

async function openLines(locale?: Partial<Locale>) {
  const app = await renderApp(buildPlanSeedData(), { locale });
  await openTab('Plans');
  await pressButton('Crown and whitening');
  await pressButton('Edit');
  return {
    async saveLines() {
      await pressButton('Save');
      return listPlanLines(await app.readStoredRecords(), 'plan');
    },
  };
}

test("a service line takes the service's minimum fee", async () => {
  const { saveLines } = await openLines();

  await pressButton('Add service');
  await pressButton('Whitening');

  expect((await saveLines())[2]).toMatchObject({
    serviceId: 'whitening',
    label: 'Whitening',
    qty: 1,
    unitFee: '150.00',
  });
});

test("a service line shows the service's fee range", async () => {
  await openLines();

  expect(screen.getByText('Catalog fee: $1,050.00 – $1,400.00')).toBeOnTheScreen();
});

test('stores a free-text line', async () => {
  const { saveLines } = await openLines();

  await pressButton('Add line');
  await typeText('Description of line 3', 'Lab fee');
  await typeText('Unit fee of line 3', '80');

  expect((await saveLines())[2]).toMatchObject({
    serviceId: null,
    label: 'Lab fee',
    qty: 1,
    unitFee: '80.00',
  });
});

test('keeps the edits of a later line when an earlier one is removed', async () => {
  const { saveLines } = await openLines();
  await typeText('Unit fee of line 2', '175');

  await pressButton('Remove line 1');

  expect(await saveLines()).toMatchObject([{ label: 'Whitening', unitFee: '175.00' }]);
});

test('restores a removed line at its index on Undo', async () => {
  const { saveLines } = await openLines();
  await typeText('Unit fee of line 1', '1100');
  await pressButton('Remove line 1');

  await pressButton('Undo');

  expect(await saveLines()).toMatchObject([
    { serviceId: 'crown', unitFee: '1100.00' },
    { serviceId: 'whitening' },
  ]);
});

test('asks before discarding the removal of a line', async () => {
  await openLines();
  await pressButton('Remove line 2');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each(['.', ','] as const)(
  'keeps the fee 7,50 through a second edit where the decimal mark is "%s"',
  async (decimalSeparator) => {
    const { saveLines } = await openLines({ decimalSeparator });
    await typeText('Unit fee of line 1', '7,50');
    const [firstSavedLine] = await saveLines();

    await pressButton('Edit');
    const [secondSavedLine] = await saveLines();

    expect([firstSavedLine?.unitFee, secondSavedLine?.unitFee]).toEqual(['7.50', '7.50']);
  },
);

test('shows a field error for the fee 10.005', async () => {
  await openLines();
  await typeText('Unit fee of line 1', '10.005');

  await blurField('Unit fee of line 1');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an amount like 120.50, with up to 2 decimals',
  );
});

describe('a total that is too large to store', () => {
  async function saveOversizedTotal() {
    const editor = await openLines();
    await typeText('Unit fee of line 2', '500000000');
    await pressButton('Save');
    return editor;
  }

  test('blocks Save with a field error', async () => {
    await saveOversizedTotal();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Lower a fee or a quantity: the total must be below 1,000,000,000',
    );
  });

  test('saves after the quantity is lowered', async () => {
    const { saveLines } = await saveOversizedTotal();

    await pressButton('Decrease Quantity of line 2');

    expect((await saveLines())[1]).toMatchObject({ qty: 1, unitFee: '500000000.00' });
  });
});

describe('the title of a new plan', () => {
  async function addService(name: string) {
    await pressButton('Add service');
    await pressButton(name);
  }

  async function enterPlanWithService() {
    await renderApp(buildPlanSeedData());
    await openTab('Plans');
    await pressButton('New plan');
    await addService('Crown');
  }

  test('follows the labels of the lines', async () => {
    await enterPlanWithService();

    await addService('Whitening');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Crown, Whitening');
  });

  test('stays as the user typed it', async () => {
    await enterPlanWithService();
    await typeText('Title', 'Upper jaw');

    await addService('Whitening');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Upper jaw');
  });
});

test('keeps a stored title when a line is removed', async () => {
  await openLines();

  await pressButton('Remove line 2');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Crown and whitening');
});
