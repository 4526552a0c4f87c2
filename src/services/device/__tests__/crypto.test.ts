import nodeCrypto from 'node:crypto';

import { createCryptoService } from '../crypto';

const service = createCryptoService(nodeCrypto, (bytes) => nodeCrypto.getRandomValues(bytes));

const encodeText = (text: string) => new TextEncoder().encode(text);
const toHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

// Test case 14 of the GCM specification: a zero key, IV and block.
const KEY = new Uint8Array(32);
const IV = new Uint8Array(12);
const PLAINTEXT = new Uint8Array(16);
const CIPHERTEXT = Buffer.from('cea7403d4d606b6e074ec5d3baf39d18', 'hex');
const TAG = Buffer.from('d0d1c8a799996bf0265b98b5d48ab919', 'hex');

describe('crypto service', () => {
  it("derives RFC 7914's PBKDF2-SHA256 test vector", async () => {
    const key = await service.deriveKey(encodeText('passwd'), encodeText('salt'), 1);
    expect(toHex(key)).toBe('55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc');
  });

  it('encrypts in chunks and ends with the tag', async () => {
    const cipher = service.createEncryptor(KEY, IV);
    const chunks = [cipher.update(PLAINTEXT.subarray(0, 5)), cipher.update(PLAINTEXT.subarray(5))];
    expect(toHex(Buffer.concat([...chunks, await cipher.finish()]))).toBe(
      toHex(CIPHERTEXT) + toHex(TAG),
    );
  });

  it('decrypts a view that starts inside its buffer', async () => {
    const file = Uint8Array.of(1, 2, 3, ...CIPHERTEXT, ...TAG);
    const decipher = service.createDecryptor(KEY, IV, file.subarray(-16));
    const plaintext = decipher.update(file.subarray(3, -16));
    await decipher.finish();
    expect(plaintext).toEqual(PLAINTEXT);
  });

  it('rejects a modified ciphertext', async () => {
    const decipher = service.createDecryptor(KEY, IV, TAG);
    decipher.update(CIPHERTEXT.map((byte, index) => (index === 0 ? byte ^ 1 : byte)));
    await expect(decipher.finish()).rejects.toThrow('unable to authenticate');
  });

  it('refuses a truncated tag before the library sees it', () => {
    expect(() => service.createDecryptor(KEY, IV, TAG.subarray(0, 4))).toThrow(
      'tag length 4 is not 16',
    );
  });

  it('never returns a Buffer', async () => {
    const cipher = service.createEncryptor(KEY, IV);
    const outputs = [
      cipher.update(PLAINTEXT),
      await cipher.finish(),
      await service.deriveKey(KEY, IV, 1),
    ];
    expect(outputs.filter(Buffer.isBuffer)).toEqual([]);
  });

  it('returns different random bytes on each call', () => {
    expect(service.getRandomBytes(32)).not.toEqual(service.getRandomBytes(32));
  });
});
