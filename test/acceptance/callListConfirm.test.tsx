import { screen } from '@testing-library/react-native';

import { buildAppointment, buildDeskFile, NOW, type SeedData } from '../support/builders';
import { openMoreItem, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFile = buildDeskFile({ id: 'ana', name: 'Ana Silva', phone: '(202) 555-0142' });
const appointment = buildAppointment({
  title: 'Root canal',
  deskFileId: 'ana',
  start: '2027-01-13T08:30',
});
const SEED_DATA = {
  deskFiles: [deskFile, buildDeskFile({ id: 'ben', name: 'Ben Ito' })],
  appointments: [
    appointment,
    buildAppointment({ deskFileId: 'ben', start: '2027-01-13T14:00', status: 'Confirmed' }),
  ],
};

async function openCallList(seedData: SeedData = SEED_DATA) {
  const app = await renderApp(seedData);
  await openMoreItem('Call list');
  return {
    ...app,
    readAppointment: async () => (await app.readStoredRecords()).appointments.get(appointment.id),
  };
}

test('opens from the count on Today', async () => {
  await renderApp(SEED_DATA);

  await pressButton('To call: 1');

  expect(screen.getByRole('radio', { name: 'Confirm 1' })).toBeChecked();
});

test("shows the day's progress and its confirmed visits", async () => {
  await openCallList();

  expect(screen.getByText('1 of 2 confirmed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ben Ito' })).toHaveTextContent(/Confirmed$/);
});

test('opens the dialer', async () => {
  const { adapters } = await openCallList();

  await pressButton('Call Ana Silva');

  expect(adapters.openUrl).toHaveBeenCalledWith('tel:2025550142');
});

test('confirms a visit and advances the progress', async () => {
  const { readAppointment } = await openCallList();

  await pressButton('Confirm Ana Silva');

  expect(await readAppointment()).toMatchObject({ status: 'Confirmed' });
  expect(screen.getByText('2 of 2 confirmed')).toBeOnTheScreen();
});

test('keeps the row of a visit in its position after confirming it', async () => {
  await openCallList({ deskFiles: [deskFile], appointments: [appointment] });

  await pressButton('Confirm Ana Silva');

  expect(screen.getByRole('button', { name: 'Ana Silva' })).toHaveTextContent(/Confirmed$/);
  expect(screen.queryByText('Already confirmed')).not.toBeOnTheScreen();
});

test('offers the time of a cancelled visit to a waitlisted one', async () => {
  const waitlistedVisit = buildAppointment({
    deskFileId: 'ben',
    start: '2027-02-01T09:00',
    isWaitlisted: true,
  });
  await openCallList({ ...SEED_DATA, appointments: [appointment, waitlistedVisit] });
  await pressButton('Ana Silva');

  await pressButton('Cancel visit');

  expect(screen.getByRole('button', { name: 'Move here: Ben Ito' })).toBeOnTheScreen();
});

test('confirms a visit without a desk file, under its title', async () => {
  const { readAppointment } = await openCallList({
    appointments: [{ ...appointment, deskFileId: null }],
  });

  await pressButton('Confirm Root canal');

  expect(await readAppointment()).toMatchObject({ status: 'Confirmed' });
});

test("prefills a text that has the time and omits the visit's title", async () => {
  const { adapters } = await openCallList({ ...SEED_DATA, settings: { practiceName: 'Lee & Co' } });
  await pressButton('Ana Silva');

  await pressButton('Send a text');

  const [recipient, body] = adapters.openUrl.mock.calls[0][0].split(/[?&]/);
  expect(recipient).toBe('sms:2025550142');
  expect(decodeURIComponent(body)).toBe(
    'body=Hello Ana Silva, this is Lee & Co. Can you confirm your appointment on Wednesday, January 13 at 8:30 AM? You can reply here or call us.',
  );
});

test('offers no text for a desk file without a phone', async () => {
  await openCallList();

  await pressButton('Ben Ito');

  expect(screen.getByText(/No phone number$/)).toBeOnTheScreen();
  expect(screen.queryByText('Send a text')).not.toBeOnTheScreen();
});

test('stores No answer and shows its time on the row', async () => {
  const { readAppointment } = await openCallList();
  await pressButton('Ana Silva');

  await pressButton('No answer');

  expect(await readAppointment()).toMatchObject({ lastContactAttemptAt: `${NOW}:00` });
  expect(screen.getByText('No answer at 9:41 AM')).toBeOnTheScreen();
});

test('Undo removes No answer', async () => {
  const { readAppointment } = await openCallList();
  await pressButton('Ana Silva');
  await pressButton('No answer');

  await pressButton('Undo');

  expect(await readAppointment()).toMatchObject({ lastContactAttemptAt: null });
});

test.each([
  ['Open desk file', 'Desk file'],
  ['Open appointment', 'Root canal'],
  ['Reschedule', 'Move Root canal'],
])('%s shows the heading "%s"', async (optionTitle, name) => {
  await openCallList();
  await pressButton('Ana Silva');

  await pressButton(optionTitle);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
