import type { AppContext } from '@/lib/app-context';
import { createId } from '@/lib/create-id';
import type { Mood, RecordCardData, RecordType } from '@/lib/records/types';

import { completeRecord, seedRecords } from '../../../../dev/sample-data/seed-records';

/** A string without an offset is a local time. */
type Time = string | number;

export interface DatedRecord {
  id?: string;
  type?: RecordType;
  eventAt: Time;
  /** The default is `eventAt`. */
  createdAt?: Time;
  endAt?: Time;
  releaseAt?: Time;
  mood?: Mood;
}

function toIso(time: Time): string {
  return new Date(time).toISOString();
}

/** Writes records with their own timestamps, as a restore does. */
export function writeDatedRecords(context: AppContext, records: DatedRecord[]): Promise<void> {
  const completeRecords = records.map((record) =>
    completeRecord(context, {
      id: record.id ?? createId(context.services.crypto),
      type: record.type ?? 'memo',
      eventAt: toIso(record.eventAt),
      createdAt: toIso(record.createdAt ?? record.eventAt),
      endAt: record.endAt === undefined ? null : toIso(record.endAt),
      releaseAt: record.releaseAt === undefined ? null : toIso(record.releaseAt),
      mood: record.mood ?? null,
    }),
  );
  return seedRecords(context, completeRecords);
}

export function getIds(cards: RecordCardData[]): string[] {
  return cards.map((card) => card.id);
}
