// A transfer is a backup, restore, import or export.
import type { Clock } from '@/services/clock';

// The longest run of work between two turns of the UI. Each turn costs about a frame.
const TIME_SLICE_MS = 50;

export type TransferStage =
  'prepare' | 'decrypt' | 'readRecords' | 'writeRecords' | 'copyFiles' | 'commit';

export interface TransferProgress {
  stage: TransferStage;
  /** The completed part of the stage, from 0 to 100. Null if the stage's length is unknown. */
  percent: number | null;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

export class TransferCancelledError extends Error {
  constructor() {
    super('transfer was cancelled');
  }
}

/** Reports a transfer's progress, ends it on cancellation, and keeps the UI responsive. */
export class TransferMonitor {
  private progress: TransferProgress = { stage: 'prepare', percent: null };
  private totalCount = 0;
  private completedCount = 0;
  private sliceStartTime: number;

  constructor(
    private readonly clock: Clock,
    private readonly options: TransferOptions = {},
  ) {
    this.sliceStartTime = clock.now();
  }

  /** `totalCount` is in any unit, such as records or bytes. 0 means unknown. */
  startStage(stage: TransferStage, totalCount = 0): void {
    this.totalCount = totalCount;
    this.completedCount = 0;
    this.reportProgress({ stage, percent: totalCount > 0 ? 0 : null });
  }

  /** Counts finished work; await it after each small step. Rejects if the user cancelled. */
  async advance(count = 1): Promise<void> {
    this.completedCount += count;
    if (this.totalCount > 0) {
      const percent = Math.min(Math.floor((100 * this.completedCount) / this.totalCount), 100);
      if (percent !== this.progress.percent) this.reportProgress({ ...this.progress, percent });
    }
    // File and cipher calls are synchronous on a phone, so awaiting them lets no touch through.
    // Android pauses this timer in the background and iOS suspends the app: on both, the transfer
    // continues on return. Skipping the timer there would block the event that reports the return.
    if (Math.abs(this.clock.now() - this.sliceStartTime) >= TIME_SLICE_MS) {
      await new Promise<void>((resolve) => this.clock.setTimer(this.clock.now(), resolve));
      this.sliceStartTime = this.clock.now();
    }
    if (this.options.signal?.aborted) throw new TransferCancelledError();
  }

  private reportProgress(progress: TransferProgress): void {
    this.progress = progress;
    this.options.onProgress?.(progress);
  }
}
