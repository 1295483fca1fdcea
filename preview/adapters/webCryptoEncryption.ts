import type { CipherOptions, Encryption } from '../../src/device/Encryption';

const NONCE_BYTE_COUNT = 12;

async function runCipher(
  operation: 'encrypt' | 'decrypt',
  nonce: Uint8Array,
  input: Uint8Array,
  { key, additionalData }: CipherOptions,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [
    operation,
  ]);
  const algorithm = { name: 'AES-GCM', iv: nonce.slice(), additionalData: additionalData.slice() };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, input.slice()));
}

/** Writes the same format as expo-crypto. Runs in browsers and in Node. */
export const webCryptoEncryption: Encryption = {
  generateRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  encryptBytes: async (plaintext, options) => {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const ciphertext = await runCipher('encrypt', nonce, plaintext, options);
    const sealedMessage = new Uint8Array(NONCE_BYTE_COUNT + ciphertext.length);
    sealedMessage.set(nonce);
    sealedMessage.set(ciphertext, NONCE_BYTE_COUNT);
    return sealedMessage;
  },
  decryptBytes: (sealedMessage, options) =>
    runCipher(
      'decrypt',
      sealedMessage.subarray(0, NONCE_BYTE_COUNT),
      sealedMessage.subarray(NONCE_BYTE_COUNT),
      options,
    ),
};
