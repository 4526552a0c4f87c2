// 30 is the limit of Unicode's Stream-Safe Text Format; no language stacks more marks.
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;

/**
 * `String.normalize` for comparison keys. It drops the marks past the 30th on one letter, because
 * sorting them takes quadratic time: seconds for a body that is one such letter.
 */
export function normalizeUnicode(text: string, form: 'NFC' | 'NFD' | 'NFKC' | 'NFKD'): string {
  return text.replace(EXCESS_COMBINING_MARKS, '$1').normalize(form);
}
