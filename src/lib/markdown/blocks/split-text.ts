import { getCodePointBoundary } from '../truncate-text';

/** The most text that one block holds, in UTF-16 code units: about one screen. */
export const MAX_BLOCK_LENGTH = 1500;
export const MAX_BLOCK_LINE_COUNT = 30;

const PREFERRED_SEPARATORS = ['. ', '。', ' '];

/** Splits at a sentence end or a space where there is one. The pieces concatenate to `text`. */
export function splitText(text: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (text.length - start > MAX_BLOCK_LENGTH) {
    const end = getCodePointBoundary(text, start + MAX_BLOCK_LENGTH);
    const pieceLength = findPieceLength(text.slice(start, end));
    pieces.push(text.slice(start, start + pieceLength));
    start += pieceLength;
  }
  return [...pieces, text.slice(start)];
}

function findPieceLength(candidate: string): number {
  for (const separator of PREFERRED_SEPARATORS) {
    const index = candidate.lastIndexOf(separator);
    if (index > candidate.length / 2) return index + separator.length;
  }
  return candidate.length;
}

/** Groups consecutive items so that a group of several stays within `MAX_BLOCK_LENGTH`. */
export function groupByLength<Item>(items: Item[], getLength: (item: Item) => number): Item[][] {
  const groups: Item[][] = [];
  let groupLength = Infinity;
  for (const item of items) {
    const length = getLength(item);
    if (groupLength + length > MAX_BLOCK_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1)?.push(item);
    groupLength += length;
  }
  return groups;
}
