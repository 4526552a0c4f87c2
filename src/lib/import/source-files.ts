import { copyRange, withFileReader, type ByteSink } from '@/lib/byte-streams';
import { getExtension } from '@/lib/file-extension';
import { listZipEntries } from '@/lib/zip/central-directory';
import { copyZipEntry } from '@/lib/zip/read-entry';
import type { FileReader, FileStore, PickedFile } from '@/services/files';

import { ImportError } from './errors';
import { MAX_ZIP_ENTRY_COUNT } from './limits';
import { DATA_EXTENSIONS, NOTE_EXTENSIONS } from './recognize-format';
import { isSystemFile } from './source-paths';

const HEAD_LENGTH = 512;
const ZIP_SIGNATURE = /^PK(?:\x03\x04|\x05\x06|\x07\x08)/;
const BACKUP_HEADER = /^\s*\{[^}]*"format"\s*:\s*"nhb"/;

/** The chosen file, or one of the files in it. */
export interface SourceFile {
  path: string;
  size: number;
  /** Null unless a zip states it. */
  modifiedAt: number | null;
  /** Whether to read it as text and look for entries in it. */
  isDocument: boolean;
  copyTo(sink: ByteSink): Promise<void>;
}

export interface Source {
  isZip: boolean;
  size: number;
  files: SourceFile[];
}

function hasTextExtension(path: string): boolean {
  return NOTE_EXTENSIONS.has(getExtension(path)) || DATA_EXTENSIONS.has(getExtension(path));
}

async function listZipFiles(reader: FileReader): Promise<SourceFile[]> {
  const entries = await listZipEntries(reader, MAX_ZIP_ENTRY_COUNT);
  return entries
    .map((entry): SourceFile => ({
      // Some Windows archivers separate directories with a backslash.
      path: entry.name.replace(/\\/g, '/').replace(/^\.?\//, ''),
      size: entry.size,
      modifiedAt: entry.modifiedAt,
      isDocument: hasTextExtension(entry.name),
      copyTo: (sink) => copyZipEntry(reader, entry, entry.size, sink),
    }))
    .filter(({ path }) => !isSystemFile(path) && !path.endsWith('/'))
    .sort((first, second) => Number(first.path > second.path) - Number(first.path < second.path));
}

async function openSource(reader: FileReader, path: string): Promise<Source> {
  const { size } = reader;
  if (size === 0) throw new ImportError({ code: 'emptyFile', path });
  const head = new TextDecoder().decode(await reader.read(0, Math.min(size, HEAD_LENGTH)));
  if (ZIP_SIGNATURE.test(head)) return { isZip: true, size, files: await listZipFiles(reader) };
  if (BACKUP_HEADER.test(head)) throw new ImportError({ code: 'backupFile', path });
  // UTF-16 text has NULs too, and gets its own message from `readText`.
  if (head.includes('\0') && !hasTextExtension(path)) {
    throw new ImportError({ code: 'unknownFormat', path });
  }
  const copyTo = (sink: ByteSink): Promise<void> => copyRange(reader, 0, size, sink);
  return {
    isZip: false,
    size,
    files: [{ path, size, modifiedAt: null, isDocument: true, copyTo }],
  };
}

/** Opens the chosen file for the duration of `work`. Rejects with `ImportError` or `ZipError`. */
export function withSource<Result>(
  files: FileStore,
  file: PickedFile,
  work: (source: Source) => Promise<Result>,
): Promise<Result> {
  return withFileReader(files, file.path, async (reader) =>
    work(await openSource(reader, file.name)),
  );
}

/** Decodes UTF-8, without its byte-order mark. It awaits `onChunk` between chunks. */
export async function readText(
  file: SourceFile,
  onChunk: (byteCount: number) => Promise<void>,
): Promise<string> {
  const { path } = file;
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeChunk(bytes?: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      const isText = hasTextExtension(path) || getExtension(path) === '';
      throw new ImportError({ code: isText ? 'notUtf8' : 'unknownFormat', path });
    }
  }

  const chunks: string[] = [];
  await file.copyTo((bytes) => {
    chunks.push(decodeChunk(bytes));
    return onChunk(bytes.length);
  });
  const text = chunks.join('') + decodeChunk();
  // UTF-16 without a byte-order mark is valid UTF-8 with a NUL beside each ASCII character.
  if (text.slice(0, 2).includes('\0')) throw new ImportError({ code: 'notUtf8', path });
  return text;
}
