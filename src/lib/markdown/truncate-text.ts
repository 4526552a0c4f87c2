/** The greatest index up to `index` that is not inside a surrogate pair. */
export function getCodePointBoundary(text: string, index: number): number {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;
}

/** Shortens `text` to at most `maxLength` UTF-16 code units, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, getCodePointBoundary(text, maxLength - 1)).trimEnd()}…`;
}
