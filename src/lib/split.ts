import { getCodePointBoundary } from './markdown/truncate-text';

/** Every chunk but the last has `chunkLength` items. An empty list has no chunk. */
export function splitIntoChunks<Item>(items: Item[], chunkLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** Ends after the last occurrence of the first separator that the second half of `text` has. */
function findPartLength(text: string, separators: string[]): number {
  for (const separator of separators) {
    const index = text.lastIndexOf(separator);
    if (index > text.length / 2) return index + separator.length;
  }
  return text.length;
}

/**
 * Splits `text` into parts of at most `maxLength` UTF-16 code units, which concatenate to `text`.
 * `separators` is in order of preference. Without one, a part ends between two code points.
 */
export function splitAtSeparators(text: string, maxLength: number, separators: string[]): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > maxLength) {
    const longestPart = text.slice(start, getCodePointBoundary(text, start + maxLength));
    const part = longestPart.slice(0, findPartLength(longestPart, separators));
    parts.push(part);
    start += part.length;
  }
  return [...parts, text.slice(start)];
}
