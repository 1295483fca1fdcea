import { webCryptoEncryption } from '../../../preview/adapters/webCryptoEncryption';

import { expoEncryption } from './expoEncryption';

// expo-crypto's own mock does not encrypt, so this one implements its AES API with Web Crypto.
jest.mock('expo-crypto', () => {
  const { encryptBytes, decryptBytes } = jest.requireActual(
    '../../../preview/adapters/webCryptoEncryption',
  ).webCryptoEncryption;
  const toSealedData = (bytes: Uint8Array) => ({
    combined: async () => bytes,
    combinedSize: bytes.length,
    ivSize: 12,
    tagSize: 16,
  });
  return {
    AESEncryptionKey: { import: async (key: Uint8Array) => ({ key }) },
    AESSealedData: { fromCombined: toSealedData },
    aesEncryptAsync: async (plaintext: Uint8Array, key: object, options: object) =>
      toSealedData(await encryptBytes(plaintext, { ...key, ...options })),
    // Appends zeros, as an oversized output buffer does on Android.
    aesDecryptAsync: async (data: ReturnType<typeof toSealedData>, key: object, options: object) =>
      new Uint8Array([
        ...(await decryptBytes(await data.combined(), { ...key, ...options })),
        0,
        0,
      ]),
  };
});

const plaintext = new Uint8Array([1, 2, 3]);
const options = { key: new Uint8Array(16).fill(7), additionalData: new Uint8Array([9]) };

test('encrypts with the key and the additional data', async () => {
  const sealedMessage = await expoEncryption.encryptBytes(plaintext, options);

  expect(await webCryptoEncryption.decryptBytes(sealedMessage, options)).toEqual(plaintext);
});

test('returns exactly the plaintext from an oversized output buffer', async () => {
  const sealedMessage = await webCryptoEncryption.encryptBytes(plaintext, options);

  expect(await expoEncryption.decryptBytes(sealedMessage, options)).toEqual(plaintext);
});
