import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildDeskFile,
  buildFollowUp,
  buildPayment,
  buildQuote,
  buildService,
  type SeedData,
} from '../support/builders';
import { openTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFile = buildDeskFile();

test.each<[string, string, SeedData]>([
  ['Quotes', '1 open', { quotes: [buildQuote(), buildQuote({ status: 'Declined' })] }],
  [
    'Payments',
    '$100.00 today',
    { payments: [buildPayment(), buildPayment({ date: '2027-01-11' })] },
  ],
  [
    'Follow-ups',
    '1 due',
    { followUps: [buildFollowUp(), buildFollowUp({ dueDate: '2027-02-01' })] },
  ],
  [
    'Call list',
    '1 to call',
    { deskFiles: [deskFile], appointments: [buildAppointment({ deskFileId: deskFile.id })] },
  ],
  ['Service Catalog', '1', { services: [buildService()] }],
  ['Data', 'Backed up Jan 8', { settings: { lastBackupAt: '2027-01-08T17:00:00' } }],
])('summarizes %s as "%s"', async (title, expectedSummary, seedData) => {
  await renderApp(seedData);

  await openTab('More');

  expect(screen.getByRole('button', { name: title })).toHaveTextContent(title + expectedSummary);
});
