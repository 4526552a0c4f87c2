const UNSPACED_LETTERS = [
  '\\u0E01-\\u0E3A\\u0E40-\\u0E4E', // Thai
  '\\u0E81-\\u0ECE', // Lao
  '\\u1000-\\u103F', // Myanmar
  '\\u1780-\\u17D3', // Khmer
  '\\u1100-\\u11FF\\u3131-\\u318E\\uAC00-\\uD7A3', // Hangul, whose particles join the word
  '\\u3041-\\u3096\\u3099-\\u309A\\u309D-\\u309F\\u30A1-\\u30FA\\u30FC-\\u30FF', // Kana
  '\\u3005-\\u3007\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{323AF}', // Han
].join('');

/** A run of letters from scripts in which spaces do not separate words. */
export const UNSPACED_RUN = new RegExp(`[${UNSPACED_LETTERS}]+`, 'gu');

/** Returns `ab`, `bc` for `abc`, and the character itself for a run of one. */
export function getBigrams(run: string): string[] {
  const characters = Array.from(run);
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}
