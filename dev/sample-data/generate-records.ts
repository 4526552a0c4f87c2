import { createDefaultContent } from '@/lib/records/record-content';
import { MOODS, type RecordContent, type RecordType } from '@/lib/records/types';

import { Random } from './random';
import type { SeedRecord } from './seed-records';
import { CJK_WORDS, PEOPLE, TAGS, WORDS } from './vocabulary';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const HISTORY_MS = 10 * YEAR_MS;
const MAX_SCHEDULE_LEAD_HOURS = 14 * 24;
const TYPES_BY_FREQUENCY: RecordType[] = ['memo', 'emotion', 'todo', 'schedule', 'idea'];

function repeat<Item>(count: number, createItem: () => Item): Item[] {
  return Array.from({ length: count }, createItem);
}

function createPhrase(random: Random, minWordCount: number, maxWordCount: number): string {
  const wordCount = random.nextInteger(minWordCount, maxWordCount);
  const phrase = repeat(wordCount, () => random.pickZipf(WORDS)).join(' ');
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

function createSentence(random: Random, isChinese: boolean): string {
  if (!isChinese) return `${createPhrase(random, 4, 16)}.`;
  return `${repeat(random.nextInteger(3, 9), () => random.pickZipf(CJK_WORDS)).join('')}。`;
}

/** Most bodies have a few sentences, one in ten has about fifteen, and one in a hundred, pages. */
function createBody(random: Random): string {
  const isChinese = random.nextBoolean(0.08);
  const maxSentenceCount = random.nextBoolean(0.01) ? 150 : random.nextBoolean(0.1) ? 30 : 5;
  const sentences = repeat(
    random.nextInteger(1, maxSentenceCount),
    () => createSentence(random, isChinese) + (random.nextBoolean(0.2) ? '\n\n' : ' '),
  );
  const suffixes = [
    random.nextBoolean(0.05) && `https://example.org/${random.pickZipf(WORDS)}`,
    random.nextBoolean(0.5) && `#${random.pickZipf(TAGS)}`,
    random.nextBoolean(0.15) && `#${random.pickZipf(TAGS)}`,
    random.nextBoolean(0.2) && `@${random.pickZipf(PEOPLE)}`,
  ];
  return (sentences.join('') + suffixes.filter(Boolean).join(' ')).trim();
}

function createTypeFields(
  random: Random,
  type: RecordType,
  createdAt: number,
): Partial<RecordContent> {
  switch (type) {
    case 'todo':
      return {
        checklistItems: repeat(random.nextInteger(1, 7), () => ({
          id: random.nextId(),
          text: createPhrase(random, 2, 5),
          done: random.nextBoolean(0.7),
        })),
      };
    case 'schedule': {
      const start = createdAt + random.nextInteger(1, MAX_SCHEDULE_LEAD_HOURS) * HOUR_MS;
      const end = start + (random.nextBoolean(0.05) ? 60 : 1) * HOUR_MS;
      return { eventAt: new Date(start).toISOString(), endAt: new Date(end).toISOString() };
    }
    case 'emotion':
      return { mood: random.pickUniform(MOODS) };
    case 'capsule':
      return { releaseAt: new Date(createdAt + YEAR_MS).toISOString() };
    default:
      return {};
  }
}

/** Yields valid records of all types, oldest first, created over the ten years before `now`. */
export function* generateRecords(count: number, now: number, seed = 2027): Generator<SeedRecord> {
  const random = new Random(seed);
  for (let index = 0; index < count; index += 1) {
    const createdAt = now - Math.ceil(HISTORY_MS * (1 - (index + random.nextFraction()) / count));
    const type = random.nextBoolean(0.02) ? 'capsule' : random.pickZipf(TYPES_BY_FREQUENCY);
    yield {
      ...createDefaultContent(type, createdAt),
      id: random.nextId(),
      createdAt: new Date(createdAt).toISOString(),
      updatedAt: new Date(createdAt).toISOString(),
      title: random.nextBoolean(0.6) ? createPhrase(random, 2, 6) : '',
      body: createBody(random),
      ...createTypeFields(random, type, createdAt),
    };
  }
}
