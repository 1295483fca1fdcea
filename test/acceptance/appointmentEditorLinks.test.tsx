import { screen } from '@testing-library/react-native';
import { range } from 'remeda';

import { DESK_FILE_ID, openAppointment, openNewAppointment } from '../support/appointmentScreens';
import { buildDeskFile, buildPlan, buildService } from '../support/builders';
import { pressButton, selectOption, typeText } from '../support/interactions';

describe('service', () => {
  test('replaces a title that another service filled', async () => {
    await openNewAppointment();
    await selectOption('Cleaning');

    await selectOption('Filling');

    expect(screen.getByLabelText('Visit title')).toHaveDisplayValue('Filling');
  });

  test('keeps a typed title', async () => {
    await openNewAppointment();
    await typeText('Visit title', 'First visit');

    await selectOption('Filling');

    expect(screen.getByLabelText('Visit title')).toHaveDisplayValue('First visit');
  });

  test('shows a chip for a searched service that was not suggested', async () => {
    await openNewAppointment({
      services: range(10, 30).map((index) => buildService({ name: `Service ${index}` })),
    });
    await pressButton('Search services');
    await typeText('Search services', '29');

    await pressButton('Service 29');

    expect(screen.getByRole('radio', { name: 'Service 29 · 45 min' })).toBeChecked();
  });

  test.each([
    ['an inactive service', 'amalgam'],
    ['the label of a deleted service', null],
  ])('keeps %s through an edit', async (_description, serviceId) => {
    const { readAppointment } = await openAppointment(
      { serviceId, serviceLabel: 'Amalgam' },
      { services: [buildService({ id: 'amalgam', name: 'Amalgam', active: false })] },
    );
    await pressButton('Edit');
    await typeText('Desk notes', 'Edited');

    await pressButton('Save');

    expect(await readAppointment()).toMatchObject({
      serviceId,
      serviceLabel: 'Amalgam',
      notes: 'Edited',
    });
  });

  test('unlinks the service and keeps the title on No service', async () => {
    const { readAppointment } = await openAppointment({
      serviceId: 'cleaning',
      serviceLabel: 'Cleaning',
    });
    await pressButton('Edit');
    await selectOption('No service');

    await pressButton('Save');

    expect(await readAppointment()).toMatchObject({
      serviceId: null,
      serviceLabel: null,
      title: 'Cleaning',
    });
  });
});

test('creates a desk file from the picker without losing the form', async () => {
  const { readNewAppointments, readStoredRecords } = await openNewAppointment();
  await typeText('Visit title', 'First visit');
  await pressButton(/^Desk file:/);
  await typeText('Search desk files', 'Ben Okoro');
  await pressButton('New desk file');
  await pressButton('Create desk file');

  await pressButton('Save');

  const [{ title, deskFileId }] = await readNewAppointments();
  expect(title).toBe('First visit');
  expect((await readStoredRecords()).deskFiles.get(deskFileId!)?.name).toBe('Ben Okoro');
});

test.each([
  ['ben okoro', 'Name (optional)', 'Ben Okoro'],
  ['c-17', 'File code', 'C-17'],
  ['555 0177', 'Phone (optional)', '555 0177'],
])('prefills a new desk file from the query "%s"', async (query, label, expectedValue) => {
  await openNewAppointment();
  await pressButton(/^Desk file:/);
  await typeText('Search desk files', query);

  await pressButton('New desk file');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
});

describe('plan', () => {
  const seedData = {
    deskFiles: [buildDeskFile({ id: 'ben', name: 'Ben Okoro' })],
    plans: [
      buildPlan({ id: 'crown', title: 'Plan A', deskFileId: DESK_FILE_ID }),
      buildPlan({ id: 'closed', title: 'Plan B', deskFileId: DESK_FILE_ID, status: 'Completed' }),
      buildPlan({ title: 'Plan C', deskFileId: 'ben' }),
    ],
  };

  test("offers only the desk file's open plans", async () => {
    await openNewAppointment(seedData);

    expect(screen.getByRole('radio', { name: /^Plan [ABC]$/ })).toHaveTextContent('Plan A');
  });

  test('shows the linked plan after it is completed', async () => {
    await openAppointment({ planId: 'closed' }, seedData);

    await pressButton('Edit');

    expect(screen.getByRole('radio', { name: 'Plan B' })).toBeChecked();
  });

  test.each([
    ['Ana Silva', 'crown'],
    ['Ben Okoro', null],
  ])('after choosing %s as the desk file, stores planId %s', async (name, expectedPlanId) => {
    const { readNewAppointments } = await openNewAppointment(seedData);
    await selectOption('Cleaning');
    await selectOption('Plan A');
    await pressButton(/^Desk file:/);
    await pressButton(name);

    await pressButton('Save');

    expect(await readNewAppointments()).toMatchObject([{ planId: expectedPlanId }]);
  });
});
