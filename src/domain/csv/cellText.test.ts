import { escapeCellText } from './cellText';

test.each([
  '=1+1',
  '+1 202 555 0142',
  '-2+3',
  '@SUM(A1)',
  '＝1+1',
  '=HYPERLINK("x")\nsecond line',
  "'=1+1",
  '00042',
  '07700900123',
  '448000000000',
  '12E3',
  '1.50',
  '(12345)',
  '1-2',
  '12:30',
  'MAR-01',
  'TRUE',
])('prefixes an apostrophe to %j', (text) => {
  expect(escapeCellText(text, '.')).toBe(`'${text}`);
});

test.each(['', 'A-0042', '100234', '(202) 555-0142', '202-555-0142', 'May Ito', "'t Hart", 'a=b'])(
  'leaves %j unchanged',
  (text) => {
    expect(escapeCellText(text, '.')).toBe(text);
  },
);

test.each([
  ['202 555 0142', '.', '202 555 0142'],
  ['020 7946 0958', '.', '020 7946 0958'],
  ['07700 900123', '.', '07700 900123'],
  ['06 12 34 56 78', ',', '06 12 34 56 78'],
  ['0412 345 678', ',', "'0412 345 678"],
] as const)('writes the phone %s with the decimal mark "%s" as %s', (phone, mark, expectedText) => {
  expect(escapeCellText(phone, mark)).toBe(expectedText);
});
