import { v5 } from 'uuid';

// Changing this, or any parser's `sourceKey`, makes a repeated import add every record again.
const ID_NAMESPACE = '6c1f3f0e-5b7a-4d1c-9a52-0e8d4b7c21a9';
const textEncoder = new TextEncoder();

/** Returns the same UUID for the same `key`. uuid's own encoder throws on a lone surrogate. */
export function deriveId(key: string): string {
  return v5(textEncoder.encode(key), ID_NAMESPACE);
}

/** Returns a function that gives each repetition of an id a further, equally stable id. */
export function createIdDeduplicator(): (id: string) => string {
  const occurrenceCounts = new Map<string, number>();
  return (id) => {
    const occurrenceCount = (occurrenceCounts.get(id) ?? 0) + 1;
    occurrenceCounts.set(id, occurrenceCount);
    return occurrenceCount === 1 ? id : deriveId(`${id}/occurrence/${occurrenceCount}`);
  };
}
