import {
  AddressInUseError,
  type TcpConnection,
  type TcpListener,
  type TcpListenOptions,
  type TcpService,
} from '../tcp';
import { toPlainBytes } from './plain-bytes';

// react-native-tcp-socket's errors have no `code`. Node, Android and iOS share this message.
const ADDRESS_IN_USE_PATTERN = /address already in use/i;

interface NetSocket {
  remoteAddress?: string;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'end' | 'error' | 'close', listener: () => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, callback: () => void): unknown;
  end(): unknown;
  destroy(): unknown;
}

interface NetServer {
  listening: boolean;
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(options: { host: string; port: number }, callback: () => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

/** The part of `node:net` that react-native-tcp-socket also implements. */
export interface NetModule {
  createServer(onSocket: (socket: NetSocket) => void): NetServer;
}

function createConnection(socket: NetSocket): TcpConnection {
  // On Android, `write` crashes natively once the peer has closed, while `socket.destroyed` is
  // still false. This state is the only reliable record of closure.
  let state: 'open' | 'ending' | 'closed' = 'open';
  const closeListeners: (() => void)[] = [];
  const pendingWriteResolvers = new Set<() => void>();

  function destroy(): void {
    if (state === 'closed') return;
    state = 'closed';
    socket.destroy();
    // A write's callback may never run after the socket has closed.
    pendingWriteResolvers.forEach((resolve) => resolve());
    closeListeners.forEach((listener) => listener());
  }

  // Android's `end` discards queued writes.
  function endIfFlushed(): void {
    if (state === 'ending' && pendingWriteResolvers.size === 0) socket.end();
  }

  socket.on('end', destroy);
  socket.on('error', destroy);
  socket.on('close', destroy);

  return {
    remoteAddress: socket.remoteAddress ?? '',

    onData(listener) {
      socket.on('data', (data) => {
        // `data` is a string only after `setEncoding`, which is never called.
        if (state !== 'closed') listener(toPlainBytes(data as Uint8Array));
      });
    },

    onClose(listener) {
      if (state !== 'closed') closeListeners.push(listener);
    },

    async write(bytes) {
      if (state !== 'open') return;
      await new Promise<void>((resolve) => {
        pendingWriteResolvers.add(resolve);
        socket.write(bytes, undefined, () => {
          pendingWriteResolvers.delete(resolve);
          resolve();
          endIfFlushed();
        });
      });
    },

    end() {
      if (state !== 'open') return;
      state = 'ending';
      endIfFlushed();
    },

    destroy,
  };
}

function startListener(netModule: NetModule, options: TcpListenOptions): Promise<TcpListener> {
  const { host, port } = options;
  const connections = new Set<TcpConnection>();

  const server = netModule.createServer((socket) => {
    const connection = createConnection(socket);
    // The native side may have accepted the socket just before `close`.
    if (!server.listening) {
      connection.destroy();
      return;
    }
    connections.add(connection);
    connection.onClose(() => connections.delete(connection));
    options.onConnection(connection);
  });

  async function close(): Promise<void> {
    // A second `close` crashes Android, and the library makes the first one itself on an error.
    if (server.listening) server.close();
    connections.forEach((connection) => connection.destroy());
  }

  return new Promise((resolve, reject) => {
    let hasStarted = false;

    server.on('error', (error) => {
      if (hasStarted) options.onError(error);
      else if (ADDRESS_IN_USE_PATTERN.test(error.message))
        reject(new AddressInUseError(host, port));
      else reject(error);
    });

    server.listen({ host, port }, () => {
      hasStarted = true;
      // `address` returns a string only for a Unix socket, and null only before listening.
      const address = server.address() as { port: number };
      resolve({ port: address.port, close });
    });
  });
}

/** `loadNetModule` runs on each `listen`, so a module that fails to load cannot stop the app. */
export function createTcpService(loadNetModule: () => NetModule | Promise<NetModule>): TcpService {
  return { listen: async (options) => startListener(await loadNetModule(), options) };
}
