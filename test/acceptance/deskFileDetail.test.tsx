import { screen } from '@testing-library/react-native';

import type { DeskFile } from '../../src/domain/schemas/deskFile';
import { buildAppointment, buildDeskFile, buildFollowUp, type SeedData } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFileId = 'ana';

async function openDeskFile(overrides: Partial<DeskFile> = {}, seedData: SeedData = {}) {
  const deskFile = buildDeskFile({ id: deskFileId, name: 'Ana Silva', ...overrides });
  const app = await renderApp({ deskFiles: [deskFile], ...seedData });
  await openTab('Desk Files');
  await pressButton('Ana Silva');
  return app;
}

test.each([
  ['Call', 'tel:2025550142'],
  ['Text', 'sms:2025550142'],
  ['Email', 'mailto:ana@example.com'],
])('%s opens %s', async (label, expectedUrl) => {
  const { adapters } = await openDeskFile({ phone: '(202) 555-0142', email: 'ana@example.com' });

  await pressButton(label);

  expect(adapters.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('hides Call, Text and Email for a file without a phone or an email', async () => {
  await openDeskFile({ phone: null, email: null });

  expect(screen.queryAllByRole('button', { name: /^(Call|Text|Email)$/ })).toEqual([]);
});

test('shows a toast when no app handles the call', async () => {
  const { adapters } = await openDeskFile({ phone: '(202) 555-0142' });
  adapters.openUrl.mockResolvedValue(false);

  await pressButton('Call');

  expect(screen.getByText('No app available for this action')).toBeOnTheScreen();
});

describe('Delete', () => {
  const appointments = [buildAppointment({ deskFileId }), buildAppointment({ deskFileId })];

  test('counts the linked records by kind', async () => {
    await openDeskFile({}, { appointments, followUps: [buildFollowUp({ deskFileId })] });

    await pressButton('Delete desk file');

    expect(screen.getByText('3 linked records will be kept and unlinked.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Appointments: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Follow-ups: 1')).toBeOnTheScreen();
  });

  test('returns to the list', async () => {
    await openDeskFile();
    await pressButton('Delete desk file');

    await pressButton('Delete desk file');

    expect(screen.getByText('No desk files yet')).toBeOnTheScreen();
  });

  test('shows the save error when the write fails', async () => {
    const { driver } = await openDeskFile();
    await pressButton('Delete desk file');
    driver.isDiskFull = true;

    await pressButton('Delete desk file');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
  });
});
