import type { AttachmentContent, RecordContent } from '@/lib/records/types';

export type ImportFormat = 'dayOne' | 'daylio' | 'googleKeep' | 'markdown';

/** How to read a date such as `01/02/2024`. */
export type DateOrder = 'dayFirst' | 'monthFirst';

/** An attachment that is still in the chosen file. */
export interface EntryAttachment {
  /** Only the app's own export has ids. */
  id?: string;
  kind: AttachmentContent['kind'];
  /** Its path in the zip, which may lack it. */
  sourcePath: string;
  mimeType?: string;
  durationSec?: number;
  createdAt?: string;
}

export interface EntryChecklistItem {
  /** Only the app's own export has ids. */
  id?: string;
  text: string;
  done: boolean;
}

/** What every parser returns. It may exceed the limits of a record; see `split-entry.ts`. */
export interface ImportEntry extends Omit<RecordContent, 'checklistItems' | 'attachments'> {
  /** Only the app's own export has ids. Other ids derive from `sourceKey`. */
  id?: string;
  /** The same for this entry in every export from its app, in any time zone. */
  sourceKey: string;
  /** Set if `sourceKey` is an id that the source assigned. */
  hasSourceId?: boolean;
  /** Identifies the entry to the user: a file name or a line. */
  sourceName: string;
  createdAt: string;
  updatedAt: string;
  labels: string[];
  /** A mood in the source's words, which the user maps to a face. */
  moodName?: string;
  checklistItems: EntryChecklistItem[];
  attachments: EntryAttachment[];
}

export type NoticeReason =
  | 'trashed'
  | 'empty'
  | 'repeatedEntry'
  | 'invalidEntry'
  | 'unreadableDate'
  | 'notUtf8'
  | 'invalidJson'
  | 'unsupportedAttachment'
  | 'unusedFile'
  | 'unusedField'
  | 'missingFile'
  | 'oversizedFile'
  | 'undated'
  | 'continued';

/** Something that the import skips or changes. */
export interface ImportNotice {
  reason: NoticeReason;
  sourceName: string;
}

/** A text file, with what a parser needs to know about the files around it. */
export interface SourceDocument {
  /** Its path in the zip, or the name of the chosen file. */
  path: string;
  text: string;
  /** The time for an entry that has no date at all. */
  fallbackTime: string;
  /** Null until the user has chosen one. */
  dateOrder: DateOrder | null;
  /** Returns the path of the file that this one refers to as `relativePath`, or null. */
  findFile(relativePath: string): string | null;
}

/** Parsers are generators, so that the caller can yield to the UI between entries. */
export type ParsedItems = Iterable<ImportEntry | ImportNotice>;
