/** After the connection has closed, every method is a safe no-op. */
export interface TcpConnection {
  remoteAddress: string;
  onData(listener: (bytes: Uint8Array) => void): void;
  /** Called once, whichever side closed and whether or not an error caused it. */
  onClose(listener: () => void): void;
  /** Resolves when the bytes have left the write queue or the connection has closed. */
  write(bytes: Uint8Array): Promise<void>;
  /** Closes the connection after the queued writes. */
  end(): void;
  destroy(): void;
}

export interface TcpListener {
  port: number;
  /** Stops listening and destroys the open connections. */
  close(): Promise<void>;
}

export interface TcpListenOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  onConnection(connection: TcpConnection): void;
  /** Reports a failure of the listener after it started. */
  onError(error: Error): void;
}

export class AddressInUseError extends Error {
  constructor(host: string, port: number) {
    super(`address ${host}:${port} is in use`);
  }
}

export interface TcpService {
  /** Rejects with `AddressInUseError` if `port` is taken. */
  listen(options: TcpListenOptions): Promise<TcpListener>;
}
