import { formatBytes, formatNumber } from '@/lib/format-quantity';
import { ImportError, type ImportProblem } from '@/lib/import/errors';
import {
  MAX_CUSTOM_MOOD_COUNT,
  MAX_IMPORT_RECORD_COUNT,
  MAX_TEXT_BYTES,
  MAX_ZIP_ENTRY_COUNT,
} from '@/lib/import/limits';
import { ZipError } from '@/lib/zip/zip-format';

/** Why a file cannot be imported, and what to do about it. */
export interface Refusal {
  title: string;
  message: string;
  /** Set if choosing the order of day and month would resolve it. */
  ambiguousDate?: string;
}

const SPLIT_ADVICE = 'Split it into smaller files and import them one by one.';
const DAMAGED_ZIP: Refusal = {
  title: 'This zip is damaged',
  message: 'It may not have finished downloading. Export or download it again.',
};
const ZIP_REFUSALS: Record<ZipError['code'], Refusal> = {
  malformed: DAMAGED_ZIP,
  entryTooLarge: DAMAGED_ZIP,
  encrypted: {
    title: 'This zip has a password',
    message: 'Unzip it, then zip the files again without a password.',
  },
  unsupported: {
    title: 'This zip can’t be opened',
    message: 'It uses an unusual kind of compression. Unzip it, then zip the files again.',
  },
  tooManyEntries: {
    title: 'Too many files',
    message: `A zip can hold up to ${formatNumber(MAX_ZIP_ENTRY_COUNT)} files. ${SPLIT_ADVICE}`,
  },
};

function describeProblem(problem: ImportProblem): Refusal {
  switch (problem.code) {
    case 'unknownFormat':
      return {
        title: 'Not a format Daystrand reads',
        message:
          'Choose a Day One JSON export, a Daylio CSV, a Google Keep Takeout, or Markdown or text files.',
      };
    case 'emptyFile':
      return { title: 'This file is empty', message: 'Export or download it again.' };
    case 'backupFile':
      return {
        title: 'This is a Daystrand backup',
        message: 'To open it, go back to Settings and choose Restore.',
      };
    case 'notUtf8':
      return {
        title: 'The text isn’t UTF-8',
        message: `Some letters in ${problem.path} would be garbled. Save it again with the UTF-8 encoding (“CSV UTF-8” in Excel).`,
      };
    case 'invalidJson':
      return {
        title: 'This file is damaged',
        message: `${problem.path} is cut off or isn’t valid JSON. Export it again.`,
      };
    case 'missingColumns':
      return {
        title: 'A column is missing',
        message: `${problem.path} looks like a Daylio export, but has no “${problem.columnNames.join('” or “')}” column. Export it from Daylio again.`,
      };
    case 'unclosedQuote':
      return {
        title: 'A quotation mark is out of place',
        message: `Line ${formatNumber(problem.lineNumber)} of ${problem.path} has a cell whose quotation marks don’t pair up. Fix that line, or export it again.`,
      };
    case 'ambiguousDate': {
      const { lineNumber, path, value } = problem;
      const location = lineNumber === null ? 'The name' : `Line ${formatNumber(lineNumber)}`;
      return {
        title: 'Which comes first?',
        message: `${location} of ${path} has the date “${value}”, which can be read in two ways. Choose the order for all such dates, or rewrite them as year-month-day.`,
        ambiguousDate: value,
      };
    }
    case 'tooMuchText':
      return {
        title: 'Too much text at once',
        message: `This file has ${formatBytes(problem.byteCount)} of text, and the limit is ${formatBytes(MAX_TEXT_BYTES)}. ${SPLIT_ADVICE}`,
      };
    case 'tooManyRecords':
      return {
        title: 'Too many entries at once',
        message: `The limit is ${formatNumber(MAX_IMPORT_RECORD_COUNT)} records. ${SPLIT_ADVICE}`,
      };
    case 'tooManyMoods':
      return {
        title: 'Too many mood names',
        message: `The limit is ${MAX_CUSTOM_MOOD_COUNT}. Check that the “mood” column holds only moods.`,
      };
  }
}

/** Returns null unless the file itself is the cause of `error`. */
export function describeRefusal(error: unknown): Refusal | null {
  if (error instanceof ImportError) return describeProblem(error.problem);
  return error instanceof ZipError ? ZIP_REFUSALS[error.code] : null;
}
