import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { expoDatabaseDriver } from './expoDatabaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const directory = new Directory(Paths.document, 'SQLite');

function listFileNames() {
  return directory
    .list()
    .map(({ name }) => name)
    .sort();
}

beforeEach(() => {
  directory.create();
  new File(directory, 'dental-desk.db').write('pages');
  new File(directory, 'dental-desk.db-journal').write('journal');
  new File(directory, 'staging.db').write('new pages');
});

afterEach(() => directory.delete());

test('opens a new connection instead of the cached one', async () => {
  await expoDatabaseDriver.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('dental-desk.db', { useNewConnection: true });
});

test('deletes an earlier staging file and its journal before it opens a new one', async () => {
  new File(directory, 'staging.db-journal').write('journal');

  await expoDatabaseDriver.openStagingConnection();

  expect(listFileNames()).toEqual(['dental-desk.db', 'dental-desk.db-journal']);
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('staging.db', { useNewConnection: true });
});

test('archives the database and its journal in the same directory on promotion', async () => {
  await expoDatabaseDriver.promoteStagingFile();

  expect(listFileNames()).toEqual([
    expect.stringMatching(/^damaged-\d+-dental-desk\.db$/),
    expect.stringMatching(/^damaged-\d+-dental-desk\.db-journal$/),
    'dental-desk.db',
  ]);
});

test('replaces the database with the staging file on promotion', async () => {
  await expoDatabaseDriver.promoteStagingFile();

  expect(await new File(directory, 'dental-desk.db').text()).toBe('new pages');
});

test('deletes the archived and staging files and keeps the current database', async () => {
  await expoDatabaseDriver.promoteStagingFile();
  new File(directory, 'staging.db').write('partial pages');

  await expoDatabaseDriver.deleteArchivedFiles();

  expect(listFileNames()).toEqual(['dental-desk.db']);
});
