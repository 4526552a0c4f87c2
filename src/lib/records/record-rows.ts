// Turns database rows into records. Every reader goes through here, so sealing is enforced once.
import { toIsoString } from '@/lib/dates/timestamps';

import type { Mood, RecordType, ReminderOffsetMin, SealedRecord } from './types';

/** The columns that cards and whole records share. */
export const COMMON_COLUMNS = `records.id, records.type, records.event_at, records.end_at,
  records.created_at, records.updated_at, records.mood, records.release_at,
  records.reminder_offset_min, records.title, records.tags, records.people, records.summary`;

/** True for a record whose content may be matched or counted. Its one parameter is the time. */
export const IS_OPEN_CONDITION = '(records.release_at IS NULL OR records.release_at <= ?)';

export interface CommonRow {
  id: string;
  type: RecordType;
  event_at: number;
  end_at: number | null;
  created_at: number;
  updated_at: number;
  mood: Mood | null;
  release_at: number | null;
  reminder_offset_min: ReminderOffsetMin | null;
  title: string;
  tags: string;
  people: string;
  summary: string | null;
}

function toPublicFields(row: CommonRow) {
  return {
    id: row.id,
    title: row.title,
    eventAt: toIsoString(row.event_at),
    createdAt: toIsoString(row.created_at),
    updatedAt: toIsoString(row.updated_at),
    deleted: false as const,
  };
}

/** Returns the record without its content if it is sealed at `now`, and null if it is open. */
export function toSealedRecord(row: CommonRow, now: number): SealedRecord | null {
  if (row.release_at === null || row.release_at <= now) return null;
  const releaseAt = toIsoString(row.release_at);
  return { ...toPublicFields(row), sealed: true, type: 'capsule', releaseAt };
}

export function toOpenFields(row: CommonRow) {
  return {
    ...toPublicFields(row),
    sealed: false as const,
    type: row.type,
    endAt: toIsoString(row.end_at),
    mood: row.mood,
    releaseAt: toIsoString(row.release_at),
    reminderOffsetMin: row.reminder_offset_min,
    tags: JSON.parse(row.tags) as string[],
    people: JSON.parse(row.people) as string[],
    summary: row.summary,
  };
}
