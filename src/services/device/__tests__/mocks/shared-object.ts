import { EventEmitter } from 'node:events';

/** The objects that still hold native memory. */
export const liveSharedObjects = new Set<SharedObject>();

/** Expo's base class for native objects, whose methods throw after `release`. */
export class SharedObject {
  private readonly events = new EventEmitter();

  constructor() {
    liveSharedObjects.add(this);
  }

  addListener(event: string, listener: (payload: unknown) => void) {
    this.events.on(event, listener);
    return { remove: () => this.events.off(event, listener) };
  }

  emit(event: string, payload: unknown): void {
    this.events.emit(event, payload);
  }

  release(): void {
    liveSharedObjects.delete(this);
  }

  protected assertNotReleased(): void {
    if (!liveSharedObjects.has(this)) throw new Error('shared object was already released');
  }
}

beforeEach(() => liveSharedObjects.clear());
