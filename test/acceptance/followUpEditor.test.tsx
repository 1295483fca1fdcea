import { screen } from '@testing-library/react-native';

import { buildDeskFile, buildFollowUp, NOW, TODAY, type SeedData } from '../support/builders';
import {
  confirmPickerValue,
  openMoreItem,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openEditor(buttonName: string, seedData?: SeedData) {
  const app = await renderApp(seedData);
  await openMoreItem('Follow-ups');
  await pressButton(buttonName);
  return {
    ...app,
    readFollowUps: async () => [...(await app.readStoredRecords()).followUps.values()],
  };
}

test('stores the entered fields', async () => {
  const deskFile = buildDeskFile({ name: 'Ana Silva' });
  const { readFollowUps } = await openEditor('New follow-up', { deskFiles: [deskFile] });
  await typeText('Title', 'Send the receipt');
  await selectOption('Date');
  await confirmPickerValue('2027-03-01');
  await pressButton('Choose a desk file');
  await pressButton('Ana Silva');
  await typeText('Note', 'By email');

  await pressButton('Save');

  expect(await readFollowUps()).toMatchObject([
    {
      title: 'Send the receipt',
      dueDate: '2027-03-01',
      deskFileId: deskFile.id,
      note: 'By email',
      done: false,
    },
  ]);
});

test.each([
  ['Today', TODAY],
  ['Tomorrow', '2027-01-13'],
  ['1 week', '2027-01-19'],
])('the chip %s sets the due date %s', async (chipLabel, dueDate) => {
  const { readFollowUps } = await openEditor('Add follow-up');
  await typeText('Title', 'Call back');
  await selectOption(chipLabel);

  await pressButton('Save');

  expect(await readFollowUps()).toMatchObject([{ dueDate }]);
});

test('lists the new follow-up after saving', async () => {
  await openEditor('Add follow-up');
  await typeText('Title', 'Call back');

  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Call back' })).not.toBeChecked();
});

test('blocks a blank title', async () => {
  const { readFollowUps } = await openEditor('New follow-up');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
  expect(await readFollowUps()).toEqual([]);
});

test('stores one follow-up on a retry after a failed save', async () => {
  const { driver, readFollowUps } = await openEditor('New follow-up');
  await typeText('Title', 'Call back');
  driver.isDiskFull = true;
  await pressButton('Save');
  driver.isDiskFull = false;

  await pressButton('Save');

  expect(await readFollowUps()).toMatchObject([{ title: 'Call back' }]);
});

test('keeps an edited follow-up done, and clears isSample', async () => {
  const followUp = buildFollowUp({ done: true, doneAt: '2027-01-08T15:00:00', isSample: true });
  const { readFollowUps } = await openEditor(followUp.title, { followUps: [followUp] });
  await typeText('Note', 'Left a message');

  await pressButton('Save');

  expect(await readFollowUps()).toEqual([{ ...followUp, note: 'Left a message', isSample: false }]);
});

test.each([
  [false, { done: true, doneAt: `${NOW}:00` }],
  [true, { done: false, doneAt: null }],
])('the Done switch changes done from %s to %j', async (done, expected) => {
  const followUp = buildFollowUp({ done });
  const { readFollowUps } = await openEditor(followUp.title, { followUps: [followUp] });
  await pressControl('switch', 'Done');

  await pressButton('Save');

  expect(await readFollowUps()).toMatchObject([expected]);
});

test('deletes the follow-up after a confirmation', async () => {
  const followUp = buildFollowUp();
  const { readFollowUps } = await openEditor(followUp.title, { followUps: [followUp] });
  await pressButton('Delete follow-up');

  await pressButton('Delete follow-up');

  expect(await readFollowUps()).toEqual([]);
  expect(screen.getByText('No follow-ups yet')).toBeOnTheScreen();
});
