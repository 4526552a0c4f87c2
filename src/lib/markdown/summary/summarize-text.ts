import { normalizeUnicode } from '@/lib/normalize-unicode';
import { getBigrams, UNSPACED_RUN } from '@/lib/search/unspaced-runs';

import { truncateText } from '../truncate-text';
import { splitSentences } from './split-sentences';
import { findStopwords } from './stopwords';

const SUMMARY_SENTENCE_COUNT = 3;
const FIRST_SENTENCE_WEIGHT = 1.2;
// Every card reads the summary, so a text without punctuation must not become one whole.
const MAX_SENTENCE_LENGTH = 400;

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const SPACED_SENTENCE_END = /[.!?…؟।]["'”’»)\]]?$/;
const UNSPACED_SENTENCE_END = /[。！？][”’」』）]?$/;

/** Returns the three highest-scoring sentences in their original order, or null without words. */
export function summarizeText(proseText: string): string | null {
  const sentences = splitSentences(proseText)
    .map((text) => ({ text, terms: getTerms(text) }))
    .filter(({ terms }) => terms.length > 0);
  const termFrequencies = countTerms(sentences.flatMap(({ terms }) => terms));
  const stopwords = findStopwords(termFrequencies);

  const seenSentences = new Set<string>();
  const candidates = sentences.flatMap(({ text, terms }, index) => {
    const sentenceKey = terms.join(' ');
    if (seenSentences.has(sentenceKey)) return [];
    seenSentences.add(sentenceKey);
    const contentTerms = terms.filter((term) => !stopwords.has(term));
    const weight = index === 0 ? FIRST_SENTENCE_WEIGHT : 1;
    return { text, index, score: weight * scoreTerms(contentTerms, termFrequencies) };
  });

  const summary = candidates
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .slice(0, SUMMARY_SENTENCE_COUNT)
    .sort((left, right) => left.index - right.index)
    .map(({ text }) => appendSeparator(truncateText(text, MAX_SENTENCE_LENGTH)))
    .join('');
  return summary.trimEnd() || null;
}

function getTerms(sentence: string): string[] {
  const spacedText = normalizeUnicode(sentence.toLowerCase(), 'NFC').replace(
    UNSPACED_RUN,
    (run) => ` ${getBigrams(run).join(' ')} `,
  );
  return spacedText.match(WORD) ?? [];
}

function countTerms(terms: string[]): Map<string, number> {
  const termFrequencies = new Map<string, number>();
  for (const term of terms) termFrequencies.set(term, (termFrequencies.get(term) ?? 0) + 1);
  return termFrequencies;
}

function scoreTerms(terms: string[], termFrequencies: Map<string, number>): number {
  if (terms.length === 0) return 0;
  const frequencySum = terms.reduce((sum, term) => sum + (termFrequencies.get(term) ?? 0), 0);
  return frequencySum / Math.sqrt(terms.length);
}

/** A sentence that only its line end closed, such as a heading, keeps that line end. */
function appendSeparator(sentence: string): string {
  if (UNSPACED_SENTENCE_END.test(sentence)) return sentence;
  return sentence + (SPACED_SENTENCE_END.test(sentence) ? ' ' : '\n');
}
