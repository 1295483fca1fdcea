import { screen } from '@testing-library/react-native';

import { listChairs } from '../../src/data/queries/chairQueries';
import { buildAppointment, buildChair, type SeedData } from '../support/builders';
import { openMoreItem, pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const TWO_CHAIRS = {
  chairs: [buildChair({ name: 'Window' }), buildChair({ id: 'hygiene', name: 'Hygiene' })],
  appointments: [buildAppointment({ id: 'visit', chairId: 'hygiene' })],
};

async function openSettings(seedData?: SeedData) {
  const { readStoredRecords } = await renderApp(seedData);
  await openMoreItem('Settings');
  return {
    readStoredRecords,
    readChairNames: async () => listChairs(await readStoredRecords()).map(({ name }) => name),
  };
}

test('keeps the default chair when a second chair is added', async () => {
  const { readChairNames } = await openSettings();
  await pressButton('Add chair');

  await pressButton('Save');

  expect(await readChairNames()).toEqual(['Chair 1', 'Chair 2']);
});

test('renames the default chair', async () => {
  const { readChairNames } = await openSettings();
  await pressButton('Rename Chair 1');
  await typeText('Chair name', 'Room A');

  await pressButton('Save');

  expect(await readChairNames()).toEqual(['Room A']);
});

test('refuses the name of another chair in any case', async () => {
  await openSettings(TWO_CHAIRS);
  await pressButton('Rename Hygiene');
  await typeText('Chair name', 'window');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name that no other chair has');
});

test('states where the appointments of a deleted chair go', async () => {
  await openSettings(TWO_CHAIRS);

  await pressButton('Delete Hygiene');

  expect(screen.getByText('Its appointments are kept and move to Window.')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^1 booked visit may then overlap/);
});

test('keeps the appointments of a deleted chair', async () => {
  const { readChairNames, readStoredRecords } = await openSettings(TWO_CHAIRS);
  await pressButton('Delete Hygiene');

  await pressButton('Delete chair');

  expect(await readChairNames()).toEqual(['Window']);
  expect((await readStoredRecords()).appointments.get('visit')).toMatchObject({ chairId: null });
});

test('does not offer to delete the only chair', async () => {
  await openSettings();

  expect(screen.queryByRole('button', { name: 'Delete Chair 1' })).not.toBeOnTheScreen();
});
