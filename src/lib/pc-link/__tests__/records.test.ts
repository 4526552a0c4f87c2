import { listDrafts, storeDraft } from '@/lib/records/drafts';
import { getRecord } from '@/lib/records/read-records';
import { createDefaultContent } from '@/lib/records/record-content';

import { startTestPcLink, type TestPcLink } from '../../../../dev/pc-link/create-test-pc-link';
import type { TestClient } from '../../../../dev/pc-link/test-client';
import type {
  ApiOpenRecord,
  ErrorResponse,
  RecordListResponse,
  StatusResponse,
  UpcomingResponse,
} from '../api-types';

const HOUR_MS = 3_600_000;

let link: TestPcLink;
let client: TestClient;

beforeEach(async () => {
  ({ client, ...link } = await startTestPcLink());
});

function getTimeIn(durationMs: number): string {
  return new Date(link.context.services.clock.now() + durationMs).toISOString();
}

function postRecord(body: unknown) {
  return client.sendRequest<ApiOpenRecord & ErrorResponse>('POST /records', { body });
}

async function createRecord(fields: object): Promise<ApiOpenRecord> {
  return (await postRecord({ type: 'memo', ...fields })).body;
}

function putRecord({ id, updatedAt }: ApiOpenRecord, fields: object) {
  const body = { updatedAt, ...fields };
  return client.sendRequest<ApiOpenRecord & ErrorResponse>(`PUT /records/${id}`, { body });
}

async function listPage(search = ''): Promise<RecordListResponse> {
  return (await client.sendRequest<RecordListResponse>(`GET /records${search}`)).body;
}

async function listTitles(search = ''): Promise<string[]> {
  return (await listPage(search)).records.map(({ title }) => title);
}

describe('POST /records', () => {
  it("applies the Editor's defaults and derives tags and people", async () => {
    const response = await postRecord({ type: 'memo', body: 'Buy #milk for @sam' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      title: '',
      eventAt: getTimeIn(0),
      tags: ['milk'],
      people: ['sam'],
    });
  });

  it.each([
    [{ title: 'No type' }, 'type'],
    [{ type: 'note', title: 'a' }, 'type'],
    [{ type: 'memo' }, 'body'],
    [{ type: 'memo', title: 'a'.repeat(121) }, 'title'],
    [{ type: 'memo', title: 7 }, 'title'],
    [{ type: 'memo', title: 'a', eventAt: '2027-02-30T00:00:00Z' }, 'eventAt'],
    [{ type: 'memo', title: 'a', id: '../a' }, 'id'],
    [{ type: 'emotion', title: 'a' }, 'mood'],
    [{ type: 'todo', title: 'a', checklistItems: [{ label: 'a' }] }, 'checklistItems'],
    [[], ''],
  ])('refuses %j and names the field %j', async (body, field) => {
    expect(await postRecord(body)).toMatchObject({ status: 422, body: { issues: [{ field }] } });
  });

  it('refuses a reminder in the past in the same words as the phone', async () => {
    const eventAt = getTimeIn(5 * 60_000);
    const { body } = await postRecord({
      type: 'schedule',
      title: 'a',
      eventAt,
      reminderOffsetMin: 60,
    });

    expect(body.error.message).toBe('Reminder time has passed');
  });

  it('names an over-long row by its index', async () => {
    const checklistItems = [{ text: '' }, { text: 'a'.repeat(501) }];
    const { body } = await postRecord({ type: 'todo', checklistItems });

    expect(body.issues).toMatchObject([{ code: 'tooLong', itemIndex: 1 }]);
  });

  it('accepts a record at every text limit', async () => {
    const checklistItems = Array.from({ length: 500 }, () => ({ text: '😀'.repeat(500) }));
    const record = await createRecord({ type: 'todo', body: '😀'.repeat(100_000), checklistItems });

    expect((await putRecord(record, record)).status).toBe(200);
  });

  it('creates one record when a request with an id is repeated', async () => {
    await createRecord({ id: 'first', title: 'Once' });

    expect((await postRecord({ type: 'memo', id: 'first', title: 'Once' })).status).toBe(409);
    expect(await listTitles()).toEqual(['Once']);
  });

  it('reports a failed write without its internal cause', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    link.context.services.sqlFaults.setFault({ mode: 'fail', pattern: 'INSERT INTO records' });

    const { status, body } = await postRecord({ type: 'memo', title: 'a' });

    expect(status).toBe(500);
    expect(body.error.message).toMatch(/^The phone couldn’t do that/);
  });
});

describe('PUT /records/:id', () => {
  it('accepts the record as GET returned it', async () => {
    const record = await createRecord({ type: 'todo', checklistItems: [{ text: 'Pack #trip' }] });

    const { body } = await putRecord(record, record);

    expect(body).toEqual({ ...record, updatedAt: getTimeIn(1) });
  });

  it('keeps omitted fields', async () => {
    const record = await createRecord({
      type: 'todo',
      body: 'Notes',
      checklistItems: [{ text: 'Pack' }],
    });

    const { body } = await putRecord(record, { title: 'Trip' });

    expect(body).toEqual({ ...record, title: 'Trip', updatedAt: getTimeIn(1) });
  });

  it('keeps the omitted fields of a stored row', async () => {
    const record = await createRecord({ type: 'todo', checklistItems: [{ text: 'Pack' }] });
    const { id } = record.checklistItems[0]!;

    const { body } = await putRecord(record, { checklistItems: [{ id, done: true }] });

    expect(body.checklistItems).toMatchObject([{ id, text: 'Pack', done: true }]);
  });

  it('gives a repeated row id to one row only', async () => {
    const record = await createRecord({ type: 'todo', checklistItems: [{ text: 'Pack' }] });
    const [item] = record.checklistItems;

    const { body } = await putRecord(record, { checklistItems: [item, item] });

    expect(new Set(body.checklistItems.map(({ id }) => id)).size).toBe(2);
  });

  it('ignores the fields that the phone derives', async () => {
    const record = await createRecord({ title: 'a' });

    const { body } = await putRecord(record, {
      id: 'b',
      tags: ['b'],
      createdAt: getTimeIn(9),
    });

    expect(body).toEqual({ ...record, updatedAt: getTimeIn(1) });
  });

  it('requires updatedAt', async () => {
    const record = await createRecord({ title: 'a' });

    expect((await putRecord(record, { updatedAt: undefined })).status).toBe(422);
  });

  it('answers a stale save with the current record', async () => {
    const record = await createRecord({ title: 'First' });
    await putRecord(record, { title: 'Second' });

    const response = await putRecord(record, { title: 'Stale' });

    expect(response).toMatchObject({ status: 409, body: { record: { title: 'Second' } } });
  });

  it("accepts the refused version with the conflict's updatedAt", async () => {
    const record = await createRecord({ title: 'First' });
    await putRecord(record, { title: 'Second' });
    const conflict = await putRecord(record, { title: 'Mine' });

    await putRecord(conflict.body.record!, { title: 'Mine' });

    expect(await getRecord(link.context, record.id)).toMatchObject({ title: 'Mine' });
  });

  it('accepts only one of two simultaneous saves', async () => {
    const record = await createRecord({ title: 'First' });

    const responses = await Promise.all(['A', 'B'].map((title) => putRecord(record, { title })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

it('answers 404 for a record after DELETE', async () => {
  const record = await createRecord({ title: 'a' });

  expect((await client.sendRequest(`DELETE /records/${record.id}`)).status).toBe(204);
  expect((await client.sendRequest(`GET /records/${record.id}`)).status).toBe(404);
  expect((await putRecord(record, record)).status).toBe(404);
});

it("keeps the phone's draft of a record after DELETE", async () => {
  const record = await createRecord({ title: 'a' });
  const content = { ...createDefaultContent('memo', 0), body: 'Typed on the phone' };
  await storeDraft(link.context, { recordId: record.id, baseUpdatedAt: record.updatedAt, content });

  await client.sendRequest(`DELETE /records/${record.id}`);

  expect(await listDrafts(link.context)).toHaveLength(1);
});

describe('GET /records', () => {
  it('pages through every record, newest first', async () => {
    const titles = Array.from({ length: 35 }, (_, index) => `Memo ${index}`);
    for (const [index, title] of titles.entries()) {
      await createRecord({ title, eventAt: getTimeIn(-index * HOUR_MS) });
    }

    const { nextCursor } = await listPage();

    expect([...(await listTitles()), ...(await listTitles(`?cursor=${nextCursor}`))]).toEqual(
      titles,
    );
  });

  it.each([
    [`?query=${encodeURIComponent('北京')}`, ['Trip']],
    ['?query=buy+mil', ['Shop']],
    ['?type=idea', ['Trip']],
    ['?tag=Milk', ['Shop']],
    ['?person=sam&type=idea', []],
    ['?query=&type=&tag=&person=&cursor=', ['Shop', 'Trip']],
  ])('filters by %s', async (search, expectedTitles) => {
    await createRecord({ title: 'Shop', body: 'Buy #milk for @sam' });
    await createRecord({ type: 'idea', title: 'Trip', body: '明天去北京', eventAt: getTimeIn(-1) });

    expect(await listTitles(search)).toEqual(expectedTitles);
  });

  it.each(['?type=note', '?cursor=a'])('answers %s with 400', async (search) => {
    expect((await client.sendRequest(`GET /records${search}`)).status).toBe(400);
  });
});

it('reports the future records beyond the nearest three', async () => {
  for (const dayCount of [1, 2, 3, 4]) {
    await createRecord({ title: `Day ${dayCount}`, eventAt: getTimeIn(dayCount * 24 * HOUR_MS) });
  }

  const { body } = await client.sendRequest<UpcomingResponse>('GET /upcoming');

  expect(body.recordCount).toBe(1);
  expect(await listTitles(`?cursor=${body.cursor}`)).toEqual(['Day 3', 'Day 2', 'Day 1']);
});

it('counts tags and people', async () => {
  await createRecord({ body: '#milk @sam' });
  await createRecord({ body: '#milk' });

  expect((await client.sendRequest('GET /labels')).body).toEqual({
    tags: [{ name: 'milk', recordCount: 2 }],
    people: [{ name: 'sam', recordCount: 1 }],
  });
});

it('changes the revision only when data changes', async () => {
  const getRevision = async () =>
    (await client.sendRequest<StatusResponse>('GET /status')).body.revision;
  const revision = await getRevision();
  expect(await getRevision()).toBe(revision);

  await createRecord({ title: 'a' });

  expect(await getRevision()).not.toBe(revision);
});
