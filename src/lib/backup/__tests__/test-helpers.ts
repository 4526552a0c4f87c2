import { createHash } from 'node:crypto';

import { strToU8 } from 'fflate';

import { createAttachmentPath } from '@/lib/attachments/attachment-files';
import { createId } from '@/lib/create-id';
import { queryRecordsForBackup } from '@/lib/records/read-records';
import type { AttachmentContent } from '@/lib/records/types';
import { removeTemporaryPath } from '@/lib/transfer/temporary-files';
import type { TransferOptions } from '@/lib/transfer/transfer-monitor';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import {
  completeRecord,
  seedRecords,
  type SeedRecord,
} from '../../../../dev/sample-data/seed-records';
import { createBackup } from '../create-backup';
import { inspectBackupFile, openBackup, type OpenedBackup } from '../open-backup';
import { restoreBackup, type RestoreMode, type RestoreResult } from '../restore-backup';
import { OLD_TIME, PASSWORD } from './reference-format';

type TestAttachment = Partial<AttachmentContent> & { content: Uint8Array | string };
export type TestRecord = Partial<SeedRecord> & { files?: TestAttachment[] };

async function writeAttachment(
  { services }: TestContext,
  { content, ...fields }: TestAttachment,
): Promise<AttachmentContent> {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const isPhoto = fields.kind === 'photo';
  const filePath = createAttachmentPath(services.crypto, isPhoto ? 'jpg' : 'm4a');
  await services.files.writeBytes(filePath, bytes);
  return {
    id: createId(services.crypto),
    kind: 'audio',
    filePath,
    thumbnailPath: null,
    mimeType: isPhoto ? 'image/jpeg' : 'audio/mp4',
    bytes: bytes.length,
    durationSec: isPhoto ? null : 1.5,
    width: isPhoto ? 40 : null,
    height: isPhoto ? 30 : null,
    createdAt: OLD_TIME,
    ...fields,
  };
}

/** Stores the records. Each of `files` is written to disk, as audio unless it names a `kind`. */
export async function addRecords(context: TestContext, records: TestRecord[]): Promise<void> {
  const seeds: SeedRecord[] = [];
  for (const { files = [], ...fields } of records) {
    const attachments = await Promise.all(files.map((file) => writeAttachment(context, file)));
    seeds.push(completeRecord(context, { updatedAt: OLD_TIME, attachments, ...fields }));
  }
  await seedRecords(context, seeds);
}

export async function createPhone(records: TestRecord[] = []): Promise<TestContext> {
  const context = await createTestContext();
  await addRecords(context, records);
  return context;
}

/** Returns every record by id, with a hash of each file, or null, instead of its paths. */
export async function readData({ database, services: { files } }: TestContext) {
  async function hashFile(path: string): Promise<string | null> {
    if ((await files.getSize(path)) === null) return null;
    return createHash('sha256')
      .update(await files.readBytes(path))
      .digest('hex');
  }
  const records = await queryRecordsForBackup(database, 'ORDER BY id', []);
  return Promise.all(
    records.map(async (record) => ({
      ...record,
      attachments: await Promise.all(
        record.attachments.map(async ({ filePath, thumbnailPath, ...fields }) => ({
          ...fields,
          hash: await hashFile(filePath),
        })),
      ),
    })),
  );
}

export async function listTitles(context: TestContext): Promise<string[]> {
  return (await readData(context)).map((record) => record.title);
}

/** Returns the attachment files that no row refers to. */
export async function listOrphanFiles({ database, services }: TestContext): Promise<string[]> {
  const rows = await database.query<object>('SELECT file_path, thumbnail_path FROM attachments');
  const referencedPaths = rows.flatMap(Object.values);
  const paths = await services.files.list('attachments');
  return paths.filter((path) => !referencedPaths.includes(path));
}

export async function createBackupBytes(
  context: TestContext,
  password = PASSWORD,
): Promise<Uint8Array> {
  const { file } = await createBackup(context, password);
  return context.services.files.readBytes(file.path);
}

export async function openBytes(
  context: TestContext,
  bytes: Uint8Array,
  password = PASSWORD,
  options?: TransferOptions,
): Promise<OpenedBackup> {
  const { files } = context.services;
  const pickedFile = await files.importFile({ name: 'backup.nhb', bytes });
  try {
    return await openBackup(
      context,
      await inspectBackupFile(context, pickedFile),
      password,
      options,
    );
  } finally {
    await removeTemporaryPath(files, pickedFile.path);
  }
}

export async function restoreBytes(
  context: TestContext,
  bytes: Uint8Array,
  mode: RestoreMode = 'merge',
  password = PASSWORD,
): Promise<RestoreResult> {
  return restoreBackup(context, await openBytes(context, bytes, password), mode);
}
