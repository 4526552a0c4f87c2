// Turns a request body into the `RecordContent` that the phone's save path takes.
import { z } from 'zod';

import { createId } from '@/lib/create-id';
import { idSchema, recordFieldsSchema, timestampSchema } from '@/lib/records/schemas';
import type { AttachmentContent, ChecklistItemContent, RecordContent } from '@/lib/records/types';
import type { ValidationIssue } from '@/lib/records/validation';
import { describeValidationIssue } from '@/lib/records/validation-messages';
import type { CryptoService } from '@/services/crypto';

import { ApiError } from '../api-error';
import type { ApiIssue, CreateRecordRequest, UpdateRecordRequest } from '../api-types';

// Far above a record's limits, which have clearer messages. It only bounds the work of parsing.
const MAX_ARRAY_LENGTH = 2000;
const boundedArraySchema = z.array(z.unknown()).max(MAX_ARRAY_LENGTH);

// A response is a valid request body, so its other fields are ignored. An unknown field is refused:
// ignoring a misspelled one would report success and lose its value.
const IGNORED_FIELDS = new Set(
  `id createdAt updatedAt sealed notificationId summary tags people links firstLine preview
  checklistItemCount checklistDoneCount photoCount thumbnails audioCount audioDurationSec`.split(
    /\s+/,
  ),
);

const itemSchema = z
  .strictObject({
    id: z.string(),
    text: z.string(),
    done: z.boolean(),
    recordId: z.unknown(),
    order: z.unknown(),
  })
  .partial()
  .refine(({ id, text }) => id !== undefined || text !== undefined, {
    error: 'a row needs a text or an id',
    when: ({ issues }) => issues.length === 0,
  });
const attachmentSchema = z.object({ id: z.string(), recordId: z.string().nullish() });

const fieldsSchema = recordFieldsSchema
  .extend({
    checklistItems: boundedArraySchema.pipe(z.array(itemSchema)),
    attachments: boundedArraySchema.pipe(z.array(attachmentSchema)),
    deleted: z.literal(false, { error: 'use DELETE to delete a record' }),
  })
  .partial();
const createSchema = fieldsSchema.extend({
  type: recordFieldsSchema.shape.type,
  id: idSchema.optional(),
});
const updateSchema = fieldsSchema.extend({ updatedAt: timestampSchema });

export type RecordInput = z.infer<typeof fieldsSchema>;

function createInvalidRecordError(issues: ApiIssue[]): ApiError {
  return new ApiError('invalidRecord', issues[0]?.message ?? 'The record is invalid.', { issues });
}

function findUnknownFields(body: object): ApiIssue[] {
  return Object.keys(body)
    .filter(
      (field) => !Object.keys(fieldsSchema.shape).includes(field) && !IGNORED_FIELDS.has(field),
    )
    .map((field) => ({ code: 'invalidValue', field, message: `A record has no field ${field}.` }));
}

function parseBody<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const result = schema.safeParse(body);
  const issues: ApiIssue[] = result.success
    ? findUnknownFields(body as object)
    : result.error.issues.map(({ path, message }) => ({
        code: 'invalidValue',
        field: String(path[0] ?? ''),
        message: path.length > 0 ? `${path.join('.')}: ${message}` : message,
      }));
  if (!result.success || issues.length > 0) throw createInvalidRecordError(issues);
  return result.data;
}

export function parseCreateRequest(body: unknown): CreateRecordRequest {
  return parseBody(createSchema, body);
}

export function parseUpdateRequest(body: unknown): UpdateRecordRequest {
  return parseBody(updateSchema, body);
}

/** Names each row by its index, because the client does not know the ids of new rows. */
export function toValidationError(issues: ValidationIssue[], content: RecordContent): ApiError {
  return createInvalidRecordError(
    issues.map((issue) => ({
      code: issue.code,
      field: issue.field,
      message: describeValidationIssue(issue),
      ...('itemId' in issue && {
        itemIndex: content.checklistItems.findIndex(({ id }) => id === issue.itemId),
      }),
    })),
  );
}

/** A row keeps its id only if it is stored in this record and not repeated. */
export function resolveChecklistItems(
  items: NonNullable<RecordInput['checklistItems']>,
  storedItems: ChecklistItemContent[],
  crypto: CryptoService,
): ChecklistItemContent[] {
  const unusedItems = new Map(storedItems.map((item) => [item.id, item]));
  return items.map(({ id = '', text, done }) => {
    const storedItem = unusedItems.get(id);
    unusedItems.delete(id);
    return {
      id: storedItem?.id ?? createId(crypto),
      text: text ?? storedItem?.text ?? '',
      done: done ?? storedItem?.done ?? false,
    };
  });
}

/** Takes everything but the id from `availableAttachments`, so a client cannot name a file. */
export function resolveAttachments(
  references: NonNullable<RecordInput['attachments']>,
  availableAttachments: AttachmentContent[],
  recordId: string,
): AttachmentContent[] {
  const attachments = new Set<AttachmentContent>();
  const unknownIds: string[] = [];
  for (const reference of references) {
    const attachment = availableAttachments.find(({ id }) => id === reference.id);
    if (attachment) attachments.add(attachment);
    // After a conflict, the client's version can still list a file that the phone has erased.
    else if (reference.recordId !== recordId) unknownIds.push(reference.id);
  }
  if (unknownIds.length > 0) {
    throw new ApiError('unknownAttachment', 'A photo is no longer on the phone. Add it again.', {
      attachmentIds: unknownIds,
    });
  }
  return [...attachments];
}
