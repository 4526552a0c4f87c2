import type { AppContext } from '@/lib/app-context';
import { createId } from '@/lib/create-id';
import { prepareRecord, type PreparedRecord } from '@/lib/records/prepare-record';
import { createDefaultContent } from '@/lib/records/record-content';
import type { RecordContent, RecordIdentity } from '@/lib/records/types';
import { writeRecords } from '@/lib/records/write-records';

const BATCH_SIZE = 1000;

export type SeedRecord = RecordIdentity & RecordContent;

/** The defaults are a memo at the clock's time, created at `eventAt` unless that is later. */
export function completeRecord(context: AppContext, fields: Partial<SeedRecord>): SeedRecord {
  const { clock, crypto } = context.services;
  const content = { ...createDefaultContent(fields.type ?? 'memo', clock.now()), ...fields };
  const createdAt =
    fields.createdAt ?? new Date(Math.min(Date.parse(content.eventAt), clock.now())).toISOString();
  return { id: createId(crypto), createdAt, updatedAt: createdAt, ...content };
}

/** Writes the records in one transaction, without validation or a change event. */
export function seedRecords(context: AppContext, records: Iterable<SeedRecord>): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const batch: PreparedRecord[] = [];
    for (const record of records) {
      batch.push(prepareRecord(record));
      if (batch.length === BATCH_SIZE) await writeRecords(transaction, batch.splice(0));
    }
    if (batch.length > 0) await writeRecords(transaction, batch);
  });
}

/** `seedRecords` for records that take their other fields from `completeRecord`. */
export function seedPartialRecords(
  context: AppContext,
  records: Partial<SeedRecord>[],
): Promise<void> {
  const completeRecords = records.map((fields) => completeRecord(context, fields));
  return seedRecords(context, completeRecords);
}
