import { useRef } from 'react';

import { saveBackup } from '../../data/commands/backupCommands';
import { useDatabase } from '../../data/hooks';
import { useDevice } from '../../device/DeviceContext';
import {
  encodeRecoveryKey,
  KEY_BYTE_COUNT,
  type RecoveryKey,
} from '../../domain/backup/recoveryKey';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useSubmission } from '../../ui/useSubmission';

import { authorizeKeyAccess } from './authorizeKeyAccess';
import { useSheetStep, type SheetStep } from './useSheetStep';

type BackupStep =
  | { kind: 'newKey'; recoveryKey: RecoveryKey; onConfirm: () => Promise<void> }
  | { kind: 'storedKey'; recoveryKey: RecoveryKey }
  | { kind: 'keyReminder'; recoveryKey: RecoveryKey; onContinue: () => void }
  | { kind: 'failure' };

export interface BackupFlow extends Pick<SheetStep<BackupStep>, 'step' | 'closeStep'> {
  startBackup: () => Promise<void>;
  showRecoveryKey: () => Promise<void>;
}

const READING_TITLE = 'Reading your records';

/** Both actions first have the user write down and confirm a key if the phone has none. */
export function useBackupFlow(): BackupFlow {
  const database = useDatabase();
  const adapters = useDevice();
  const { authentication, encryption, files, recoveryKeyStore } = adapters;
  const showToast = useShowToast();
  const { submitAction } = useSubmission();
  const { step, setStep, showProgress, closeStep } = useSheetStep<BackupStep>();
  // Reused if the user closes the sheet, since the key may already be on paper.
  const unconfirmedKeyRef = useRef<RecoveryKey>(null);
  const confirmedKeyRef = useRef<RecoveryKey>(null);

  async function writeBackup(recoveryKey: RecoveryKey): Promise<void> {
    try {
      const directory = await files.pickDirectory();
      if (!directory) return;
      showProgress(READING_TITLE);
      const { isDateStored } = await saveBackup(database, adapters, {
        directory,
        recoveryKey,
        onReadProgress: (progress) => showProgress(READING_TITLE, progress),
        onEncryptProgress: (progress) => showProgress('Saving the backup', progress),
      });
      setStep(null);
      showToast({
        message: isDateStored ? 'Backup saved' : "Backup saved, but its date couldn't be recorded",
      });
    } catch {
      setStep({ kind: 'failure' });
    }
  }

  async function offerNewKey(onStored: () => void): Promise<void> {
    const recoveryKey =
      unconfirmedKeyRef.current ??
      encodeRecoveryKey(await encryption.generateRandomBytes(KEY_BYTE_COUNT));
    unconfirmedKeyRef.current = recoveryKey;

    async function storeKey(): Promise<void> {
      await recoveryKeyStore.writeKey(recoveryKey);
      unconfirmedKeyRef.current = null;
      confirmedKeyRef.current = recoveryKey;
      onStored();
    }

    setStep({ kind: 'newKey', recoveryKey, onConfirm: storeKey });
  }

  async function revealStoredKey(keyStep: BackupStep): Promise<void> {
    if (await authorizeKeyAccess(database, authentication)) setStep(keyStep);
    else showToast({ message: "The phone didn't confirm it's you — try again", kind: 'error' });
  }

  function runWithStoredKey(
    action: (storedKey: RecoveryKey | null) => Promise<void> | void,
  ): Promise<void> {
    return submitAction(async () => {
      setStep(null);
      try {
        await action(await recoveryKeyStore.readKey());
      } catch {
        showToast({ message: "Couldn't read the recovery key — try again", kind: 'error' });
      }
    });
  }

  function startBackup(): Promise<void> {
    return runWithStoredKey((recoveryKey) => {
      if (!recoveryKey) return offerNewKey(startBackup);
      const hasBackup = database.getRecords().settings.lastBackupAt !== null;
      if (hasBackup || recoveryKey === confirmedKeyRef.current) return writeBackup(recoveryKey);

      // The iOS keychain outlives an uninstall, so this user may never have seen the stored key.
      function acceptKey(): void {
        confirmedKeyRef.current = recoveryKey;
        void startBackup();
      }
      return revealStoredKey({ kind: 'keyReminder', recoveryKey, onContinue: acceptKey });
    });
  }

  function showRecoveryKey(): Promise<void> {
    return runWithStoredKey((recoveryKey) =>
      recoveryKey
        ? revealStoredKey({ kind: 'storedKey', recoveryKey })
        : offerNewKey(() => showToast({ message: 'Recovery key saved' })),
    );
  }

  return { step, closeStep, startBackup, showRecoveryKey };
}
