// A record's type, tags and people are terms in the search index too, so that FTS5 intersects them
// with a search by seeking. Each starts with punctuation, which no word of a query contains.
import type { RecordType } from '@/lib/records/types';

import { foldWords } from './search-terms';

interface Facets {
  type: RecordType | null;
  tags: string[];
  people: string[];
}

/** Folding gives `#café` and `#cafe` one term, so a match only narrows the candidates. */
function toFacetTerm(marker: string, name: string): string {
  return marker + foldWords(name).replaceAll(' ', '');
}

export function listFacetTerms({ type, tags, people }: Facets): string[] {
  return [
    ...(type === null ? [] : [`:${type}`]),
    ...tags.map((name) => toFacetTerm('#', name)),
    ...people.map((name) => toFacetTerm('@', name)),
  ];
}
