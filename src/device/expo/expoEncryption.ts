import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
} from 'expo-crypto';

import type { Encryption } from '../Encryption';

export const expoEncryption: Encryption = {
  // The synchronous getRandomBytes is not used: in development it can fall back to Math.random.
  generateRandomBytes: getRandomBytesAsync,

  encryptBytes: async (plaintext, { key, additionalData }) => {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealedData.combined();
  },

  decryptBytes: async (sealedMessage, { key, additionalData }) => {
    const sealedData = AESSealedData.fromCombined(sealedMessage);
    const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
      additionalData,
    });
    // Android returns the cipher's whole output buffer, which can be longer than the plaintext.
    return plaintext.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
  },
};
