import { setTimeout } from 'node:timers/promises';

import { listStoredFiles } from '@/lib/attachments/__tests__/capture-helpers';
import { createDefaultContent } from '@/lib/records/record-content';
import { saveRecord } from '@/lib/records/save-record';

import { createTestImage } from '../../../../dev/node/create-test-image';
import { startTestPcLink, type TestPcLink } from '../../../../dev/pc-link/create-test-pc-link';
import type { TestClient } from '../../../../dev/pc-link/test-client';
import type { ApiAttachment, ApiOpenRecord, ErrorResponse } from '../api-types';

const AUDIO_BYTES = Uint8Array.from({ length: 300_000 }, (_, index) => index % 251);

let link: TestPcLink;
let client: TestClient;

beforeEach(async () => {
  ({ client, ...link } = await startTestPcLink());
});

async function uploadPhoto(width = 8, height = 6): Promise<ApiAttachment> {
  const body = await createTestImage(width, height);
  return (await client.sendRequest<ApiAttachment>('POST /attachments', { body })).body;
}

function postRecord(fields: object, sender = client) {
  const body = { type: 'memo', title: 'Photos', ...fields };
  return sender.sendRequest<ApiOpenRecord & ErrorResponse>('POST /records', { body });
}

function putRecord(body: ApiOpenRecord) {
  return client.sendRequest<ApiOpenRecord>(`PUT /records/${body.id}`, { body });
}

async function getDownloadStatus(path: string, sender = client): Promise<number> {
  return (await sender.sendRequest(`GET /attachments/${path}`)).status;
}

/** Stores the attachment `voice`, as the phone's Editor does. */
async function saveVoiceMemo(mimeType = 'audio/mp4'): Promise<void> {
  const { clock, files } = link.context.services;
  const filePath = 'attachments/voice.m4a';
  await files.writeBytes(filePath, AUDIO_BYTES);
  const content = createDefaultContent('memo', clock.now());
  content.attachments.push({
    id: 'voice',
    kind: 'audio',
    filePath,
    thumbnailPath: null,
    mimeType,
    bytes: AUDIO_BYTES.length,
    durationSec: 20,
    width: null,
    height: null,
    createdAt: content.eventAt,
  });
  await saveRecord(link.context, { recordId: 'memo', baseUpdatedAt: null, content });
}

describe('an upload', () => {
  it('is re-encoded to at most 2048 pixels', async () => {
    expect(await uploadPhoto(3000, 1500)).toMatchObject({ width: 2048, height: 1024 });
  });

  it('is refused, leaving no file, if it is not an image', async () => {
    const response = await client.sendRequest('POST /attachments', { body: Buffer.from('text') });

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'invalidPhoto' } } });
    expect(await listStoredFiles(link.context)).toEqual([]);
  });

  it('leaves no file if the client disconnects', async () => {
    const { files } = link.context.services;
    const removeFile = files.remove.bind(files);
    const removal = new Promise((resolve) => {
      jest.spyOn(files, 'remove').mockImplementation((path) => removeFile(path).then(resolve));
    });
    const request = client.encodeRequest('POST /attachments', { body: new Uint8Array(1000) });
    const connection = client.sendBytes(request.subarray(0, -1));
    while ((await listStoredFiles(link.context)).length === 0) await setTimeout(1);

    connection.destroy();
    await removal;

    expect(await listStoredFiles(link.context)).toEqual([]);
  });

  it.each([
    ['it is discarded', (id: string) => client.sendRequest(`DELETE /attachments/${id}`)],
    ['its client signs out', () => client.sendRequest('DELETE /auth')],
    ['the server stops', () => link.controller.stop()],
  ])('is removed when %s', async (_description, abandonUpload) => {
    const { id } = await uploadPhoto();
    expect(await listStoredFiles(link.context)).toHaveLength(2);

    await abandonUpload(id);

    expect(await listStoredFiles(link.context)).toEqual([]);
  });

  it('stays after the server stops once it is saved', async () => {
    await postRecord({ attachments: [await uploadPhoto()] });

    await link.controller.stop();

    expect(await listStoredFiles(link.context)).toHaveLength(2);
  });

  it('can be saved after a refused save and an expired session', async () => {
    const attachments = [await uploadPhoto()];
    await postRecord({ attachments, title: 'a'.repeat(121) });
    link.context.services.clock.advance(30 * 60_000);
    await client.signIn(link.getInfo().pin);

    expect((await postRecord({ attachments })).body.attachments).toHaveLength(1);
  });

  it('is not available to another address', async () => {
    const photo = await uploadPhoto();
    const otherClient = link.createClient('127.0.0.3');
    await otherClient.signIn(link.getInfo().pin);

    expect(await getDownloadStatus(photo.id, otherClient)).toBe(404);
    expect((await postRecord({ attachments: [photo] }, otherClient)).status).toBe(422);
  });

  it('is refused after 100 unsaved ones', async () => {
    const body = await createTestImage(1, 1);
    for (let index = 0; index < 100; index += 1)
      await client.sendRequest('POST /attachments', { body });

    expect((await client.sendRequest('POST /attachments', { body })).status).toBe(429);
  });
});

describe('saving', () => {
  it('refuses an eleventh photo', async () => {
    const attachments = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto()));

    expect((await postRecord({ attachments })).body.issues).toMatchObject([{ code: 'tooMany' }]);
  });

  it("refuses another record's attachment", async () => {
    await saveVoiceMemo();

    const { body } = await postRecord({ attachments: [{ id: 'voice' }] });

    expect(body).toMatchObject({ error: { code: 'unknownAttachment' }, attachmentIds: ['voice'] });
  });

  it('ignores a file path in the request', async () => {
    await saveVoiceMemo();
    const photo = await uploadPhoto();

    await postRecord({ attachments: [{ ...photo, filePath: 'attachments/voice.m4a' }] });

    expect((await client.sendRequest(`GET /attachments/${photo.id}`)).bytes).toHaveLength(
      photo.bytes,
    );
  });

  it('keeps the attachments of a record that is sent back unchanged', async () => {
    const { body: record } = await postRecord({ attachments: [await uploadPhoto()] });

    expect((await putRecord(record)).body.attachments).toEqual(record.attachments);
  });

  it('skips an attachment that was removed before "Keep my version"', async () => {
    const { body: record } = await postRecord({ attachments: [await uploadPhoto()] });
    const { body: current } = await putRecord({ ...record, attachments: [] });

    const response = await putRecord({ ...record, updatedAt: current.updatedAt });

    expect(response).toMatchObject({ status: 200, body: { attachments: [] } });
  });

  it.each(['/records', '/records/photos'])('leaves file paths out of %s', async (path) => {
    await postRecord({ id: 'photos', attachments: [await uploadPhoto()] });

    const { bytes } = await client.sendRequest(`GET ${path}`);

    expect(bytes.toString()).toMatch(/"(thumbnails|attachments)":\[\{/);
    expect(bytes.toString()).not.toMatch(/attachments\/|Path/);
  });
});

describe('a download', () => {
  it("has the file's bytes and type", async () => {
    await saveVoiceMemo();

    const { bytes, headers } = await client.sendRequest('GET /attachments/voice');

    expect(bytes.equals(AUDIO_BYTES)).toBe(true);
    expect(headers['content-type']).toBe('audio/mp4');
  });

  it.each(['text/html', 'image/svg+xml', 'audio/mp4\r\nSet-Cookie: a=b'])(
    'does not pass on the stored type %j',
    async (mimeType) => {
      await saveVoiceMemo(mimeType);

      const { headers } = await client.sendRequest('GET /attachments/voice');

      expect(headers['content-type']).toBe('application/octet-stream');
    },
  );

  it.each(['voice.m4a', '../daystrand.db', '..%2Fdaystrand.db', 'voice/thumbnail'])(
    'of %s is not found',
    async (path) => {
      await saveVoiceMemo();

      expect(await getDownloadStatus(path)).toBe(404);
    },
  );

  it('of a missing file is not found', async () => {
    await saveVoiceMemo();
    await link.context.services.files.remove('attachments/voice.m4a');

    expect(await getDownloadStatus('voice')).toBe(404);
  });

  it.each(['', '/thumbnail'])('at :id%s waits for a capsule to open', async (suffix) => {
    const { clock } = link.context.services;
    const photo = await uploadPhoto();
    const releaseAt = new Date(clock.now() + 120_000).toISOString();
    await postRecord({ type: 'capsule', releaseAt, attachments: [photo] });

    expect(await getDownloadStatus(photo.id + suffix)).toBe(404);
    clock.advance(120_000);
    expect(await getDownloadStatus(photo.id + suffix)).toBe(200);
  });

  it('stops reading and closes the file when the client disconnects mid-response', async () => {
    await saveVoiceMemo();
    const { files } = link.context.services;
    const reader = await files.openReader('attachments/voice.m4a');
    const read = jest.fn(reader.read);
    const closure = new Promise((resolve) => {
      const close = () => reader.close().then(resolve);
      jest.spyOn(files, 'openReader').mockResolvedValueOnce({ ...reader, read, close });
    });
    const connection = client.sendBytes(client.encodeRequest('GET /attachments/voice'));
    connection.isStalled = true;
    await connection.waitForOutput();

    connection.destroy();
    await closure;

    expect(read).toHaveBeenCalledTimes(1);
    expect(await getDownloadStatus('voice')).toBe(200);
  });
});
