import { createEntry } from '@/lib/import/create-entry';
import { ImportError } from '@/lib/import/errors';
import { detectDateOrder, inferDateOrder, parseDate } from '@/lib/import/parse-date';
import { getFileName } from '@/lib/import/source-paths';
import { convertHtmlToText, convertNoteHtml } from '@/lib/import/text/convert-note-html';
import type { ParsedItems, SourceDocument } from '@/lib/import/types';
import type { Mood } from '@/lib/records/types';

import { findCsvHeader, readCsvRows, type CsvHeader, type CsvRow } from './csv-table';

const USED_COLUMNS = ['fulldate', 'time', 'mood', 'activities', 'notetitle', 'note'] as const;
// These repeat `full_date`. Early versions wrote `year` and `date` instead of it.
const DATE_COLUMNS = ['year', 'date', 'weekday'] as const;
const KNOWN_COLUMNS = new Set<string>([...USED_COLUMNS, ...DATE_COLUMNS]);
const MIN_KNOWN_COLUMN_COUNT = 3;

const DEFAULT_MOODS = new Map<string, Mood>([
  ['rad', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
]);

type ColumnName = (typeof USED_COLUMNS)[number] | (typeof DATE_COLUMNS)[number];

export function findDaylioHeader(text: string): CsvHeader | null {
  const header = findCsvHeader(
    text,
    (names) =>
      (names.includes('mood') || names.includes('fulldate')) &&
      names.filter((name) => KNOWN_COLUMNS.has(name)).length >= MIN_KNOWN_COLUMN_COUNT,
  );
  // A Markdown table that tracks moods is a note, not an export.
  return header?.delimiter === '|' && /^\|[ :]*-{2,}/m.test(text) ? null : header;
}

function findMissingColumns({ columnNames }: CsvHeader): string[] {
  const hasDate = columnNames.includes('fulldate') || columnNames.includes('date');
  return [...(hasDate ? [] : ['full_date']), ...(columnNames.includes('mood') ? [] : ['mood'])];
}

export function* parseDaylio(header: CsvHeader, document: SourceDocument): ParsedItems {
  const { path } = document;
  const columnNames = findMissingColumns(header);
  if (columnNames.length > 0) throw new ImportError({ code: 'missingColumns', path, columnNames });

  const getCell = (row: CsvRow, name: ColumnName): string =>
    row.cells[header.columnNames.indexOf(name)] ?? '';
  const getDateText = (row: CsvRow): string =>
    getCell(row, 'fulldate') || `${getCell(row, 'date')} ${getCell(row, 'year')}`.trim();

  const rows = readCsvRows(document, header);
  const dateOrder = inferDateOrder(rows.map(getDateText)) ?? document.dateOrder;
  for (const [index, name] of header.columnNames.entries()) {
    const isUnused = !KNOWN_COLUMNS.has(name) && rows.some((row) => row.cells[index]);
    if (isUnused) yield { reason: 'unusedField', sourceName: name || `column ${index + 1}` };
  }

  for (const row of rows) {
    const { lineNumber } = row;
    const sourceName = `${getFileName(path)}, line ${lineNumber}`;
    const dateText = getDateText(row);
    if (dateOrder === null && detectDateOrder(dateText) === 'ambiguous') {
      throw new ImportError({ code: 'ambiguousDate', path, lineNumber, value: dateText });
    }
    const date = parseDate(dateText, dateOrder, getCell(row, 'time'));
    if (date === null) {
      const value = `${dateText} ${getCell(row, 'time')}`.trim();
      yield { reason: 'unreadableDate', sourceName: `${sourceName}: “${value}”` };
      continue;
    }
    // An unquoted delimiter has shifted the cells, so none of them can be trusted.
    if (row.cells.slice(header.columnNames.length).some(Boolean)) {
      yield { reason: 'invalidEntry', sourceName };
      continue;
    }

    const moodName = getCell(row, 'mood').toLowerCase().normalize('NFC').replace(/\s+/g, ' ');
    const mood = DEFAULT_MOODS.get(moodName) ?? null;
    const customMoodName = mood === null && moodName !== '' ? moodName : undefined;
    const title = convertHtmlToText(getCell(row, 'notetitle')).replace(/\s+/g, ' ');
    const note = getCell(row, 'note');
    const activities = getCell(row, 'activities').split('|');
    yield createEntry({
      // Renaming an activity in Daylio changes all its rows, so the key leaves activities out.
      sourceKey: ['daylio', date.canonicalText, moodName, title, note].join('/'),
      sourceName,
      type: moodName === '' ? 'memo' : 'emotion',
      title,
      body: convertNoteHtml(note),
      eventAt: date.isoString,
      mood,
      moodName: customMoodName,
      labels: [customMoodName ?? '', ...activities].filter((label) => label.trim() !== ''),
    });
  }
}
