import { fireEvent, screen } from '@testing-library/react-native';

import { listQuoteLines } from '../../src/data/queries/lineItemQueries';
import { calculateTotal, toMoney } from '../../src/domain/money';
import { buildQuote } from '../support/builders';
import { flushUpdates, pressButton } from '../support/interactions';
import { openPlanDetail } from '../support/openPlanDetail';
import { buildPlanSeedData } from '../support/planFixtures';

const OVERRIDDEN_PLAN = buildPlanSeedData({ estimatedFee: toMoney('1200'), feeOverridden: true });

async function readQuotes(app: Awaited<ReturnType<typeof openPlanDetail>>) {
  const records = await app.readStoredRecords();
  return [...records.quotes.values()].map((quote) => {
    const lines = listQuoteLines(records, quote.id);
    return { ...quote, lines, total: calculateTotal(lines) };
  });
}

test("copies the plan's lines, but not its notes, to a Draft quote", async () => {
  const app = await openPlanDetail(buildPlanSeedData({ notes: 'Often pays late.' }));

  await pressButton('Create quote');

  expect(await readQuotes(app)).toMatchObject([
    {
      title: 'Crown and whitening',
      deskFileId: 'daniel',
      status: 'Draft',
      notes: '',
      lines: [
        { serviceId: 'crown', label: 'Crown', qty: 1, unitFee: '1050.00' },
        { serviceId: 'whitening', label: 'Whitening', qty: 2, unitFee: '150.00' },
      ],
    },
  ]);
});

test('opens the quote', async () => {
  await openPlanDetail();

  await pressButton('Create quote');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});

test('makes one quote on a double tap', async () => {
  const app = await openPlanDetail();
  const button = screen.getByRole('button', { name: 'Create quote' });

  await flushUpdates(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await readQuotes(app)).toMatchObject([{ total: '1350.00' }]);
});

test("lists the quote on the plan, but not the desk file's other quotes", async () => {
  await openPlanDetail({ ...buildPlanSeedData(), quotes: [buildQuote({ deskFileId: 'daniel' })] });
  await pressButton('Create quote');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Draft' })).toHaveTextContent(
    /^Crown and whitening.*\$1,350\.00/,
  );
});

test('makes a second quote after returning to the plan', async () => {
  const app = await openPlanDetail();
  await pressButton('Create quote');
  await pressButton('Back');

  await pressButton('Create quote');

  expect(await readQuotes(app)).toMatchObject([{ total: '1350.00' }, { total: '1350.00' }]);
});

test.each([
  ['Plan fee: $1,200.00', '1200.00'],
  ['Sum of lines: $1,350.00', '1350.00'],
])('with an overridden fee, "%s" quotes %s', async (choice, total) => {
  const app = await openPlanDetail(OVERRIDDEN_PLAN);
  await pressButton('Create quote');

  await pressButton(choice);

  expect(await readQuotes(app)).toMatchObject([{ total }]);
});

test('quotes the fee of a plan without lines', async () => {
  const app = await openPlanDetail({ ...OVERRIDDEN_PLAN, planLines: [] });

  await pressButton('Create quote');

  expect(await readQuotes(app)).toMatchObject([
    { lines: [{ label: 'Crown and whitening', unitFee: '1200.00' }] },
  ]);
});

test('stays on the plan and reports a failed save', async () => {
  const { driver } = await openPlanDetail();
  driver.isDiskFull = true;

  await pressButton('Create quote');

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
});
