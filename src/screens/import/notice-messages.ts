import { formatBytes, formatCount } from '@/lib/format-quantity';
import { MAX_ATTACHMENT_BYTES } from '@/lib/import/limits';
import type { NoticeGroup } from '@/lib/import/preview-import';
import type { NoticeReason } from '@/lib/import/types';

interface NoticeText {
  /** False if the entries are imported, with a difference. */
  isSkipped: boolean;
  singular: string;
  plural: string;
  explanation: string;
}

const NOTICE_TEXTS: Record<NoticeReason, NoticeText> = {
  trashed: {
    isSkipped: true,
    singular: 'note in the trash',
    plural: 'notes in the trash',
    explanation: 'Deleted in Google Keep.',
  },
  empty: {
    isSkipped: true,
    singular: 'empty entry',
    plural: 'empty entries',
    explanation: 'No text, mood, photo or audio.',
  },
  repeatedEntry: {
    isSkipped: true,
    singular: 'repeated entry',
    plural: 'repeated entries',
    explanation: 'An exact copy is imported once.',
  },
  invalidEntry: {
    isSkipped: true,
    singular: 'damaged entry',
    plural: 'damaged entries',
    explanation: 'The date is missing, or the fields are out of place.',
  },
  unreadableDate: {
    isSkipped: true,
    singular: 'entry with an unreadable date',
    plural: 'entries with an unreadable date',
    explanation: 'Write it like 2024-03-09 14:30, then import again.',
  },
  notUtf8: {
    isSkipped: true,
    singular: 'file that isn’t UTF-8',
    plural: 'files that aren’t UTF-8',
    explanation: 'Save as UTF-8, then import again.',
  },
  invalidJson: {
    isSkipped: true,
    singular: 'damaged file',
    plural: 'damaged files',
    explanation: 'Cut off, or not valid JSON.',
  },
  unsupportedAttachment: {
    isSkipped: true,
    singular: 'video or document',
    plural: 'videos or documents',
    explanation: 'Records hold photos and audio only.',
  },
  oversizedFile: {
    isSkipped: true,
    singular: 'very large attachment',
    plural: 'very large attachments',
    explanation: `The limit is ${formatBytes(MAX_ATTACHMENT_BYTES)} each.`,
  },
  unusedFile: {
    isSkipped: true,
    singular: 'other file',
    plural: 'other files',
    explanation: 'Not an entry, or a photo or audio of one.',
  },
  unusedField: {
    isSkipped: true,
    singular: 'extra field',
    plural: 'extra fields',
    explanation: 'Records have no place for these details.',
  },
  missingFile: {
    isSkipped: false,
    singular: 'missing attachment',
    plural: 'missing attachments',
    explanation: 'You’ll see a placeholder. If you have a zip with the files, import that instead.',
  },
  undated: {
    isSkipped: false,
    singular: 'note without a date',
    plural: 'notes without a date',
    explanation: 'Filed under the file’s date in the zip, or else today.',
  },
  continued: {
    isSkipped: false,
    singular: 'long entry',
    plural: 'long entries',
    explanation: 'Too much for one record, so it continues in another.',
  },
};

export interface Notice {
  title: string;
  explanation: string;
  sourceNames: string[];
}

export function listNotices(groups: NoticeGroup[], isSkipped: boolean): Notice[] {
  return groups
    .filter(({ reason }) => NOTICE_TEXTS[reason].isSkipped === isSkipped)
    .map(({ reason, sourceNames }) => {
      const { singular, plural, explanation } = NOTICE_TEXTS[reason];
      return { title: formatCount(sourceNames.length, singular, plural), explanation, sourceNames };
    });
}
