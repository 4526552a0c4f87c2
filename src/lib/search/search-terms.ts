import { normalizeUnicode } from '@/lib/normalize-unicode';

import { getBigrams, UNSPACED_RUN } from './unspaced-runs';

const WORD_OR_SYMBOL = /[\p{L}\p{N}\p{Co}\p{M}]+|\p{So}/gu;
const VARIATION_SELECTOR = /[\uFE00-\uFE0F]/g;

/** The index's tokenizer removes Latin accents; compatibility forms and case are folded here. */
function foldText(text: string): string {
  return normalizeUnicode(text, 'NFKC').toLowerCase().replace(VARIATION_SELECTOR, '');
}

function splitWords(text: string): string[] {
  return text.match(WORD_OR_SYMBOL) ?? [];
}

/** Indexes `abc` as `ab bc c`, so that every character starts a term. */
function expandUnspacedRun(run: string): string {
  const characters = Array.from(run);
  const terms = characters.length === 1 ? characters : [...getBigrams(run), characters.at(-1)];
  return ` ${terms.join(' ')} `;
}

/** Returns the text to store in the search index. */
export function toIndexedText(text: string): string {
  return splitWords(foldText(text).replace(UNSPACED_RUN, expandUnspacedRun)).join(' ');
}

/**
 * Returns an FTS5 expression that requires every word of `query`, or null if it has no word.
 * Each phrase is quoted and holds no punctuation, so no input is read as syntax.
 */
export function toMatchExpression(query: string): string | null {
  const text = foldText(query);
  const runPhrases = (text.match(UNSPACED_RUN) ?? []).map((run) => getBigrams(run).join(' '));
  const phrases = new Set([...runPhrases, ...splitWords(text.replace(UNSPACED_RUN, ' '))]);
  return phrases.size === 0 ? null : [...phrases].map((phrase) => `"${phrase}"*`).join(' ');
}
