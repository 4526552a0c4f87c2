import { splitAtSeparators } from '@/lib/split';

/** The most text that one block holds, in UTF-16 code units: about one screen. */
export const MAX_BLOCK_LENGTH = 1500;
export const MAX_BLOCK_LINE_COUNT = 30;

const PREFERRED_SEPARATORS = ['. ', '。', ' '];

/** Splits at a sentence end or a space where there is one. The pieces concatenate to `text`. */
export function splitText(text: string): string[] {
  return splitAtSeparators(text, MAX_BLOCK_LENGTH, PREFERRED_SEPARATORS);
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
