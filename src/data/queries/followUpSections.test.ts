import { buildDeskFile, buildFollowUp, TODAY } from '../../../test/support/builders';
import { createTestRecords } from '../../../test/support/createTestDatabase';

import { countDueFollowUps } from './followUpQueries';
import { getFollowUpSections, type FollowUpCriteria } from './followUpSections';

const SEED_DATA = {
  deskFiles: [buildDeskFile({ id: 'file', name: 'Tomás Rivera', fileCode: 'B-218' })],
  followUps: [
    buildFollowUp({ id: 'future', dueDate: '2027-01-13', note: 'Lab delivery' }),
    buildFollowUp({ id: 'overdue', dueDate: '2027-01-08', deskFileId: 'file' }),
    buildFollowUp({ id: 'today', title: 'Send the receipt' }),
    buildFollowUp({ id: 'morning', done: true, doneAt: `${TODAY}T08:00:00` }),
    buildFollowUp({ id: 'oldest', done: true, doneAt: '2026-03-01T08:00:00', deskFileId: 'file' }),
    buildFollowUp({ id: 'latest', done: true, doneAt: `${TODAY}T09:00:00` }),
  ],
};

async function listSectionIds(criteria: Partial<FollowUpCriteria>, doneLimit = 10) {
  const records = await createTestRecords(SEED_DATA);
  const sections = getFollowUpSections(records, { query: '', ...criteria }, doneLimit);
  return {
    openIds: sections.openFollowUps.map(({ id }) => id),
    doneIds: sections.doneFollowUps.map(({ id }) => id),
    doneCount: sections.doneCount,
  };
}

test('sorts the open follow-ups with the overdue ones first', async () => {
  expect((await listSectionIds({})).openIds).toEqual(['overdue', 'today', 'future']);
});

test('sorts the done follow-ups latest first', async () => {
  expect((await listSectionIds({})).doneIds).toEqual(['latest', 'morning', 'oldest']);
});

test('counts the done follow-ups past doneLimit', async () => {
  expect(await listSectionIds({}, 1)).toMatchObject({ doneIds: ['latest'], doneCount: 3 });
});

test.each([
  [{ query: 'RECEIPT' }, ['today'], []],
  [{ query: 'lab' }, ['future'], []],
  [{ query: 'tomas call' }, ['overdue'], ['oldest']],
  [{ query: 'b-218' }, ['overdue'], ['oldest']],
  [{ deskFileId: 'file' }, ['overdue'], ['oldest']],
])(
  'filters both sections by %j before it applies doneLimit',
  async (criteria, openIds, doneIds) => {
    expect(await listSectionIds(criteria, 1)).toEqual({
      openIds,
      doneIds,
      doneCount: doneIds.length,
    });
  },
);

test('treats maxDueDate as inclusive', async () => {
  expect((await listSectionIds({ maxDueDate: TODAY })).openIds).toEqual(['overdue', 'today']);
});

test('countDueFollowUps excludes the done and the future follow-ups', async () => {
  expect(countDueFollowUps(await createTestRecords(SEED_DATA), TODAY)).toBe(2);
});
