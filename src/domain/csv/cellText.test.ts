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
  '448000000000',
  '12E3',
  '1.50',
  '(12345)',
  '1-2',
  '12:30',
  'MAR-01',
  'TRUE',
])('prefixes an apostrophe to %j', (text) => {
  expect(escapeCellText(text)).toBe(`'${text}`);
});

test.each(['', 'A-0042', '100234', '(202) 555-0142', '202-555-0142', 'May Ito', "'t Hart", 'a=b'])(
  'leaves %j unchanged',
  (text) => {
    expect(escapeCellText(text)).toBe(text);
  },
);
