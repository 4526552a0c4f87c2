import { startTestPcLink } from '../../../../dev/pc-link/create-test-pc-link';
import type { TestClient } from '../../../../dev/pc-link/test-client';
import type { ApiOpenRecord, RecordListResponse } from '../api-types';

let client: TestClient;
let record: ApiOpenRecord;

beforeEach(async () => {
  ({ client } = await startTestPcLink());
  const body = { type: 'todo', body: 'Pack #bags', checklistItems: [{ text: 'Passport' }] };
  record = (await client.sendRequest<ApiOpenRecord>('POST /records', { body })).body;
});

function putRecord(fields: object) {
  const body = { updatedAt: record.updatedAt, ...fields };
  return client.sendRequest(`PUT /records/${record.id}`, { body });
}

it('refuses to create a record whose text is in an unknown field', async () => {
  const body = { type: 'memo', title: 'Notes', content: 'A long text' };

  expect(await client.sendRequest('POST /records', { body })).toMatchObject({
    status: 422,
    body: { issues: [{ field: 'content' }] },
  });
});

it.each([
  [{ Title: 'New' }, 'Title'],
  [{ event_at: '2027-01-01T00:00:00Z' }, 'event_at'],
  [{ checklistItems: [{ text: 'Passport', checked: true }] }, 'checklistItems'],
  [{ deleted: true }, 'deleted'],
])('refuses the update %j and names the field %j', async (fields, field) => {
  expect(await putRecord(fields)).toMatchObject({ status: 422, body: { issues: [{ field }] } });
});

it('accepts a card from the list as an update, and keeps what the card lacks', async () => {
  const [card] = (await client.sendRequest<RecordListResponse>('GET /records')).body.records;

  expect(await putRecord({ ...card, title: 'New' })).toMatchObject({
    status: 200,
    body: { title: 'New', body: 'Pack #bags', checklistItems: [{ text: 'Passport' }] },
  });
});

it('accepts a whole record as a new one under another id', async () => {
  const body = { ...record, id: 'copy' };

  expect((await client.sendRequest('POST /records', { body })).status).toBe(201);
});
