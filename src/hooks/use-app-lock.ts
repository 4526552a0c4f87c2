import { createContext, use, useSyncExternalStore } from 'react';

import type { AppLock, AppLockState } from '@/lib/app-lock/app-lock';

export const AppLockContext = createContext<AppLock | null>(null);

interface AppLockStatus {
  appLock: AppLock;
  state: AppLockState;
  /** The lock screen or the app switcher's cover hides the app's content. */
  isHidden: boolean;
}

export function useAppLock(): AppLockStatus {
  const appLock = use(AppLockContext);
  if (appLock === null) throw new Error('useAppLock was called outside AppLockContext');
  const state = useSyncExternalStore(appLock.subscribe, appLock.getState);
  return { appLock, state, isHidden: state === 'locked' || state === 'covered' };
}
