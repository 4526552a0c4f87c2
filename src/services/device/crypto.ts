import type { Cipher, CryptoService } from '../crypto';
import { toPlainBytes } from './plain-bytes';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const TAG_LENGTH = 16;

interface NodeCipher {
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export interface NodeCryptoModule {
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyLength: number,
    digest: 'sha256',
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ): NodeCipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
    options: { authTagLength: number },
  ): NodeCipher & { setAuthTag(tag: Uint8Array): unknown };
}

export function createCryptoService(
  cryptoModule: NodeCryptoModule,
  getRandomValues: (bytes: Uint8Array) => Uint8Array,
): CryptoService {
  return {
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    deriveKey: (password, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        cryptoModule.pbkdf2(password, salt, iterationCount, KEY_LENGTH, 'sha256', (error, key) =>
          key ? resolve(toPlainBytes(key)) : reject(error),
        );
      }),

    createEncryptor(key, iv): Cipher {
      const cipher = cryptoModule.createCipheriv(ALGORITHM, key, iv);
      return {
        update: (bytes) => toPlainBytes(cipher.update(bytes)),
        finish: async () => Uint8Array.of(...cipher.final(), ...cipher.getAuthTag()),
      };
    },

    createDecryptor(key, iv, tag): Cipher {
      // react-native-quick-crypto ignores `authTagLength` here and verifies a tag of even one byte.
      if (tag.length !== TAG_LENGTH) {
        throw new RangeError(`tag length ${tag.length} is not ${TAG_LENGTH}`);
      }
      const options = { authTagLength: TAG_LENGTH };
      const decipher = cryptoModule.createDecipheriv(ALGORITHM, key, iv, options);
      decipher.setAuthTag(tag);
      return {
        update: (bytes) => toPlainBytes(decipher.update(bytes)),
        finish: async () => toPlainBytes(decipher.final()),
      };
    },
  };
}
