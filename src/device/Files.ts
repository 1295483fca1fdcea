export type PickedFile =
  | { kind: 'picked'; name: string; bytes: Uint8Array }
  | { kind: 'tooLarge'; name: string }
  | { kind: 'cancelled' };

export interface OutputFile {
  /** Includes the extension, and no path separator. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface OutputDirectory {
  /** Resolves only after the whole file is written. */
  writeFile: (file: OutputFile) => Promise<void>;
}

export interface Files {
  /** Does not read a file of more than `maxByteCount` bytes. Leaves no temporary copy. */
  pickFile: (maxByteCount: number) => Promise<PickedFile>;
  /** Resolves to null if the user cancels. */
  pickDirectory: () => Promise<OutputDirectory | null>;
  /** Opens the share sheet, which does not report whether the user shared or cancelled. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Deletes the copies that sharing, printing and picking made. Never rejects. */
  deleteTemporaryFiles: () => Promise<void>;
}
