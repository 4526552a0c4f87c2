import * as fc from 'fast-check';

import {
  createRecord,
  DAY_MS,
  getTimeFromNow,
  listTitles,
} from '@/lib/records/__tests__/record-helpers';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { seedPartialRecords, type SeedRecord } from '../../../../dev/sample-data/seed-records';
import { getHiddenUpcoming, listTimeline } from '../list-timeline';
import { InvalidCursorError } from '../timeline-cursor';
import { EMPTY_FILTER, type TimelineFilter } from '../timeline-filter';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function listAllIds(listContext: TestContext, filter: Partial<TimelineFilter>) {
  const ids: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await listTimeline(listContext, { ...EMPTY_FILTER, ...filter }, cursor);
    ids.push(...page.records.map((card) => card.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ids;
}

type Fields = Pick<SeedRecord, 'id' | 'type' | 'body' | 'eventAt' | 'createdAt'>;

const getSortKey = ({ eventAt, createdAt, id }: Fields) => `${eventAt} ${createdAt} ${id}`;

it.each<[Partial<TimelineFilter>, (record: Fields) => boolean]>([
  [{}, () => true],
  [{ type: 'idea' }, (record) => record.type === 'idea'],
  [{ tag: 'red' }, (record) => record.body.includes('#red')],
  [
    { tag: 'red', type: 'idea' },
    (record) => record.type === 'idea' && record.body.includes('#red'),
  ],
  [{ query: 'apple' }, (record) => record.body.includes('apple')],
  [
    { query: 'apple', type: 'memo', tag: 'red', person: 'sam' },
    (record) => record.type === 'memo' && record.body === 'apple #red @sam',
  ],
])('pages through %j with each match once and in order, ties included', async (filter, isMatch) => {
  // Few distinct times, within and across minutes and on both sides of 1970, force ties.
  const time = fc.integer({ min: -6, max: 6 }).map((step) => new Date(step * 25_000).toISOString());
  const fields = fc.record({
    id: fc.uuid(),
    type: fc.constantFrom('memo', 'idea'),
    body: fc.constantFrom('apple', 'apple #red', 'apple #red @sam', 'pear #red', 'pear @sam'),
    eventAt: time,
    createdAt: time,
  });
  const dataSet = fc.uniqueArray(fields, {
    selector: ({ id }) => id,
    minLength: 60,
    maxLength: 400,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(dataSet, async (records) => {
      const runContext = await createTestContext();
      await seedPartialRecords(runContext, records);
      const expectedIds = records
        .filter(isMatch)
        .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1))
        .map(({ id }) => id);
      expect(await listAllIds(runContext, filter)).toEqual(expectedIds);
    }),
    { seed: 20270110, numRuns: 10 },
  );
});

it('combines a tag and a person with AND', async () => {
  await createRecord(context, { title: 'Both', body: '#trip @sam' });
  await createRecord(context, { title: 'Tag', body: '#trip' });
  await createRecord(context, { title: 'Person', body: '@sam' });
  expect(await listTitles(context, { tag: 'trip', person: 'sam' })).toEqual(['Both']);
});

it('tells apart tags that differ only by an accent when it combines filters', async () => {
  await createRecord(context, { title: 'Accent', body: '#café' });
  await createRecord(context, { title: 'Plain', body: '#cafe' });
  expect(await listTitles(context, { tag: 'café', type: 'memo' })).toEqual(['Accent']);
});

it.each(['"', '\0', 'a b', ''])('finds nothing for the tag %j and a type', async (tag) => {
  await createRecord(context, { body: '#trip' });
  expect(await listTitles(context, { tag, type: 'memo' })).toEqual([]);
});

it('rejects a malformed cursor', async () => {
  await expect(listTimeline(context, EMPTY_FILTER, 'x')).rejects.toThrow(InvalidCursorError);
});

describe('upcoming records', () => {
  async function createDailyRecords(lastDay: number) {
    for (let day = 0; day <= lastDay; day += 1) {
      await createRecord(context, {
        title: `${day}`,
        eventAt: getTimeFromNow(context, day * DAY_MS),
      });
    }
  }

  it('hides none of three', async () => {
    await createDailyRecords(3);
    expect(await getHiddenUpcoming(context)).toEqual({ recordCount: 0, cursor: null });
  });

  it('hides all but the three nearest', async () => {
    await createDailyRecords(5);
    const { recordCount, cursor } = await getHiddenUpcoming(context);
    const { records } = await listTimeline(context, EMPTY_FILTER, cursor);
    expect(recordCount).toBe(2);
    expect(records.map((card) => card.title)).toEqual(['3', '2', '1', '0']);
  });
});
