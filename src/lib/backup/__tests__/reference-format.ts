// Writes and reads backup files without the app's code.
import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';

export const PASSWORD = 'correct horse';
export const OLD_TIME = '2027-01-01T00:00:00.000Z';
export const NEW_TIME = '2027-02-01T00:00:00.000Z';

/** One key iteration keeps the tests fast. */
export function encryptArchive(zip: Uint8Array, headerOverrides: object = {}): Uint8Array {
  const [salt, iv] = [randomBytes(16), randomBytes(12)];
  const header = JSON.stringify({
    format: 'nhb',
    version: 1,
    salt: salt.toString('base64'),
    iv: iv.toString('base64'),
    kdfIterations: 1,
    ...headerOverrides,
  });
  const cipher = createCipheriv('aes-256-gcm', pbkdf2Sync(PASSWORD, salt, 1, 32, 'sha256'), iv);
  const parts = [strToU8(`${header}\n`), cipher.update(zip), cipher.final(), cipher.getAuthTag()];
  return new Uint8Array(Buffer.concat(parts));
}

export function decryptArchive(bytes: Uint8Array): { header: object; zip: Uint8Array } {
  const headerEnd = bytes.indexOf(0x0a);
  const header = JSON.parse(Buffer.from(bytes.subarray(0, headerEnd)).toString());
  const salt = Buffer.from(header.salt, 'base64');
  const key = pbkdf2Sync(PASSWORD, salt, header.kdfIterations, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(header.iv, 'base64'));
  decipher.setAuthTag(bytes.subarray(-16));
  const parts = [decipher.update(bytes.subarray(headerEnd + 1, -16)), decipher.final()];
  return { header, zip: new Uint8Array(Buffer.concat(parts)) };
}

export const RECORD_JSON = {
  id: 'record-1',
  type: 'memo',
  title: 'Written elsewhere',
  body: '',
  eventAt: OLD_TIME,
  endAt: null,
  createdAt: OLD_TIME,
  updatedAt: OLD_TIME,
  mood: null,
  releaseAt: null,
  reminderOffsetMin: null,
  deleted: false,
};

export const ATTACHMENT_JSON = {
  id: 'attachment-1',
  recordId: 'record-1',
  kind: 'audio',
  filePath: 'attachments/attachment-1.m4a',
  mimeType: 'audio/mp4',
  bytes: 5,
  durationSec: 1,
  width: null,
  height: null,
  createdAt: OLD_TIME,
};

/** Returns a deflated zip whose records.json has one memo, unless `arrays` overrides that. */
export function createArchive(arrays: object = {}, entries: Record<string, Uint8Array> = {}) {
  const json = { records: [RECORD_JSON], checklistItems: [], attachments: [], ...arrays };
  return zipSync({ 'records.json': strToU8(JSON.stringify(json)), ...entries });
}
