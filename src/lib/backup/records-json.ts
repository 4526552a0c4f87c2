// The content of records.json, without any I/O. See docs/backup-format.md.
import { z } from 'zod';

import { getSafeExtension } from '@/lib/file-extension';
import {
  checklistItemSchema,
  idSchema,
  recordFieldsSchema,
  timestampSchema,
} from '@/lib/records/schemas';
import type { Attachment, OpenRecord } from '@/lib/records/types';
import { findLimitIssues } from '@/lib/records/validation';
import type { IncomingRecord } from '@/lib/transfer/commit-records';

import { BackupFileError } from './errors';

export const RECORDS_ENTRY_NAME = 'records.json';

// Restore derives summary, tags, people and links again, so it does not read them.
const recordSchema = recordFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().default(false),
});
const rowSchema = checklistItemSchema.extend({ recordId: idSchema, order: z.int() });
const attachmentSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  kind: z.enum(['photo', 'audio']),
  filePath: z.string(),
  // PC Link sends it as a header, so it is printable ASCII.
  mimeType: z.string().regex(/^[ -~]{1,255}$/),
  bytes: z.int().nonnegative(),
  durationSec: z.number().nonnegative().nullable(),
  width: z.int().nonnegative().nullable(),
  height: z.int().nonnegative().nullable(),
  createdAt: timestampSchema,
});
const documentSchema = z.object({
  records: z.array(z.unknown()),
  checklistItems: z.array(z.unknown()),
  attachments: z.array(z.unknown()),
});

export interface RecordsJson {
  records: object[];
  checklistItems: object[];
  attachments: object[];
}

export function getEntryName({ id, filePath }: Attachment): string {
  return `attachments/${id}.${getSafeExtension(filePath)}`;
}

/** Leaves out what has a meaning only on this phone: notification ids, paths and thumbnails. */
export function toRecordsJson(records: OpenRecord[]): RecordsJson {
  return {
    records: records.map(({ sealed, checklistItems, attachments, ...fields }) => ({
      ...fields,
      notificationId: null,
    })),
    checklistItems: records.flatMap((record) => record.checklistItems),
    attachments: records
      .flatMap((record) => record.attachments)
      .map((attachment) => {
        const { thumbnailPath, ...fields } = attachment;
        return { ...fields, filePath: getEntryName(attachment) };
      }),
  };
}

function createContentError(location: string, problem: string): BackupFileError {
  return new BackupFileError('invalidContent', `${RECORDS_ENTRY_NAME} ${location}: ${problem}`);
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, location: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw createContentError(location, z.prettifyError(result.error));
  return result.data;
}

/**
 * Validates the parsed JSON and joins its three arrays. An attachment's `filePath` is its entry
 * name. It awaits `afterItem` after each array item. Rejects with `BackupFileError`.
 */
export async function parseRecordsJson(
  json: unknown,
  afterItem: () => Promise<void>,
): Promise<IncomingRecord[]> {
  const arrays = parseValue(documentSchema, json, 'root');
  const records = new Map<string, IncomingRecord>();
  const deletedIds = new Set<string>();
  for (const [index, value] of arrays.records.entries()) {
    const location = `records[${index}]`;
    const { deleted, ...fields } = parseValue(recordSchema, value, location);
    if (records.has(fields.id)) throw createContentError(location, `duplicate id ${fields.id}`);
    records.set(fields.id, { ...fields, checklistItems: [], attachments: [] });
    if (deleted) deletedIds.add(fields.id);
    await afterItem();
  }

  function getOwner(recordId: string, location: string): IncomingRecord {
    const record = records.get(recordId);
    if (!record) throw createContentError(location, `unknown recordId ${recordId}`);
    return record;
  }

  const rows: z.output<typeof rowSchema>[] = [];
  for (const [index, value] of arrays.checklistItems.entries()) {
    rows.push(parseValue(rowSchema, value, `checklistItems[${index}]`));
    await afterItem();
  }
  for (const { recordId, id, text, done } of rows.sort(
    (first, second) => first.order - second.order,
  )) {
    getOwner(recordId, `checklist item ${id}`).checklistItems.push({ id, text, done });
  }

  const attachmentIds = new Set<string>();
  for (const [index, value] of arrays.attachments.entries()) {
    const location = `attachments[${index}]`;
    const { recordId, ...fields } = parseValue(attachmentSchema, value, location);
    if (attachmentIds.has(fields.id)) {
      throw createContentError(location, `duplicate id ${fields.id}`);
    }
    attachmentIds.add(fields.id);
    getOwner(recordId, location).attachments.push({ ...fields, thumbnailPath: null });
    await afterItem();
  }

  const liveRecords = [...records.values()].filter((record) => !deletedIds.has(record.id));
  for (const record of liveRecords) {
    const [issue] = findLimitIssues(record);
    if (issue) throw createContentError(`record ${record.id}`, JSON.stringify(issue));
    await afterItem();
  }
  return liveRecords;
}
