// The native half of react-native-tcp-socket as Android implements it, for the real JavaScript half.
import { EventEmitter } from 'node:events';

const events = new EventEmitter().setMaxListeners(0);

/** Native calls and events reach the other side later, and in order. */
const pendingTasks: (() => void)[] = [];
const openIds = new Set<number>();
let nextSocketId = -1;
let serverId = 0;

export const nativeState = {
  listenError: null as string | null,
  /** While true, written bytes stay in the socket's queue. */
  isPeerStalled: false,
  sentText: '',
};

function emit(event: string, payload: object): void {
  pendingTasks.push(() => events.emit(event, payload));
}

function assertOpen(id: number): void {
  if (!openIds.has(id)) throw new Error(`native crash: no socket with id ${id}`);
}

function closeSocket(id: number): void {
  if (openIds.delete(id)) emit('close', { id });
}

export const NativeModules = {
  TcpSockets: {
    listen(id: number, { host, port }: { host: string; port: number }): void {
      if (nativeState.listenError) return emit('error', { id, error: nativeState.listenError });
      serverId = id;
      openIds.add(id);
      emit('listening', { id, connection: { localAddress: host, localPort: port } });
    },
    close(id: number): void {
      assertOpen(id);
      closeSocket(id);
    },
    write(id: number, base64: string, msgId: number): void {
      assertOpen(id);
      pendingTasks.push(() => {
        // Closing discards the queue without a `written` event.
        if (!openIds.has(id) || nativeState.isPeerStalled) return;
        nativeState.sentText += Buffer.from(base64, 'base64').toString();
        emit('written', { id, msgId });
      });
    },
    end: closeSocket,
    destroy: closeSocket,
  },
};

export class NativeEventEmitter {
  addListener(event: string, listener: (payload: object) => void) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  }
}

export const isSocketOpen = (id: number): boolean => openIds.has(id);

export function runNativeTasks(): void {
  while (pendingTasks.length > 0) pendingTasks.shift()?.();
}

export function acceptPeer(): number {
  const id = nextSocketId--;
  openIds.add(id);
  emit('connection', { id: serverId, info: { id, connection: { remoteAddress: '127.0.0.1' } } });
  return id;
}

export function closeFromPeer(id: number): void {
  emit('end', { id });
}

export function failServer(error: string): void {
  emit('error', { id: serverId, error });
}

beforeEach(() => {
  pendingTasks.length = 0;
  Object.assign(nativeState, { listenError: null, isPeerStalled: false, sentText: '' });
});
