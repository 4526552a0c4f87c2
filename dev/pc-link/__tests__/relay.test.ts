import { once } from 'node:events';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';

import { WebSocket } from 'ws';

import { AddressInUseError, type TcpListenOptions } from '@/services/tcp';

import { startRelay, type Relay } from '../relay';
import { createRelayTcpService } from '../relay-tcp-service';

const PREVIEW_ORIGIN = 'http://localhost:8081';

let relay: Relay;

beforeEach(async () => {
  relay = await startRelay({ port: 0, allowedOrigins: [PREVIEW_ORIGIN] });
});

afterEach(() => relay.close());

/** Listens as a tab at `origin` does. */
function listenFromTab(options: Partial<TcpListenOptions> = {}, origin = PREVIEW_ORIGIN) {
  class TabWebSocket extends WebSocket {
    constructor(url: string) {
      super(url, { origin });
      // Node throws on an unhandled `error` event. A browser only reports `close`.
      this.on('error', jest.fn());
    }
  }
  Object.assign(globalThis, { WebSocket: TabWebSocket });
  return createRelayTcpService(`ws://127.0.0.1:${relay.port}`).listen({
    host: '127.0.0.1',
    port: 0,
    onConnection: jest.fn(),
    onError: jest.fn(),
    ...options,
  });
}

it('pipes bytes to the tab and back', async () => {
  const { port } = await listenFromTab({
    onConnection: (connection) =>
      connection.onData((bytes) => {
        void connection.write(bytes.reverse());
        connection.end();
      }),
  });
  const socket = net.connect(port, '127.0.0.1');

  socket.write(Uint8Array.of(0, 128, 255));

  expect([...(await buffer(socket))]).toEqual([255, 128, 0]);
});

it('refuses a page of another origin', async () => {
  await expect(listenFromTab({}, 'http://site.example')).rejects.toThrow('is not connected');
});

it('refuses any host but 127.0.0.1', async () => {
  await expect(listenFromTab({ host: '127.0.0.2' })).rejects.toThrow('is not 127.0.0.1');
});

it('reports a port that is in use', async () => {
  await expect(listenFromTab({ port: relay.port })).rejects.toThrow(AddressInUseError);
});

it('drops the connections when the tab stops listening', async () => {
  const listener = await listenFromTab({
    onConnection: (connection) => void connection.write(Uint8Array.of(1)),
  });
  const socket = net.connect(listener.port, '127.0.0.1');
  await once(socket, 'data');

  await Promise.all([listener.close(), once(socket, 'close')]);

  expect(socket.destroyed).toBe(true);
});
