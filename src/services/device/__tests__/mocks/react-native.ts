import { EventEmitter } from 'node:events';

export const Platform = { OS: 'android', Version: 36 };

const appStateEvents = new EventEmitter();

export const AppState = {
  currentState: 'active',
  addEventListener(event: string, listener: (state: string) => void) {
    appStateEvents.on(event, listener);
    return { remove: () => appStateEvents.off(event, listener) };
  },
};

export function setAppState(state: string): void {
  AppState.currentState = state;
  appStateEvents.emit('change', state);
}

export function countAppStateListeners(): number {
  return appStateEvents.listenerCount('change');
}

beforeEach(() => {
  Object.assign(Platform, { OS: 'android', Version: 36 });
  AppState.currentState = 'active';
  appStateEvents.removeAllListeners();
});
