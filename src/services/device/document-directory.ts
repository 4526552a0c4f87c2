import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { TEMPORARY_DIRECTORY } from '../files';

// The database and the app's other private files are within reach of `..` and of an empty path.
function validatePath(path: string): string {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new RangeError(`path "${path}" is not a normalized path below the document directory`);
  }
  return path;
}

/** Resolves on each call, because the document directory's URI changes when iOS updates the app. */
export function resolveFile(path: string): File {
  return new File(Paths.document, validatePath(path));
}

export function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, validatePath(path));
}

/** Creates the parent directories, which `File.copy` and `File.move` require. */
export function prepareTargetFile(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Takes over a library's output, so that none stays in the cache. Returns its new path. */
export async function moveToTemporaryDirectory(sourceUri: string, extension = ''): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${randomUUID()}${extension}`;
  const source = new File(sourceUri);
  const target = prepareTargetFile(path);
  // A `content:` URI is the user's original, which a move would delete.
  await (sourceUri.startsWith('file:') ? source.move(target) : source.copy(target));
  return path;
}
