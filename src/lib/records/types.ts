// Every timestamp here is an ISO 8601 string in UTC, as `Date.toISOString` writes it.

export const RECORD_TYPES = ['memo', 'todo', 'idea', 'schedule', 'emotion', 'capsule'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const REMINDER_OFFSETS_MIN = [0, 10, 60, 1440] as const;
export type ReminderOffsetMin = (typeof REMINDER_OFFSETS_MIN)[number];

/** A label is a `#tag` or an `@person`. */
export type LabelKind = 'tag' | 'person';

export interface ChecklistItemContent {
  id: string;
  text: string;
  done: boolean;
}

export interface ChecklistItem extends ChecklistItemContent {
  recordId: string;
  order: number;
}

export interface AttachmentContent {
  id: string;
  kind: 'photo' | 'audio';
  /** Relative to the document directory. */
  filePath: string;
  /** Null for audio, and for a restored photo whose file was missing or unreadable. */
  thumbnailPath: string | null;
  mimeType: string;
  bytes: number;
  durationSec: number | null;
  width: number | null;
  height: number | null;
  createdAt: string;
}

export interface Attachment extends AttachmentContent {
  recordId: string;
}

/** The fields that a user edits. The order of both arrays is the display order. */
export interface RecordContent {
  type: RecordType;
  title: string;
  body: string;
  eventAt: string;
  endAt: string | null;
  mood: Mood | null;
  releaseAt: string | null;
  reminderOffsetMin: ReminderOffsetMin | null;
  checklistItems: ChecklistItemContent[];
  attachments: AttachmentContent[];
}

/** An unsaved version of a record. A new record gets its id when its editor opens. */
export interface RecordEdit {
  recordId: string;
  /** The `updatedAt` that the edit started from, or null for a new record. */
  baseUpdatedAt: string | null;
  content: RecordContent;
}

export interface RecordIdentity {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface OpenRecord extends RecordIdentity, RecordContent {
  sealed: false;
  deleted: false;
  notificationId: string | null;
  summary: string | null;
  tags: string[];
  people: string[];
  links: string[];
  checklistItems: ChecklistItem[];
  attachments: Attachment[];
}

/** A time capsule before its release. The type has no content fields, so none can leak. */
export interface SealedRecord extends RecordIdentity {
  sealed: true;
  deleted: false;
  type: 'capsule';
  title: string;
  eventAt: string;
  releaseAt: string;
}

export type StoredRecord = OpenRecord | SealedRecord;

/** What a list shows of a record. Reading it never loads the body. */
export interface OpenRecordCard extends Omit<
  OpenRecord,
  'body' | 'checklistItems' | 'attachments' | 'links' | 'notificationId'
> {
  /** The first line of the body as plain text, or the first checklist row. */
  firstLine: string;
  /** The plain text that follows `firstLine`, shortened. */
  preview: string;
  checklistItemCount: number;
  checklistDoneCount: number;
  photoCount: number;
  /** The first three photos. `thumbnailPath` is null where the file is known to be missing. */
  thumbnails: Pick<Attachment, 'id' | 'thumbnailPath'>[];
  audioCount: number;
  audioDurationSec: number;
}

export type RecordCardData = OpenRecordCard | SealedRecord;
