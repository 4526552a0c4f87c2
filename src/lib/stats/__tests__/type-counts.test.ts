import { writeDatedRecords } from '@/lib/calendar/__tests__/dated-records';
import { deleteRecord } from '@/lib/records/delete-record';
import { eraseAllRecords } from '@/lib/records/write-records';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { formatPercentage, listTypeCounts } from '../type-counts';

const eventAt = '2027-03-01T09:00';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await writeDatedRecords(context, [
    { id: 'memo', type: 'memo', eventAt },
    { type: 'idea', eventAt },
    { type: 'idea', eventAt },
    { type: 'idea', eventAt },
  ]);
});

async function getMemoCount(): Promise<number | undefined> {
  return (await listTypeCounts(context)).find(({ type }) => type === 'memo')?.recordCount;
}

it('lists all six types with their shares, the most frequent first', async () => {
  expect(await listTypeCounts(context)).toEqual([
    { type: 'idea', recordCount: 3, percentage: 75 },
    { type: 'memo', recordCount: 1, percentage: 25 },
    { type: 'todo', recordCount: 0, percentage: 0 },
    { type: 'schedule', recordCount: 0, percentage: 0 },
    { type: 'emotion', recordCount: 0, percentage: 0 },
    { type: 'capsule', recordCount: 0, percentage: 0 },
  ]);
});

it('counts an edited record once', async () => {
  await writeDatedRecords(context, [{ id: 'memo', eventAt: '2027-03-02T09:00' }]);

  expect(await getMemoCount()).toBe(1);
});

it('does not count a deleted record', async () => {
  await deleteRecord(context, 'memo');

  expect(await getMemoCount()).toBe(0);
});

it('gives every type 0% after all records are erased', async () => {
  await context.database.runTransaction(eraseAllRecords);

  const percentages = (await listTypeCounts(context)).map(({ percentage }) => percentage);
  expect(percentages).toEqual([0, 0, 0, 0, 0, 0]);
});

it.each([
  [0, '0%'],
  [0.2, '<1%'],
  [39.08, '39%'],
  [99.8, '>99%'],
  [100, '100%'],
])('formats %d as %s', (percentage, expected) => {
  expect(formatPercentage(percentage)).toBe(expected);
});
