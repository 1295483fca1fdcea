import { range } from 'remeda';

import { buildDeskFile, buildQuote, TODAY } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';
import { addDays } from '../../domain/localDate';

import { searchRecords } from './searchRecords';

test.each(['', ' , '])('the query "%s" finds nothing', async (query) => {
  const records = await createTestRecords({ deskFiles: [buildDeskFile()] });

  expect(searchRecords(records, { query, today: TODAY, limit: 2 })).toEqual([]);
});

test.each([
  [2, false],
  [3, true],
  [1100, true],
])('returns the latest two of %i matching quotes, with hasMore %s', async (quoteCount, hasMore) => {
  const quotes = range(0, quoteCount).map((index) =>
    buildQuote({
      id: `rank-${quoteCount - index}`,
      createdAt: `${addDays('2020-01-01', index)}T08:00:00`,
    }),
  );
  const records = await createTestRecords({
    quotes: [...quotes, buildQuote({ title: 'Implant' })],
  });

  const groups = searchRecords(records, { query: 'crown', today: TODAY, limit: 2 });

  expect(groups).toMatchObject([
    {
      tableName: 'quotes',
      hasMore,
      matches: [{ record: { id: 'rank-1' } }, { record: { id: 'rank-2' } }],
    },
  ]);
});
