/** @jest-environment ./dev/jest/time-zone-environment.js */
import * as fc from 'fast-check';

import { writeDatedRecords } from '@/lib/calendar/__tests__/dated-records';
import { addDays, toDayKey } from '@/lib/dates/local-days';
import { deleteRecord } from '@/lib/records/delete-record';

import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { getStreaks } from '../streaks';

const HOUR_MS = 3_600_000;

/** Each record's id is `record-` and its index. */
async function createHistory(now: string, times: (string | number)[]): Promise<TestContext> {
  const context = await createTestContext({ now });
  await writeDatedRecords(
    context,
    times.map((eventAt, index) => ({ id: `record-${index}`, eventAt })),
  );
  return context;
}

it('has no streak without records', async () => {
  const context = await createHistory('2027-03-17T10:00', []);

  expect(await getStreaks(context)).toEqual({ currentStreak: 0, longestStreak: 0 });
});

it('keeps a streak that ends yesterday', async () => {
  const context = await createHistory('2027-03-17T23:59', ['2027-03-15T09:00', '2027-03-16T09:00']);

  expect(await getStreaks(context)).toEqual({ currentStreak: 2, longestStreak: 2 });
});

it('ends the current streak after a whole day without a record', async () => {
  const context = await createHistory('2027-03-18T00:00', ['2027-03-15T09:00', '2027-03-16T23:59']);

  expect(await getStreaks(context)).toEqual({ currentStreak: 0, longestStreak: 2 });
});

it('counts the day of creation, not the event day', async () => {
  const context = await createTestContext({ now: '2027-03-17T10:00' });
  await writeDatedRecords(context, [
    { eventAt: '2027-03-01T09:00', createdAt: '2027-03-17T09:00' },
    { eventAt: '2027-03-02T09:00', createdAt: '2027-03-17T09:30' },
  ]);

  expect(await getStreaks(context)).toEqual({ currentStreak: 1, longestStreak: 1 });
});

it('splits a streak when the only record of a day is deleted', async () => {
  const times = ['2027-03-15T09:00', '2027-03-16T09:00', '2027-03-17T09:00'];
  const context = await createHistory('2027-03-17T10:00', times);

  await deleteRecord(context, 'record-1');

  expect(await getStreaks(context)).toEqual({ currentStreak: 1, longestStreak: 1 });
});

it.each(['1000-06', '1969-12'])('finds the longest streak in %s', async (month) => {
  const times = [`${month}-28T09:00`, `${month}-29T09:00`, `${month}-30T09:00`, '2027-03-17T09:00'];
  const context = await createHistory('2027-03-17T10:00', times);

  expect(await getStreaks(context)).toEqual({ currentStreak: 1, longestStreak: 3 });
});

it('counts a record from 07:30 in Seoul on its local day', async () => {
  setTimeZone('Asia/Seoul');
  const times = ['2027-03-16T20:00+09:00', '2027-03-17T07:30+09:00'];
  const context = await createHistory('2027-03-17T08:00+09:00', times);

  expect(await getStreaks(context)).toMatchObject({ currentStreak: 2 });
});

it('has a streak of 3 for 28–30 March 2026 in Berlin', async () => {
  setTimeZone('Europe/Berlin');
  const times = ['2026-03-28T23:30+01:00', '2026-03-29T23:30+02:00', '2026-03-30T00:10+02:00'];
  const context = await createHistory('2026-03-30T00:20+02:00', times);

  expect(await getStreaks(context)).toEqual({ currentStreak: 3, longestStreak: 3 });
});

it('continues a streak across a skipped midnight in Santiago', async () => {
  setTimeZone('America/Santiago');
  const times = ['2026-09-05T23:59-04:00', '2026-09-06T01:00-03:00', '2026-09-07T00:00-03:00'];
  const context = await createHistory('2026-09-07T00:10-03:00', times);

  expect(await getStreaks(context)).toEqual({ currentStreak: 3, longestStreak: 3 });
});

it('regroups the days after the time zone changes', async () => {
  setTimeZone('Europe/London');
  const times = ['2027-03-16T10:00Z', '2027-03-16T20:00Z'];
  const context = await createHistory('2027-03-16T21:00Z', times);

  setTimeZone('Asia/Seoul');

  expect(await getStreaks(context)).toEqual({ currentStreak: 2, longestStreak: 2 });
});

function findLongestStreak(times: number[]): number {
  const days = new Set(times.map(toDayKey));
  const countFrom = (day: string): number => (days.has(day) ? 1 + countFrom(addDays(day, 1)) : 0);
  return Math.max(0, ...[...days].map(countFrom));
}

it.each(['America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'agrees with a day-by-day count after any writes and deletes in %s',
  async (timeZone) => {
    setTimeZone(timeZone);
    const firstTime = Date.parse('2026-09-02T00:00Z');
    const entryArbitrary = fc.record({
      time: fc.nat(8 * 24).map((hours) => firstTime + hours * HOUR_MS),
      isDeleted: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(entryArbitrary, { minLength: 12 }), async (entries) => {
        const context = await createHistory(
          '2026-10-01T10:00',
          entries.map(({ time }) => time),
        );
        for (const [index, { isDeleted }] of entries.entries()) {
          if (isDeleted) await deleteRecord(context, `record-${index}`);
        }

        const keptTimes = entries.filter(({ isDeleted }) => !isDeleted).map(({ time }) => time);
        expect((await getStreaks(context)).longestStreak).toBe(findLongestStreak(keptTimes));
      }),
      { seed: 1, numRuns: 20 },
    );
  },
);
