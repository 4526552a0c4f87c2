import { createEmitter } from '@/lib/emitter';
import {
  AddressInUseError,
  type TcpConnection,
  type TcpListener,
  type TcpListenOptions,
  type TcpService,
} from '@/services/tcp';

const FIRST_FREE_PORT = 50_000;

/** The server's side of a connection. A test plays the client through the other members. */
export class MemoryConnection implements TcpConnection {
  readonly writtenChunks: Uint8Array[] = [];
  isClosed = false;
  /** While true, a write stays pending, as it does when the client stops reading. */
  isStalled = false;
  private readonly dataEvents = createEmitter<Uint8Array>();
  private readonly closeEvents = createEmitter<void>();
  private readonly writeEvents = createEmitter<void>();

  constructor(readonly remoteAddress: string) {}

  sendToServer(bytes: Uint8Array): void {
    this.dataEvents.emit(bytes);
  }

  /** Resolves once the server has written something or closed the connection. */
  async waitForOutput(): Promise<void> {
    if (this.isClosed || this.writtenChunks.length > 0) return;
    await new Promise<void>((resolve) => {
      this.writeEvents.addListener(resolve);
      this.onClose(resolve);
    });
  }

  async waitForClose(): Promise<void> {
    if (!this.isClosed) await new Promise<void>((resolve) => this.onClose(resolve));
  }

  onData(listener: (bytes: Uint8Array) => void): void {
    this.dataEvents.addListener((bytes) => {
      if (!this.isClosed) listener(bytes);
    });
  }

  onClose(listener: () => void): void {
    this.closeEvents.addListener(listener);
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (this.isClosed) return;
    this.writtenChunks.push(bytes);
    this.writeEvents.emit();
    if (this.isStalled) await this.waitForClose();
  }

  end(): void {
    this.destroy();
  }

  destroy(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.closeEvents.emit();
  }
}

interface MemoryListener extends TcpListenOptions {
  connections: MemoryConnection[];
}

/** Opens no socket, so a test can use any host and client address and control every chunk. */
export class MemoryTcpService implements TcpService {
  /** By `host:port`. */
  readonly listeners = new Map<string, MemoryListener>();
  /** Ports that another app holds. */
  readonly occupiedPorts = new Set<number>();
  private nextFreePort = FIRST_FREE_PORT;

  async listen(options: TcpListenOptions): Promise<TcpListener> {
    const port = options.port || this.nextFreePort++;
    const address = `${options.host}:${port}`;
    if (this.occupiedPorts.has(port) || this.listeners.has(address)) {
      throw new AddressInUseError(options.host, port);
    }
    const listener: MemoryListener = { ...options, connections: [] };
    this.listeners.set(address, listener);
    return {
      port,
      close: async () => {
        this.listeners.delete(address);
        listener.connections.forEach((connection) => connection.destroy());
      },
    };
  }

  connect(address: string, clientAddress: string): MemoryConnection {
    const listener = this.listeners.get(address);
    if (!listener) throw new Error(`nothing listens on ${address}`);
    const connection = new MemoryConnection(clientAddress);
    listener.connections.push(connection);
    listener.onConnection(connection);
    return connection;
  }
}
