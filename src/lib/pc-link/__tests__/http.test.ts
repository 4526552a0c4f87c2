import { setImmediate as flushTasks } from 'node:timers/promises';

import * as fc from 'fast-check';

import { startTestPcLink, type TestPcLink } from '../../../../dev/pc-link/create-test-pc-link';
import type { MemoryConnection } from '../../../../dev/pc-link/memory-tcp-service';
import { parseResponse, readResponse, type TestClient } from '../../../../dev/pc-link/test-client';
import type { ApiOpenRecord, RecordListResponse } from '../api-types';

const MULTIBYTE_RECORD = { type: 'memo', title: 'é 北京 😀' };

let link: TestPcLink;
let client: TestClient;

beforeEach(async () => {
  ({ client, ...link } = await startTestPcLink());
});

async function countRecords(): Promise<number> {
  return (await client.sendRequest<RecordListResponse>('GET /records')).body.records.length;
}

describe('parsing', () => {
  it('reads a request that is split in two at any byte', async () => {
    const request = client.encodeRequest('POST /records', { body: MULTIBYTE_RECORD });
    for (let offset = 1; offset < request.length; offset += 1) {
      const connection = client.sendBytes(request.subarray(0, offset));
      await flushTasks();
      connection.sendToServer(request.subarray(offset));

      expect((await readResponse(connection)).body).toMatchObject(MULTIBYTE_RECORD);
    }
  });

  it('reads a request that arrives one byte at a time', async () => {
    const connection = client.connect();
    for (const byte of client.encodeRequest('POST /records', { body: MULTIBYTE_RECORD })) {
      connection.sendToServer(Uint8Array.of(byte));
      await flushTasks();
    }

    expect((await readResponse(connection)).body).toMatchObject(MULTIBYTE_RECORD);
  });

  it('ignores a second request on the same connection', async () => {
    const request = client.encodeRequest('POST /records', { body: MULTIBYTE_RECORD });

    await readResponse(client.sendBytes(Buffer.concat([request, request])));

    expect(await countRecords()).toBe(1);
  });

  it.each([
    'hello\r\n',
    'BREW / HTTP/1.1\r\n\r\n',
    'GET records HTTP/1.1\r\n\r\n',
    'GET /北京 HTTP/1.1\r\n\r\n',
    'GET / HTTP/1.1\r\nno colon\r\n\r\n',
    'GET / HTTP/1.1\r\nA: b\r\n folded\r\n\r\n',
    'POST /auth HTTP/1.1\r\nContent-Length: -1\r\n\r\n',
    'POST /auth HTTP/1.1\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n',
  ])('answers %j with 400', async (request) => {
    expect((await readResponse(client.sendBytes(request))).status).toBe(400);
  });

  it.each([
    ['truncated JSON', Buffer.from('{"type":')],
    ['invalid UTF-8', Buffer.from('{"type":"memo","title":"\xff"}', 'latin1')],
  ])('answers a body of %s with 400', async (_description, body) => {
    expect((await client.sendRequest('POST /records', { body })).status).toBe(400);
  });

  it('answers a wrong method with the allowed ones', async () => {
    const response = await client.sendRequest('PATCH /records');

    expect(response).toMatchObject({ status: 405, headers: { allow: 'GET, POST' } });
  });

  it('keeps answering, without an internal error, after corrupted requests', async () => {
    const logSpy = jest.spyOn(console, 'error');
    const { body: record } = await client.sendRequest<ApiOpenRecord>('POST /records', {
      body: { type: 'todo', checklistItems: [{ text: 'Pack' }] },
    });
    const requests = [
      client.encodeRequest('GET /records?query=a%20b&type=memo&cursor=1.2.a'),
      client.encodeRequest(`PUT /records/${record.id}`, { body: record }),
      client.encodeRequest('POST /auth', { body: { pin: 'wrong' } }),
    ];
    const splice = fc.tuple(fc.nat(), fc.nat(8), fc.uint8Array({ maxLength: 8 }));

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...requests),
        fc.array(splice, { minLength: 1, maxLength: 4 }),
        async (request, splices) => {
          const bytes = [...request];
          for (const [offset, deleteCount, inserted] of splices) {
            bytes.splice(offset % bytes.length, deleteCount, ...inserted);
          }
          const connection = client.sendBytes(Uint8Array.from(bytes));
          while (!connection.isClosed) {
            await flushTasks();
            link.context.services.clock.advance(15_000);
          }
          expect(parseResponse(connection).status).toBeLessThan(500);
          expect((await client.sendRequest('GET /records')).status).toBe(200);
        },
      ),
      { seed: 8420, numRuns: 500 },
    );
    expect(logSpy).not.toHaveBeenCalled();
  });
});

describe('browser isolation', () => {
  it.each([
    { Host: 'rebind.example:8420' },
    { Host: '127.0.0.1:9' },
    { Host: undefined },
    { Origin: 'http://site.example' },
    { Origin: 'null' },
  ])('refuses a request with %p', async (headers) => {
    const response = await client.sendRequest('GET /records', { headers });

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'foreignOrigin' } } });
  });

  it('accepts its own origin', async () => {
    const headers = { Origin: `http://${client.serverAddress}` };

    expect((await client.sendRequest('GET /records', { headers })).status).toBe(200);
  });

  it("does not count another site's PIN guess", async () => {
    const headers = { Origin: 'http://site.example' };
    await client.sendRequest('POST /auth', { headers, body: { pin: 'wrong' } });

    expect((await client.sendRequest('GET /auth')).body.attemptsLeft).toBe(5);
  });

  it.each(['GET /', 'GET /records', 'GET /missing', 'OPTIONS /records'])(
    'answers %s with restrictive headers and no CORS',
    async (route) => {
      const { headers } = await client.sendRequest(route);

      expect(headers).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
        'content-security-policy': expect.stringMatching(
          /^default-src 'none'.*frame-ancestors 'none'/,
        ),
      });
      expect(Object.keys(headers).join()).not.toContain('access-control');
    },
  );

  it('serves the page with a policy that allows only its own script', async () => {
    const { headers, bytes } = await link.createClient().sendRequest('GET /');

    expect(bytes).toHaveLength(Number(headers['content-length']));
    expect(headers['content-security-policy']).toMatch(/script-src 'sha256-[\w+/=]+';/);
    expect(headers['content-security-policy']).not.toMatch(/unsafe|https?:|\*/);
  });
});

describe('limits', () => {
  async function getStatusBeforeBody(sender: TestClient, route: string, byteCount: number) {
    const headers = { 'Content-Length': byteCount };
    const connection = sender.sendBytes(sender.encodeRequest(route, { headers }));
    await connection.waitForOutput();
    return parseResponse(connection).status;
  }

  function openConnections(clientAddress: string, count: number): MemoryConnection[] {
    return Array.from({ length: count }, () => link.createClient(clientAddress).connect());
  }

  it('refuses a head of more than 16 KiB', async () => {
    const headers = { Cookie: 'a'.repeat(16 * 1024) };

    expect((await client.sendRequest('GET /', { headers })).status).toBe(431);
  });

  it.each([
    ['POST /auth', 257],
    ['POST /records', 5 * 2 ** 20 + 1],
    ['POST /attachments', 32 * 2 ** 20 + 1],
    ['GET /', 1],
  ])('refuses %s with %i bytes before the body arrives', async (route, byteCount) => {
    expect(await getStatusBeforeBody(client, route, byteCount)).toBe(413);
  });

  it('refuses an upload without a session before the body arrives', async () => {
    expect(await getStatusBeforeBody(link.createClient(), 'POST /attachments', 1000)).toBe(401);
  });

  it('closes the connection when a refused body does not arrive', async () => {
    const headers = { 'Content-Length': 1000 };
    const connection = client.sendBytes(client.encodeRequest('POST /auth', { headers }));
    await connection.waitForOutput();

    link.context.services.clock.advance(2000);

    expect((await readResponse(connection)).status).toBe(413);
  });

  it('refuses a body of undeclared length', async () => {
    const headers = { 'Transfer-Encoding': 'chunked', 'Content-Length': undefined };

    expect((await client.sendRequest('POST /records', { headers })).status).toBe(411);
  });

  it('refuses a 65th connection from one address, and still serves others', async () => {
    openConnections('127.0.0.3', 64);

    expect((await link.createClient('127.0.0.3').sendRequest('GET /auth')).status).toBe(503);
    expect((await client.sendRequest('GET /auth')).status).toBe(200);
  });

  it('refuses a 129th connection until one closes', async () => {
    const [connection] = [...openConnections('127.0.0.3', 64), ...openConnections('127.0.0.4', 64)];
    expect((await client.sendRequest('GET /auth')).status).toBe(503);

    connection!.destroy();

    expect((await client.sendRequest('GET /auth')).status).toBe(200);
  });

  it('closes a silent connection after 15 seconds, without a response', async () => {
    const connection = client.connect();

    link.context.services.clock.advance(15_000);
    await connection.waitForClose();

    expect(connection.writtenChunks).toEqual([]);
  });

  it('answers 408 to a head that takes 15 seconds, although bytes keep arriving', async () => {
    const connection = client.sendBytes('GET /');
    link.context.services.clock.advance(14_000);
    connection.sendToServer(Buffer.from('a'));

    link.context.services.clock.advance(1000);

    expect((await readResponse(connection)).status).toBe(408);
  });

  it('answers 408 to a body that pauses for 15 seconds', async () => {
    const request = client.encodeRequest('POST /records', { body: MULTIBYTE_RECORD });
    const connection = client.sendBytes(request.subarray(0, -1));
    await flushTasks();

    link.context.services.clock.advance(15_000);
    await connection.waitForOutput();

    expect(parseResponse(connection).status).toBe(408);
  });

  it('drops a client that stops reading, having queued one chunk', async () => {
    const connection = client.sendBytes(client.encodeRequest('GET /'));
    connection.isStalled = true;
    await connection.waitForOutput();

    link.context.services.clock.advance(15_000);
    await connection.waitForClose();

    expect(connection.writtenChunks).toHaveLength(1);
  });
});

it('saves nothing when the client disconnects during the body', async () => {
  const request = client.encodeRequest('POST /records', { body: MULTIBYTE_RECORD });
  const connection = client.sendBytes(request.subarray(0, -1));
  await flushTasks();

  connection.destroy();

  expect(await countRecords()).toBe(0);
});
