// Paths inside the chosen zip. They are only compared and shown, never used to write a file.
import { getExtension } from '@/lib/file-extension';

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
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
