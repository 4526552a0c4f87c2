import Papa from 'papaparse';

import { ImportError } from '@/lib/import/errors';
import type { SourceDocument } from '@/lib/import/types';

const DELIMITERS = [',', ';', '\t', '|'];
// A spreadsheet may add a title, or Excel's `sep=;`, above the header.
const MAX_HEADER_SEARCH_LENGTH = 4000;
const MAX_HEADER_LINE_NUMBER = 10;

export interface CsvHeader {
  /** Lower-cased, without spaces and punctuation: `Full Date` is `fulldate`. */
  columnNames: string[];
  delimiter: string;
  lineNumber: number;
}

export interface CsvRow {
  /** Where the row starts. A quoted cell can span lines. */
  lineNumber: number;
  cells: string[];
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

/**
 * Finds the first line whose names satisfy `isHeader`. The header decides the delimiter: guessing
 * from the rows would mistake the `|` between activities for it.
 */
export function findCsvHeader(
  text: string,
  isHeader: (columnNames: string[]) => boolean,
): CsvHeader | null {
  const lines = text.slice(0, MAX_HEADER_SEARCH_LENGTH).split(/\r\n?|\n/, MAX_HEADER_LINE_NUMBER);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => line.includes(candidate))) {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      const columnNames = cells.map((cell) => cell.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''));
      if (isHeader(columnNames)) return { columnNames, delimiter, lineNumber: index + 1 };
    }
  }
  return null;
}

/** Returns the rows below `header` that are not blank, with trimmed cells. */
export function readCsvRows(document: SourceDocument, header: CsvHeader): CsvRow[] {
  const text = document.text
    .split(/\r\n?|\n/)
    .slice(header.lineNumber)
    .join('\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
  });
  let nextLineNumber = header.lineNumber + 1;
  const rows = data.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += 1 + countLineBreaks(cells.join(''));
    return { lineNumber, cells: cells.map((cell) => cell.trim()) };
  });
  // After a stray quote, the following rows are read as part of its cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const { lineNumber } = rows[quoteError.row ?? 0] ?? header;
    throw new ImportError({ code: 'unclosedQuote', path: document.path, lineNumber });
  }
  return rows.filter((row) => row.cells.some((cell) => cell !== ''));
}
