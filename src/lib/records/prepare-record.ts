import { analyzeRecordText } from '@/lib/markdown/analyze-record-text';
import { toIndexedText } from '@/lib/search/search-terms';

import { normalizeContent } from './record-content';
import type { RecordContent, RecordIdentity } from './types';

/** A record with everything derived from its text, ready for `writeRecords`. */
export interface PreparedRecord extends RecordIdentity, RecordContent {
  firstLine: string;
  preview: string;
  summary: string | null;
  tags: string[];
  people: string[];
  links: string[];
  indexedTitle: string;
  indexedContent: string;
}

/** Parses the Markdown once. It checks nothing: validate first. */
export function prepareRecord(record: RecordIdentity & RecordContent): PreparedRecord {
  const content = normalizeContent(record);
  const { type, title, body, checklistItems } = content;
  const { searchText, ...derivedFields } = analyzeRecordText({
    title,
    body,
    checklistTexts: checklistItems.map((item) => item.text),
  });
  return {
    ...record,
    ...content,
    ...derivedFields,
    // A file from elsewhere may set fields that its type lacks. Queries rely on these being null.
    endAt: type === 'schedule' ? content.endAt : null,
    mood: type === 'emotion' ? content.mood : null,
    releaseAt: type === 'capsule' ? content.releaseAt : null,
    reminderOffsetMin: type === 'capsule' ? null : content.reminderOffsetMin,
    indexedTitle: toIndexedText(title),
    indexedContent: toIndexedText(searchText),
  };
}
