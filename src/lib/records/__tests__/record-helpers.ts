import { createId } from '@/lib/create-id';
import { listTimeline } from '@/lib/timeline/list-timeline';
import { EMPTY_FILTER } from '@/lib/timeline/timeline-filter';

import { createDefaultContent, pickContent } from '../record-content';
import { saveRecord } from '../save-record';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const getTimeFromNow = (context, durationMs) =>
  new Date(context.services.clock.now() + durationMs).toISOString();

export const createItems = (...texts) =>
  texts.map((text, index) => ({ id: `item-${index}`, text, done: false }));

export function createRecord(context, fields) {
  const { clock, crypto } = context.services;
  const content = { ...createDefaultContent(fields.type ?? 'memo', clock.now()), ...fields };
  return saveRecord(context, { recordId: createId(crypto), baseUpdatedAt: null, content });
}

export function updateRecord(context, record, fields) {
  const content = { ...pickContent(record), ...fields };
  return saveRecord(context, { recordId: record.id, baseUpdatedAt: record.updatedAt, content });
}

/** Writes a small audio file and returns its attachment. */
export async function createAttachment({ services }, id = 'voice') {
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

export async function listTitles(context, filter = {}) {
  const page = await listTimeline(context, { ...EMPTY_FILTER, ...filter });
  return page.records.map((card) => card.title);
}
