import type { AppContext } from '@/lib/app-context';
import { logError } from '@/lib/log-error';
import type { AttachmentContent } from '@/lib/records/types';
import type { AudioPlayer, PlaybackStatus } from '@/services/audio';

import { acquireAudioFocus } from './audio-focus';
import { ObservableState } from './observable-state';

interface VoicePlaybackState {
  status: PlaybackStatus['state'] | 'missing';
  positionSec: number;
  /** 0 for an imported recording until its file is loaded. */
  durationSec: number;
}

/** Plays one voice attachment. It holds a native player only from `play` until `stop`. */
export class VoicePlayback {
  readonly state: ObservableState<VoicePlaybackState>;
  private player: AudioPlayer | null = null;

  constructor(
    private readonly context: AppContext,
    private readonly attachment: AttachmentContent,
  ) {
    const durationSec = attachment.durationSec ?? 0;
    this.state = new ObservableState<VoicePlaybackState>({
      status: 'paused',
      positionSec: 0,
      durationSec,
    });
  }

  /** Frees the native player. The next `play` continues from the same position. */
  readonly stop = (): void => {
    this.player?.release();
    this.player = null;
    if (this.state.get().status === 'playing') this.state.update({ status: 'paused' });
  };

  async detectMissingFile(): Promise<void> {
    try {
      const byteCount = await this.context.services.files.getSize(this.attachment.filePath);
      if (byteCount === null) this.state.update({ status: 'missing' });
    } catch (error) {
      this.handleError(error);
    }
  }

  async play(): Promise<void> {
    const { audio } = this.context.services;
    const { positionSec } = this.state.get();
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
    const positionSec = Math.min(Math.max(requestedSec, 0), this.state.get().durationSec);
    this.state.update({ positionSec });
    await this.player?.seek(positionSec).catch((error: unknown) => this.handleError(error));
  }

  private handleStatus({ state, positionSec, durationSec }: PlaybackStatus): void {
    if (state === 'failed') return this.fail();
    // A player that is still loading reports position 0, even after a seek.
    if (durationSec === null) this.state.update({ status: state });
    else this.state.update({ status: state, positionSec, durationSec });
  }

  private handleError(error: unknown): void {
    logError(`playback of ${this.attachment.filePath}`, error);
    this.fail();
  }

  private fail(): void {
    this.stop();
    this.state.update({ status: 'failed', positionSec: 0 });
  }
}
