import { createId } from '@/lib/create-id';
import { listTimeline } from '@/lib/timeline/list-timeline';
import { EMPTY_FILTER, type TimelineFilter } from '@/lib/timeline/timeline-filter';

import type { TestContext } from '../../../../dev/node/create-test-context';
import { requireOpenRecord } from '../read-records';
import { createDefaultContent, pickContent } from '../record-content';
import { saveRecord } from '../save-record';
import type {
  AttachmentContent,
  ChecklistItemContent,
  OpenRecord,
  RecordContent,
  RecordIdentity,
  StoredRecord,
} from '../types';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function getTimeFromNow(context: TestContext, durationMs: number): string {
  return new Date(context.services.clock.now() + durationMs).toISOString();
}

export function createItems(...texts: string[]): ChecklistItemContent[] {
  return texts.map((text, index) => ({ id: `item-${index}`, text, done: false }));
}

export function createRecord(
  context: TestContext,
  fields: Partial<RecordContent>,
): Promise<StoredRecord> {
  const { clock, crypto } = context.services;
  const content = { ...createDefaultContent(fields.type ?? 'memo', clock.now()), ...fields };
  return saveRecord(context, { recordId: createId(crypto), baseUpdatedAt: null, content });
}

/** Rejects if the record is sealed or does not exist. */
export function getOpenRecord(context: TestContext, recordId: string): Promise<OpenRecord> {
  return requireOpenRecord(context.database, recordId, context.services.clock.now());
}

/** `createRecord` for a test that reads or edits the content afterwards. */
export async function createOpenRecord(
  context: TestContext,
  fields: Partial<RecordContent>,
): Promise<OpenRecord> {
  const record = await createRecord(context, fields);
  if (record.sealed) throw new Error(`record ${record.id} is sealed, expected open`);
  return record;
}

export function updateRecord(
  context: TestContext,
  record: RecordIdentity & RecordContent,
  fields: Partial<RecordContent>,
): Promise<StoredRecord> {
  const content = { ...pickContent(record), ...fields };
  return saveRecord(context, { recordId: record.id, baseUpdatedAt: record.updatedAt, content });
}

/** Writes a small audio file and returns its attachment. */
export async function createAttachment(
  { services }: TestContext,
  id = 'voice',
): Promise<AttachmentContent> {
  const filePath = `attachments/${id}.m4a`;
  await services.files.writeBytes(filePath, Uint8Array.of(1, 2, 3));
  const createdAt = new Date(services.clock.now()).toISOString();
  const size = { bytes: 3, durationSec: 1.5, width: null, height: null };
  return {
    id,
    kind: 'audio',
    filePath,
    thumbnailPath: null,
    mimeType: 'audio/mp4',
    createdAt,
    ...size,
  };
}

export async function listTitles(
  context: TestContext,
  filter: Partial<TimelineFilter> = {},
): Promise<string[]> {
  const page = await listTimeline(context, { ...EMPTY_FILTER, ...filter });
  return page.records.map((card) => card.title);
}
