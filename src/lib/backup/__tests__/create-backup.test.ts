import { strFromU8, strToU8, unzipSync } from 'fflate';

import { deleteRecord } from '@/lib/records/delete-record';
import { getSettings } from '@/lib/settings/settings';
import { InsufficientSpaceError } from '@/lib/transfer/available-space';
import { TransferCancelledError, type TransferProgress } from '@/lib/transfer/transfer-monitor';

import type { TestContext } from '../../../../dev/node/create-test-context';
import { createBackup } from '../create-backup';
import { describeBackupError } from '../error-messages';
import { BACKUP_LIMITS } from '../limits';
import { decryptArchive, PASSWORD } from './reference-format';
import { createBackupBytes, createPhone } from './test-helpers';

async function unzipBackup(context: TestContext) {
  const entries = unzipSync(decryptArchive(await createBackupBytes(context)).zip);
  return { entries, json: JSON.parse(strFromU8(entries['records.json']!)) };
}

function createPhoneWithMissingFile(): Promise<TestContext> {
  return createPhone([
    {
      files: [
        { content: 'lost', filePath: 'attachments/lost.m4a' },
        { content: 'kept', id: 'kept' },
      ],
    },
  ]);
}

afterEach(() => jest.restoreAllMocks());

describe('the file', () => {
  it('is named after the local date', async () => {
    const { file } = await createBackup(await createPhone([{ title: 'One' }]), PASSWORD);

    expect(file.name).toBe('daystrand-2027-03-17.nhb');
  });

  it('starts with the version 1 header', async () => {
    const { header } = decryptArchive(await createBackupBytes(await createPhone()));

    expect(header).toEqual({
      format: 'nhb',
      version: 1,
      salt: expect.stringMatching(/^[\w+/]{22}==$/),
      iv: expect.stringMatching(/^[\w+/]{16}$/),
      kdfIterations: 200_000,
    });
  });

  it.each(['salt', 'iv'])('has a new %s each time', async (field) => {
    const phone = await createPhone();
    const first = decryptArchive(await createBackupBytes(phone)).header as Record<string, string>;

    expect(decryptArchive(await createBackupBytes(phone)).header).not.toHaveProperty(
      field,
      first[field],
    );
  });

  it('holds records in the data model', async () => {
    const { json } = await unzipBackup(await createPhone([{ id: 'a', body: '#milk for @sam' }]));

    expect(json.records).toEqual([
      {
        id: 'a',
        type: 'memo',
        title: '',
        body: '#milk for @sam',
        eventAt: expect.any(String),
        endAt: null,
        createdAt: expect.any(String),
        updatedAt: '2027-01-01T00:00:00.000Z',
        mood: null,
        releaseAt: null,
        reminderOffsetMin: null,
        notificationId: null,
        summary: null,
        tags: ['milk'],
        people: ['sam'],
        links: [],
        deleted: false,
      },
    ]);
  });

  it('stores each attachment under the entry name that its filePath gives', async () => {
    const phone = await createPhone([{ files: [{ id: 'voice', content: 'sound' }] }]);

    const { entries, json } = await unzipBackup(phone);

    expect(json.attachments[0].filePath).toBe('attachments/voice.m4a');
    expect(entries['attachments/voice.m4a']).toEqual(strToU8('sound'));
  });

  it('holds a sealed capsule whole', async () => {
    const releaseAt = '2040-01-01T00:00:00.000Z';

    const { json } = await unzipBackup(
      await createPhone([{ type: 'capsule', body: 'Sealed words', releaseAt }]),
    );

    expect(json.records).toMatchObject([{ body: 'Sealed words' }]);
  });

  it('leaves out deleted records', async () => {
    const phone = await createPhone([{ id: 'kept' }, { id: 'deleted' }]);
    await deleteRecord(phone, 'deleted');

    expect((await unzipBackup(phone)).json.records).toMatchObject([{ id: 'kept' }]);
  });
});

describe('createBackup', () => {
  it('reports a missing attachment file', async () => {
    const backup = await createBackup(await createPhoneWithMissingFile(), PASSWORD);

    expect(backup).toMatchObject({ recordCount: 1, audioCount: 1, missingFileCount: 1 });
  });

  it('saves the rest when an attachment file is missing', async () => {
    const { entries } = await unzipBackup(await createPhoneWithMissingFile());

    expect(Object.keys(entries)).toEqual(['records.json', 'attachments/kept.m4a']);
  });

  it('keeps its snapshot when a record is deleted between two pages', async () => {
    const records = Array.from({ length: 250 }, (_, index) => ({ id: `record-${1000 + index}` }));
    const phone = await createPhone(records);
    let deletion: Promise<void> | undefined;

    const backup = await createBackup(phone, PASSWORD, {
      onProgress({ percent }) {
        if (percent) deletion ??= deleteRecord(phone, 'record-1249');
      },
    });
    await deletion;

    expect(backup.recordCount).toBe(250);
  });

  it('writes no file other than the encrypted one', async () => {
    const phone = await createPhone([{ files: [{ content: 'sound' }] }]);
    const openWriter = jest.spyOn(phone.services.files, 'openWriter');

    const { file } = await createBackup(phone, PASSWORD);

    expect(openWriter.mock.calls).toEqual([[file.path]]);
  });

  it('does not count as the last backup before the user saves the file', async () => {
    const phone = await createPhone([{ title: 'One' }]);

    await createBackup(phone, PASSWORD);

    expect((await getSettings(phone)).lastBackupAt).toBeNull();
  });

  it('reports the progress of each stage', async () => {
    const phone = await createPhone([{ files: [{ content: 'abc' }, { content: 'd' }] }]);
    const updates: TransferProgress[] = [];

    await createBackup(phone, PASSWORD, { onProgress: (progress) => updates.push(progress) });

    expect(updates.map(({ stage, percent }) => `${stage} ${percent}`)).toEqual([
      'writeRecords 0',
      'writeRecords 100',
      'copyFiles 0',
      'copyFiles 75',
      'copyFiles 100',
    ]);
  });

  it.each(['writeRecords', 'copyFiles'])('leaves no file when cancelled in %s', async (name) => {
    const phone = await createPhone([{ files: [{ content: 'sound' }] }]);
    const controller = new AbortController();

    const backup = createBackup(phone, PASSWORD, {
      signal: controller.signal,
      onProgress: ({ stage }) => stage === name && controller.abort(),
    });

    await expect(backup).rejects.toThrow(TransferCancelledError);
    expect(await phone.services.files.list('temporary/backup')).toEqual([]);
  });

  it('refuses a password of five characters', async () => {
    await expect(createBackup(await createPhone(), '😀😀😀😀😀')).rejects.toThrow('fewer than 6');
  });

  it('refuses to start without enough space', async () => {
    const phone = await createPhone([{ files: [{ content: 'sound', bytes: 900_000_000 }] }]);
    phone.services.files.availableBytes = 800_000_000;

    await expect(createBackup(phone, PASSWORD)).rejects.toThrow(InsufficientSpaceError);
  });

  it.each([
    { limitName: 'recordsJsonSize', limit: 100, words: '250 MB of text' },
    { limitName: 'attachmentCount', limit: 0, words: '500,000 photos and voice memos' },
    { limitName: 'attachmentSize', limit: 4, words: '2 GB in one photo or voice memo' },
    { limitName: 'archiveSize', limit: 500, words: '64 GB in all' },
  ] as const)(
    'names the limit $limitName when it is exceeded',
    async ({ limitName, limit, words }) => {
      const phone = await createPhone([{ files: [{ content: 'sound' }] }]);
      jest.replaceProperty(BACKUP_LIMITS, limitName, limit);

      const message = await createBackup(phone, PASSWORD).catch(describeBackupError);

      expect(message).toBe(`Too large: a backup can hold at most ${words}.`);
    },
  );

  it('refuses to write a record that restore would refuse', async () => {
    const phone = await createPhone([{ title: 'x'.repeat(121) }]);

    await expect(createBackup(phone, PASSWORD)).rejects.toMatchObject({ code: 'invalidContent' });
  });
});
