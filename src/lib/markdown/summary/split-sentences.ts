const TERMINATOR = /([。！？।][。！？।!?]*|[.!?…؟]+)["'”’»)\]」』）]*/g;
const UNSPACED_TERMINATOR = /^[。！？।]/;
const LAST_WORD = /[\p{L}\p{M}.]*$/u;
const LOOKAROUND_LENGTH = 10;

// These introduce the next word, so they never end a sentence: `Dr. Kim`, `e.g. Paris`, `J. Doe`.
const LEADING_ABBREVIATION = /^(?:mrs?|ms|mx|dr|prof|st|mt|vs|cf|e\.g|i\.e)$/i;
const NAME_INITIAL = /^[A-HJ-Z]$/;
// These end a sentence only before a capital: `at 5 p.m. today`, but `at 5 p.m. Then we left`.
const TRAILING_ABBREVIATION =
  /^(?:etc|approx|inc|ltd|jr|sr|fig|vol|pp?|jan|feb|apr|aug|sept?|oct|nov|dec|(?:\p{L}\.)+\p{L})$/iu;
const SENTENCE_CONTINUATION = /^ [\p{Ll}\p{N}]/u;

/** Returns the sentences of plain text in order, with runs of white space collapsed. */
export function splitSentences(text: string): string[] {
  return text
    .split('\n')
    .flatMap((line) => splitLine(line.replace(/\s+/g, ' ')))
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}

function splitLine(line: string): string[] {
  const sentences: string[] = [];
  let sentenceStart = 0;
  for (const match of line.matchAll(TERMINATOR)) {
    const matchEnd = match.index + match[0].length;
    const textBefore = line.slice(Math.max(0, match.index - LOOKAROUND_LENGTH), match.index);
    const textAfter = line.slice(matchEnd, matchEnd + LOOKAROUND_LENGTH);
    if (isSentenceEnd(textBefore, match[1] ?? '', textAfter)) {
      sentences.push(line.slice(sentenceStart, matchEnd));
      sentenceStart = matchEnd;
    }
  }
  sentences.push(line.slice(sentenceStart));
  return sentences;
}

function isSentenceEnd(textBefore: string, terminator: string, textAfter: string): boolean {
  if (UNSPACED_TERMINATOR.test(terminator)) return true;
  if (!textAfter.startsWith(' ')) return false;
  if (terminator !== '.') return true;

  const word = LAST_WORD.exec(textBefore)?.[0] ?? '';
  if (LEADING_ABBREVIATION.test(word) || NAME_INITIAL.test(word)) return false;
  return !(TRAILING_ABBREVIATION.test(word) && SENTENCE_CONTINUATION.test(textAfter));
}
