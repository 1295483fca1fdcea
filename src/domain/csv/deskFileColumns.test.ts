import { matchDeskFileHeaders, type DeskFileField } from './deskFileColumns';

function getMappedHeaders(headerLine: string, field: DeskFileField) {
  const headers = headerLine.split(',');
  return matchDeskFileHeaders(headers)
    [field].map((columnIndex) => headers[columnIndex])
    .join();
}

const KNOWN_HEADERS: [DeskFileField, string][] = [
  ['fileCode', 'PatNum,ChartNumber,Chart Number,Chart #,Patient ID,patient_number'],
  ['fileCode', 'Reference ID,Client ID,ID,File code'],
  ['name', 'Name,Full Name,Patient Name,Patient'],
  ['phone', 'WirelessPhone,HmPhone,WkPhone,Mobile Phone,Home Phone,Business Phone'],
  ['phone', 'Phone Number,Mobile Number,Mobile,Telephone,Phone 1 - Value'],
  ['email', 'Email,email,Email Address,E-mail Address,E-mail 1 - Value'],
  ['notes', 'AddrNote,notes_text,Memo,Note,Notes'],
  ['nextFollowUp', 'Next follow-up,nextFollowUp,Recall date'],
];

test.each(
  KNOWN_HEADERS.flatMap(([field, headers]) =>
    headers.split(',').map((header) => ({ header, field })),
  ),
)('maps $header to $field', ({ header, field }) => {
  expect(getMappedHeaders(header, field)).toBe(header);
});

test.each([
  ['LName,FName', 'FName,LName'],
  ['First Name,Middle Name,Last Name,Nickname', 'First Name,Last Name'],
  ['patient_first_name,patient_last_name', 'patient_first_name,patient_last_name'],
  ['Given Name,Family Name', 'Given Name,Family Name'],
  ['Name,Given Name,Family Name', 'Name'],
  ['Surname,Name', 'Name,Surname'],
])('builds the name of %s from %s', (headerLine, expectedHeaders) => {
  expect(getMappedHeaders(headerLine, 'name')).toBe(expectedHeaders);
});

test.each([
  ['WkPhone,HmPhone,WirelessPhone', 'WirelessPhone,HmPhone,WkPhone'],
  ['Home Fax,Home Phone,Mobile Phone', 'Mobile Phone,Home Phone'],
  ['Phone 2 - Value,Phone 1 - Label,Phone 1 - Value', 'Phone 1 - Value,Phone 2 - Value'],
])('orders the phones of %s as %s', (headerLine, expectedHeaders) => {
  expect(getMappedHeaders(headerLine, 'phone')).toBe(expectedHeaders);
});

test.each([
  'SSN',
  'National ID',
  'Insurance ID',
  'Postal Code',
  'Number',
  'Fax',
  'Emergency Contact Phone',
  'Organization Name',
  'E-mail 1 - Label',
  'Medical Notes',
  'Date of Birth',
])('does not map %s', (header) => {
  expect(Object.values(matchDeskFileHeaders([header])).flat()).toEqual([]);
});
