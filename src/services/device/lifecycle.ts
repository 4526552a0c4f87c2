import { AppState, type AppStateStatus } from 'react-native';

import type { LifecycleService, LifecycleState } from '../lifecycle';

// iOS reports `unknown` early in a launch.
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

/** Android reports `background` also while a picker, share sheet or permission prompt is in front. */
export function createLifecycleService(): LifecycleService {
  return {
    getState: () => toLifecycleState(AppState.currentState),

    addListener(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
  };
}
