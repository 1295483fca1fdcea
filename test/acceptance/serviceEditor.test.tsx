import { screen } from '@testing-library/react-native';

import { buildAppointment, buildQuote, buildQuoteLine, buildService } from '../support/builders';
import {
  blurField,
  openMoreItem,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const service = buildService({ id: 'service', name: 'Cleaning', isSample: true });
const appointment = buildAppointment({ serviceId: 'service', serviceLabel: 'Cleaning' });
const quoteLine = buildQuoteLine({ quoteId: 'quote', serviceId: 'service', label: 'Cleaning' });

async function openNewService(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp({}, options);
  await openMoreItem('Service Catalog');
  await pressButton('New service');
  await typeText('Name', 'X-ray');
  return {
    ...app,
    readServices: async () => [...(await app.readStoredRecords()).services.values()],
  };
}

async function openLinkedService() {
  const app = await renderApp({
    services: [service],
    appointments: [appointment],
    quotes: [buildQuote({ id: 'quote' })],
    quoteLines: [quoteLine],
  });
  await openMoreItem('Service Catalog');
  await pressButton('Cleaning');
  return app;
}

test('stores the entered fields', async () => {
  const { readServices } = await openNewService();
  await pressButton('Increase Duration in minutes');
  await typeText('Minimum fee', '40');
  await typeText('Maximum fee', '62.5');
  await pressControl('switch', 'Active');

  await pressButton('Save');

  expect(await readServices()).toMatchObject([
    { name: 'X-ray', durationMin: 35, feeMin: '40.00', feeMax: '62.50', active: false },
  ]);
});

test.each([
  [',', '7,50'],
  ['.', '7.50'],
] as const)(
  'stores 7,50 as 7.50 on two saves where the decimal mark is "%s"',
  async (decimalSeparator, expectedText) => {
    const { readServices } = await openNewService({ locale: { decimalSeparator } });
    await typeText('Minimum fee', '7,50');
    await pressButton('Save');
    await pressButton('X-ray');
    expect(screen.getByLabelText('Minimum fee')).toHaveDisplayValue(expectedText);

    await pressButton('Save');

    expect(await readServices()).toMatchObject([{ feeMin: '7.50', feeMax: '7.50' }]);
  },
);

test('blocks a minimum fee above the maximum', async () => {
  const { readServices } = await openNewService();
  await typeText('Minimum fee', '100');
  await typeText('Maximum fee', '99.99');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter at least the minimum fee/);
  expect(await readServices()).toEqual([]);
});

test('clears the range error when the minimum fee is lowered', async () => {
  await openNewService();
  await typeText('Minimum fee', '100');
  await typeText('Maximum fee', '50');
  await blurField('Maximum fee');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await typeText('Minimum fee', '10');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('keeps the form after a failed save', async () => {
  const { driver } = await openNewService();
  await typeText('Minimum fee', '40');
  driver.isDiskFull = true;

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('X-ray');
});

test('clears isSample on save', async () => {
  const { readStoredRecords } = await openLinkedService();

  await pressButton('Save');

  expect((await readStoredRecords()).services.get('service')).toEqual({
    ...service,
    isSample: false,
  });
});

test('leaves saved lines unchanged when the service is edited', async () => {
  const { readStoredRecords } = await openLinkedService();
  await typeText('Name', 'Hygiene');
  await typeText('Minimum fee', '110');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Hygiene' })).toBeOnTheScreen();
  expect((await readStoredRecords()).quoteLines.get(quoteLine.id)).toEqual(quoteLine);
});

describe('Delete', () => {
  test('counts the linked records first', async () => {
    await openLinkedService();

    await pressButton('Delete service');

    expect(screen.getByLabelText('Appointments: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quote lines: 1')).toBeOnTheScreen();
  });

  test('nulls each serviceId and keeps each label', async () => {
    const { readStoredRecords } = await openLinkedService();
    await pressButton('Delete service');

    await pressButton('Delete service');

    const { services, appointments, quoteLines } = await readStoredRecords();
    expect(services.size).toBe(0);
    expect(appointments.get(appointment.id)).toEqual({ ...appointment, serviceId: null });
    expect(quoteLines.get(quoteLine.id)).toEqual({ ...quoteLine, serviceId: null });
  });
});
