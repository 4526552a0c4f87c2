/** @jest-environment ./dev/jest/time-zone-environment.js */
import * as fc from 'fast-check';

import { toDayKey } from '@/lib/dates/local-days';

import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { listDayRecords } from '../day-records';
import { getDaySummaries } from '../day-summaries';
import { listMonthDays } from '../months';
import { getIds, writeDatedRecords } from './dated-records';

const LIMIT = 50;
const HOUR_MS = 3_600_000;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-17T10:00Z' });
});

async function listMarkedDays(month: string): Promise<string[]> {
  return Object.keys(await getDaySummaries(context, listMonthDays(month)));
}

describe('getDaySummaries', () => {
  it('gives a day its record count and each of its types once', async () => {
    await writeDatedRecords(context, [
      { type: 'idea', eventAt: '2027-03-04T08:00' },
      { type: 'memo', eventAt: '2027-03-04T00:00' },
      { type: 'memo', eventAt: '2027-03-04T23:59:59.999' },
    ]);

    expect(await getDaySummaries(context, listMonthDays('2027-03'))).toEqual({
      '2027-03-04': { recordCount: 3, types: ['memo', 'idea'] },
    });
  });

  it('marks each day that a schedule spans', async () => {
    await writeDatedRecords(context, [
      { type: 'schedule', eventAt: '2027-02-27T18:00', endAt: '2027-03-02T09:00' },
    ]);

    expect(await listMarkedDays('2027-03')).toEqual(['2027-03-01', '2027-03-02']);
  });

  it('does not mark the next day for a schedule that ends at midnight', async () => {
    await writeDatedRecords(context, [
      { type: 'schedule', eventAt: '2027-03-04T22:00', endAt: '2027-03-05T00:00' },
    ]);

    expect(await listMarkedDays('2027-03')).toEqual(['2027-03-04']);
  });

  it('marks a whole month inside a schedule of decades', async () => {
    await writeDatedRecords(context, [
      { type: 'schedule', eventAt: '1990-01-01T09:00', endAt: '2060-01-01T09:00' },
    ]);

    expect(await listMarkedDays('2027-03')).toHaveLength(31);
  });

  it('marks the event day and the release day of a capsule', async () => {
    await writeDatedRecords(context, [
      { type: 'capsule', eventAt: '2027-03-04T08:00', releaseAt: '2027-03-20T08:00' },
    ]);

    expect(await listMarkedDays('2027-03')).toEqual(['2027-03-04', '2027-03-20']);
  });

  it('counts a capsule once if it is released on its event day', async () => {
    await writeDatedRecords(context, [
      { type: 'capsule', eventAt: '2027-03-04T08:00', releaseAt: '2027-03-04T20:00' },
    ]);

    expect(await getDaySummaries(context, ['2027-03-04'])).toEqual({
      '2027-03-04': { recordCount: 1, types: ['capsule'] },
    });
  });

  it.each(['1000-01-01', '9999-12-31'])('marks %s, the limit of record dates', async (day) => {
    await writeDatedRecords(context, [{ eventAt: `${day}T12:00` }]);

    expect(await listMarkedDays(day.slice(0, 7))).toEqual([day]);
  });

  it('marks the local day of a record from 07:30 in Seoul', async () => {
    setTimeZone('Asia/Seoul');
    await writeDatedRecords(context, [{ eventAt: '2027-02-28T22:30Z' }]);

    expect(await listMarkedDays('2027-03')).toEqual(['2027-03-01']);
  });

  it('separates the days around a skipped midnight in Santiago', async () => {
    setTimeZone('America/Santiago');
    await writeDatedRecords(context, [
      { eventAt: '2026-09-05T23:59-04:00' },
      { eventAt: '2026-09-06T01:00-03:00' },
      { eventAt: '2026-09-07T00:30-03:00' },
    ]);

    expect(await listMarkedDays('2026-09')).toEqual(['2026-09-05', '2026-09-06', '2026-09-07']);
  });
});

describe('listDayRecords', () => {
  it('lists the records of the day only, newest first', async () => {
    await writeDatedRecords(context, [
      { id: 'morning', eventAt: '2027-03-04T00:00' },
      { id: 'evening', eventAt: '2027-03-04T23:59' },
      { id: 'next-day', eventAt: '2027-03-05T00:00' },
    ]);

    expect(getIds(await listDayRecords(context, '2027-03-04', LIMIT))).toEqual([
      'evening',
      'morning',
    ]);
  });

  it('keeps the newest records within the limit', async () => {
    await writeDatedRecords(context, [
      { id: 'trip', type: 'schedule', eventAt: '2027-03-01T08:00', endAt: '2027-03-05T08:00' },
      { id: 'older', eventAt: '2027-03-04T08:00', createdAt: '2027-03-04T08:00' },
      { id: 'newer', eventAt: '2027-03-04T08:00', createdAt: '2027-03-04T09:00' },
    ]);

    expect(getIds(await listDayRecords(context, '2027-03-04', 2))).toEqual(['newer', 'older']);
  });

  it('lists a capsule as sealed on a release day that has not come', async () => {
    await writeDatedRecords(context, [
      { type: 'capsule', eventAt: '2027-03-04T08:00', releaseAt: '2028-03-04T08:00' },
    ]);

    expect(await listDayRecords(context, '2028-03-04', LIMIT)).toMatchObject([{ sealed: true }]);
  });
});

it('lists and counts a schedule of any length once on each of its days', async () => {
  setTimeZone('Europe/Berlin');
  const days = listMonthDays('2026-03');
  const firstStart = Date.parse('2026-02-20T00:00');

  await fc.assert(
    fc.asyncProperty(fc.nat(40 * 24), fc.nat(20 * 24), async (startHours, durationHours) => {
      const eventAt = firstStart + startHours * HOUR_MS;
      const endAt = eventAt + durationHours * HOUR_MS;
      await writeDatedRecords(context, [{ id: 'trip', type: 'schedule', eventAt, endAt }]);
      const lastDay = toDayKey(Math.max(eventAt, endAt - 1));
      const summaries = await getDaySummaries(context, days);

      for (const day of days) {
        const expectedCount = day >= toDayKey(eventAt) && day <= lastDay ? 1 : 0;
        expect(summaries[day]?.recordCount ?? 0).toBe(expectedCount);
        expect(await listDayRecords(context, day, LIMIT)).toHaveLength(expectedCount);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
