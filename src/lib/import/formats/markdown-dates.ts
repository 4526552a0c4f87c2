import { ImportError } from '@/lib/import/errors';
import {
  detectDateOrder,
  inferDateOrder,
  parseDate,
  type ParsedDate,
} from '@/lib/import/parse-date';
import { getFileName, removeExtension } from '@/lib/import/source-paths';
import type { SourceDocument } from '@/lib/import/types';

import type { FrontMatterField, MarkdownFile } from './front-matter';

const DATE_KEYS = {
  date: ['date'],
  created: ['created', 'createdat', 'datecreated', 'creationdate'],
  updated: ['updated', 'updatedat', 'modified', 'datemodified', 'lastmod'],
  end: ['end'],
  release: ['release'],
};

type DateName = keyof typeof DATE_KEYS;

// `2024-03-09`, `2024_03_09 14.30`, `20240309-1430`
const YEAR_FIRST_NAME =
  /(?<!\d)((?:19|20)\d{2})([-_.]?)(\d{2})\2(\d{2})(?:[T _-]?([01]\d|2[0-3])[-_.:h]?([0-5]\d)(?:[-_.:]?[0-5]\d)?)?(?!\d)/;
// `09-03-2024`, `9 March 2024`, `March 9, 2024`
const YEAR_LAST_NAME =
  /(?<!\d)(?:\d{1,2}[-.]\d{1,2}[-.]|\d{1,2} [A-Z][a-z]{2,8} |[A-Z][a-z]{2,8} \d{1,2}(?:st|nd|rd|th)?,? )\d{4}(?!\d)/;
// `2024/03/09.md`
const DATE_DIRECTORIES = /(?:^|\/)((?:19|20)\d{2}\/\d{2}\/\d{2})(?!\d)/;

export interface MarkdownDates extends Partial<Record<DateName | 'fileName', ParsedDate>> {
  /** The file's name without its date and extension. */
  undatedName: string;
  /** The front matter field that each date was read from, whether or not its value is a date. */
  sourceFields: Partial<Record<DateName, FrontMatterField>>;
}

function findDateInPath(path: string): { dateText: string; remainingName: string } {
  const name = removeExtension(getFileName(path));
  const yearFirst = YEAR_FIRST_NAME.exec(name);
  if (yearFirst) {
    const [match, year, , month, day, hour = '0', minute = '00'] = yearFirst;
    const dateText = `${year}-${month}-${day} ${hour}:${minute}`;
    return { dateText, remainingName: name.replace(match, '') };
  }
  const yearLast = YEAR_LAST_NAME.exec(name)?.[0];
  if (yearLast) return { dateText: yearLast, remainingName: name.replace(yearLast, '') };
  const dateText = DATE_DIRECTORIES.exec(path)?.[1] ?? '';
  return { dateText, remainingName: /^\d{2}$/.test(name) ? '' : name };
}

function findLineNumber(text: string, key: string): number {
  return text.split(/\r\n?|\n/).findIndex((line) => line.split(':')[0]?.trim() === key) + 1;
}

/** Throws `ImportError` for a date whose order neither the file nor the user has decided. */
export function readMarkdownDates(file: MarkdownFile, document: SourceDocument): MarkdownDates {
  const { path } = document;
  const dateFields = (Object.keys(DATE_KEYS) as DateName[]).flatMap((name) => {
    const field = DATE_KEYS[name].map((key) => file.fields.get(key)).find((found) => found?.value);
    return field ? { name, field, text: String(field.value) } : [];
  });
  const { dateText, remainingName } = findDateInPath(path);
  const order =
    inferDateOrder([dateText, ...dateFields.map(({ text }) => text)]) ?? document.dateOrder;

  function parseUnambiguousDate(value: string, key: string | null): ParsedDate | undefined {
    if (order === null && detectDateOrder(value) === 'ambiguous') {
      const lineNumber = key === null ? null : findLineNumber(document.text, key);
      throw new ImportError({ code: 'ambiguousDate', path, lineNumber, value });
    }
    return parseDate(value, order) ?? undefined;
  }

  const dates: MarkdownDates = {
    undatedName: removeExtension(getFileName(path)),
    sourceFields: {},
  };
  for (const { name, field, text } of dateFields) {
    dates[name] = parseUnambiguousDate(text, field.key);
    dates.sourceFields[name] = field;
  }
  if (!dates.date && !dates.created) dates.fileName = parseUnambiguousDate(dateText, null);
  if (dateText !== '' && parseDate(dateText, order)) {
    dates.undatedName = remainingName.replace(/^[\s_.,-]+|[\s_,-]+$/g, '');
  }
  return dates;
}
