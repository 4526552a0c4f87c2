import { getExtension } from '@/lib/file-extension';
import { tryParseJson } from '@/lib/parse-json';

import { ImportError } from './errors';
import { isDayOneJournal, parseDayOne } from './formats/day-one';
import { findDaylioHeader, parseDaylio } from './formats/daylio';
import { isKeepNote, parseKeepNote } from './formats/google-keep';
import { parseMarkdownFile } from './formats/markdown';
import type { ImportFormat, ParsedItems, SourceDocument } from './types';

export const NOTE_EXTENSIONS = new Set(['md', 'markdown', 'mdown', 'txt', 'text']);
export const DATA_EXTENSIONS = new Set(['json', 'csv', 'tsv']);
const JSON_OBJECT_START = /^\s*\{\s*"/;
const MARKUP_START = /^\s*(?:<\?xml|<!doctype|<html|<svg|\{\\rtf|%PDF|BEGIN:V)/i;

interface RecognizedDocument {
  format: ImportFormat;
  items: ParsedItems;
}

/**
 * Chooses the parser by content. Any text is valid Markdown, so the extension decides only whether
 * unrecognized content is a note or an `ImportError`.
 */
export function recognizeFormat(document: SourceDocument): RecognizedDocument {
  const { path, text } = document;
  const extension = getExtension(path);
  const isNote = NOTE_EXTENSIONS.has(extension);

  if (JSON_OBJECT_START.test(text)) {
    const json = tryParseJson(text);
    if (isDayOneJournal(json)) {
      return { format: 'dayOne', items: parseDayOne(json.entries, document) };
    }
    if (isKeepNote(json)) return { format: 'googleKeep', items: parseKeepNote(json, document) };
    const code = json === undefined ? 'invalidJson' : 'unknownFormat';
    if (!isNote) throw new ImportError({ code, path });
  }

  const header = text.startsWith('---') ? null : findDaylioHeader(text);
  if (header && (!isNote || header.columnNames.includes('fulldate'))) {
    return { format: 'daylio', items: parseDaylio(header, document) };
  }
  if (DATA_EXTENSIONS.has(extension) || (!isNote && MARKUP_START.test(text))) {
    throw new ImportError({ code: 'unknownFormat', path });
  }
  return { format: 'markdown', items: parseMarkdownFile(document) };
}
