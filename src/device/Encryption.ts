export interface CipherOptions {
  /** 16 or 32 bytes. */
  key: Uint8Array;
  /** Authenticated, but neither encrypted nor part of the output. */
  additionalData: Uint8Array;
}

/** AES-GCM. A sealed message is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Encryption {
  /** `byteCount` is at most 1,024. */
  generateRandomBytes: (byteCount: number) => Promise<Uint8Array>;
  encryptBytes: (plaintext: Uint8Array, options: CipherOptions) => Promise<Uint8Array>;
  /** Rejects if the key, the additional data or any byte of `sealedMessage` differs. */
  decryptBytes: (sealedMessage: Uint8Array, options: CipherOptions) => Promise<Uint8Array>;
}
