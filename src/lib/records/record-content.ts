import dayjs from 'dayjs';

import { clampToRecordYears, toIsoString, toTimestamp } from '@/lib/dates/timestamps';

import type { RecordContent, RecordType } from './types';

/** The Editor's defaults. A capsule opens in a year. */
export function createDefaultContent(type: RecordType, now: number): RecordContent {
  return {
    type,
    title: '',
    body: '',
    eventAt: toIsoString(now),
    endAt: null,
    mood: null,
    releaseAt:
      type === 'capsule' ? dayjs(now).add(1, 'year').startOf('minute').toISOString() : null,
    reminderOffsetMin: null,
    checklistItems: [],
    attachments: [],
  };
}

/** Returns only the editable fields of a record, so that two versions can be compared. */
export function pickContent(record: RecordContent): RecordContent {
  return {
    type: record.type,
    title: record.title,
    body: record.body,
    eventAt: record.eventAt,
    endAt: record.endAt,
    mood: record.mood,
    releaseAt: record.releaseAt,
    reminderOffsetMin: record.reminderOffsetMin,
    checklistItems: record.checklistItems.map(({ id, text, done }) => ({ id, text, done })),
    attachments: record.attachments,
  };
}

/** Moves the start to `eventAt`. An end time moves with it, so the duration stays. */
export function moveEventTime(
  content: Pick<RecordContent, 'eventAt' | 'endAt'>,
  eventAt: number,
): Pick<RecordContent, 'eventAt' | 'endAt'> {
  const shiftMs = eventAt - toTimestamp(content.eventAt);
  return {
    eventAt: toIsoString(eventAt),
    endAt: content.endAt && toIsoString(clampToRecordYears(toTimestamp(content.endAt) + shiftMs)),
  };
}

// iOS ends bound text at a NUL, and a lone surrogate has no UTF-8 form.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/gu;

function toStorableText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER, '\uFFFD');
}

/** Trims the title and the rows, and drops blank rows. The body keeps its white space. */
export function normalizeContent(content: RecordContent): RecordContent {
  return {
    ...content,
    title: toStorableText(content.title).trim(),
    body: toStorableText(content.body),
    checklistItems: content.checklistItems
      .map((item) => ({ ...item, text: toStorableText(item.text).trim() }))
      .filter((item) => item.text !== ''),
  };
}

/** Returns when the record notifies: at a capsule's release, or at `eventAt` minus the offset. */
export function getNotifyAt(
  content: Pick<RecordContent, 'type' | 'eventAt' | 'releaseAt' | 'reminderOffsetMin'>,
): number | null {
  if (content.type === 'capsule') return toTimestamp(content.releaseAt);
  if (content.reminderOffsetMin === null) return null;
  return toTimestamp(content.eventAt) - content.reminderOffsetMin * 60_000;
}

/** Returns whether saving `content` at `now` seals it, which the user has to confirm. */
export function willSealContent(
  { releaseAt }: Pick<RecordContent, 'releaseAt'>,
  now: number,
): boolean {
  return releaseAt !== null && toTimestamp(releaseAt) > now;
}
