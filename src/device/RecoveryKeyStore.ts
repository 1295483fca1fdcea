/** Keeps the backup recovery key in the system keychain, on this device only. */
export interface RecoveryKeyStore {
  readKey: () => Promise<string | null>;
  writeKey: (recoveryKey: string) => Promise<void>;
  deleteKey: () => Promise<void>;
}
