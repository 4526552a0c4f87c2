/** `inactive` is iOS only: the app switcher or a system prompt is in front. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  getState(): LifecycleState;
  /** Returns an unsubscribe function. */
  addListener(listener: (state: LifecycleState) => void): () => void;
}
