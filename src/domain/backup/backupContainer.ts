import { sumBy } from 'remeda';

import { BackupError } from './BackupError';

// The unencrypted structure of a backup file. docs/data.md has the layout.

export const SIGNATURE = Uint8Array.from('DDBACKUP', (character) => character.charCodeAt(0));
export const FILE_ID_BYTE_COUNT = 16;

const CONTAINER_VERSION = 1;
const UINT32_BYTE_COUNT = 4;
const HEADER_OFFSETS = { containerVersion: 8, dataVersion: 12, frameCount: 16, fileId: 20 };
const HEADER_BYTE_COUNT = HEADER_OFFSETS.fileId + FILE_ID_BYTE_COUNT;

export interface BackupContainer {
  header: Uint8Array;
  /** AES-GCM sealed messages. */
  frames: Uint8Array[];
}

interface HeaderFields {
  /** The user_version of the database that the rows come from. */
  dataVersion: number;
  frameCount: number;
  fileId: Uint8Array;
}

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_BYTE_COUNT);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function readBytes(bytes: Uint8Array, offset: number, byteCount: number): Uint8Array {
  const endOffset = offset + byteCount;
  if (endOffset > bytes.length) {
    throw new BackupError('damagedFile', `Offset ${endOffset} exceeds file size ${bytes.length}`);
  }
  return bytes.subarray(offset, endOffset);
}

function readUint32(bytes: Uint8Array, offset: number): number {
  const { buffer, byteOffset } = readBytes(bytes, offset, UINT32_BYTE_COUNT);
  return new DataView(buffer).getUint32(byteOffset);
}

function assertSupportedVersion(
  bytes: Uint8Array,
  fieldName: 'containerVersion' | 'dataVersion',
  maxVersion: number,
): void {
  const version = readUint32(bytes, HEADER_OFFSETS[fieldName]);
  if (version > maxVersion) {
    const message = `Unsupported ${fieldName} ${version}; the maximum is ${maxVersion}`;
    throw new BackupError('newerVersion', message);
  }
}

export function buildHeader({ dataVersion, frameCount, fileId }: HeaderFields): Uint8Array {
  const integers = [CONTAINER_VERSION, dataVersion, frameCount].map(encodeUint32);
  return concatBytes([SIGNATURE, ...integers, fileId]);
}

/** Binds a frame to its file and its index, so that it cannot be moved, dropped or replaced. */
export function buildAdditionalData(header: Uint8Array, frameIndex: number): Uint8Array {
  return concatBytes([header, encodeUint32(frameIndex)]);
}

export function serializeContainer({ header, frames }: BackupContainer): Uint8Array {
  return concatBytes([header, ...frames.flatMap((frame) => [encodeUint32(frame.length), frame])]);
}

/** Returns views of `bytes`, not copies. Throws a BackupError. */
export function parseContainer(bytes: Uint8Array, maxDataVersion: number): BackupContainer {
  if (bytes.subarray(0, SIGNATURE.length).some((byte, index) => byte !== SIGNATURE[index])) {
    throw new BackupError('foreignFile', 'The file does not start with the backup signature');
  }
  assertSupportedVersion(bytes, 'containerVersion', CONTAINER_VERSION);
  assertSupportedVersion(bytes, 'dataVersion', maxDataVersion);

  const frameCount = readUint32(bytes, HEADER_OFFSETS.frameCount);
  const frames: Uint8Array[] = [];
  let offset = HEADER_BYTE_COUNT;
  while (frames.length < frameCount) {
    const frame = readBytes(bytes, offset + UINT32_BYTE_COUNT, readUint32(bytes, offset));
    frames.push(frame);
    offset += UINT32_BYTE_COUNT + frame.length;
  }
  if (offset !== bytes.length) {
    throw new BackupError('damagedFile', `The frames end at offset ${offset} of ${bytes.length}`);
  }
  return { header: bytes.subarray(0, HEADER_BYTE_COUNT), frames };
}
