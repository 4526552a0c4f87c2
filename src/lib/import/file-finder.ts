import { getAttachmentKind } from './media-types';
import { getFileName, removeExtension } from './source-paths';

function resolvePath(documentPath: string, relativePath: string): string {
  const segments = documentPath.split('/').slice(0, -1);
  for (const segment of relativePath.split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}

// macOS stores names decomposed, and most file systems ignore case.
function toLookupKey(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** Maps each key to its path, or to null where several paths share the key. */
function indexPaths(paths: string[], getKey: (path: string) => string): Map<string, string | null> {
  const index = new Map<string, string | null>();
  for (const path of paths) {
    const key = toLookupKey(getKey(path));
    index.set(key, index.has(key) ? null : path);
  }
  return index;
}

/** The path without its extension. The kind keeps `Walk.md` from matching `Walk.jpg`. */
function getStemKey(path: string): string {
  return `${getAttachmentKind(path)}:${removeExtension(path)}`;
}

type FileFinder = (documentPath: string, relativePath: string) => string | null;

/**
 * Finds the exact path. Otherwise it finds the only file with another extension, since Google Keep
 * lists `a.jpeg` for `a.jpg`, or the only file of that name, since Obsidian omits directories.
 */
export function createFileFinder(paths: string[]): FileFinder {
  const exactPaths = new Set(paths);
  const pathsByStem = indexPaths(paths, getStemKey);
  const pathsByName = indexPaths(paths, getFileName);
  return (documentPath, relativePath) => {
    const path = resolvePath(documentPath, relativePath);
    if (exactPaths.has(path)) return path;
    return (
      pathsByStem.get(toLookupKey(getStemKey(path))) ??
      pathsByName.get(toLookupKey(getFileName(path))) ??
      null
    );
  };
}
