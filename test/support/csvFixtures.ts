import { range } from 'remeda';

const FIRST_NAMES = ['Idris', 'Lucía', 'Owen', 'Amara', 'Felix', 'Yuki', 'Marta'];
const LAST_NAMES = ['Bello', 'Ortega', 'Brandt', 'Diallo', 'Weber', 'Tanaka'];

/** A practice system's export, with the codes 00042 and up. */
export function buildPatientCsv(rowCount: number, extraRows: string[] = []) {
  const rows = range(0, rowCount).map((index) =>
    [
      String(index + 42).padStart(5, '0'),
      FIRST_NAMES[index % FIRST_NAMES.length],
      LAST_NAMES[index % LAST_NAMES.length],
      '1985-03-14',
      index % 2 === 0 ? '' : '(202) 555-0199',
      `(202) 555-01${String((index * 7 + 19) % 100).padStart(2, '0')}`,
      index % 5 === 4 ? `patient${index}@example.com` : '',
    ].join(),
  );
  const header = 'Chart Number,First Name,Last Name,Birth Date,Home Phone,Mobile,Email';
  return [header, ...rows, ...extraRows].join('\r\n');
}

export const PRICE_LIST_CSV = [
  'Category,Treatment,Price (GBP),Price (USD)',
  'Hygiene,Scale and polish,65,85',
  'Crowns,"Crown, zirconia","1,190","1,450"',
  'Surgery,Simple extraction,90-140,120-180',
  'Surgery,Implant,,',
].join('\n');

export const HEADERLESS_FEES_TSV = [
  'D0120\t45.00\tPerEx\tPeriodic exam',
  'D1110\t95.00\tPro\tCleaning, adult',
].join('\r\n');

export const AMBIGUOUS_DATES_CSV = [
  'Name,Phone,Recall date',
  'Ana Silva,202 555 0142,01/02/2027',
  'Ben Ito,202 555 0143,03/04/2027',
].join('\n');
