import { screen } from '@testing-library/react-native';
import { range } from 'remeda';

import { buildAppointment, buildDeskFile } from '../support/builders';
import { openTab, pressButton, selectOption, typeText } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';

const deskFiles = [buildDeskFile({ fileCode: 'A-100' }), buildDeskFile({ fileCode: 'B-200' })];

test('lists only B-200 for the query b-2', async () => {
  await renderApp({ deskFiles });
  await openTab('Desk Files');

  await typeText('Search desk files', 'b-2');

  expect(screen.getByText('B-200')).toBeOnTheScreen();
  expect(screen.queryByText('A-100')).not.toBeOnTheScreen();
});

test('lists every file again after clearing a search with no match', async () => {
  await renderApp({ deskFiles });
  await openTab('Desk Files');
  await typeText('Search desk files', 'zzz');

  await pressButton('Clear search');

  expect(screen.getAllByText(/^[AB]-\d+$/)).toHaveLength(2);
});

test('omits a file with an upcoming visit under the No visit booked filter', async () => {
  await renderApp({ deskFiles, appointments: [buildAppointment({ deskFileId: deskFiles[0].id })] });
  await openTab('Desk Files');

  await selectOption('No visit booked');

  expect(screen.getByText(/^[AB]-\d+$/)).toHaveTextContent('B-200');
});

test('shows the code, the last visit and the next follow-up in a row', async () => {
  const deskFile = buildDeskFile({
    fileCode: 'A-100',
    name: 'Ana Silva',
    nextFollowUp: '2027-01-19',
  });
  const visit = buildAppointment({
    deskFileId: deskFile.id,
    start: '2026-12-29T14:30',
    status: 'Completed',
  });
  await renderApp({ deskFiles: [deskFile], appointments: [visit] });

  await openTab('Desk Files');

  expect(screen.getByRole('button', { name: 'Ana Silva' })).toHaveTextContent(
    /A-100 · Last visit Dec 29.*Jan 19/,
  );
});

test('opens the editor from the empty state', async () => {
  await renderApp();
  await openTab('Desk Files');

  await pressButton('Add desk file');

  expect(screen.getByRole('heading', { name: 'New desk file' })).toBeOnTheScreen();
});

test('shows six files with the Sample badge on the first launch', async () => {
  await launchApp();

  await openTab('Desk Files');

  expect(screen.getAllByText('Sample')).toHaveLength(6);
});

test('mounts only the rows near the viewport', async () => {
  await renderApp({
    deskFiles: range(0, 900).map((index) => buildDeskFile({ fileCode: `A-${index}` })),
  });

  await openTab('Desk Files');

  expect(screen.getAllByText(/^A-\d+$/).length).toBeLessThan(40);
});
