// The contract between the phone's server and the PC page. docs/pc-link.md describes the routes.
import type {
  Attachment,
  OpenRecord,
  OpenRecordCard,
  RecordContent,
  SealedRecord,
} from '@/lib/records/types';
import type { ValidationIssue } from '@/lib/records/validation';
import type { LocaleSettings } from '@/services/system';

export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPT_COUNT = 5;
export const SESSION_IDLE_TIMEOUT_MS = 30 * 60_000;
export const MAX_UPLOAD_BYTES = 32 * 2 ** 20;

/** A request with this header, whatever its value, does not extend its session. */
export const BACKGROUND_HEADER = 'x-background';

/** An attachment without its file paths. `recordId` is null for an upload that is not saved yet. */
export interface ApiAttachment extends Omit<Attachment, 'filePath' | 'thumbnailPath' | 'recordId'> {
  recordId: string | null;
}

export interface ApiOpenRecord extends Omit<OpenRecord, 'attachments'> {
  attachments: ApiAttachment[];
}

export type ApiRecord = ApiOpenRecord | SealedRecord;

interface ApiOpenRecordCard extends Omit<OpenRecordCard, 'thumbnails'> {
  /** The first three photos. */
  thumbnails: { id: string }[];
}

export type ApiRecordCard = ApiOpenRecordCard | SealedRecord;

/** `GET /auth`, and the extra fields of a refused `POST /auth`. */
export interface AttemptStatus {
  attemptsLeft: number;
  /** 0 unless the client's address is blocked. */
  retryAfterSec: number;
}

/** `POST /auth` */
export interface AuthResponse {
  token: string;
}

/** `GET /status` */
export interface StatusResponse {
  /** Differs from its earlier values once records changed or a capsule opened. */
  revision: number;
  /** The phone's clock, which decides when capsules open. */
  now: string;
  locale: LocaleSettings;
}

/** `GET /records` */
export interface RecordListResponse {
  records: ApiRecordCard[];
  nextCursor: string | null;
}

/** `GET /upcoming`: the future records that the unfiltered Timeline collapses. */
export interface UpcomingResponse {
  recordCount: number;
  /** The cursor at which the visible records start, or null if none is collapsed. */
  cursor: string | null;
}

export interface ApiLabelCount {
  name: string;
  recordCount: number;
}

/** `GET /labels`. Both lists start with the most used name. */
export interface LabelsResponse {
  tags: ApiLabelCount[];
  people: ApiLabelCount[];
}

/** An omitted field keeps its stored or default value. A given array replaces the stored one. */
interface RecordFields extends Partial<Omit<RecordContent, 'checklistItems' | 'attachments'>> {
  checklistItems?: { id?: string; text?: string; done?: boolean }[];
  attachments?: { id: string; recordId?: string | null }[];
}

/** `POST /records` */
export interface CreateRecordRequest extends RecordFields {
  type: RecordContent['type'];
  /** With an id, a repeated request gets `conflict` instead of creating a second record. */
  id?: string;
}

/** `PUT /records/:id` */
export interface UpdateRecordRequest extends RecordFields {
  /** The value that the edit started from. */
  updatedAt: string;
}

export const ERROR_STATUS_CODES = {
  badRequest: 400,
  unauthorized: 401,
  wrongPin: 401,
  foreignOrigin: 403,
  sealed: 403,
  notFound: 404,
  methodNotAllowed: 405,
  requestTimeout: 408,
  conflict: 409,
  lengthRequired: 411,
  bodyTooLarge: 413,
  invalidRecord: 422,
  invalidPhoto: 422,
  unknownAttachment: 422,
  blocked: 429,
  tooManyUploads: 429,
  headersTooLarge: 431,
  internalError: 500,
  tooManyConnections: 503,
} as const;

export type ApiErrorCode = keyof typeof ERROR_STATUS_CODES;

export interface ApiIssue {
  code: ValidationIssue['code'] | 'invalidValue';
  /** A field of the request body, or an empty string for the body as a whole. */
  field: string;
  /** The index of the row concerned in the request's `checklistItems`. */
  itemIndex?: number;
  message: string;
}

export interface ErrorResponse extends Partial<AttemptStatus> {
  /** `message` is in the user's words. */
  error: { code: ApiErrorCode; message: string };
  /** With `conflict`: the current version. */
  record?: ApiOpenRecord;
  /** With `invalidRecord`. */
  issues?: ApiIssue[];
  /** With `unknownAttachment`. */
  attachmentIds?: string[];
}
