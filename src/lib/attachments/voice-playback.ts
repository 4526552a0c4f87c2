import type { AppContext } from '@/lib/app-context';
import { createEmitter } from '@/lib/emitter';
import { logError } from '@/lib/log-error';
import type { AttachmentContent } from '@/lib/records/types';
import type { AudioPlayer, PlaybackStatus } from '@/services/audio';

import { acquireAudioFocus } from './audio-focus';

export interface VoicePlaybackState {
  status: PlaybackStatus['state'] | 'missing';
  positionSec: number;
  /** 0 for an imported recording until its file is loaded. */
  durationSec: number;
}

/** Plays one voice attachment. It holds a native player only from `play` until `stop`. */
export class VoicePlayback {
  private readonly changes = createEmitter<void>();
  private player: AudioPlayer | null = null;
  private state: VoicePlaybackState;

  constructor(
    private readonly context: AppContext,
    private readonly attachment: AttachmentContent,
  ) {
    this.state = { status: 'paused', positionSec: 0, durationSec: attachment.durationSec ?? 0 };
  }

  readonly subscribe = this.changes.addListener;

  readonly getState = (): VoicePlaybackState => this.state;

  /** Frees the native player. The next `play` continues from the same position. */
  readonly stop = (): void => {
    this.player?.release();
    this.player = null;
    if (this.state.status === 'playing') this.setState({ status: 'paused' });
  };

  async detectMissingFile(): Promise<void> {
    try {
      const byteCount = await this.context.services.files.getSize(this.attachment.filePath);
      if (byteCount === null) this.setState({ status: 'missing' });
    } catch (error) {
      this.handleError(error);
    }
  }

  async play(): Promise<void> {
    const { audio } = this.context.services;
    const { positionSec } = this.state;
    acquireAudioFocus(audio, this.stop);
    try {
      const isNewPlayer = this.player === null;
      const player = (this.player ??= audio.createPlayer(this.attachment.filePath, (status) =>
        this.handleStatus(status),
      ));
      if (isNewPlayer && positionSec > 0) await player.seek(positionSec);
      if (this.player === player) await player.play();
    } catch (error) {
      this.handleError(error);
    }
  }

  pause(): void {
    this.player?.pause();
  }

  async seek(requestedSec: number): Promise<void> {
    const positionSec = Math.min(Math.max(requestedSec, 0), this.state.durationSec);
    this.setState({ positionSec });
    await this.player?.seek(positionSec).catch((error: unknown) => this.handleError(error));
  }

  private handleStatus({ state, positionSec, durationSec }: PlaybackStatus): void {
    if (state === 'failed') return this.fail();
    // A player that is still loading reports position 0, even after a seek.
    if (durationSec === null) this.setState({ status: state });
    else this.setState({ status: state, positionSec, durationSec });
  }

  private handleError(error: unknown): void {
    logError(`playback of ${this.attachment.filePath}`, error);
    this.fail();
  }

  private fail(): void {
    this.stop();
    this.setState({ status: 'failed', positionSec: 0 });
  }

  private setState(fields: Partial<VoicePlaybackState>): void {
    this.state = { ...this.state, ...fields };
    this.changes.emit();
  }
}
