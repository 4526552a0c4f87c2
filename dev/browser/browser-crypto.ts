import type { Cipher, CryptoService } from '@/services/crypto';

/** WebCrypto cannot stream, so all output comes from `finish`. */
function createBufferedCipher(
  operation: 'encrypt' | 'decrypt',
  keyBytes: Uint8Array,
  iv: Uint8Array,
  tag: Uint8Array = new Uint8Array(),
): Cipher {
  const chunks: BlobPart[] = [];
  return {
    update(bytes) {
      chunks.push(bytes.slice());
      return new Uint8Array();
    },
    async finish() {
      const { subtle } = crypto;
      const key = await subtle.importKey('raw', keyBytes.slice(), 'AES-GCM', false, [operation]);
      const input = await new Blob([...chunks, tag.slice()]).arrayBuffer();
      const algorithm = { name: 'AES-GCM', iv: iv.slice() };
      return new Uint8Array(await subtle[operation](algorithm, key, input));
    },
  };
}

export const browserCrypto: CryptoService = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  async deriveKey(password, salt, iterations) {
    const { subtle } = crypto;
    const key = await subtle.importKey('raw', password.slice(), 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations };
    return new Uint8Array(await subtle.deriveBits(algorithm, key, 256));
  },
  createEncryptor: (key, iv) => createBufferedCipher('encrypt', key, iv),
  createDecryptor: (key, iv, tag) => createBufferedCipher('decrypt', key, iv, tag),
};
