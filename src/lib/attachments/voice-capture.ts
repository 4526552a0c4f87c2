import type { AppContext } from '@/lib/app-context';
import { setKeepAwake } from '@/lib/keep-awake';
import { logError } from '@/lib/log-error';
import type { RecordedAudio, Recording, RecordingStatus } from '@/services/audio';

import { removeUnreferencedFiles } from './attachment-files';
import { acquireAudioFocus } from './audio-focus';
import type { CaptureListener } from './capture-listener';
import { importRecording } from './import-recording';
import { ObservableState } from './observable-state';

export const MAX_RECORDING_DURATION_SEC = 600;
const LEVEL_COUNT = 64;
// The last status before the limit can be a few intervals old.
const LIMIT_TOLERANCE_SEC = 1;
// About the noise of a quiet room.
const MIN_LEVEL_DECIBELS = -55;
const KEEP_AWAKE_TAG = 'recording';

export type RecordingMode = 'hold' | 'handsFree';

interface VoiceCaptureState {
  status: 'idle' | 'requestingPermission' | 'preparing' | 'recording' | 'finishing';
  mode: RecordingMode;
  durationSec: number;
  /** The last `LEVEL_COUNT` microphone levels, from 0 to 1, the oldest first. */
  levels: number[];
}

/** Turns one recording at a time into an attachment. Only `cancel` discards recorded audio. */
export class VoiceCapture {
  readonly state = new ObservableState<VoiceCaptureState>({
    status: 'idle',
    mode: 'handsFree',
    durationSec: 0,
    levels: [],
  });
  private task = Promise.resolve();
  private recording: Recording | null = null;
  /** It can arrive before `recording` exists: the finger lifts during the prompt or preparation. */
  private endRequest: 'stop' | 'cancel' | null = null;

  constructor(
    private readonly context: AppContext,
    private readonly listener: CaptureListener,
  ) {}

  /** Does nothing while an earlier recording is in progress. */
  start(mode: RecordingMode): void {
    if (this.state.get().status !== 'idle') return;
    this.endRequest = null;
    const levels = new Array<number>(LEVEL_COUNT).fill(0);
    this.state.update({ status: 'requestingPermission', mode, durationSec: 0, levels });
    this.task = this.captureRecording()
      .catch((error: unknown) => {
        logError('voice capture', error);
        this.listener.onNotice({ code: 'recordingFailed' });
      })
      .finally(() => this.state.update({ status: 'idle' }));
  }

  readonly stop = (): void => {
    this.endRequest ??= 'stop';
    this.recording?.stop();
  };

  cancel(): void {
    this.endRequest = 'cancel';
    this.recording?.stop();
  }

  waitUntilIdle(): Promise<void> {
    return this.task;
  }

  private async captureRecording(): Promise<void> {
    if (!(await this.context.services.audio.requestMicrophonePermission())) {
      return this.listener.onNotice({ code: 'microphoneDenied' });
    }
    const audio = this.endRequest === null ? await this.recordAudio() : null;
    if (this.endRequest === 'cancel') {
      return removeUnreferencedFiles(this.context, audio ? [audio.path] : []);
    }
    if (audio === null) return this.listener.onNotice({ code: 'recordingTooShort' });

    this.state.update({ status: 'finishing' });
    const isEndedBySystem = this.endRequest === null;
    this.listener.onAttachment(await importRecording(this.context, audio));
    if (isEndedBySystem) {
      const isAtLimit = audio.durationSec >= MAX_RECORDING_DURATION_SEC - LIMIT_TOLERANCE_SEC;
      this.listener.onNotice({ code: isAtLimit ? 'recordingLimit' : 'recordingInterrupted' });
    }
  }

  private async recordAudio(): Promise<RecordedAudio | null> {
    const { audio, lifecycle, system } = this.context.services;
    this.state.update({ status: 'preparing' });
    acquireAudioFocus(audio, this.stop);
    const recording = await audio.startRecording(MAX_RECORDING_DURATION_SEC, (status) =>
      this.handleStatus(status),
    );
    this.recording = recording;
    this.state.update({ status: 'recording' });
    void setKeepAwake(system, KEEP_AWAKE_TAG, true);
    const removeListener = lifecycle.addListener((state) => {
      if (state === 'background') recording.stop();
    });
    if (this.endRequest !== null || lifecycle.getState() === 'background') recording.stop();
    try {
      return await recording.result;
    } finally {
      this.recording = null;
      removeListener();
      void setKeepAwake(system, KEEP_AWAKE_TAG, false);
    }
  }

  private handleStatus({ durationSec, levelDecibels }: RecordingStatus): void {
    const level = Math.min(Math.max(1 - levelDecibels / MIN_LEVEL_DECIBELS, 0), 1);
    this.state.update({ durationSec, levels: [...this.state.get().levels.slice(1), level] });
  }
}
