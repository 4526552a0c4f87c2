import type { AppContext } from '@/lib/app-context';
import { copyAttachments } from '@/lib/attachments/copy-attachments';
import { createId } from '@/lib/create-id';
import type { DayKey } from '@/lib/dates/local-days';
import { getTimeOfDay, getTimeOnDay } from '@/lib/dates/time-of-day';
import { toIsoString } from '@/lib/dates/timestamps';

import { listDrafts } from './drafts';
import { getRecord, requireOpenRecord } from './read-records';
import { createDefaultContent, moveEventTime, pickContent } from './record-content';
import type { RecordContent, RecordEdit, RecordType } from './types';

export interface EditStart {
  edit: RecordEdit;
  /** The stored version, or null if there is none. */
  storedContent: RecordContent | null;
  /** True for a draft or a copy, which has something to lose before anything is typed. */
  hasUnsavedContent: boolean;
}

/** With `day`, the record starts on that day at the current time of day. */
export function startNewRecord(context: AppContext, type: RecordType, day?: DayKey): EditStart {
  const { clock, crypto } = context.services;
  const now = clock.now();
  const content = createDefaultContent(type, now);
  if (day) content.eventAt = toIsoString(getTimeOnDay(day, getTimeOfDay(now)));
  if (type === 'todo') content.checklistItems = [{ id: createId(crypto), text: '', done: false }];
  const edit = { recordId: createId(crypto), baseUpdatedAt: null, content };
  return { edit, storedContent: null, hasUnsavedContent: false };
}

/** Continues the record's draft if it has one, so that editing never overwrites a draft. */
export async function startRecordEdit(context: AppContext, recordId: string): Promise<EditStart> {
  const draft = (await listDrafts(context)).find((edit) => edit.recordId === recordId);
  if (draft) {
    const record = await getRecord(context, recordId);
    const storedContent = record && !record.sealed ? pickContent(record) : null;
    return { edit: draft, storedContent, hasUnsavedContent: true };
  }
  const record = await requireOpenRecord(context.database, recordId, context.services.clock.now());
  const content = pickContent(record);
  const edit = { recordId, baseUpdatedAt: record.updatedAt, content };
  return { edit, storedContent: content, hasUnsavedContent: false };
}

/** Returns `content` as a new record, with its own ids and its own copies of the files. */
export async function copyAsNewRecord(
  context: AppContext,
  content: RecordContent,
): Promise<RecordEdit> {
  const { crypto } = context.services;
  return {
    recordId: createId(crypto),
    baseUpdatedAt: null,
    content: {
      ...content,
      checklistItems: content.checklistItems.map((item) => ({ ...item, id: createId(crypto) })),
      attachments: await copyAttachments(context, content.attachments),
    },
  };
}

/** The copy happens now, has no reminder and no ticked row. A capsule gets a new release date. */
export async function startDuplicate(context: AppContext, recordId: string): Promise<EditStart> {
  const now = context.services.clock.now();
  const original = pickContent(await requireOpenRecord(context.database, recordId, now));
  const edit = await copyAsNewRecord(context, {
    ...original,
    ...moveEventTime(original, now),
    releaseAt: createDefaultContent(original.type, now).releaseAt,
    reminderOffsetMin: null,
    checklistItems: original.checklistItems.map((item) => ({ ...item, done: false })),
  });
  return { edit, storedContent: null, hasUnsavedContent: true };
}
