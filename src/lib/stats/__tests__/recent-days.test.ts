/** @jest-environment ./dev/jest/time-zone-environment.js */
import { writeDatedRecords, type DatedRecord } from '@/lib/calendar/__tests__/dated-records';

import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import { createTestContext } from '../../../../dev/node/create-test-context';
import { getHeatmapBand, listRecentDays, type DayActivity } from '../recent-days';

async function listDaysAt(now: string, records: DatedRecord[] = []): Promise<DayActivity[]> {
  const context = await createTestContext({ now });
  await writeDatedRecords(context, records);
  return listRecentDays(context);
}

function listActiveDays(days: DayActivity[]): string[] {
  return days.filter(({ recordCount }) => recordCount > 0).map(({ day }) => day);
}

it.each([
  ['Europe/Berlin', '2026-03-30T00:20', '2026-01-06'],
  ['Europe/Berlin', '2026-10-25T23:40', '2026-08-03'],
  ['America/Santiago', '2026-09-06T01:00', '2026-06-15'],
  ['America/Santiago', '2026-04-05T00:00', '2026-01-12'],
])('has 84 distinct days in %s at %s, starting on %s', async (timeZone, now, firstDay) => {
  setTimeZone(timeZone);

  const days = (await listDaysAt(now)).map(({ day }) => day);

  expect(new Set(days).size).toBe(84);
  expect([days[0], days[83]]).toEqual([firstDay, now.slice(0, 10)]);
});

it('counts a record from 07:30 in Seoul on its local day', async () => {
  setTimeZone('Asia/Seoul');

  const days = await listDaysAt('2027-03-17T10:00', [{ eventAt: '2027-03-16T22:30Z' }]);

  expect(listActiveDays(days)).toEqual(['2027-03-17']);
});

it('counts a record on the day of its creation', async () => {
  const days = await listDaysAt('2027-03-17T10:00', [
    { eventAt: '2027-03-01T09:00', createdAt: '2027-03-14T09:00' },
  ]);

  expect(listActiveDays(days)).toEqual(['2027-03-14']);
});

it('leaves out a record from 84 days ago', async () => {
  const days = await listDaysAt('2027-03-17T10:00', [
    { eventAt: '2026-12-23T23:59' },
    { eventAt: '2026-12-24T00:00' },
  ]);

  expect(listActiveDays(days)).toEqual(['2026-12-24']);
});

it('averages the moods of an event day, and gives other days no mood', async () => {
  const createdAt = '2027-03-17T09:00';
  const days = await listDaysAt('2027-03-17T10:00', [
    { type: 'emotion', mood: 2, eventAt: '2027-03-16T08:00', createdAt },
    { type: 'emotion', mood: 5, eventAt: '2027-03-16T20:00', createdAt },
  ]);

  expect(days.slice(-3).map(({ averageMood }) => averageMood)).toEqual([null, 3.5, null]);
});

it.each([
  [0, 0],
  [1, 1],
  [2, 2],
  [3, 2],
  [4, 3],
  [900, 3],
])('shades %i records with band %i', (recordCount, band) => {
  expect(getHeatmapBand(recordCount)).toBe(band);
});
