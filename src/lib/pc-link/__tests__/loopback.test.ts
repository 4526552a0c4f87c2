// The other tests use in-memory connections. These use real sockets and Node's HTTP client.
import { once } from 'node:events';
import net from 'node:net';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { startNodePcLink, type NodePcLink } from '../../../../dev/pc-link/start-node-pc-link';

let context: TestContext;
let link: NodePcLink;
let headers: Record<string, string>;

beforeEach(async () => {
  context = await createTestContext();
  link = await startNodePcLink(context);
  const body = JSON.stringify({ pin: link.pin });
  const { token } = await (await fetch(`${link.url}/auth`, { method: 'POST', body })).json();
  headers = { Authorization: `Bearer ${token}` };
});

afterEach(() => link.stop());

function postRecord(body: string): Promise<Response> {
  return fetch(`${link.url}/records`, { method: 'POST', headers, body });
}

it('returns a long record of multi-byte characters unchanged', async () => {
  const body = 'é北😀 '.repeat(25_000);

  const response = await postRecord(JSON.stringify({ type: 'memo', body }));

  expect((await response.json()).body).toBe(body);
});

it("tells the phone's screens about a save", async () => {
  const listener = jest.fn();
  context.changes.addListener(listener);

  await postRecord('{"type":"memo","title":"From the PC"}');

  expect(listener).toHaveBeenCalledWith({ cause: 'write' });
});

it('delivers its refusal to a client that is still sending', async () => {
  expect((await postRecord('a'.repeat(6 * 2 ** 20))).status).toBe(413);
});

it('keeps answering after a client resets the connection mid-response', async () => {
  const { host, hostname, port } = new URL(link.url);
  const socket = net.connect(Number(port), hostname);
  socket.write(`GET / HTTP/1.1\r\nHost: ${host}\r\n\r\n`);
  await once(socket, 'data');

  socket.resetAndDestroy();

  expect((await fetch(`${link.url}/records`, { headers })).status).toBe(200);
});

it('takes another port when its own is in use', async () => {
  const usedPort = Number(new URL(link.url).port);

  const secondLink = await startNodePcLink(await createTestContext(), usedPort);
  await secondLink.stop();

  expect(secondLink.url).not.toBe(link.url);
});
