// Paths inside the chosen zip. They are only compared and shown, never used to write a file.

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Lower-cased and without the dot. Empty if there is none. */
export function getExtension(path: string): string {
  return /\.([a-z0-9]{1,8})$/i.exec(path)?.[1]?.toLowerCase() ?? '';
}

export function removeExtension(path: string): string {
  const extension = getExtension(path);
  return extension === '' ? path : path.slice(0, -extension.length - 1);
}

/** Files that an archiver or an editor adds: `__MACOSX`, `.DS_Store`, `.obsidian`, `Thumbs.db`. */
export function isSystemFile(path: string): boolean {
  const isInHiddenDirectory = /(?:^|\/)(?:__MACOSX|\.[^./][^/]*)\//.test(path);
  // Other names with a leading dot can be notes, such as `.NET tips.md`.
  return (
    isInHiddenDirectory || /^(?:\._.*|\.\w+|Thumbs\.db|desktop\.ini)$/i.test(getFileName(path))
  );
}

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

export type FileFinder = (documentPath: string, relativePath: string) => string | null;

/**
 * Finds the exact path. Otherwise it finds the only file with another extension, since Google Keep
 * lists `a.jpeg` for `a.jpg`, or the only file of that name, since Obsidian omits directories.
 */
export function createFileFinder(paths: string[]): FileFinder {
  const exactPaths = new Set(paths);
  const pathsByStem = indexPaths(paths, removeExtension);
  const pathsByName = indexPaths(paths, getFileName);
  return (documentPath, relativePath) => {
    const path = resolvePath(documentPath, relativePath);
    if (exactPaths.has(path)) return path;
    return (
      pathsByStem.get(toLookupKey(removeExtension(path))) ??
      pathsByName.get(toLookupKey(getFileName(path))) ??
      null
    );
  };
}
