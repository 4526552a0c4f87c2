import { createEmitter } from '@/lib/emitter';
import type { LifecycleService, LifecycleState } from '@/services/lifecycle';

export class FakeLifecycle implements LifecycleService {
  private state: LifecycleState = 'active';
  private readonly changes = createEmitter<LifecycleState>();

  getState(): LifecycleState {
    return this.state;
  }

  addListener(listener: (state: LifecycleState) => void): () => void {
    return this.changes.addListener(listener);
  }

  setState(state: LifecycleState): void {
    if (state === this.state) return;
    this.state = state;
    this.changes.emit(state);
  }
}
