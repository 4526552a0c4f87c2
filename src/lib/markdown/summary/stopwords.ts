import * as stopword from 'stopword';

const { eng, spa, fra, deu, por, ita, nld, swe, dan, nob, fin, pol, ces, ron, tur, ind } = stopword;
const { zho, jpn, kor, tha, rus, ukr, ell, ara, fas, heb, hin, ben } = stopword;

// One language's stopword is another's content word (German "war", "hat"), so only the best
// matching Latin-script list applies. English comes first and wins a tie.
const LATIN_LISTS = [
  eng,
  spa,
  fra,
  deu,
  por,
  ita,
  nld,
  swe,
  dan,
  nob,
  fin,
  pol,
  ces,
  ron,
  tur,
  ind,
];
const OTHER_LISTS = [zho, jpn, kor, tha, rus, ukr, ell, ara, fas, heb, hin, ben];

interface StopwordSets {
  latinSets: Set<string>[];
  otherSet: Set<string>;
}

let stopwordSets: StopwordSets | undefined;

/** The sets are built at the first summary, so that they cost nothing at launch. */
function getStopwordSets(): StopwordSets {
  stopwordSets ??= {
    latinSets: LATIN_LISTS.map((list) => new Set(list)),
    otherSet: new Set(OTHER_LISTS.flat()),
  };
  return stopwordSets;
}

/** Returns the stopwords among the keys of `termFrequencies`. */
export function findStopwords(termFrequencies: Map<string, number>): Set<string> {
  const { latinSets, otherSet } = getStopwordSets();
  const terms = [...termFrequencies.keys()];

  let latinStopwords: string[] = [];
  let maxOccurrenceCount = 0;
  for (const latinSet of latinSets) {
    const matches = terms.filter((term) => latinSet.has(term));
    const occurrenceCount = matches.reduce(
      (sum, term) => sum + (termFrequencies.get(term) ?? 0),
      0,
    );
    if (occurrenceCount > maxOccurrenceCount) {
      latinStopwords = matches;
      maxOccurrenceCount = occurrenceCount;
    }
  }
  return new Set([...latinStopwords, ...terms.filter((term) => otherSet.has(term))]);
}
