import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseDriver } from './expoDatabaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const expoDatabaseDriver = createExpoDatabaseDriver();
const directory = new Directory(Paths.document, 'SQLite');

function listFileNames() {
  return directory.list().map(({ name }) => name);
}

beforeEach(() => {
  directory.create();
  new File(directory, 'dental-desk.db').write('pages');
  new File(directory, 'dental-desk.db-journal').write('journal');
});

afterEach(() => directory.delete());

test('opens a new connection instead of the cached one', async () => {
  await expoDatabaseDriver.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('dental-desk.db', { useNewConnection: true });
});

test('archives the database and its journal in the same directory', async () => {
  await expoDatabaseDriver.archiveDatabaseFile();

  expect(listFileNames()).toEqual([
    expect.stringMatching(/^damaged-\d+-dental-desk\.db$/),
    expect.stringMatching(/^damaged-\d+-dental-desk\.db-journal$/),
  ]);
});

test('replaces the new database with the archived one on unarchiving', async () => {
  await expoDatabaseDriver.archiveDatabaseFile();
  new File(directory, 'dental-desk.db').write('new pages');

  await expoDatabaseDriver.unarchiveDatabaseFile();

  expect(await new File(directory, 'dental-desk.db').text()).toBe('pages');
});

test('deletes the archived files and keeps the current database', async () => {
  await expoDatabaseDriver.archiveDatabaseFile();
  new File(directory, 'dental-desk.db').write('new pages');

  await expoDatabaseDriver.deleteArchivedFiles();

  expect(listFileNames()).toEqual(['dental-desk.db']);
});
