import type { SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';

import type { DatabaseDriver } from '../DatabaseDriver';

export const createExpoPersister: DatabaseDriver['createPersister'] = ({
  store,
  executor,
  config,
  onIgnoredError,
}) =>
  // getAllAsync is the only method of the database that the persister calls.
  createExpoSqlitePersister(store, executor as SQLiteDatabase, config, undefined, onIgnoredError);
