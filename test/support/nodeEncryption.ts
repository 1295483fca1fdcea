import { createCipheriv, createDecipheriv, randomBytes, type CipherGCMTypes } from 'node:crypto';

import type { Encryption } from '../../src/device/Encryption';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function getAlgorithm(key: Uint8Array) {
  return `aes-${key.length * 8}-gcm` as CipherGCMTypes;
}

/** Real AES-GCM that settles in a microtask. WebCrypto uses a thread, which fake timers outrun. */
export const nodeEncryption: Encryption = {
  generateRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
  encryptBytes: async (plaintext, { key, additionalData }) => {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv(getAlgorithm(key), key, nonce).setAAD(additionalData);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },
  decryptBytes: async (sealedMessage, { key, additionalData }) => {
    const nonce = sealedMessage.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv(getAlgorithm(key), key, nonce)
      .setAAD(additionalData)
      .setAuthTag(sealedMessage.subarray(-TAG_BYTE_COUNT));
    const ciphertext = sealedMessage.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
