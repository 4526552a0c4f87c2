import { createExport } from '@/lib/export/create-export';
import type { TestFile } from '@/lib/import/__tests__/test-files';
import { createDefaultContent } from '@/lib/records/record-content';
import { mergeRecords, type IncomingRecord } from '@/lib/transfer/commit-records';
import { TransferMonitor } from '@/lib/transfer/transfer-monitor';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';

const CREATED_AT = new Date(2026, 2, 17, 12).toISOString();

/** Stores the records as a restore does, so their times need not be in the future. */
export async function createContextWith(records: Partial<IncomingRecord>[]): Promise<TestContext> {
  const context = await createTestContext();
  const completeRecords = records.map((record, index) => ({
    ...createDefaultContent('memo', Date.parse(CREATED_AT)),
    id: `record-${index}`,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...record,
  }));
  await mergeRecords(context, new TransferMonitor(context.services.clock), completeRecords, [
    'absent',
  ]);
  return context;
}

export async function exportFile(context: TestContext): Promise<TestFile> {
  const { file } = await createExport(context);
  return { name: file.name, bytes: await context.services.files.readBytes(file.path) };
}
