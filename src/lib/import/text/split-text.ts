import { countCharacters } from '@/lib/records/limits';
import { splitAtSeparators } from '@/lib/split';

const SEPARATORS = ['\n\n', '\n', ' '];

/** Splits `text` into parts of at most `maxLength` characters, which concatenate to `text`. */
export function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength || countCharacters(text) <= maxLength) return [text];
  return splitAtSeparators(text, maxLength, SEPARATORS);
}
