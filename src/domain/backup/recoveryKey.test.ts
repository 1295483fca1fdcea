import fc from 'fast-check';
import * as v from 'valibot';

import {
  decodeRecoveryKey,
  encodeRecoveryKey,
  KEY_BYTE_COUNT,
  recoveryKeyFormSchema,
  splitRecoveryKey,
} from './recoveryKey';

function parseTypedKey(text: string) {
  return v.parse(recoveryKeyFormSchema, { recoveryKey: text }).recoveryKey;
}

test.each([
  ['lower case', 'k7qm2xd9f4rtb8wnc5hj3a1e60'],
  ['spaces and line breaks', ' K7QM 2XD9F 4RTB\n8WNC\t5HJ3A 1E60 '],
  ['hyphens and dashes', 'K7QM-2XD9F-4RTB–8WNC—5HJ3A-1E60'],
  ['O for 0 and I for 1', 'K7QM2XD9F4RTB8WNC5HJ3AIE6O'],
  ['l for 1', 'K7QM2XD9F4RTB8WNC5HJ3AlE60'],
  ['pasted direction marks', '\u202DK7QM2XD9F4RTB8WNC5HJ3A1E60\u202C'],
])('accepts a key with %s', (_description, text) => {
  expect(parseTypedKey(text)).toBe('K7QM2XD9F4RTB8WNC5HJ3A1E60');
});

test.each([
  ['', 'This has 0.'],
  ['K7QM2XD9F4RTB8WNC5HJ3A1E6', 'This has 25.'],
  ['K7QM2XD9F4RTB8WNC5HJ3A1E600', 'This has 27.'],
  ['U7QM2XD9F4RTB8WNC5HJ3A1E60', 'This key has a typo'],
  ['K7QM2XD9F4RTB8WNC5HJ3A1E61', 'This key has a typo'],
])('rejects "%s" with "%s"', (text, expectedMessage) => {
  expect(() => parseTypedKey(text)).toThrow(expectedMessage);
});

test('recovers all 128 bits from the displayed groups', () => {
  const keyArbitrary = fc.uint8Array({ minLength: 16, maxLength: KEY_BYTE_COUNT });
  fc.assert(
    fc.property(keyArbitrary, (keyBytes) => {
      const text = splitRecoveryKey(encodeRecoveryKey(keyBytes)).join(' ').toLowerCase();

      expect(decodeRecoveryKey(parseTypedKey(text))).toEqual(keyBytes);
    }),
    { seed: 1 },
  );
});
