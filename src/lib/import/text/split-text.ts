import { getCodePointBoundary } from '@/lib/markdown/truncate-text';
import { countCharacters } from '@/lib/records/limits';

const SEPARATORS = ['\n\n', '\n', ' '];

/** Ends after the last paragraph, line or word in the second half of `text`, if there is one. */
function findSplitIndex(text: string): number {
  for (const separator of SEPARATORS) {
    const index = text.lastIndexOf(separator);
    if (index > text.length / 2) return index + separator.length;
  }
  return text.length;
}

/** Splits `text` into parts of at most `maxLength` characters, which concatenate to `text`. */
export function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength || countCharacters(text) <= maxLength) return [text];
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > maxLength) {
    const longestPart = text.slice(start, getCodePointBoundary(text, start + maxLength));
    const part = longestPart.slice(0, findSplitIndex(longestPart));
    parts.push(part);
    start += part.length;
  }
  return [...parts, text.slice(start)];
}
