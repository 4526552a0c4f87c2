import type { AppContext } from '@/lib/app-context';
import { createEmitter } from '@/lib/emitter';
import { setKeepAwake } from '@/lib/keep-awake';
import { logError } from '@/lib/log-error';
import { createTaskQueue } from '@/lib/task-queue';
import type { NetworkInterface } from '@/services/network';

import { startBackgroundTimeout } from './background-timeout';
import { listLocalInterfaces, watchLocalInterfaces } from './local-network';
import { PcLinkServer, type ServerInfo } from './server';

const KEEP_AWAKE_TAG = 'pc-link';

export type StopReason = 'background' | 'networkChanged' | 'failed';

export type PcLinkState =
  /** `stopReason` is null unless the server stopped, or failed to start, by itself. */
  | { status: 'off'; stopReason: StopReason | null }
  | { status: 'starting' }
  | ({ status: 'on' } & ServerInfo);

export interface PcLinkController {
  /** Returns the same object until the state changes. */
  getState(): PcLinkState;
  /** Returns an unsubscribe function. */
  addListener(listener: () => void): () => void;
  /** Never rejects: the state tells the outcome. Without a local network it stays off. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

interface ServerRun {
  server: PcLinkServer;
  stopWatchers(): void;
}

/** Starts and stops the server, and ends it when the network or the app's lifecycle requires. */
export function createPcLinkController(context: AppContext): PcLinkController {
  const { services } = context;
  const stateChanges = createEmitter<void>();
  // Transitions await the system, and must not overlap.
  const enqueueTask = createTaskQueue();
  let state: PcLinkState = { status: 'off', stopReason: null };
  let currentRun: ServerRun | null = null;

  function setState(nextState: PcLinkState): void {
    if (JSON.stringify(nextState) === JSON.stringify(state)) return;
    state = nextState;
    stateChanges.emit();
  }

  function publishInfo(): void {
    if (currentRun && state.status === 'on') {
      setState({ status: 'on', ...currentRun.server.getInfo() });
    }
  }

  async function endRun(stopReason: StopReason | null): Promise<void> {
    const run = currentRun;
    currentRun = null;
    setState({ status: 'off', stopReason });
    if (!run) return;
    run.stopWatchers();
    await run.server.close().catch((error: unknown) => logError('PC Link shutdown', error));
    await setKeepAwake(services.system, KEEP_AWAKE_TAG, false);
  }

  function endRunAfterError(error: unknown): Promise<void> {
    logError('PC Link server', error);
    return endRun('failed');
  }

  function createRun(boundInterface: NetworkInterface): ServerRun {
    /** An event of an earlier run must not affect the current one. */
    function enqueueForRun(task: () => Promise<void>): void {
      void enqueueTask(async () => {
        if (currentRun?.server === server) await task().catch(endRunAfterError);
      });
    }

    function includesBoundInterface(interfaces: NetworkInterface[]): boolean {
      return interfaces.some(
        ({ name, address }) => name === boundInterface.name && address === boundInterface.address,
      );
    }

    // iOS can invalidate a listening socket while the app is suspended.
    async function listenAgain(): Promise<void> {
      const interfaces = await listLocalInterfaces(services.network);
      if (!includesBoundInterface(interfaces)) return endRun('networkChanged');
      await server.listen();
      publishInfo();
    }

    const backgroundTimeout = startBackgroundTimeout(services, {
      onExpiry: () => enqueueForRun(() => endRun('background')),
      onResume: () => enqueueForRun(listenAgain),
    });
    const server = new PcLinkServer(context, {
      host: boundInterface.address,
      shouldRefuse: backgroundTimeout.checkExpiry,
      onInfoChange: publishInfo,
      onListenerError(error) {
        if (!backgroundTimeout.isInBackground()) enqueueForRun(() => endRunAfterError(error));
      },
    });
    const stopNetworkWatcher = watchLocalInterfaces(services, (interfaces) => {
      if (!includesBoundInterface(interfaces)) enqueueForRun(() => endRun('networkChanged'));
      // Sessions expire without an event, so this interval also refreshes the browser count.
      publishInfo();
    });
    return {
      server,
      stopWatchers() {
        backgroundTimeout.cancel();
        stopNetworkWatcher();
      },
    };
  }

  async function startRun(): Promise<void> {
    if (currentRun) return;
    setState({ status: 'starting' });
    const [localInterface] = await listLocalInterfaces(services.network);
    if (!localInterface) return endRun(null);
    currentRun = createRun(localInterface);
    await currentRun.server.listen();
    await setKeepAwake(services.system, KEEP_AWAKE_TAG, true);
    setState({ status: 'on', ...currentRun.server.getInfo() });
  }

  return {
    getState: () => state,
    addListener: stateChanges.addListener,
    start: () => enqueueTask(() => startRun().catch(endRunAfterError)),
    stop: () => enqueueTask(() => endRun(null)),
  };
}
