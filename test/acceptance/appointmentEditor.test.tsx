import { fireEvent, screen } from '@testing-library/react-native';

import { DESK_FILE_ID, openAppointment, openNewAppointment } from '../support/appointmentScreens';
import { buildChair, TODAY } from '../support/builders';
import {
  flushUpdates,
  pickDateTime,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '../support/interactions';

test('stores the entered fields', async () => {
  const { readNewAppointments } = await openNewAppointment({
    chairs: [buildChair(), buildChair({ id: 'chair2', name: 'Chair 2' })],
  });
  await selectOption('Cleaning');
  await selectOption('1:45 PM');
  await selectOption('Chair 2');
  await pressControl('switch', 'Wants an earlier time');
  await typeText('Desk notes', 'Needs a receipt.');

  await pressButton('Save');

  expect(await readNewAppointments()).toMatchObject([
    {
      title: 'Cleaning',
      deskFileId: DESK_FILE_ID,
      serviceId: 'cleaning',
      serviceLabel: 'Cleaning',
      start: `${TODAY}T13:45`,
      end: `${TODAY}T14:30`,
      chairId: 'chair2',
      status: 'Scheduled',
      isWaitlisted: true,
      notes: 'Needs a receipt.',
    },
  ]);
});

test('hides the chair control in a practice with one chair', async () => {
  await openNewAppointment();

  expect(screen.queryByText(/^Chair/)).not.toBeOnTheScreen();
});

test('blocks a visit without a title', async () => {
  const { readNewAppointments } = await openNewAppointment();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
  expect(await readNewAppointments()).toEqual([]);
});

test('clears the title error when a service fills the title', async () => {
  await openNewAppointment();
  await pressButton('Save');

  await selectOption('Cleaning');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows an error at once for an end that equals the start', async () => {
  await openNewAppointment();

  await pickDateTime('End time', '09:45');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose an end that is later than the start');
});

test('stores one record on a double tap on Save', async () => {
  const { readNewAppointments } = await openNewAppointment();
  await selectOption('Cleaning');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await flushUpdates(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await readNewAppointments()).toHaveLength(1);
});

describe('on a full disk', () => {
  async function failToSave() {
    const app = await openNewAppointment();
    await typeText('Visit title', 'Bite check');
    app.driver.isDiskFull = true;
    await pressButton('Save');
    return app;
  }

  test('shows the save error and keeps the form', async () => {
    await failToSave();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(screen.getByLabelText('Visit title')).toHaveDisplayValue('Bite check');
  });

  test('stores one record on a retry', async () => {
    const { driver, readNewAppointments } = await failToSave();
    driver.isDiskFull = false;

    await pressButton('Save');

    expect(await readNewAppointments()).toMatchObject([{ title: 'Bite check' }]);
  });
});

describe('Cancel', () => {
  test('leaves a prefilled form without asking', async () => {
    await openNewAppointment();

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Ana Silva' })).toBeOnTheScreen();
  });

  test('asks after only the day has changed', async () => {
    await openNewAppointment();
    await selectOption('Thu 14');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
  });
});

test('clears isSample when a sample appointment is saved', async () => {
  const { readAppointment } = await openAppointment({ isSample: true });
  await pressButton('Edit');

  await pressButton('Save');

  expect(await readAppointment()).toMatchObject({ isSample: false });
});

test.each(['Visit title', 'Desk notes'])(
  're-renders only %s on a keystroke in it',
  async (label) => {
    const listTextProps = () => screen.getAllByText(/./).map(({ props }) => props);
    await openNewAppointment();
    await typeText(label, 'a');
    // A render creates a new props object.
    const initialProps = new Set(listTextProps());

    await typeText(label, 'ab');

    expect(
      listTextProps()
        .filter((props) => !initialProps.has(props))
        .map(({ children }) => children),
    ).toEqual([label]);
  },
);
