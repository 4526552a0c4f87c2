import type { AppContext } from '@/lib/app-context';
import { commitRecordChange } from '@/lib/records/commit-record-change';
import { prepareRecord } from '@/lib/records/prepare-record';
import { createDefaultContent } from '@/lib/records/record-content';
import type { Mood, RecordCardData, RecordType } from '@/lib/records/types';
import { writeRecords } from '@/lib/records/write-records';

/** A string without an offset is a local time. */
type Time = string | number;

export interface DatedRecord {
  /** Also the title. */
  id?: string;
  type?: RecordType;
  eventAt: Time;
  /** The default is `eventAt`. */
  createdAt?: Time;
  endAt?: Time;
  releaseAt?: Time;
  mood?: Mood;
}

let nextRecordNumber = 1;

function toIso(time: Time): string {
  return new Date(time).toISOString();
}

function prepareDatedRecord(record: DatedRecord) {
  const { id = `record-${nextRecordNumber++}`, type = 'memo', eventAt } = record;
  const createdAt = toIso(record.createdAt ?? eventAt);
  return prepareRecord({
    ...createDefaultContent(type, new Date(eventAt).getTime()),
    id,
    title: id,
    createdAt,
    updatedAt: createdAt,
    endAt: record.endAt === undefined ? null : toIso(record.endAt),
    releaseAt: record.releaseAt === undefined ? null : toIso(record.releaseAt),
    mood: record.mood ?? null,
  });
}

/** Writes records with their own timestamps, as a restore does. */
export function writeDatedRecords(context: AppContext, records: DatedRecord[]): Promise<void> {
  return commitRecordChange(context, async (transaction) => ({
    result: undefined,
    previousFilePaths: await writeRecords(transaction, records.map(prepareDatedRecord)),
  }));
}

export function getIds(cards: RecordCardData[]): string[] {
  return cards.map((card) => card.id);
}
