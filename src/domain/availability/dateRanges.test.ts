import { listRangeDates, mergeDatesIntoRanges } from './dateRanges';

test('listRangeDates includes both ends across a clock change', () => {
  expect(listRangeDates({ startDate: '2027-03-13', endDate: '2027-03-15' })).toEqual([
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
  ]);
});

test('mergeDatesIntoRanges merges unordered and repeated dates across a year end', () => {
  const dates = ['2028-01-03', '2028-01-01', '2027-12-31', '2028-01-01'];

  expect(mergeDatesIntoRanges(dates)).toEqual([
    { startDate: '2027-12-31', endDate: '2028-01-01' },
    { startDate: '2028-01-03', endDate: '2028-01-03' },
  ]);
});
