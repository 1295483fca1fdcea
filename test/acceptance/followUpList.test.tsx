import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'remeda';

import { buildDeskFile, buildFollowUp, NOW } from '../support/builders';
import {
  flushUpdates,
  openMoreItem,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFile = buildDeskFile({ name: 'Ana Silva', phone: '(202) 555-0142' });
const overdueFollowUp = buildFollowUp({
  title: 'Task overdue',
  dueDate: '2027-01-11',
  deskFileId: deskFile.id,
});
const futureFollowUp = buildFollowUp({ title: 'Task future', dueDate: '2027-01-19' });
const doneFollowUp = buildFollowUp({
  title: 'Task done',
  done: true,
  doneAt: '2027-01-08T15:00:00',
});
const SEED_DATA = {
  deskFiles: [deskFile],
  followUps: [doneFollowUp, futureFollowUp, overdueFollowUp],
};

async function openFollowUps() {
  const app = await renderApp(SEED_DATA);
  await openMoreItem('Follow-ups');
  return {
    ...app,
    readFollowUp: async (id: string) => (await app.readStoredRecords()).followUps.get(id),
  };
}

function getListedTitles() {
  return screen
    .queryAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel)
    .sort();
}

describe('marking a follow-up that was due yesterday as done', () => {
  test('moves it to the Done section', async () => {
    await openFollowUps();

    await pressControl('checkbox', 'Task overdue');

    expect(screen.getByRole('checkbox', { name: 'Task overdue' })).toBeChecked();
    expect(screen.getByLabelText('Open: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done: 2')).toBeOnTheScreen();
  });

  test('decreases the open count on Today by 1', async () => {
    await renderApp(SEED_DATA);
    await pressButton('Open follow-ups: 1');

    await pressControl('checkbox', 'Task overdue');
    await pressButton('Back');

    expect(screen.getByLabelText('Open follow-ups: 0')).toBeOnTheScreen();
  });

  test('stores doneAt', async () => {
    const { readFollowUp } = await openFollowUps();

    await pressControl('checkbox', 'Task overdue');

    expect(await readFollowUp(overdueFollowUp.id)).toMatchObject({
      done: true,
      doneAt: `${NOW}:00`,
    });
  });

  test('leaves it open after a failed write', async () => {
    const { driver } = await openFollowUps();
    driver.isDiskFull = true;

    await pressControl('checkbox', 'Task overdue');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Task overdue' })).not.toBeChecked();
  });
});

test('reopens a done follow-up', async () => {
  const { readFollowUp } = await openFollowUps();

  await pressControl('checkbox', 'Task done');

  expect(await readFollowUp(doneFollowUp.id)).toMatchObject({ done: false, doneAt: null });
});

test.each([overdueFollowUp, doneFollowUp])('Undo restores "$title" exactly', async (followUp) => {
  const { readFollowUp } = await openFollowUps();
  await pressControl('checkbox', followUp.title);

  await pressButton('Undo');

  expect(await readFollowUp(followUp.id)).toEqual(followUp);
});

test("opens the dialer with the desk file's phone", async () => {
  const { adapters } = await openFollowUps();

  await pressButton('Call Ana Silva');

  expect(adapters.openUrl).toHaveBeenCalledWith('tel:2025550142');
});

test("searches by the desk file's name", async () => {
  await openFollowUps();

  await typeText('Search follow-ups', 'silva');

  expect(getListedTitles()).toEqual(['Task overdue']);
});

test('clears a search that has no match', async () => {
  await openFollowUps();
  await typeText('Search follow-ups', 'invoice');

  await pressButton('Clear search');

  expect(getListedTitles()).toHaveLength(3);
});

describe('opened from the count on Today', () => {
  test('omits the follow-ups that are not due yet', async () => {
    await renderApp(SEED_DATA);

    await pressButton('Open follow-ups: 1');

    expect(getListedTitles()).toEqual(['Task done', 'Task overdue']);
  });

  test('lists them again when the filter is cleared', async () => {
    await renderApp(SEED_DATA);
    await pressButton('Open follow-ups: 1');

    await pressButton('Clear filter: Due by today');

    expect(getListedTitles()).toContain('Task future');
  });
});

describe('opened from a desk file', () => {
  async function openFileFollowUps() {
    const linkedFollowUps = range(0, 3).map(() => buildFollowUp({ deskFileId: deskFile.id }));
    await renderApp({ ...SEED_DATA, followUps: [...SEED_DATA.followUps, ...linkedFollowUps] });
    await openTab('Desk Files');
    await pressButton('Ana Silva');
    await pressButton('See all follow-ups');
  }

  test("lists only that file's follow-ups", async () => {
    await openFileFollowUps();

    expect(screen.getByLabelText('Open: 4')).toBeOnTheScreen();
    expect(getListedTitles()).toHaveLength(4);
  });

  test('fills that file into a new follow-up', async () => {
    await openFileFollowUps();

    await pressButton('New follow-up');

    expect(screen.getByLabelText(/^Desk file: Ana Silva/)).toBeOnTheScreen();
  });
});

test('counts every done follow-up and mounts only the first rows', async () => {
  await renderApp({ followUps: range(0, 500).map(() => buildFollowUp({ done: true })) });

  await openMoreItem('Follow-ups');

  expect(screen.getByLabelText('Done: 500')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

test('adds the next page of done follow-ups at the end of the list', async () => {
  const recentFollowUps = range(0, 100).map(() => buildFollowUp({ done: true }));
  await renderApp({ followUps: [...recentFollowUps, doneFollowUp] });
  await openMoreItem('Follow-ups');

  await flushUpdates(() =>
    fireEvent.scroll(screen.getByLabelText('Done: 101'), {
      nativeEvent: { contentOffset: { x: 0, y: 6000 } },
    }),
  );

  expect(getListedTitles()).toContain('Task done');
});
