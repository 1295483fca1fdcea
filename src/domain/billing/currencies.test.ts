import { searchCurrencyCodes } from './currencies';

test.each([
  ['chf', ['CHF']],
  ['dollar canad', ['CAD']],
  ['cordoba', ['NIO']],
  ['doubloon', []],
])('the query "%s" finds %j', (query, expectedCodes) => {
  expect(searchCurrencyCodes(query, 'USD')).toEqual(expectedCodes);
});

test.each(['NZD', 'HRK'])('lists the selected code %s first and only once', (selectedCode) => {
  expect(searchCurrencyCodes('', selectedCode).lastIndexOf(selectedCode)).toBe(0);
});
