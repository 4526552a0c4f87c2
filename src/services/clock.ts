export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
  /**
   * Calls `callback` once, when `now()` has reached `timestamp`, however distant that is.
   * Android pauses timers in the background, so the call can be late. Returns a cancel function.
   */
  setTimer(timestamp: number, callback: () => void): () => void;
}
