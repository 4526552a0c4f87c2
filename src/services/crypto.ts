export interface Cipher {
  /** Returns the output that is ready, which may be shorter than `bytes`. */
  update(bytes: Uint8Array): Uint8Array;
  /**
   * Returns the remaining output. When encrypting, it ends with the 16-byte tag.
   * When decrypting, it rejects if the tag does not match: earlier output is unverified until then.
   */
  finish(): Promise<Uint8Array>;
}

export interface CryptoService {
  /** Returns cryptographically secure bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Derives a 32-byte key with PBKDF2-SHA256, off the JavaScript thread. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  /** Starts AES-256-GCM encryption. */
  createEncryptor(key: Uint8Array, iv: Uint8Array): Cipher;
  /** Starts AES-256-GCM decryption of a ciphertext whose 16-byte `tag` is known. */
  createDecryptor(key: Uint8Array, iv: Uint8Array, tag: Uint8Array): Cipher;
}
