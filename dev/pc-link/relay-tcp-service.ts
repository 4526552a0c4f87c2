import { Buffer } from 'buffer';

import { createEmitter } from '@/lib/emitter';
import {
  AddressInUseError,
  type TcpConnection,
  type TcpListener,
  type TcpListenOptions,
  type TcpService,
} from '@/services/tcp';

import type { RelayMessage, TabMessage } from './relay-messages';

class RelayConnection implements TcpConnection {
  private state: 'open' | 'ending' | 'closed' = 'open';
  private readonly dataEvents = createEmitter<Uint8Array>();
  private readonly closeEvents = createEmitter<void>();

  constructor(
    private readonly connectionId: number,
    readonly remoteAddress: string,
    private readonly sendMessage: (message: TabMessage) => void,
  ) {}

  receiveData(data: string): void {
    this.dataEvents.emit(new Uint8Array(Buffer.from(data, 'base64')));
  }

  onData(listener: (bytes: Uint8Array) => void): void {
    this.dataEvents.addListener((bytes) => {
      if (this.state !== 'closed') listener(bytes);
    });
  }

  onClose(listener: () => void): void {
    this.closeEvents.addListener(listener);
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (this.state !== 'open') return;
    const data = Buffer.from(bytes).toString('base64');
    this.sendMessage({ type: 'data', connectionId: this.connectionId, data });
  }

  end(): void {
    if (this.state !== 'open') return;
    this.state = 'ending';
    this.sendMessage({ type: 'end', connectionId: this.connectionId });
  }

  destroy(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.sendMessage({ type: 'close', connectionId: this.connectionId });
    this.closeEvents.emit();
  }
}

function listenThroughRelay(relayUrl: string, options: TcpListenOptions): Promise<TcpListener> {
  const { host, port } = options;
  const webSocket = new WebSocket(relayUrl);
  const closure = new Promise((resolve) => webSocket.addEventListener('close', resolve));
  const connections = new Map<number, RelayConnection>();
  let state: 'starting' | 'listening' | 'closed' = 'starting';

  function sendMessage(message: TabMessage): void {
    if (webSocket.readyState === WebSocket.OPEN) webSocket.send(JSON.stringify(message));
  }

  function acceptConnection(connectionId: number, remoteAddress: string): void {
    const connection = new RelayConnection(connectionId, remoteAddress, sendMessage);
    connections.set(connectionId, connection);
    connection.onClose(() => connections.delete(connectionId));
    options.onConnection(connection);
  }

  async function close(): Promise<void> {
    state = 'closed';
    connections.forEach((connection) => connection.destroy());
    webSocket.close();
    await closure;
  }

  return new Promise((resolve, reject) => {
    function reportError(error: Error): void {
      if (state === 'starting') reject(error);
      if (state === 'listening') options.onError(error);
      void close();
    }

    webSocket.onopen = () => sendMessage({ type: 'listen', host, port });
    webSocket.onclose = () => reportError(new Error(`relay ${relayUrl} is not connected`));
    webSocket.onmessage = (event) => {
      const message = JSON.parse(event.data as string) as RelayMessage;
      switch (message.type) {
        case 'listening':
          state = 'listening';
          return resolve({ port: message.port, close });
        case 'error':
          return reportError(
            message.isAddressInUse ? new AddressInUseError(host, port) : new Error(message.message),
          );
        case 'connection':
          return acceptConnection(message.connectionId, message.remoteAddress);
        case 'data':
          return connections.get(message.connectionId)?.receiveData(message.data);
        case 'close':
          return connections.get(message.connectionId)?.destroy();
      }
    };
  });
}

/** The preview's `TcpService`. `relayUrl` is the `ws://` address of `startRelay`. */
export function createRelayTcpService(relayUrl: string): TcpService {
  return { listen: (options) => listenThroughRelay(relayUrl, options) };
}
