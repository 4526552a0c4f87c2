import {
  createOpenRecord,
  createRecord,
  DAY_MS,
  getTimeFromNow,
  listTitles,
  updateRecord,
} from '@/lib/records/__tests__/record-helpers';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { clearIndex } from '../search-index';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const readTable = (name: string) => context.database.query(`SELECT * FROM ${name}`);

it('writes no index page for an edit that keeps the text', async () => {
  const record = await createOpenRecord(context, { type: 'emotion', mood: 2, body: 'Rain #walks' });
  await createRecord(context, { body: 'In the same minute' });
  const expectedPages = await readTable('record_search_index_data');

  await updateRecord(context, record, { mood: 4 });

  expect(await readTable('record_search_index_data')).toEqual(expectedPages);
});

it('finds a record in its new position after only its time changed', async () => {
  const record = await createOpenRecord(context, { title: 'Moved', body: 'Rain' });
  await createRecord(context, { title: 'Kept', body: 'Rain' });

  await updateRecord(context, record, { eventAt: getTimeFromNow(context, -DAY_MS) });

  expect(await listTitles(context, { query: 'rain' })).toEqual(['Kept', 'Moved']);
});

it('filters by a tag that an edit made from an existing word', async () => {
  const record = await createOpenRecord(context, { title: 'Rain', body: 'walks' });

  await updateRecord(context, record, { body: '#walks' });

  expect(await listTitles(context, { query: 'rain', tag: 'walks' })).toEqual(['Rain']);
});

it('keeps its options, secure-delete among them, when it is cleared', async () => {
  const expectedOptions = await readTable('record_search_index_config');

  await context.database.runTransaction(clearIndex);

  expect(expectedOptions).toContainEqual({ k: 'secure-delete', v: 1 });
  expect(await readTable('record_search_index_config')).toEqual(expectedOptions);
});
