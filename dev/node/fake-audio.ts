import type {
  AudioPlayer,
  AudioService,
  PlaybackStatus,
  RecordedAudio,
  Recording,
  RecordingStatus,
} from '@/services/audio';
import type { Clock } from '@/services/clock';

import type { NodeFileStore } from './node-file-store';

const PLAYBACK_DURATION_SEC = 30;

/** Lasts as long as the clock advances. With no time elapsed, it is too short to contain audio. */
class FakeRecording implements Recording {
  readonly result: Promise<RecordedAudio | null>;
  isActive = true;
  private readonly startedAt: number;
  private readonly cancelTimer: () => void;
  private resolveDuration!: (durationSec: number) => void;

  constructor(
    private readonly clock: Clock,
    files: NodeFileStore,
    private readonly maxDurationSec: number,
    private readonly onStatus: (status: RecordingStatus) => void,
  ) {
    this.startedAt = clock.now();
    this.cancelTimer = clock.setTimer(this.startedAt + maxDurationSec * 1000, () => this.stop());
    const duration = new Promise<number>((resolve) => (this.resolveDuration = resolve));
    this.result = duration.then(async (durationSec) => {
      if (durationSec === 0) return null;
      const { path } = await files.importFile({ name: 'voice.m4a', bytes: new Uint8Array(1024) });
      return { path, mimeType: 'audio/mp4', durationSec };
    });
  }

  /** A test calls this to simulate an interruption. */
  stop(): void {
    this.isActive = false;
    this.cancelTimer();
    this.resolveDuration(this.getDurationSec());
  }

  reportLevel(levelDecibels: number): void {
    this.onStatus({ durationSec: this.getDurationSec(), levelDecibels });
  }

  private getDurationSec(): number {
    return Math.min((this.clock.now() - this.startedAt) / 1000, this.maxDurationSec);
  }
}

class FakePlayer implements AudioPlayer {
  status: PlaybackStatus = { state: 'paused', positionSec: 0, durationSec: null };
  isReleased = false;

  constructor(
    readonly path: string,
    private readonly files: NodeFileStore,
    private readonly onStatus: (status: PlaybackStatus) => void,
  ) {}

  async play(): Promise<void> {
    if ((await this.files.getSize(this.path)) === null) this.setStatus({ state: 'failed' });
    else this.setStatus({ state: 'playing', durationSec: PLAYBACK_DURATION_SEC });
  }

  pause(): void {
    this.setStatus({ state: 'paused' });
  }

  async seek(positionSec: number): Promise<void> {
    this.setStatus({ positionSec });
  }

  release(): void {
    this.isReleased = true;
    this.pause();
  }

  /** A test calls this to simulate progress or the end of the file. */
  setStatus(status: Partial<PlaybackStatus>): void {
    this.status = { ...this.status, ...status };
    if (!this.isReleased) this.onStatus(this.status);
  }
}

export class FakeAudio implements AudioService {
  isMicrophoneAllowed = true;
  readonly recordings: FakeRecording[] = [];
  readonly players: FakePlayer[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly files: NodeFileStore,
  ) {}

  async requestMicrophonePermission(): Promise<boolean> {
    return this.isMicrophoneAllowed;
  }

  async startRecording(
    maxDurationSec: number,
    onStatus: (status: RecordingStatus) => void,
  ): Promise<Recording> {
    const recording = new FakeRecording(this.clock, this.files, maxDurationSec, onStatus);
    this.recordings.push(recording);
    return recording;
  }

  createPlayer(path: string, onStatus: (status: PlaybackStatus) => void): AudioPlayer {
    const player = new FakePlayer(path, this.files, onStatus);
    this.players.push(player);
    return player;
  }
}
