import { screen } from '@testing-library/react-native';

import { listPlanAppointments } from '../../src/data/queries/planQueries';
import { DEFAULT_SETTINGS } from '../../src/domain/schemas/settings';
import type { SeedData } from '../support/builders';
import { pressButton, pressControl, selectOption, typeText } from '../support/interactions';
import { openPlanDetail } from '../support/openPlanDetail';
import { buildPlanSeedData } from '../support/planFixtures';

async function openBooking(seedData?: SeedData) {
  const app = await openPlanDetail(seedData);
  await pressButton('Book visits');
  const readVisits = async () => listPlanAppointments(await app.readStoredRecords(), 'plan');
  return {
    driver: app.driver,
    readVisits,
    readStarts: async () => (await readVisits()).map(({ start }) => start),
    readPlanStatus: async () => (await app.readStoredRecords()).plans.get('plan')?.status,
  };
}

test('books every remaining visit from the lines, a week apart', async () => {
  const { readVisits } = await openBooking();

  await pressButton('Book 4 visits');

  expect(await readVisits()).toMatchObject([
    {
      title: 'Crown',
      serviceId: 'crown',
      serviceLabel: 'Crown',
      deskFileId: 'daniel',
      status: 'Scheduled',
      start: '2027-01-13T08:00',
      end: '2027-01-13T09:30',
    },
    { title: 'Whitening', start: '2027-01-20T08:00', end: '2027-01-20T09:00' },
    { title: 'Whitening', start: '2027-01-27T08:00', end: '2027-01-27T09:00' },
    { title: 'Crown and whitening', start: '2027-02-03T08:00', end: '2027-02-03T08:30' },
  ]);
});

test('books after the booked visits at the chosen interval', async () => {
  const { readStarts } = await openBooking(
    buildPlanSeedData({ plannedVisits: 3 }, [{ start: '2027-02-03T14:00' }]),
  );
  await selectOption('2 weeks');

  await pressButton('Book 2 visits');

  expect(await readStarts()).toEqual(['2027-02-03T14:00', '2027-02-17T14:00', '2027-03-03T14:00']);
});

test('moves the later visits with an adjusted one', async () => {
  const { readStarts } = await openBooking(buildPlanSeedData({ plannedVisits: 3 }));
  await pressButton(/^Visit 2:/);
  await pressButton('2:00 PM');

  await pressButton('Book 3 visits');

  expect(await readStarts()).toEqual(['2027-01-13T08:00', '2027-01-20T14:00', '2027-01-27T14:00']);
});

test('books a visit with an edited title and duration', async () => {
  const { readVisits } = await openBooking();
  await pressButton('Edit visit 4');
  await typeText('Visit title', 'Crown fitting');
  await typeText('Minutes', '45');
  await pressButton('Done');

  await pressButton('Book 4 visits');

  expect((await readVisits())[3]).toMatchObject({
    title: 'Crown fitting',
    end: '2027-02-03T08:45',
  });
});

test('takes the title and the duration from a chosen service', async () => {
  const { readVisits } = await openBooking();
  await pressButton('Edit visit 4');
  await pressButton('Choose a service');
  await pressButton('Crown');
  await pressButton('Done');

  await pressButton('Book 4 visits');

  expect((await readVisits())[3]).toMatchObject({
    title: 'Crown',
    serviceId: 'crown',
    end: '2027-02-03T09:30',
  });
});

test('leaves an unchecked visit to book later', async () => {
  await openBooking();
  await pressControl('checkbox', 'Book visit 4');

  await pressButton('Book 3 visits');

  expect(screen.getByLabelText('To book: 1')).toBeOnTheScreen();
});

test('warns and disables saving when no free time exists', async () => {
  const openingHours = DEFAULT_SETTINGS.openingHours.map((day) => ({ ...day, isOpen: false }));

  await openBooking({ ...buildPlanSeedData(), settings: { openingHours } });

  expect(screen.getByRole('alert')).toHaveTextContent(/^No free time within a year for 4 visits/);
  expect(screen.getByRole('button', { name: 'Book 0 visits' })).toBeDisabled();
});

describe('for a Draft plan', () => {
  async function bookDraftPlan() {
    const booking = await openBooking(buildPlanSeedData({ status: 'Draft' }));
    await pressButton('Book 4 visits');
    return booking;
  }

  test('makes the plan Active', async () => {
    const { readPlanStatus } = await bookDraftPlan();

    expect(await readPlanStatus()).toBe('Active');
  });

  test('Undo removes the visits and restores the status', async () => {
    const { readVisits, readPlanStatus } = await bookDraftPlan();

    await pressButton('Undo');

    expect(await readVisits()).toEqual([]);
    expect(await readPlanStatus()).toBe('Draft');
  });
});

describe('on a full disk', () => {
  async function failToBook() {
    const booking = await openBooking();
    booking.driver.isDiskFull = true;
    await pressButton('Book 4 visits');
    booking.driver.isDiskFull = false;
    return booking;
  }

  test('shows the save error and books nothing', async () => {
    const { readVisits } = await failToBook();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(await readVisits()).toEqual([]);
  });

  test('books each visit once on a retry', async () => {
    const { readVisits } = await failToBook();

    await pressButton('Book 4 visits');

    expect(await readVisits()).toHaveLength(4);
  });
});
