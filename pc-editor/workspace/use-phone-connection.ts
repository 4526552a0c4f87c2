import { useRef } from 'react';

import { useWindowEvent } from '../hooks/use-window-event';
import { api } from '../store/api';

const POLLING_INTERVAL_MS = 1_500;
const SESSION_EXTENSION_INTERVAL_MS = 30_000;

type ConnectionState = 'connecting' | 'connected' | 'unreachable';

/** Polls for changes and extends the session on user input. */
export function usePhoneConnection(): ConnectionState {
  const [extendSession] = api.useExtendSessionMutation({ selectFromResult: () => ({}) });
  const lastExtensionTime = useRef(0);

  function handleUserInput(): void {
    if (Date.now() - lastExtensionTime.current < SESSION_EXTENSION_INTERVAL_MS) return;
    lastExtensionTime.current = Date.now();
    void extendSession();
  }
  useWindowEvent('keydown', handleUserInput);
  useWindowEvent('pointerdown', handleUserInput);
  useWindowEvent('wheel', handleUserInput);

  const { hasFailed, hasStatus } = api.useGetStatusQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
    // `error` stays set during the next attempt, whereas `isError` would make the banner flicker.
    selectFromResult: ({ data, error }) => ({
      hasFailed: error !== undefined,
      hasStatus: data !== undefined,
    }),
  });
  if (hasFailed) return 'unreachable';
  return hasStatus ? 'connected' : 'connecting';
}
