import { screen } from '@testing-library/react-native';

import { DESK_FILE_ID, openAppointment } from '../support/appointmentScreens';
import { buildAppointment, buildPayment, buildPlan, TODAY } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';

test("calls the desk file's phone", async () => {
  const { adapters } = await openAppointment();

  await pressButton('Call Ana Silva');

  expect(adapters.openUrl).toHaveBeenCalledWith('tel:2025550142');
});

test("shows the service's duration and fee range", async () => {
  await openAppointment({ serviceId: 'cleaning', serviceLabel: 'Cleaning' });

  expect(screen.getByText('45 min · $95.00 – $130.00')).toBeOnTheScreen();
});

test('shows the label of a deleted service', async () => {
  await openAppointment({ serviceId: null, serviceLabel: 'Amalgam filling' });

  expect(screen.getByText('Amalgam filling')).toBeOnTheScreen();
});

test('opens the linked plan', async () => {
  await openAppointment(
    { planId: 'crown' },
    { plans: [buildPlan({ id: 'crown', title: 'Crown' })] },
  );

  await pressButton('Crown');

  expect(screen.getByRole('heading', { name: 'Crown' })).toBeOnTheScreen();
});

test.each(['Cleaning', 'Filling'])(
  'keeps %s with no linked file after its desk file is deleted',
  async (title) => {
    const filling = buildAppointment({
      title: 'Filling',
      deskFileId: DESK_FILE_ID,
      start: `${TODAY}T14:00`,
    });
    await openAppointment({}, { appointments: [filling] });
    await pressButton('Back');
    await pressButton('Delete desk file');
    await pressButton('Delete desk file');

    await openTab('Schedule');
    await pressButton(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText('No desk file')).toBeOnTheScreen();
  },
);

test('deletes the appointment after confirmation, and leaves its screen', async () => {
  const { readAppointment } = await openAppointment();
  await pressButton('Delete appointment');

  await pressButton('Delete appointment');

  expect(await readAppointment()).toBeUndefined();
  expect(screen.getByRole('heading', { name: 'Ana Silva' })).toBeOnTheScreen();
});

test('says so when the appointment was deleted in another tab', async () => {
  await openAppointment();
  await openTab('Schedule');
  await pressButton('Cleaning');
  await pressButton('Delete appointment');
  await pressButton('Delete appointment');

  await openTab('Desk Files');

  expect(screen.getByText('This appointment was deleted')).toBeOnTheScreen();
});

test('books a missed visit again with its links and duration, and keeps the missed one', async () => {
  const links = {
    title: 'Long cleaning',
    deskFileId: DESK_FILE_ID,
    serviceId: 'cleaning',
    planId: 'crown',
  };
  const { readStoredRecords } = await openAppointment(
    { ...links, start: `${TODAY}T08:00`, end: `${TODAY}T09:15`, status: 'No Show' },
    { plans: [buildPlan({ id: 'crown', deskFileId: DESK_FILE_ID })] },
  );
  await pressButton('Book again');

  await pressButton('Save');

  expect([...(await readStoredRecords()).appointments.values()]).toMatchObject([
    { status: 'No Show' },
    { ...links, status: 'Scheduled', start: '2027-01-13T08:00', end: '2027-01-13T09:15' },
  ]);
});

describe('a completed visit', () => {
  test("lists only the desk file's payments of its date", async () => {
    const payments = [
      buildPayment({ deskFileId: DESK_FILE_ID, method: 'Transfer' }),
      buildPayment({ deskFileId: DESK_FILE_ID, date: '2027-01-11' }),
      buildPayment(),
    ];

    await openAppointment({ status: 'Completed' }, { payments });

    expect(screen.getByRole('button', { name: '$100.00' })).toHaveTextContent(/^Transfer/);
  });

  test('adds a payment with the desk file filled in', async () => {
    await openAppointment({ status: 'Completed' });

    await pressButton('Add payment');

    expect(screen.getByRole('button', { name: /^Desk file: Ana Silva/ })).toBeOnTheScreen();
  });

  test('opens the editor a week later for the next visit', async () => {
    await openAppointment({ status: 'Completed' });

    await pressButton('Book the next visit');

    expect(screen.getByLabelText('Start date: Tue, Jan 19')).toBeOnTheScreen();
  });
});
