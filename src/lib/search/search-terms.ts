import { normalizeUnicode } from '@/lib/normalize-unicode';

import { getBigrams, UNSPACED_RUN } from './unspaced-runs';

const WORD_OR_SYMBOL = /[\p{L}\p{N}\p{Co}\p{M}]+|\p{So}/gu;
const VARIATION_SELECTOR = /[\uFE00-\uFE0F]/g;

/**
 * Returns the words of `text`, separated by spaces, with compatibility forms and case folded.
 * The index's tokenizer then removes Latin accents.
 */
export function foldWords(text: string): string {
  const foldedText = normalizeUnicode(text, 'NFKC').toLowerCase().replace(VARIATION_SELECTOR, '');
  return foldedText.match(WORD_OR_SYMBOL)?.join(' ') ?? '';
}

/** Indexes `abc` as `ab bc c`, so that every character starts a term. */
function expandUnspacedRun(run: string): string {
  const characters = Array.from(run);
  const terms = characters.length === 1 ? characters : [...getBigrams(run), characters.at(-1)];
  return ` ${terms.join(' ')} `;
}

/** Returns the text to store in the search index. */
export function toIndexedText(text: string): string {
  return foldWords(text).replace(UNSPACED_RUN, expandUnspacedRun);
}

/**
 * Returns an FTS5 expression that requires every word of `query`, or null if it has no word.
 * Each phrase is quoted and holds no punctuation, so no input is read as syntax.
 */
export function toMatchExpression(query: string): string | null {
  const text = foldWords(query);
  const runPhrases = (text.match(UNSPACED_RUN) ?? []).map((run) => getBigrams(run).join(' '));
  const words = text.replace(UNSPACED_RUN, ' ').match(/\S+/g) ?? [];
  const phrases = new Set([...runPhrases, ...words]);
  return phrases.size === 0 ? null : [...phrases].map((phrase) => `"${phrase}"*`).join(' ');
}
