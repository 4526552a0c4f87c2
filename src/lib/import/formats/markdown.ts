import { getExtension } from '@/lib/file-extension';
import { createEntry } from '@/lib/import/create-entry';
import { escapePlainText } from '@/lib/import/text/escape-plain-text';
import { trimBlankLines } from '@/lib/import/text/replace-outside-code';
import type { ImportEntry, ParsedItems, SourceDocument } from '@/lib/import/types';
import { MOODS, RECORD_TYPES, REMINDER_OFFSETS_MIN } from '@/lib/records/types';

import { readExportedContent } from './exported-record';
import { splitFrontMatter, type FrontMatterField, type MarkdownFile } from './front-matter';
import { extractAttachments } from './markdown-attachments';
import { readMarkdownDates, type MarkdownDates } from './markdown-dates';

const TAG_KEYS = ['tags', 'tag', 'keywords'];
const TITLE_HEADING = /^# +([^\n*`[\\]+)(?:\n|$)/;

type TypeFields = Pick<ImportEntry, 'type' | 'mood' | 'endAt' | 'releaseAt' | 'reminderOffsetMin'>;

function toText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

/** Accepts a list, `walk, bad sleep` or `#walk #rain`. */
function toLabels(value: unknown): string[] {
  return (Array.isArray(value) ? value.map(toText) : toText(value).split(/[,;#]/)).filter(Boolean);
}

/** A type that lacks its own field, such as an emotion without a mood, becomes a memo. */
function readTypeFields(getText: (key: string) => string, dates: MarkdownDates): TypeFields {
  const namedType = RECORD_TYPES.find((type) => type === getText('type').toLowerCase());
  const mood = MOODS.find((value) => String(value) === getText('mood')) ?? null;
  const isIncomplete =
    (namedType === 'emotion' && mood === null) || (namedType === 'capsule' && !dates.release);
  const type = namedType && !isIncomplete ? namedType : 'memo';
  return {
    type,
    mood: type === 'emotion' ? mood : null,
    endAt: (type === 'schedule' && dates.end?.isoString) || null,
    releaseAt: (type === 'capsule' && dates.release?.isoString) || null,
    reminderOffsetMin:
      REMINDER_OFFSETS_MIN.find((offset) => String(offset) === getText('reminderminutes')) ?? null,
  };
}

/** The front matter fields that have a value and that the record does not keep. */
function listUnusedFields(
  { fields }: MarkdownFile,
  { sourceFields, ...dates }: MarkdownDates,
  typeFields: TypeFields,
): FrontMatterField[] {
  const usedFields = new Set([
    ...['title', ...TAG_KEYS].map((key) => fields.get(key)),
    toText(fields.get('type')?.value).toLowerCase() === typeFields.type && fields.get('type'),
    typeFields.mood !== null && fields.get('mood'),
    typeFields.reminderOffsetMin !== null && fields.get('reminderminutes'),
    typeFields.endAt !== null && sourceFields.end,
    typeFields.releaseAt !== null && sourceFields.release,
    dates.date && sourceFields.date,
    dates.created && sourceFields.created,
    dates.updated && sourceFields.updated,
  ]);
  return [...fields.values()].filter((field) => field.value && !usedFields.has(field));
}

/** The title is `writtenTitle`, else the opening heading, which then leaves the body. */
function readContent(markdown: string, writtenTitle: string, document: SourceDocument) {
  const { body, attachments } = extractAttachments(markdown, document);
  const trimmedBody = trimBlankLines(body);
  const [heading = '', headingText = ''] = TITLE_HEADING.exec(trimmedBody) ?? [];
  const title = (writtenTitle || headingText).replace(/\s+/g, ' ').trim();
  const isHeadingTitle = title === headingText.trim();
  return {
    title,
    body: isHeadingTitle ? trimBlankLines(trimmedBody.slice(heading.length)) : trimmedBody,
    attachments,
  };
}

export function* parseMarkdownFile(document: SourceDocument): ParsedItems {
  const sourceName = document.path;
  const file = splitFrontMatter(document.text.replace(/\r\n?/g, '\n'));
  const dates = readMarkdownDates(file, document);
  const getText = (key: string): string => toText(file.fields.get(key)?.value).trim();

  const { sourceFields } = dates;
  const date = dates.date ?? dates.created ?? dates.fileName;
  const unreadableField =
    (date ? undefined : (sourceFields.date ?? sourceFields.created)) ??
    (getText('type') === 'capsule' && !dates.release ? sourceFields.release : undefined);
  if (unreadableField) {
    const value = String(unreadableField.value);
    return yield { reason: 'unreadableDate', sourceName: `${sourceName}: “${value}”` };
  }

  const typeFields = readTypeFields(getText, dates);
  const exportedContent = readExportedContent(file, document);
  const isPlainText = file.fields.size === 0 && ['txt', 'text'].includes(getExtension(sourceName));
  const content =
    exportedContent ??
    (isPlainText
      ? { title: '', body: escapePlainText(trimBlankLines(file.content)), attachments: [] }
      : readContent(file.content, getText('title'), document));
  const labels = TAG_KEYS.flatMap((key) => toLabels(file.fields.get(key)?.value));
  const isBlank = content.title + content.body === '' && content.attachments.length === 0;
  if (isBlank && !exportedContent && typeFields.mood === null) {
    return yield { reason: 'empty', sourceName };
  }

  if (!exportedContent) {
    for (const field of listUnusedFields(file, dates, typeFields)) {
      yield { reason: 'unusedField', sourceName: field.key };
    }
  }
  if (!date && !dates.updated) yield { reason: 'undated', sourceName };
  const title = content.title || (exportedContent ? '' : dates.undatedName);
  yield createEntry({
    ...typeFields,
    ...content,
    // A file has no id, and its name alone is not unique among all that a user may import.
    sourceKey: ['markdown', date?.canonicalText, title, content.body].join('/'),
    sourceName,
    title,
    eventAt: (date ?? dates.updated)?.isoString ?? document.fallbackTime,
    createdAt: dates.created?.isoString,
    updatedAt: dates.updated?.isoString,
    labels,
  });
}
