import type { LifecycleService, LifecycleState } from '@/services/lifecycle';

import { ListenerSet } from './listener-set';

export class FakeLifecycle implements LifecycleService {
  private state: LifecycleState = 'active';
  private readonly listeners = new ListenerSet<LifecycleState>();

  getState(): LifecycleState {
    return this.state;
  }

  addListener(listener: (state: LifecycleState) => void): () => void {
    return this.listeners.add(listener);
  }

  setState(state: LifecycleState): void {
    if (state === this.state) return;
    this.state = state;
    this.listeners.emit(state);
  }
}
