import { createEmitter } from '@/lib/emitter';

/** Immutable state in the form that `useSyncExternalStore` reads. */
export class ObservableState<State> {
  private readonly changes = createEmitter<void>();

  constructor(private state: State) {}

  readonly subscribe = this.changes.addListener;

  readonly get = (): State => this.state;

  update(fields: Partial<State>): void {
    this.state = { ...this.state, ...fields };
    this.changes.emit();
  }
}
