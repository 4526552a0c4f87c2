import type { AppContext } from '@/lib/app-context';
import { getSettings, updateSetting } from '@/lib/settings/settings';
import { AddressInUseError, type TcpConnection, type TcpListener } from '@/services/tcp';

import { createConnectionHandler } from './http/connection-handler';
import { PinVerifier } from './pin-verifier';
import type { ServerState } from './routes/route';
import { routeRequest } from './routes/router';
import { SessionStore } from './session-store';
import { UploadStore } from './upload-store';

const ANY_FREE_PORT = 0;
// The phone's `close` returns before the system has released the port.
const REBIND_RETRY_COUNT = 5;
const REBIND_RETRY_DELAY_MS = 100;

export interface ServerInfo {
  /** `host:port` */
  address: string;
  pin: string;
  /** Too many wrong guesses replaced the first PIN. */
  isPinReplaced: boolean;
  browserCount: number;
}

interface ServerOptions {
  host: string;
  /** Runs for each connection and each received chunk. True drops the connection unanswered. */
  shouldRefuse(): boolean;
  onInfoChange(): void;
  onListenerError(error: Error): void;
}

/** One run of PC Link. Its PIN, sessions and uploads end with it. */
export class PcLinkServer {
  private readonly state: ServerState;
  private readonly handleConnection: (connection: TcpConnection) => void;
  private readonly removeChangeListener: () => void;
  private listener: TcpListener | null = null;
  private port = ANY_FREE_PORT;

  constructor(
    private readonly context: AppContext,
    private readonly options: ServerOptions,
  ) {
    const { services, changes } = context;
    this.state = {
      context,
      pinVerifier: new PinVerifier(services, options.onInfoChange),
      sessions: new SessionStore(services, options.onInfoChange),
      uploads: new UploadStore(context),
      // A page that stayed open from an earlier run must not see a revision that it knows.
      revision: services.clock.now(),
    };
    this.handleConnection = createConnectionHandler(services.clock, (request) =>
      routeRequest(this.state, this.getAddress(), request),
    );
    this.removeChangeListener = changes.addListener(({ cause }) => {
      if (cause !== 'settings') this.state.revision += 1;
    });
  }

  getInfo(): ServerInfo {
    const { pin, isPinReplaced } = this.state.pinVerifier;
    const browserCount = this.state.sessions.listSessions().length;
    return { address: this.getAddress(), pin, isPinReplaced, browserCount };
  }

  /** Binds `pcPort`, or a free port that it then stores. A second call replaces the listener. */
  async listen(): Promise<void> {
    const retryCount = this.listener ? REBIND_RETRY_COUNT : 0;
    await this.closeListener();
    const { pcPort } = await getSettings(this.context);
    this.listener = await this.openListener(pcPort, retryCount);
    this.port = this.listener.port;
    if (this.port !== pcPort) await updateSetting(this.context, 'pcPort', this.port);
  }

  async close(): Promise<void> {
    this.removeChangeListener();
    await this.closeListener();
    await this.state.uploads.close();
  }

  private getAddress(): string {
    return `${this.options.host}:${this.port}`;
  }

  private async closeListener(): Promise<void> {
    const { listener } = this;
    this.listener = null;
    await listener?.close();
  }

  private async openListener(port: number, retryCount: number): Promise<TcpListener> {
    const { clock, tcp } = this.context.services;
    try {
      const listener: TcpListener = await tcp.listen({
        host: this.options.host,
        port,
        onConnection: (connection) => this.acceptConnection(connection),
        onError: (error) => {
          if (this.listener === listener) this.options.onListenerError(error);
        },
      });
      return listener;
    } catch (error) {
      if (!(error instanceof AddressInUseError) || port === ANY_FREE_PORT) throw error;
      if (retryCount === 0) return this.openListener(ANY_FREE_PORT, 0);
      await new Promise<void>((resolve) => {
        clock.setTimer(clock.now() + REBIND_RETRY_DELAY_MS, resolve);
      });
      return this.openListener(port, retryCount - 1);
    }
  }

  private acceptConnection(connection: TcpConnection): void {
    if (this.options.shouldRefuse()) return connection.destroy();
    connection.onData(() => {
      if (this.options.shouldRefuse()) connection.destroy();
    });
    this.handleConnection(connection);
  }
}
