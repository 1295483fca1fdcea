import {
  decryptBackup,
  isMatchingKey,
  parseBackupFile,
  type Backup,
} from '../../data/backup/backupCodec';
import { restoreBackup } from '../../data/commands/backupCommands';
import { useDatabase } from '../../data/hooks';
import { useDevice } from '../../device/DeviceContext';
import type { BackupContainer } from '../../domain/backup/backupContainer';
import { BackupError, type BackupErrorReason } from '../../domain/backup/BackupError';
import type { RecoveryKey } from '../../domain/backup/recoveryKey';
import type { Progress } from '../../domain/batches';
import { FieldError } from '../../domain/FieldError';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useSubmission } from '../../ui/useSubmission';

import { authorizeKeyAccess } from './authorizeKeyAccess';
import { useSheetStep, type SheetStep } from './useSheetStep';

export type RestoreFailureReason = BackupErrorReason | 'tooLarge' | 'readFailed' | 'writeFailed';

type RestoreStep =
  | { kind: 'keyEntry'; container: BackupContainer }
  | { kind: 'confirmation'; backup: Backup; recoveryKey: RecoveryKey }
  | { kind: 'failure'; reason: RestoreFailureReason };

export interface RestoreFlow extends Pick<SheetStep<RestoreStep>, 'step' | 'closeStep'> {
  startRestore: () => Promise<void>;
  /** Rejects with a FieldError if `typedKey` does not open `container`. */
  submitKey: (container: BackupContainer, typedKey: RecoveryKey) => Promise<void>;
  confirmRestore: (backup: Backup, recoveryKey: RecoveryKey) => Promise<void>;
}

const MAX_BACKUP_BYTE_COUNT = 400_000_000;
const OPENING_TITLE = 'Opening the backup';
const RESTORING_TITLE = 'Restoring your records';

export function useRestoreFlow(onRestored?: () => void): RestoreFlow {
  const database = useDatabase();
  const { authentication, encryption, files, recoveryKeyStore } = useDevice();
  const showToast = useShowToast();
  const { submitAction } = useSubmission();
  const { step, setStep, showProgress, closeStep } = useSheetStep<RestoreStep>();

  function showReadFailure(error: unknown): void {
    const reason = error instanceof BackupError ? error.reason : 'readFailed';
    setStep({ kind: 'failure', reason });
  }

  async function openBackup(container: BackupContainer, recoveryKey: RecoveryKey): Promise<void> {
    showProgress(OPENING_TITLE);
    const backup = await decryptBackup(container, {
      encryption,
      recoveryKey,
      onProgress: (progress) => showProgress(OPENING_TITLE, progress),
    });
    setStep({ kind: 'confirmation', backup, recoveryKey });
  }

  async function readMatchingKey(container: BackupContainer): Promise<RecoveryKey | null> {
    const recoveryKey = await recoveryKeyStore.readKey();
    const canUseKey =
      recoveryKey !== null &&
      (await isMatchingKey(container, { encryption, recoveryKey })) &&
      (await authorizeKeyAccess(database, authentication));
    return canUseKey ? recoveryKey : null;
  }

  async function pickBackup(): Promise<void> {
    setStep(null);
    const file = await files.pickFile(MAX_BACKUP_BYTE_COUNT);
    if (file.kind === 'cancelled') return;
    if (file.kind === 'tooLarge') return setStep({ kind: 'failure', reason: 'tooLarge' });

    const container = parseBackupFile(file.bytes);
    // A keychain error must not prevent a restore with the typed key.
    const recoveryKey = await readMatchingKey(container).catch(() => null);
    if (recoveryKey) await openBackup(container, recoveryKey);
    else setStep({ kind: 'keyEntry', container });
  }

  async function submitKey(container: BackupContainer, typedKey: RecoveryKey): Promise<void> {
    if (!(await isMatchingKey(container, { encryption, recoveryKey: typedKey }))) {
      const message = "This key doesn't open this backup. Check it, or try an earlier key.";
      throw new FieldError('recoveryKey', message);
    }
    await openBackup(container, typedKey).catch(showReadFailure);
  }

  /**
   * Later backups use the key that the user typed last, since a written copy of it exists.
   * Resolves to true if `recoveryKey` replaced another key.
   */
  async function storeKey(recoveryKey: RecoveryKey): Promise<boolean> {
    const previousKey = await recoveryKeyStore.readKey();
    if (previousKey === recoveryKey) return false;
    await recoveryKeyStore.writeKey(recoveryKey);
    return previousKey !== null;
  }

  function showWriteProgress(progress: Progress): void {
    // The reload that follows the last row reports no progress.
    const isWritten = progress.completedCount === progress.totalCount;
    showProgress(isWritten ? 'Opening your records' : RESTORING_TITLE, progress);
  }

  async function confirmRestore(backup: Backup, recoveryKey: RecoveryKey): Promise<void> {
    showProgress(RESTORING_TITLE);
    try {
      await restoreBackup(database, backup, showWriteProgress);
    } catch {
      return setStep({ kind: 'failure', reason: 'writeFailed' });
    }
    onRestored?.();
    const isKeyReplaced = await storeKey(recoveryKey).catch(() => false);
    setStep(null);
    showToast({
      message: isKeyReplaced
        ? 'Backup restored. New backups use the key you typed.'
        : 'Backup restored',
    });
  }

  return {
    step,
    closeStep,
    startRestore: () => submitAction(() => pickBackup().catch(showReadFailure)),
    submitKey,
    confirmRestore,
  };
}
