import { previewImport, type ImportPreview } from '@/lib/import/preview-import';
import { runImport, type MoodMapping } from '@/lib/import/run-import';
import type { DateOrder, NoticeReason } from '@/lib/import/types';
import { queryRecordsForBackup } from '@/lib/records/read-records';
import type { OpenRecord } from '@/lib/records/types';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import type { TestFile } from './test-files';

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
