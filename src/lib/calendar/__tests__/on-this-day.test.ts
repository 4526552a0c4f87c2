/** @jest-environment ./dev/jest/time-zone-environment.js */
import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { countOnThisDay, listOnThisDay } from '../on-this-day';
import { getIds, writeDatedRecords } from './dated-records';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Each record's id is its day. */
function writeRecordsOn(days: string[]): Promise<void> {
  return writeDatedRecords(
    context,
    days.map((day) => ({ id: day, eventAt: `${day}T12:00` })),
  );
}

async function listIds(day: string, limit = 50): Promise<string[]> {
  return getIds(await listOnThisDay(context, day, limit));
}

it('lists the same date of earlier years only, newest first', async () => {
  await writeRecordsOn(['2019-03-17', '2026-03-17', '2026-03-18', '2027-03-17', '2028-03-17']);

  expect(await listIds('2027-03-17')).toEqual(['2026-03-17', '2019-03-17']);
});

it('lists nothing without earlier records', async () => {
  expect(await listIds('2027-03-17')).toEqual([]);
});

it('keeps the newest records within the limit', async () => {
  await writeRecordsOn(['2024-03-17', '2025-03-17', '2026-03-17']);

  expect(await listIds('2027-03-17', 2)).toEqual(['2026-03-17', '2025-03-17']);
});

it('finds a record that a record early in the next year follows', async () => {
  await writeRecordsOn(['2025-12-31', '2026-01-01']);

  expect(await listIds('2027-12-31')).toEqual(['2025-12-31']);
});

it('finds a record from the year 1000', async () => {
  await writeRecordsOn(['1000-03-17', '2026-03-17']);

  expect(await listIds('2027-03-17')).toEqual(['2026-03-17', '1000-03-17']);
});

it.each([
  ['2027-02-28', ['2024-02-29', '2024-02-28']],
  ['2028-02-28', ['2024-02-28']],
  ['2028-02-29', ['2024-02-29']],
  ['2027-03-01', ['2023-03-01']],
])('on %s, around the leap day, lists %j', async (day, expectedIds) => {
  await writeRecordsOn(['2023-03-01', '2024-02-28', '2024-02-29']);

  expect(await listIds(day)).toEqual(expectedIds);
});

it('matches the local date of a record from 07:30 on 1 January in Seoul', async () => {
  setTimeZone('Asia/Seoul');
  await writeDatedRecords(context, [{ id: 'new-year', eventAt: '2025-12-31T22:30Z' }]);

  expect(await listIds('2027-01-01')).toEqual(['new-year']);
});

it('counts the records that it lists', async () => {
  await writeRecordsOn(['2019-03-17', '2026-03-17', '2026-03-18', '2027-03-17']);

  expect(await countOnThisDay(context, '2027-03-17')).toBe(2);
});
