import type { SealedRecord } from '@/lib/records/types';

import { startTestPcLink, type TestPcLink } from '../../../../dev/pc-link/create-test-pc-link';
import type { TestClient } from '../../../../dev/pc-link/test-client';
import type { RecordListResponse } from '../api-types';

const SEAL_DURATION_MS = 120_000;

let link: TestPcLink;
let client: TestClient;
let capsule: SealedRecord;

beforeEach(async () => {
  ({ client, ...link } = await startTestPcLink());
  const releaseAt = new Date(link.context.services.clock.now() + SEAL_DURATION_MS).toISOString();
  const body = { id: 'capsule', type: 'capsule', title: 'Later', body: '#secret', releaseAt };
  capsule = (await client.sendRequest<SealedRecord>('POST /records', { body })).body;
});

it.each(['/records', '/records/capsule', '/labels'])('shows no content in %s', async (path) => {
  const { status, bytes } = await client.sendRequest(`GET ${path}`);

  expect(status).toBe(200);
  expect(bytes.toString()).not.toContain('secret');
});

it.each(['?query=secret', '?tag=secret'])('is not found by %s', async (search) => {
  const { body } = await client.sendRequest<RecordListResponse>(`GET /records${search}`);

  expect(body.records).toEqual([]);
});

it('cannot be edited', async () => {
  const body = { ...capsule, releaseAt: capsule.createdAt };

  expect((await client.sendRequest('PUT /records/capsule', { body })).status).toBe(403);
});

it('cannot be replaced through POST', async () => {
  const body = { id: 'capsule', type: 'memo', title: 'Now' };

  expect((await client.sendRequest('POST /records', { body })).status).toBe(403);
});

it('can be deleted', async () => {
  await client.sendRequest('DELETE /records/capsule');

  expect((await client.sendRequest('GET /records/capsule')).status).toBe(404);
});

it('opens at its release time', async () => {
  link.context.services.clock.advance(SEAL_DURATION_MS);

  const { body } = await client.sendRequest('GET /records/capsule');

  expect(body).toMatchObject({ sealed: false, body: '#secret' });
});
