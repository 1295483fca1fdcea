import { screen } from '@testing-library/react-native';
import { range } from 'remeda';

import { toMoney } from '../../src/domain/money';
import { QUOTE_STATUSES } from '../../src/domain/schemas/quote';
import {
  buildDeskFile,
  buildPayment,
  buildQuote,
  buildQuoteLine,
  type SeedData,
} from '../support/builders';
import { openMoreItem, pressButton, selectOption, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const quotes = QUOTE_STATUSES.map((status) => buildQuote({ title: `${status} work`, status }));

async function openQuotes(seedData?: SeedData) {
  await renderApp(seedData);
  await openMoreItem('Quotes');
}

function getListedTitles() {
  return screen
    .queryAllByText(/ work$/)
    .map(({ props }) => props.children)
    .sort();
}

test.each([
  ['Open', ['Draft work', 'Sent work']],
  ['Accepted', ['Accepted work']],
])('lists under the %s filter only %j', async (filter, expectedTitles) => {
  await openQuotes({ quotes });

  await selectOption(filter);

  expect(getListedTitles()).toEqual(expectedTitles);
});

test('lists only the quotes that match the search', async () => {
  await openQuotes({ quotes });

  await typeText('Search quotes', 'EXPIRED');

  expect(getListedTitles()).toEqual(['Expired work']);
});

test('lists every quote again after clearing a search and a filter with no match', async () => {
  await openQuotes({ quotes });
  await selectOption('Sent');
  await typeText('Search quotes', 'draft');

  await pressButton('Clear search');

  expect(getListedTitles()).toHaveLength(quotes.length);
});

test('shows the desk file, the balance, the total and the status in a row', async () => {
  await openQuotes({
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva' })],
    quotes: [buildQuote({ id: 'crown', title: 'Crown', deskFileId: 'ana', status: 'Accepted' })],
    quoteLines: [buildQuoteLine({ quoteId: 'crown', qty: 3, unitFee: toMoney('400') })],
    payments: [buildPayment({ quoteId: 'crown', amount: toMoney('300') })],
  });

  expect(screen.getByRole('button', { name: 'Crown' })).toHaveTextContent(
    /Ana Silva · \$900\.00 left.*\$1,200\.00.*Accepted/,
  );
});

test('opens the editor from the empty state', async () => {
  await openQuotes();

  await pressButton('Add quote');

  expect(screen.getByRole('heading', { name: 'New quote' })).toBeOnTheScreen();
});

test('mounts only the rows near the viewport', async () => {
  await openQuotes({
    quotes: range(0, 500).map((index) => buildQuote({ title: `${index} work` })),
  });

  expect(screen.getAllByText(/ work$/).length).toBeLessThan(40);
});
