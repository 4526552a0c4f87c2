/** Lower-cased and without the dot. Empty if there is none. */
export function getExtension(path: string): string {
  return /\.([a-z0-9]{1,8})$/i.exec(path)?.[1]?.toLowerCase() ?? '';
}

/** Returns an extension that is safe in a new file's name, also if `path` is untrusted. */
export function getSafeExtension(path: string): string {
  return getExtension(path) || 'bin';
}
