import { strToU8, zipSync } from 'fflate';

import { InsufficientSpaceError } from '@/lib/transfer/available-space';
import { TransferCancelledError } from '@/lib/transfer/transfer-monitor';

import { createTestImage } from '../../../../dev/node/create-test-image';
import { describeRestoreError } from '../error-messages';
import { BACKUP_LIMITS } from '../limits';
import {
  ATTACHMENT_JSON,
  createArchive,
  encryptArchive,
  PASSWORD,
  RECORD_JSON,
} from './reference-format';
import { createBackupBytes, createPhone, openBytes } from './test-helpers';

const WRONG_PASSWORD_MESSAGE = 'Wrong password or damaged file';
const ROW_JSON = { id: 'row', recordId: 'record-1', text: 'Row', done: false, order: 0 };
const VALID_BACKUP = encryptArchive(createArchive());
const HEADER_LENGTH = VALID_BACKUP.indexOf(0x0a) + 1;

async function getFailureMessage(bytes: Uint8Array, password = PASSWORD): Promise<unknown> {
  return openBytes(await createPhone(), bytes, password).catch(describeRestoreError);
}

function flipBit(offset: number): Uint8Array {
  return VALID_BACKUP.map((byte, index) => (index === offset ? byte ^ 1 : byte));
}

afterEach(() => jest.restoreAllMocks());

describe('decryption', () => {
  it('names a wrong password', async () => {
    expect(await getFailureMessage(VALID_BACKUP, 'wrong password')).toBe(WRONG_PASSWORD_MESSAGE);
  });

  it.each([
    ['the format name', 12],
    ['the header', 40],
    ['the newline', HEADER_LENGTH - 1],
    ['the first byte after the header', HEADER_LENGTH + 1],
    ['the ciphertext', HEADER_LENGTH + 100],
    ['the tag', VALID_BACKUP.length - 1],
  ])('names damage for a file that ends in %s', async (_part, length) => {
    expect(await getFailureMessage(VALID_BACKUP.slice(0, length))).toBe(WRONG_PASSWORD_MESSAGE);
  });

  it.each([
    ['the opening brace', 0],
    ['the salt', 40],
    ['the IV', 72],
    ['the iteration count', HEADER_LENGTH - 3],
    ['the newline', HEADER_LENGTH - 1],
    ['the ciphertext', HEADER_LENGTH + 100],
    ['the tag', VALID_BACKUP.length - 1],
  ])('names damage for a flipped bit in %s', async (_part, offset) => {
    expect(await getFailureMessage(flipBit(offset))).toBe(WRONG_PASSWORD_MESSAGE);
  });

  it('names damage for every flipped bit of the header', async () => {
    const phone = await createPhone();
    // One iteration keeps the hundreds of key derivations fast.
    const backup = encryptArchive(createArchive(), { kdfIterations: 1 });
    const messages = new Set<unknown>();

    for (let bitIndex = 0; bitIndex < 8 * (backup.indexOf(0x0a) + 1); bitIndex += 1) {
      const mask = 1 << (bitIndex % 8);
      const bytes = backup.map((byte, index) => (index === bitIndex >> 3 ? byte ^ mask : byte));
      messages.add(await openBytes(phone, bytes).then(() => 'opened', describeRestoreError));
    }

    expect([...messages]).toEqual([WRONG_PASSWORD_MESSAGE]);
  });

  it.each([0, -1, 1.5, 10_000_001, '200000'])(
    'derives no key for kdfIterations %p',
    async (kdfIterations) => {
      const phone = await createPhone();
      const deriveKey = jest.spyOn(phone.services.crypto, 'deriveKey');

      const opening = openBytes(phone, encryptArchive(createArchive(), { kdfIterations }));

      await expect(opening).rejects.toMatchObject({ code: 'undecryptable' });
      expect(deriveKey).not.toHaveBeenCalled();
    },
  );

  it('accepts the password with decomposed accents', async () => {
    const bytes = await createBackupBytes(await createPhone([{ title: 'One' }]), 'caf\u00e9 noir');

    const { records } = await openBytes(await createPhone(), bytes, 'cafe\u0301 noir');

    expect(records).toHaveLength(1);
  });

  it('leaves no decrypted file after a failure', async () => {
    const phone = await createPhone();

    await expect(openBytes(phone, flipBit(VALID_BACKUP.length - 1))).rejects.toThrow('tag');

    expect(await phone.services.files.list('temporary')).toEqual([]);
  });

  it('leaves no decrypted file after cancellation', async () => {
    const phone = await createPhone();

    const opening = openBytes(phone, VALID_BACKUP, PASSWORD, { signal: AbortSignal.abort() });

    await expect(opening).rejects.toThrow(TransferCancelledError);
    expect(await phone.services.files.list('temporary')).toEqual([]);
  });

  it('refuses to start without enough space', async () => {
    const phone = await createPhone();
    phone.services.files.availableBytes = 100;

    await expect(openBytes(phone, VALID_BACKUP)).rejects.toThrow(InsufficientSpaceError);
  });
});

describe('recognition', () => {
  it.each([
    ['an empty file', async () => new Uint8Array(0)],
    ['a photo', () => createTestImage(400, 300)],
    ['a zip', async () => createArchive()],
    ['text', async () => strToU8('Dear diary\n')],
    ['other JSON', async () => strToU8('{"format":"other","version":1,"kdfIterations":1}\n')],
  ])('says that %s is not a backup', async (_kind, getBytes) => {
    expect(await getFailureMessage(await getBytes())).toMatch(/isn’t a Daystrand backup/);
  });

  it('asks for an update for a newer version, whatever its other fields are', async () => {
    const bytes = strToU8('{"format":"nhb","version":2,"kdf":"argon2id"}\n');

    expect(await getFailureMessage(bytes)).toMatch(/newer version of Daystrand/);
  });
});

describe('validation', () => {
  const withRecord = (fields: object) => ({ records: [{ ...RECORD_JSON, ...fields }] });
  const withAttachment = (fields: object) => ({ attachments: [{ ...ATTACHMENT_JSON, ...fields }] });

  it.each([
    ['no zip', strToU8('not a zip')],
    ['no records.json', zipSync({ 'other.json': strToU8('{}') })],
    ['malformed JSON', zipSync({ 'records.json': strToU8('{"records":[') })],
    ['a missing array', createArchive({ attachments: undefined })],
    ['an unknown type', createArchive(withRecord({ type: 'poem' }))],
    ['an impossible date', createArchive(withRecord({ eventAt: '2027-02-30T00:00:00Z' }))],
    ['a mood of 6', createArchive(withRecord({ mood: 6 }))],
    ['a title over the limit', createArchive(withRecord({ title: 'x'.repeat(121) }))],
    ['a path as a record id', createArchive(withRecord({ id: '../record' }))],
    ['a duplicate record', createArchive({ records: [RECORD_JSON, RECORD_JSON] })],
    [
      'a row without its record',
      createArchive({ checklistItems: [{ ...ROW_JSON, recordId: 'x' }] }),
    ],
    ['a path as an attachment id', createArchive(withAttachment({ id: '../../daystrand' }))],
    ['a line break in a MIME type', createArchive(withAttachment({ mimeType: 'a/b\r\nc' }))],
    ['a duplicate attachment', createArchive({ attachments: [ATTACHMENT_JSON, ATTACHMENT_JSON] })],
  ])('refuses content with %s', async (_fault, zip) => {
    expect(await getFailureMessage(encryptArchive(zip))).toMatch(/contents can’t be read/);
  });

  it.each(['recordsJsonSize', 'attachmentSize', 'attachmentCount', 'archiveSize'] as const)(
    'refuses a backup beyond the limit %s',
    async (limitName) => {
      const entries = { [ATTACHMENT_JSON.filePath]: strToU8('sound') };
      const bytes = encryptArchive(createArchive(withAttachment({}), entries));
      jest.replaceProperty(BACKUP_LIMITS, limitName, 0);

      await expect(openBytes(await createPhone(), bytes)).rejects.toMatchObject({ limitName });
    },
  );

  it('skips a record that is marked as deleted', async () => {
    const zip = createArchive({ ...withRecord({ deleted: true }), checklistItems: [ROW_JSON] });

    expect((await openBytes(await createPhone(), encryptArchive(zip))).records).toEqual([]);
  });

  it('orders checklist rows by their order field', async () => {
    const checklistItems = [
      { ...ROW_JSON, id: 'second', order: 7 },
      { ...ROW_JSON, id: 'first' },
    ];

    const backup = await openBytes(
      await createPhone(),
      encryptArchive(createArchive({ checklistItems })),
    );

    expect(backup.records[0]?.checklistItems).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });
});
