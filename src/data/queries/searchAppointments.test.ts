import { range } from 'remeda';

import { buildAppointment, buildDeskFile, TODAY } from '../../../test/support/builders';
import { createTestDatabase, createTestRecords } from '../../../test/support/createTestDatabase';
import { addDays } from '../../domain/localDate';
import { putRecord } from '../changes';
import type { Records } from '../records/Records';

import { searchAppointments } from './searchAppointments';

const deskFile = buildDeskFile({ name: 'Tomás Rivera', fileCode: 'B-218', notes: 'Mornings' });
const linkedAppointment = buildAppointment({
  id: 'linked',
  title: 'Crown prep',
  deskFileId: deskFile.id,
});
const seedData = {
  deskFiles: [deskFile],
  appointments: [linkedAppointment, buildAppointment({ id: 'unlinked', title: 'Contrôle crown' })],
};

function searchIds(records: Records, query: string, limit = 10) {
  return searchAppointments(records, { query, today: TODAY, limit }).map(({ id }) => id);
}

test.each([
  ['CROWN', ['linked', 'unlinked']],
  ['controle', ['unlinked']],
  ['tomas', ['linked']],
  ['b-21', ['linked']],
  ['rivera crown tomás', ['linked']],
  ['crown riv', ['linked']],
  ['prep crown', ['linked']],
  ['r', ['linked', 'unlinked']],
  ['rivera controle', []],
  ['mornings', []],
])('the query "%s" finds %j', async (query, expectedIds) => {
  const records = await createTestRecords(seedData);

  expect(searchIds(records, query)).toEqual(expectedIds);
});

test('returns upcoming matches earliest first, then past ones latest first', async () => {
  const expectedStarts = [
    `${TODAY}T08:00`,
    '2027-03-01T09:00',
    '2027-01-11T15:00',
    '2027-01-11T09:00',
    '2025-06-01T09:00',
  ];
  const appointments = [...expectedStarts]
    .sort()
    .map((start) => buildAppointment({ id: start, start }));
  const records = await createTestRecords({ appointments });

  expect(searchIds(records, 'cleaning')).toEqual(expectedStarts);
});

test('returns the most recent matches of a term with more than 3,000 candidates', async () => {
  const appointments = range(1, 3100).map((ageDays) =>
    buildAppointment({
      id: `age-${ageDays}`,
      title: ageDays === 2 ? 'Filling' : 'Cleaning',
      start: `${addDays(TODAY, -ageDays)}T09:00`,
    }),
  );
  const records = await createTestRecords({ appointments });

  expect(searchIds(records, 'clean', 3)).toEqual(['age-1', 'age-3', 'age-4']);
});

test('finds a renamed appointment by its new title only', async () => {
  const { database } = await createTestDatabase(seedData);

  await database.commitChanges(() => [
    putRecord('appointments', { ...linkedAppointment, title: 'Whitening' }),
  ]);

  expect(searchIds(database.getRecords(), 'whitening')).toEqual(['linked']);
  expect(searchIds(database.getRecords(), 'prep')).toEqual([]);
});
