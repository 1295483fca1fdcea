import { base32crockford } from '@scure/base';
import * as v from 'valibot';

import { cleanText, normalizeDigits } from '../text';

/** An AES-128 key as 26 characters of Crockford's base32, in upper case and without separators. */
export type RecoveryKey = string;

export const KEY_BYTE_COUNT = 16;

const KEY_LENGTH = 26;
const GROUP_START_INDEXES = [0, 4, 9, 13, 17, 22];
const SEPARATORS = /[\s\-\u2010-\u2015]/g;

export function encodeRecoveryKey(keyBytes: Uint8Array): RecoveryKey {
  return base32crockford.encode(keyBytes);
}

export function decodeRecoveryKey(recoveryKey: RecoveryKey): Uint8Array {
  return base32crockford.decode(recoveryKey);
}

/** Returns the six groups in which the key is displayed. */
export function splitRecoveryKey(recoveryKey: RecoveryKey): string[] {
  return GROUP_START_INDEXES.map((startIndex, groupIndex) =>
    recoveryKey.slice(startIndex, GROUP_START_INDEXES[groupIndex + 1]),
  );
}

/** Ignores case, spaces and dashes, and reads O as 0 and I and L as 1. */
export const recoveryKeyFormSchema = v.object({
  recoveryKey: v.pipe(
    v.string(),
    v.transform((text) => normalizeDigits(cleanText(text)).replace(SEPARATORS, '')),
    v.length(
      KEY_LENGTH,
      ({ input }) => `Enter the key's ${KEY_LENGTH} letters and digits. This has ${input.length}.`,
    ),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return encodeRecoveryKey(decodeRecoveryKey(dataset.value));
      } catch {
        addIssue({ message: 'This key has a typo. Check each character.' });
        return NEVER;
      }
    }),
  ),
});
