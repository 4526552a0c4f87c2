import { toDayKey } from '@/lib/dates/local-days';
import { getSafeExtension } from '@/lib/file-extension';
import { getCodePointBoundary } from '@/lib/markdown/truncate-text';
import { normalizeUnicode } from '@/lib/normalize-unicode';
import { MOOD_NAMES, TYPE_NAMES } from '@/lib/records/display-names';
import type { Attachment, OpenRecord } from '@/lib/records/types';

// At 3 bytes a code unit, a name stays below the usual limit of 255 bytes.
const MAX_HEADING_LENGTH = 60;
// An allowlist, so that no file system or wiki link gives a character a meaning.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}_,'’()&+-]+/gu;
const FIRST_LINE_TEXT = /(?:\[[ xX]\] )?([\p{L}\p{N}].*)/u;

export interface FileNamer {
  /** `2027-03-17 Groceries.md`. The leading day rules out hidden and reserved names. */
  getRecordName(record: OpenRecord): string;
  /** `attachments/2027-03-17-photo-1.jpg` */
  getAttachmentName(record: OpenRecord, attachment: Attachment): string;
}

function toSafeText(text: string): string {
  const start = text.slice(0, 4 * MAX_HEADING_LENGTH);
  const safeText = normalizeUnicode(start, 'NFC').replace(UNSAFE_CHARACTERS, ' ').trim();
  return safeText.slice(0, getCodePointBoundary(safeText, MAX_HEADING_LENGTH)).trimEnd();
}

function getHeading({ title, mood, body, checklistItems, type }: OpenRecord): string {
  return (
    toSafeText(title) ||
    (mood === null ? '' : MOOD_NAMES[mood]) ||
    toSafeText(FIRST_LINE_TEXT.exec(body)?.[1] ?? checklistItems[0]?.text ?? '') ||
    TYPE_NAMES[type]
  );
}

/** The names are unique also on a file system that ignores case and Unicode normalization. */
export function createFileNamer(): FileNamer {
  const nameCounts = new Map<string, number>();
  function countName(name: string): number {
    const key = name.toLowerCase().toUpperCase().normalize('NFD');
    const count = (nameCounts.get(key) ?? 0) + 1;
    nameCounts.set(key, count);
    return count;
  }

  return {
    getRecordName(record) {
      const name = `${toDayKey(record.eventAt)} ${getHeading(record)}`;
      const count = countName(name);
      // A heading has no dot, so a numbered name cannot equal another record's plain one.
      return count === 1 ? `${name}.md` : `${name}.${count}.md`;
    },
    getAttachmentName(record, { kind, filePath }) {
      const name = `attachments/${toDayKey(record.eventAt)}-${kind === 'photo' ? 'photo' : 'voice'}`;
      return `${name}-${countName(name)}.${getSafeExtension(filePath)}`;
    },
  };
}
