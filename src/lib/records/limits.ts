// Lengths count Unicode code points, so an emoji or a rare CJK character counts once.
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 100_000;
export const MAX_CHECKLIST_ITEM_LENGTH = 500;
export const MAX_CHECKLIST_ITEM_COUNT = 500;
export const MAX_PHOTO_COUNT = 10;
export const MIN_SEAL_DURATION_MS = 60_000;
export const MIN_YEAR = 1000;
export const MAX_YEAR = 9999;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}
