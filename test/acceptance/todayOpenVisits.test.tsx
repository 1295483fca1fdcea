import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'remeda';

import type { Appointment } from '../../src/domain/schemas/appointment';
import { buildAppointment, buildDeskFile, TODAY } from '../support/builders';
import { flushUpdates, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFile = buildDeskFile({ name: 'Ana Silva', phone: '(202) 555-0142' });

function renderWithVisits(overrides: Partial<Appointment>, visitCount = 1) {
  const appointments = range(0, visitCount).map((index) =>
    buildAppointment({ id: `visit-${index}`, deskFileId: deskFile.id, ...overrides }),
  );
  return renderApp({ deskFiles: [deskFile], appointments });
}

test('shows how late a patient is', async () => {
  await renderWithVisits({ start: `${TODAY}T09:30` });

  expect(screen.getByText('11 min late · Cleaning')).toBeOnTheScreen();
});

test('opens the dialer from the row of a late patient', async () => {
  const { adapters } = await renderWithVisits({ start: `${TODAY}T09:30` });

  await pressButton('Call Ana Silva');

  expect(adapters.openUrl).toHaveBeenCalledWith('tel:2025550142');
});

test('moves the next appointment to a row when its start arrives', async () => {
  await renderWithVisits({ start: `${TODAY}T09:42` });

  await flushUpdates(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('Due now · Cleaning')).toBeOnTheScreen();
  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

test.each([
  ['Check in', `${TODAY}T09:30`, 'Checked In'],
  ['No show', '2027-01-11T09:00', 'No Show'],
])('%s on the row of a visit at %s stores %s', async (label, start, expectedStatus) => {
  const { readStoredRecords } = await renderWithVisits({ start });

  await pressButton(`${label} Ana Silva`);

  expect((await readStoredRecords()).appointments.get('visit-0')?.status).toBe(expectedStatus);
});

test.each([`${TODAY}T09:00`, '2027-01-05T09:00'])(
  'completes a visit that was checked in at %s from its row',
  async (start) => {
    const { readStoredRecords } = await renderWithVisits({ start, status: 'Checked In' });

    await pressButton('Check out Ana Silva');
    await pressButton('Complete visit');

    expect((await readStoredRecords()).appointments.get('visit-0')?.status).toBe('Completed');
  },
);

test('stores one No Show for a double tap, although the next row moves under it', async () => {
  const { readStoredRecords } = await renderWithVisits({ start: '2027-01-11T09:00' }, 2);
  async function tapFirstRow() {
    await userEvent.press(screen.getAllByRole('button', { name: 'No show Ana Silva' })[0]!);
    await flushUpdates();
  }

  await tapFirstRow();
  await tapFirstRow();

  const appointments = [...(await readStoredRecords()).appointments.values()];
  expect(appointments.filter(({ status }) => status === 'No Show')).toHaveLength(1);
});

test('lists the checked-in visits behind their tile', async () => {
  await renderWithVisits({ start: `${TODAY}T09:00`, status: 'Checked In' }, 2);

  await pressButton('Checked in: 2');

  expect(screen.getByText('2 visits')).toBeOnTheScreen();
});

describe.each([
  { start: `${TODAY}T09:30`, action: 'Check in', rowCount: 6, link: 'See all 9 visits' },
  { start: '2027-01-11T09:00', action: 'No show', rowCount: 3, link: 'See all: Still open' },
])('with nine open visits at $start', ({ start, action, rowCount, link }) => {
  test(`mounts ${rowCount} rows`, async () => {
    await renderWithVisits({ start }, 9);

    expect(screen.getAllByText(action)).toHaveLength(rowCount);
  });

  test('lists each with its action behind See all', async () => {
    await renderWithVisits({ start }, 9);

    await pressButton(link);

    expect(screen.getAllByText(action)).toHaveLength(9);
  });
});
