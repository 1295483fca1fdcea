import { doNothing } from 'remeda';
import { createCustomSqlitePersister } from 'tinybase/persisters';

import type { DatabaseDriver } from '../../src/device/DatabaseDriver';

const PERSISTS_STORE_OR_MERGEABLE_STORE = 3;

/** The persister that createExpoSqlitePersister wraps, without its import of expo-sqlite. */
export const createSqlJsPersister: DatabaseDriver['createPersister'] = ({
  store,
  executor,
  config,
  onIgnoredError,
}) =>
  createCustomSqlitePersister(
    store,
    config,
    (sql, parameters = []) => executor.getAllAsync(sql, parameters),
    doNothing(),
    doNothing(),
    undefined,
    onIgnoredError,
    doNothing(),
    PERSISTS_STORE_OR_MERGEABLE_STORE,
    executor,
  );
