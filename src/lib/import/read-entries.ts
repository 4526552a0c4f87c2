import { toIsoString } from '@/lib/dates/timestamps';
import { getExtension } from '@/lib/file-extension';
import type { TransferMonitor } from '@/lib/transfer/transfer-monitor';

import { ImportError, type ImportProblem } from './errors';
import { createFileFinder } from './file-finder';
import { MAX_IMPORT_RECORD_COUNT, MAX_TEXT_BYTES } from './limits';
import { recognizeFormat } from './recognize-format';
import { readText, type Source, type SourceFile } from './source-files';
import { getFileName, removeExtension } from './source-paths';
import type { DateOrder, ImportEntry, ImportFormat, ImportNotice, NoticeReason } from './types';

// These stop the import of a single file, but only skip one file of a zip.
const SKIPPED_PROBLEMS: Partial<Record<ImportProblem['code'], NoticeReason>> = {
  notUtf8: 'notUtf8',
  invalidJson: 'invalidJson',
  unknownFormat: 'unusedFile',
  missingColumns: 'unusedFile',
};

export interface SourceContent {
  formats: ImportFormat[];
  entries: ImportEntry[];
  notices: ImportNotice[];
}

interface ReadOptions {
  fileName: string;
  dateOrder: DateOrder | null;
  now: number;
}

function getDirectory(path: string): string {
  return path.slice(0, -getFileName(path).length);
}

/** Google Takeout adds an HTML twin of each note, and an index page. */
function listUnusedFiles(files: SourceFile[], { entries, notices }: SourceContent): SourceFile[] {
  const attachedPaths = new Set(
    entries.flatMap(({ attachments }) => attachments.map(({ sourcePath }) => sourcePath)),
  );
  const reportedNames = new Set(notices.map((notice) => notice.sourceName));
  const paths = new Set(files.map((file) => file.path));
  return files.filter(({ path, isDocument }) => {
    const name = getFileName(path);
    const isTwin = getExtension(path) === 'html' && paths.has(`${removeExtension(path)}.json`);
    if (isDocument || isTwin || name === 'archive_browser.html') return false;
    return !attachedPaths.has(path) && !reportedNames.has(name);
  });
}

/** Parses every document of `source`. Rejects with `ImportError` or `ZipError`. */
export async function readEntries(
  source: Source,
  monitor: TransferMonitor,
  { fileName, dateOrder, now }: ReadOptions,
): Promise<SourceContent> {
  const documentFiles = source.files.filter((file) => file.isDocument);
  const byteCount = documentFiles.reduce((sum, file) => sum + file.size, 0);
  if (byteCount > MAX_TEXT_BYTES) throw new ImportError({ code: 'tooMuchText', byteCount });
  monitor.startStage('readRecords', byteCount);

  const content: SourceContent = { formats: [], entries: [], notices: [] };
  const findFile = createFileFinder(source.files.map((file) => file.path));
  const keepDirectories = new Set<string>();

  async function readDocument(file: SourceFile): Promise<void> {
    const { path } = file;
    const { format, items } = recognizeFormat({
      path,
      text: await readText(file, (chunkSize) => monitor.advance(chunkSize)),
      fallbackTime: toIsoString(file.modifiedAt ?? now),
      dateOrder,
      findFile: (relativePath) => findFile(path, relativePath),
    });
    for (const item of items) {
      if ('reason' in item) content.notices.push(item);
      else content.entries.push(item);
      if (content.entries.length > MAX_IMPORT_RECORD_COUNT) {
        throw new ImportError({ code: 'tooManyRecords' });
      }
      await monitor.advance(0);
    }
    if (format === 'googleKeep') keepDirectories.add(getDirectory(path));
    if (!content.formats.includes(format)) content.formats.push(format);
  }

  // Text files come last: one beside Keep notes is their list of labels, under a translated name.
  const isTextFile = (file: SourceFile): boolean => getExtension(file.path) === 'txt';
  documentFiles.sort((first, second) => Number(isTextFile(first)) - Number(isTextFile(second)));
  let firstError: ImportError | undefined;
  for (const file of documentFiles) {
    if (isTextFile(file) && keepDirectories.has(getDirectory(file.path))) {
      content.notices.push({ reason: 'unusedFile', sourceName: file.path });
      continue;
    }
    try {
      await readDocument(file);
    } catch (error) {
      const reason = error instanceof ImportError && SKIPPED_PROBLEMS[error.problem.code];
      if (!reason) throw error;
      firstError ??= error;
      content.notices.push({ reason, sourceName: file.path });
    }
  }
  if (content.formats.length === 0) {
    throw firstError ?? new ImportError({ code: 'unknownFormat', path: fileName });
  }
  for (const { path } of listUnusedFiles(source.files, content)) {
    content.notices.push({ reason: 'unusedFile', sourceName: path });
  }
  return content;
}
