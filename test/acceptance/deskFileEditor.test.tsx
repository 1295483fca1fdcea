import { fireEvent, screen } from '@testing-library/react-native';

import { buildDeskFile, type SeedData } from '../support/builders';
import {
  blurField,
  confirmPickerValue,
  flushUpdates,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openNewDeskFile(seedData?: SeedData) {
  const app = await renderApp(seedData);
  await openTab('Desk Files');
  await pressButton('New desk file');
  return {
    ...app,
    readDeskFiles: async () => [...(await app.readStoredRecords()).deskFiles.values()],
  };
}

test('stores the entered fields', async () => {
  const { readDeskFiles } = await openNewDeskFile();
  await typeText('File code', ' C-7 ');
  await typeText('Name (optional)', 'Ana Silva');
  await typeText('Phone (optional)', '(202) 555-0142');
  await typeText('Email (optional)', "o'test@example.com");
  await selectOption('Date');
  await confirmPickerValue('2027-03-01');
  await typeText('Notes', 'Prefers mornings.');

  await pressButton('Save');

  expect(await readDeskFiles()).toMatchObject([
    {
      fileCode: 'C-7',
      name: 'Ana Silva',
      phone: '(202) 555-0142',
      email: "o'test@example.com",
      nextFollowUp: '2027-03-01',
      notes: 'Prefers mornings.',
    },
  ]);
});

test('opens the new file after saving', async () => {
  await openNewDeskFile();
  await typeText('Name (optional)', 'Ana Silva');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Ana Silva' })).toBeOnTheScreen();
});

test('blocks the code a-100 when A-100 exists', async () => {
  const { readDeskFiles } = await openNewDeskFile({
    deskFiles: [buildDeskFile({ fileCode: 'A-100' })],
  });
  await typeText('File code', 'a-100');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Desk file A-100 already uses this code');
  expect(await readDeskFiles()).toHaveLength(1);
});

test('warns of a desk file that has the same name', async () => {
  await openNewDeskFile({ deskFiles: [buildDeskFile({ fileCode: 'A-100', name: 'Ana Silva' })] });

  await typeText('Name (optional)', 'ana silva ');

  expect(screen.getByRole('alert')).toHaveTextContent('Ana Silva already has a desk file: A-100');
});

test('prefills the next free code', async () => {
  await openNewDeskFile({ deskFiles: [buildDeskFile({ fileCode: 'A-0099' })] });

  expect(screen.getByLabelText('File code')).toHaveDisplayValue('A-0100');
});

test('shows a field error on blur', async () => {
  await openNewDeskFile();
  await typeText('Email (optional)', 'a@b');

  await blurField('Email (optional)');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email like name@example.com');
});

test('hides the tab bar', async () => {
  await openNewDeskFile();

  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('stores one record on a double tap on Save', async () => {
  const { readDeskFiles } = await openNewDeskFile();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await flushUpdates(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await readDeskFiles()).toHaveLength(1);
});

describe('on a full disk', () => {
  async function failToSave() {
    const app = await openNewDeskFile();
    await typeText('Name (optional)', 'Ana Silva');
    app.driver.isDiskFull = true;
    await pressButton('Save');
    return app;
  }

  test('shows the save error and keeps the form', async () => {
    await failToSave();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Ana Silva');
  });

  test('stores one record on a retry', async () => {
    const { driver, readDeskFiles } = await failToSave();
    driver.isDiskFull = false;

    await pressButton('Save');

    expect(await readDeskFiles()).toMatchObject([{ name: 'Ana Silva' }]);
  });
});

describe('Cancel', () => {
  test('leaves an unchanged form without asking', async () => {
    await openNewDeskFile();

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Desk Files' })).toBeOnTheScreen();
  });

  test('keeps the typed text after Keep editing', async () => {
    await openNewDeskFile();
    await typeText('Name (optional)', 'Ana');
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Ana');
  });

  test('leaves a changed form after Discard changes', async () => {
    await openNewDeskFile();
    await typeText('Name (optional)', 'Ana');
    await pressButton('Cancel');

    await pressButton('Discard changes');

    expect(screen.getByText('No desk files yet')).toBeOnTheScreen();
  });
});

test('removes the Sample badge when a sample file is saved', async () => {
  await renderApp({ deskFiles: [buildDeskFile({ name: 'Ana Silva', isSample: true })] });
  await openTab('Desk Files');
  await pressButton('Ana Silva');
  await pressButton('Edit');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Ana Silva' })).toBeOnTheScreen();
  expect(screen.queryByText('Sample')).not.toBeOnTheScreen();
});
