// A browser cannot accept TCP. The relay does so on loopback and pipes the bytes to the preview's
// tab, where the phone's own server code answers them.
import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

import type { RelayMessage, TabMessage } from './relay-messages';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface RelayOptions {
  /** The WebSocket's port. 0 selects a free one. */
  port: number;
  /** The preview's origins. Any other page in the browser is refused. */
  allowedOrigins: string[];
}

export interface Relay {
  port: number;
  close(): Promise<void>;
}

function serveTab(tab: WebSocket): void {
  const sendMessage = (message: RelayMessage): void => tab.send(JSON.stringify(message));
  const sockets = new Map<number, Socket>();
  let connectionCount = 0;

  const server = net.createServer((socket) => {
    const connectionId = ++connectionCount;
    sockets.set(connectionId, socket);
    sendMessage({ type: 'connection', connectionId, remoteAddress: socket.remoteAddress ?? '' });
    socket.on('data', (bytes) => {
      sendMessage({ type: 'data', connectionId, data: bytes.toString('base64') });
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(connectionId);
      sendMessage({ type: 'close', connectionId });
    });
  });
  server.on('listening', () => {
    sendMessage({ type: 'listening', port: (server.address() as AddressInfo).port });
  });
  server.on('error', ({ message, code }: NodeJS.ErrnoException) => {
    sendMessage({ type: 'error', message, isAddressInUse: code === 'EADDRINUSE' });
  });

  function handleMessage(message: TabMessage): void {
    if (message.type === 'listen') {
      if (message.host !== LOOPBACK_ADDRESS) {
        throw new Error(`host ${message.host} is not ${LOOPBACK_ADDRESS}`);
      }
      server.listen(message.port, LOOPBACK_ADDRESS);
      return;
    }
    const socket = sockets.get(message.connectionId);
    if (message.type === 'data') socket?.write(Buffer.from(message.data, 'base64'));
    else if (message.type === 'end') socket?.end();
    else socket?.destroy();
  }

  tab.on('message', (text) => {
    try {
      handleMessage(JSON.parse(String(text)) as TabMessage);
    } catch (error) {
      sendMessage({ type: 'error', message: String(error), isAddressInUse: false });
    }
  });
  tab.on('error', () => tab.terminate());
  tab.on('close', () => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
}

export async function startRelay({ port, allowedOrigins }: RelayOptions): Promise<Relay> {
  const server = new WebSocketServer({
    host: LOOPBACK_ADDRESS,
    port,
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });
  server.on('connection', serveTab);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.clients.forEach((tab) => tab.terminate());
      server.close();
      await once(server, 'close');
    },
  };
}
