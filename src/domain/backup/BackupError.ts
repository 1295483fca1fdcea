export type BackupErrorReason = 'foreignFile' | 'newerVersion' | 'damagedFile';

/** A file cannot be restored. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string) {
    super(message);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
