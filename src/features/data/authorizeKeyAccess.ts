import type { Database } from '../../data/storage/database';
import type { Authentication } from '../../device/Authentication';

/**
 * Prompts unless the app lock has already done so. The lock alone does not protect the stored key:
 * the iOS keychain outlives a reinstall, and a failed load can leave the lock's setting unread.
 */
export async function authorizeKeyAccess(
  database: Database,
  authentication: Authentication,
): Promise<boolean> {
  return (
    database.getRecords().settings.isAppLockEnabled ||
    !(await authentication.isDeviceSecured()) ||
    authentication.authenticateUser('Use the recovery key on this phone')
  );
}
