import { screen } from '@testing-library/react-native';
import { doNothing } from 'remeda';

import { buildDeskFile } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** An editor calls `createId` during its first render. */
async function openFailingEditor() {
  const { adapters } = await renderApp({ deskFiles: [buildDeskFile({ name: 'Ben Okoro' })] });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(doNothing());
  jest.spyOn(adapters, 'createId').mockImplementation(() => {
    throw new Error('createId failed');
  });
  await openTab('Desk Files');
  await pressButton('New desk file');
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('a render error shows the error screen', async () => {
  await openFailingEditor();

  expect(screen.getByRole('heading', { name: 'This screen stopped working' })).toBeOnTheScreen();
});

test('Back to Today reopens the app with its records', async () => {
  await openFailingEditor();

  await pressButton('Back to Today');
  await openTab('Desk Files');

  expect(screen.getByText('Ben Okoro')).toBeOnTheScreen();
});
