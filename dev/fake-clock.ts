import type { Clock } from '@/services/clock';

// `setTimeout` overflows above this delay and fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface Timer {
  timestamp: number;
  callback: () => void;
}

/** A clock that can be set. It is frozen between calls unless `isRunning` is true. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private realTimeAtSet = Date.now();
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private time: number,
    private readonly isRunning = false,
  ) {}

  now(): number {
    return this.isRunning ? this.time + Date.now() - this.realTimeAtSet : this.time;
  }

  setTimer(timestamp: number, callback: () => void): () => void {
    const timer = { timestamp, callback };
    this.timers.add(timer);
    this.scheduleTimeout();
    return () => {
      this.timers.delete(timer);
      this.scheduleTimeout();
    };
  }

  /** Jumps to `timestamp`, forwards or backwards, then fires the due timers in order. */
  setTime(timestamp: number): void {
    this.time = timestamp;
    this.realTimeAtSet = Date.now();
    this.fireDueTimers();
  }

  advance(durationMs: number): void {
    this.setTime(this.now() + durationMs);
  }

  /** Android pauses timers in the background. The overdue ones fire at the next `advance`. */
  advanceWithoutTimers(durationMs: number): void {
    this.time += durationMs;
  }

  private getNextTimer(): Timer | undefined {
    return [...this.timers].sort((first, second) => first.timestamp - second.timestamp)[0];
  }

  private fireDueTimers(): void {
    let timer = this.getNextTimer();
    while (timer && timer.timestamp <= this.now()) {
      this.timers.delete(timer);
      timer.callback();
      timer = this.getNextTimer();
    }
    this.scheduleTimeout();
  }

  private scheduleTimeout(): void {
    clearTimeout(this.timeout);
    const timer = this.getNextTimer();
    if (!timer) return;
    const delayMs = Math.min(Math.max(timer.timestamp - this.now(), 0), MAX_TIMEOUT_MS);
    if (this.isRunning || delayMs === 0) {
      this.timeout = setTimeout(() => this.fireDueTimers(), delayMs);
    }
  }
}
