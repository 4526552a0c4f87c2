import type { RecordType } from '@/lib/records/types';

/** The fields combine with AND. */
export interface TimelineFilter {
  query: string;
  type: RecordType | null;
  /** In the stored form: NFC, lower case, no marker. The same holds for `person`. */
  tag: string | null;
  person: string | null;
}

export const EMPTY_FILTER: TimelineFilter = { query: '', type: null, tag: null, person: null };

export function isFilterEmpty({ query, type, tag, person }: TimelineFilter): boolean {
  return query.trim() === '' && type === null && tag === null && person === null;
}
