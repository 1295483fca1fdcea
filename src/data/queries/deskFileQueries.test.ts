import {
  buildAppointment,
  buildDeskFile,
  buildFollowUp,
  TODAY,
} from '../../../test/support/builders';
import { createTestDatabase, createTestRecords } from '../../../test/support/createTestDatabase';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { putRecord } from '../changes';

import {
  findDeskFileByCode,
  getLastVisit,
  getNextFollowUpDate,
  listDeskFiles,
  searchDeskFiles,
  suggestFileCode,
} from './deskFileQueries';

function getFileCodes(deskFiles: DeskFile[]) {
  return deskFiles.map(({ fileCode }) => fileCode);
}

describe('searchDeskFiles', () => {
  test.each<[string, Partial<DeskFile>]>([
    ['izm', { fileCode: 'İZM-01' }],
    ['cafe', { notes: 'Works at the café' }],
    ['silva ana', { name: 'Ana Silva' }],
    ['soren', { name: 'Søren' }],
    ['o’brien', { name: "O'Brien" }],
    ['ANA@', { email: 'ana@example.com' }],
    ['2025550142', { phone: '(202) 555-0142' }],
    ['ana 5550142', { name: 'Ana', phone: '(202) 555-0142' }],
    ['202.555.0142', { phone: '2025550142' }],
  ])('finds by %s only the file with %j', async (query, fields) => {
    const deskFile = buildDeskFile(fields);
    const records = await createTestRecords({ deskFiles: [buildDeskFile(), deskFile] });

    expect(searchDeskFiles(records, query)).toEqual([deskFile]);
  });

  test("does not match a phone's digits for a query with a letter", async () => {
    const records = await createTestRecords({
      deskFiles: [buildDeskFile({ phone: '202 555 0142' })],
    });

    expect(searchDeskFiles(records, 'b-2')).toEqual([]);
  });

  test('sorts codes naturally', async () => {
    const deskFiles = ['B-1', 'A-10', 'a-2'].map((fileCode) => buildDeskFile({ fileCode }));
    const records = await createTestRecords({ deskFiles });

    expect(getFileCodes(searchDeskFiles(records, ''))).toEqual(['a-2', 'A-10', 'B-1']);
  });

  test('reorders a file whose code changed after an earlier search', async () => {
    const deskFiles = ['A-1', 'A-2', 'A-4'].map((fileCode) => buildDeskFile({ fileCode }));
    const { database } = await createTestDatabase({ deskFiles });
    searchDeskFiles(database.getRecords(), 'a');

    await database.commitChanges(() => [
      putRecord('deskFiles', { ...deskFiles[0], fileCode: 'A-3' }),
    ]);

    expect(getFileCodes(searchDeskFiles(database.getRecords(), 'a'))).toEqual([
      'A-2',
      'A-3',
      'A-4',
    ]);
  });
});

test.each([
  ['a-2', 'A-2'],
  ['A-02', 'A-02'],
  ['A-002', undefined],
  ['Z', undefined],
])('finds for the code %s the file %s', async (code, expectedCode) => {
  const deskFiles = ['A-02', 'A-10', 'A-2'].map((fileCode) => buildDeskFile({ fileCode }));
  const records = await createTestRecords({ deskFiles });

  expect(findDeskFileByCode(records, code)?.fileCode).toBe(expectedCode);
});

test('lists the files whose follow-up is today or earlier under Follow-up due', async () => {
  const deskFiles = [TODAY, '2027-01-13', null].map((nextFollowUp) =>
    buildDeskFile({ nextFollowUp }),
  );
  const records = await createTestRecords({ deskFiles });

  expect(listDeskFiles(records, { query: '', filter: 'Follow-up due', today: TODAY })).toEqual([
    deskFiles[0],
  ]);
});

test('ignores the pattern of sample codes when suggesting a code', async () => {
  const records = await createTestRecords({
    deskFiles: [buildDeskFile({ fileCode: 'Desk File 01', isSample: true })],
  });

  expect(suggestFileCode(records)).toBe('A-0001');
});

test('takes the last visit from the latest Completed appointment', async () => {
  const deskFileId = 'ana';
  const records = await createTestRecords({
    deskFiles: [buildDeskFile({ id: deskFileId })],
    appointments: [
      buildAppointment({ deskFileId, start: '2026-12-01T09:00', status: 'Completed' }),
      buildAppointment({ deskFileId, start: '2026-06-01T09:00', status: 'Completed' }),
      buildAppointment({ deskFileId, start: '2027-01-05T09:00', status: 'No Show' }),
    ],
  });

  expect(getLastVisit(records, deskFileId)).toBe('2026-12-01T09:00');
});

test.each([
  ['2027-06-01', '2027-06-01'],
  [null, '2027-02-01'],
])('with the recall date %s, gives the next follow-up as %s', async (nextFollowUp, expected) => {
  const deskFile = buildDeskFile({ nextFollowUp });
  const records = await createTestRecords({
    deskFiles: [deskFile],
    followUps: [
      buildFollowUp({ deskFileId: deskFile.id, dueDate: '2027-03-01' }),
      buildFollowUp({ deskFileId: deskFile.id, dueDate: '2027-02-01' }),
      buildFollowUp({ deskFileId: deskFile.id, dueDate: '2027-01-01', done: true }),
    ],
  });

  expect(getNextFollowUpDate(records, deskFile)).toBe(expected);
});
