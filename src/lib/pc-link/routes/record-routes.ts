import { createId } from '@/lib/create-id';
import { normalizeLabelName } from '@/lib/markdown/labels';
import { deleteRecord } from '@/lib/records/delete-record';
import {
  RecordConflictError,
  RecordNotFoundError,
  RecordSealedError,
  RecordValidationError,
} from '@/lib/records/errors';
import { listLabelCounts } from '@/lib/records/label-counts';
import { getRecord, requireOpenRecord } from '@/lib/records/read-records';
import { createDefaultContent, pickContent } from '@/lib/records/record-content';
import { saveRecord } from '@/lib/records/save-record';
import { recordFieldsSchema } from '@/lib/records/schemas';
import { RECORD_TYPES, type LabelKind, type RecordEdit } from '@/lib/records/types';
import { getHiddenUpcoming, listTimeline } from '@/lib/timeline/list-timeline';
import type { TimelineFilter } from '@/lib/timeline/timeline-filter';

import { ApiError } from '../api-error';
import { toApiCard, toApiRecord } from '../api-records';
import type {
  ApiLabelCount,
  ApiRecord,
  LabelsResponse,
  RecordListResponse,
  UpcomingResponse,
} from '../api-types';
import { readJsonBody } from '../http/request-reader';
import { createEmptyResponse, createJsonResponse, type HttpResponse } from '../http/responses';
import { MAX_RECORD_BODY_BYTES } from '../limits';
import {
  parseCreateRequest,
  parseUpdateRequest,
  resolveAttachments,
  resolveChecklistItems,
  toValidationError,
  type RecordInput,
} from './record-input';
import type { Route, RouteRequest, ServerState } from './route';

/** An empty parameter counts as an absent one. */
function parseFilter(query: URLSearchParams): TimelineFilter {
  const type = recordFieldsSchema.shape.type.nullable().safeParse(query.get('type') || null);
  if (!type.success) {
    throw new ApiError('badRequest', `The type must be one of ${RECORD_TYPES.join(', ')}.`);
  }
  return {
    query: query.get('query') ?? '',
    type: type.data,
    tag: normalizeLabelName(query.get('tag') ?? '') || null,
    person: normalizeLabelName(query.get('person') ?? '') || null,
  };
}

async function listRecords(server: ServerState, { query }: RouteRequest): Promise<HttpResponse> {
  const page = await listTimeline(server.context, parseFilter(query), query.get('cursor') || null);
  return createJsonResponse<RecordListResponse>({ ...page, records: page.records.map(toApiCard) });
}

async function getUpcoming({ context }: ServerState): Promise<HttpResponse> {
  return createJsonResponse<UpcomingResponse>(await getHiddenUpcoming(context));
}

async function listLabels({ context }: ServerState): Promise<HttpResponse> {
  async function listCounts(kind: LabelKind): Promise<ApiLabelCount[]> {
    const counts = await listLabelCounts(context, { kind });
    return counts.map(({ name, recordCount }) => ({ name, recordCount }));
  }
  return createJsonResponse<LabelsResponse>({
    tags: await listCounts('tag'),
    people: await listCounts('person'),
  });
}

async function readRecord({ context }: ServerState, { id }: RouteRequest): Promise<HttpResponse> {
  const record = await getRecord(context, id);
  if (!record) throw new RecordNotFoundError(id);
  return createJsonResponse(toApiRecord(record));
}

/** Saves `input` over `base.content`, which supplies every omitted field. */
async function saveInput(
  { context, uploads }: ServerState,
  clientAddress: string,
  base: RecordEdit,
  input: RecordInput,
): Promise<ApiRecord> {
  const { checklistItems, attachments } = base.content;
  const content = pickContent({
    ...base.content,
    ...input,
    checklistItems: resolveChecklistItems(
      input.checklistItems ?? checklistItems,
      checklistItems,
      context.services.crypto,
    ),
    attachments: resolveAttachments(
      input.attachments ?? attachments,
      [...attachments, ...uploads.listUploads(clientAddress)],
      base.recordId,
    ),
  });
  const record = await saveRecord(context, { ...base, content }).catch((error: unknown) => {
    throw error instanceof RecordValidationError ? toValidationError(error.issues, content) : error;
  });
  await uploads.releaseUploads(content.attachments);
  return toApiRecord(record);
}

async function createRecord(server: ServerState, request: RouteRequest): Promise<HttpResponse> {
  const { clock, crypto } = server.context.services;
  const { id = createId(crypto), ...input } = parseCreateRequest(await readJsonBody(request));
  // A repeated request names uploads that the first one has used, so detect it before resolving them.
  const existing = await getRecord(server.context, id);
  if (existing?.sealed) throw new RecordSealedError(id, existing.releaseAt);
  if (existing) throw new RecordConflictError(existing);

  const content = createDefaultContent(input.type, clock.now());
  const base = { recordId: id, baseUpdatedAt: null, content };
  return createJsonResponse(await saveInput(server, request.clientAddress, base, input), 201);
}

async function updateRecord(server: ServerState, request: RouteRequest): Promise<HttpResponse> {
  const { database, services } = server.context;
  const body = await readJsonBody(request);
  const record = await requireOpenRecord(database, request.id, services.clock.now());
  const { updatedAt, ...input } = parseUpdateRequest(body);
  if (updatedAt !== record.updatedAt) throw new RecordConflictError(record);

  const base = { recordId: record.id, baseUpdatedAt: updatedAt, content: record };
  return createJsonResponse(await saveInput(server, request.clientAddress, base, input));
}

async function removeRecord({ context }: ServerState, { id }: RouteRequest): Promise<HttpResponse> {
  await deleteRecord(context, id, { shouldKeepDraft: true });
  return createEmptyResponse();
}

const maxBodyBytes = MAX_RECORD_BODY_BYTES;

export const RECORD_ROUTES: Route[] = [
  { method: 'GET', path: '/records', handleRequest: listRecords },
  { method: 'POST', path: '/records', maxBodyBytes, handleRequest: createRecord },
  { method: 'GET', path: '/records/:id', handleRequest: readRecord },
  { method: 'PUT', path: '/records/:id', maxBodyBytes, handleRequest: updateRecord },
  { method: 'DELETE', path: '/records/:id', handleRequest: removeRecord },
  { method: 'GET', path: '/upcoming', handleRequest: getUpcoming },
  { method: 'GET', path: '/labels', handleRequest: listLabels },
];
