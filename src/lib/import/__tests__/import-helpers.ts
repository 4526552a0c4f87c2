import { strToU8, zipSync } from 'fflate';

import { previewImport, type ImportPreview } from '@/lib/import/preview-import';
import { runImport, type MoodMapping } from '@/lib/import/run-import';
import type { DateOrder, NoticeReason } from '@/lib/import/types';
import { queryRecordsForBackup } from '@/lib/records/read-records';
import type { OpenRecord } from '@/lib/records/types';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';

type FileContent = string | Uint8Array;

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

function toBytes(content: FileContent): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content;
}

export function createFile(name: string, content: FileContent): TestFile {
  return { name, bytes: toBytes(content) };
}

export function createZip(contents: Record<string, FileContent>): TestFile {
  const entries = Object.entries(contents).map(([path, content]) => [path, toBytes(content)]);
  const mtime = new Date(2022, 4, 6, 7, 8);
  return createFile('export.zip', zipSync(Object.fromEntries(entries), { mtime }));
}

export function createDaylioFile(...rows: string[]): TestFile {
  const header = 'full_date,date,weekday,time,mood,activities,note_title,note';
  return createFile('daylio.csv', [header, ...rows].join('\n'));
}

export function createDayOneJson(...entries: object[]): string {
  return JSON.stringify({
    metadata: { version: '1.0' },
    entries: entries.map((entry, index) => ({
      uuid: `ENTRY${index}`,
      creationDate: '2023-05-04T09:30:00Z',
      ...entry,
    })),
  });
}

export function createKeepJson(note: object): string {
  return JSON.stringify({ createdTimestampUsec: 1_650_000_000_123_000, ...note });
}

/** The instant of a wall-clock time in the zone that the tests run in. */
export function toLocalIsoString(wallClock: string): string {
  return new Date(wallClock).toISOString();
}

export function listRecords(context: TestContext): Promise<OpenRecord[]> {
  return queryRecordsForBackup(context.database, 'ORDER BY event_at, created_at, id', []);
}

export function getNoticeNames(preview: ImportPreview, reason: NoticeReason): string[] {
  return preview.noticeGroups.find((group) => group.reason === reason)?.sourceNames ?? [];
}

interface ImportOptions {
  context?: TestContext;
  dateOrder?: DateOrder;
  moodMapping?: MoodMapping;
}

export async function previewFile(
  file: TestFile,
  { context, dateOrder }: ImportOptions = {},
): Promise<ImportPreview> {
  const target = context ?? (await createTestContext());
  return previewImport(target, await target.services.files.importFile(file), { dateOrder });
}

/** Previews and imports `file`, into an empty database unless `context` is given. */
export async function importFile(file: TestFile, options: ImportOptions = {}) {
  const context = options.context ?? (await createTestContext());
  const preview = await previewFile(file, { ...options, context });
  const result = await runImport(context, preview, { moodMapping: options.moodMapping });
  return { context, preview, result, records: await listRecords(context) };
}
