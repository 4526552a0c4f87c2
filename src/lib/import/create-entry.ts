import { createDefaultContent } from '@/lib/records/record-content';

import type { ImportEntry } from './types';

type EntryFields = Pick<ImportEntry, 'sourceKey' | 'sourceName' | 'eventAt'> & Partial<ImportEntry>;

/** Completes `fields` as a memo that was created, and last changed, at its `eventAt`. */
export function createEntry(fields: EntryFields): ImportEntry {
  const createdAt = fields.createdAt ?? fields.eventAt;
  return {
    ...createDefaultContent('memo', 0),
    labels: [],
    attachments: [],
    ...fields,
    createdAt,
    updatedAt: fields.updatedAt ?? createdAt,
  };
}
