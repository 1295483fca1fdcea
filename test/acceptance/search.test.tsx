import { screen } from '@testing-library/react-native';
import { range } from 'remeda';

import {
  buildAppointment,
  buildDeskFile,
  buildPlan,
  buildQuote,
  type SeedData,
} from '../support/builders';
import { pressButton, selectOption, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { finishCurrentPage, renderWhileLoading } from '../support/renderWhileLoading';

const deskFileId = 'tomas';
const practice = {
  deskFiles: [buildDeskFile({ id: deskFileId, name: 'Tomás Rivera', fileCode: 'B-218' })],
  appointments: [
    buildAppointment({ deskFileId, title: 'Crown visit' }),
    buildAppointment({ title: 'Crown of another patient' }),
  ],
  plans: [buildPlan({ deskFileId, title: 'Crown plan' })],
  quotes: [buildQuote({ deskFileId, title: 'Crown quote' })],
};

async function searchFor(query: string, seedData: SeedData = practice) {
  await renderApp(seedData);
  await pressButton('Search');
  await typeText('Search all records', query);
}

function getTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

test.each(['rivera tomas', 'b-21'])(
  '"%s" finds the desk file and its records, grouped',
  async (query) => {
    await searchFor(query);

    expect(getTexts(/^(B-218|Crown)/)).toEqual([
      'B-218',
      'Crown visit',
      'Crown plan',
      'Crown quote',
    ]);
  },
);

test.each([
  ['B-218', 'Desk file'],
  ['Crown visit', 'Appointment'],
  ['Crown plan', /^(Care plan|Plan)$/],
  ['Crown quote', 'Quote'],
])('the result %s opens its detail', async (rowText, expectedHeading) => {
  await searchFor('rivera');

  await pressButton(rowText);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('lists only quotes under the Quotes chip', async () => {
  await searchFor('crown');

  await selectOption('Quotes');

  expect(getTexts(/^Crown/)).toEqual(['Crown quote']);
});

test('empties the field from the no-match state', async () => {
  await searchFor('zzz');

  await pressButton('Clear search');

  expect(screen.getByLabelText('Search all records')).toHaveDisplayValue('');
});

test('creates and opens a desk file for a name that has no match', async () => {
  await searchFor('zoe park');
  await pressButton('New desk file');

  await pressButton('Create desk file');

  expect(screen.getByRole('heading', { name: 'Zoe Park' })).toBeOnTheScreen();
});

describe('while the records load', () => {
  beforeEach(async () => {
    await renderWhileLoading(practice);
    await pressButton('Search');
    await typeText('Search all records', 'rivera');
  });

  test('shows a skeleton instead of the no-match state', () => {
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('No matches')).not.toBeOnTheScreen();
  });

  test('finds a desk file before the history has loaded', async () => {
    await finishCurrentPage();

    expect(getTexts(/^(B-218|Crown)/)).toEqual(['B-218']);
  });
});

describe('with seven matching appointments', () => {
  const appointments = range(0, 7).map(() => buildAppointment());

  test('previews four', async () => {
    await searchFor('clean', { appointments });

    expect(screen.getAllByText('Cleaning')).toHaveLength(4);
  });

  test('lists all after See more', async () => {
    await searchFor('clean', { appointments });

    await pressButton('See more appointments');

    expect(screen.getAllByText('Cleaning')).toHaveLength(7);
  });
});
