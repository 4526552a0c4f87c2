import type { LifecycleState } from '@/services/lifecycle';
import type { Services } from '@/services/services';

import { BACKGROUND_TIMEOUT_MS } from './limits';

export interface BackgroundTimeout {
  isInBackground(): boolean;
  /** Compares timestamps, because timers pause in the background. Once true, it stays true. */
  checkExpiry(): boolean;
  cancel(): void;
}

interface BackgroundCallbacks {
  onExpiry(): void;
  /** The app returned to the foreground in time. */
  onResume(): void;
}

export function startBackgroundTimeout(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  { onExpiry, onResume }: BackgroundCallbacks,
): BackgroundTimeout {
  let deadline: number | null = null;
  let hasExpired = false;
  let cancelTimer: (() => void) | undefined;

  function checkExpiry(): boolean {
    if (!hasExpired && deadline !== null && clock.now() > deadline) {
      hasExpired = true;
      onExpiry();
    }
    return hasExpired;
  }

  function handleStateChange(state: LifecycleState): void {
    if (state === 'background' && deadline === null) {
      deadline = clock.now() + BACKGROUND_TIMEOUT_MS;
      cancelTimer = clock.setTimer(deadline + 1, checkExpiry);
    } else if (state === 'active' && deadline !== null && !checkExpiry()) {
      deadline = null;
      cancelTimer?.();
      onResume();
    }
  }

  handleStateChange(lifecycle.getState());
  const removeListener = lifecycle.addListener(handleStateChange);
  return {
    isInBackground: () => deadline !== null,
    checkExpiry,
    cancel() {
      cancelTimer?.();
      removeListener();
    },
  };
}
