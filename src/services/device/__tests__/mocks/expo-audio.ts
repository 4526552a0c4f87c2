import { Paths, writeFile } from './expo-file-system';
import { Platform } from './react-native';
import { SharedObject } from './shared-object';

// Android's MediaRecorder fails to stop before it has encoded a frame.
const ANDROID_FIRST_FRAME_MS = 500;

export const RecordingPresets = {
  HIGH_QUALITY: { extension: '.m4a', ios: {}, android: { audioEncoder: 'aac' } },
};

export const audioState = {
  allowsRecording: false,
  preparationError: null as Error | null,
};

export async function setAudioModeAsync(mode: Record<string, unknown>): Promise<void> {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('impossible audio mode');
  audioState.allowsRecording = mode.allowsRecording === true;
}

export class MockRecorder extends SharedObject {
  static latest: MockRecorder;
  uri = '';
  private isMeteringEnabled = false;
  private state: 'idle' | 'recording' | 'interrupted' = 'idle';
  private startTime = 0;
  private interruptionTime = 0;
  private limitTimeoutId?: ReturnType<typeof setTimeout>;

  constructor() {
    super();
    MockRecorder.latest = this;
  }

  get isRecording(): boolean {
    this.assertNotReleased();
    return this.state === 'recording';
  }

  async prepareToRecordAsync(options: { isMeteringEnabled?: boolean }): Promise<void> {
    if (audioState.preparationError) throw audioState.preparationError;
    this.isMeteringEnabled = options.isMeteringEnabled === true;
    this.uri = writeFile(Paths.cache, 'Audio/recording.m4a', 'samples').uri;
  }

  record({ forDuration }: { forDuration: number }): void {
    if (!audioState.allowsRecording) throw new Error('recording is disabled');
    this.state = 'recording';
    this.startTime = Date.now();
    this.limitTimeoutId = setTimeout(() => this.finish(null), forDuration * 1000);
  }

  getStatus() {
    this.assertNotReleased();
    const endTime = this.state === 'interrupted' ? this.interruptionTime : Date.now();
    return {
      durationMillis: this.state === 'idle' ? 0 : endTime - this.startTime,
      metering: this.isMeteringEnabled ? -20 : undefined,
    };
  }

  async stop(): Promise<void> {
    const isTooShort = this.getStatus().durationMillis < ANDROID_FIRST_FRAME_MS;
    // AVAudioRecorder does not call its delegate for an interrupted recording.
    if (Platform.OS === 'ios' && this.state === 'interrupted') this.state = 'idle';
    else this.finish(Platform.OS === 'android' && isTooShort ? 'stop failed' : null);
  }

  interrupt(): void {
    this.state = 'interrupted';
    this.interruptionTime = Date.now();
  }

  finish(error: string | null): void {
    clearTimeout(this.limitTimeoutId);
    this.state = 'idle';
    const event = { isFinished: true, hasError: !!error, error, url: error ? null : this.uri };
    setTimeout(() => this.emit('recordingStatusUpdate', event), 1);
  }
}

export class MockPlayer extends SharedObject {
  static latest: MockPlayer;
  /** ExoPlayer keeps this true at the end of the file, so a seek starts playback again. */
  playWhenReady = false;
  currentTime = 0;
  isRegistered = true;

  play(): void {
    this.assertNotReleased();
    this.playWhenReady = true;
    this.emitStatus();
  }

  pause(): void {
    this.assertNotReleased();
    this.playWhenReady = false;
  }

  async seekTo(positionSec: number): Promise<void> {
    this.assertNotReleased();
    this.currentTime = positionSec;
    this.emitStatus();
  }

  remove(): void {
    this.assertNotReleased();
    this.isRegistered = false;
  }

  emitStatus(overrides: Record<string, unknown> = {}): void {
    const { playWhenReady: playing, currentTime } = this;
    const status = { playing, currentTime, duration: 12, didJustFinish: false, error: null };
    this.emit('playbackStatusUpdate', { ...status, ...overrides });
  }
}

export const AudioModule = { AudioRecorder: MockRecorder };

export function createAudioPlayer(): MockPlayer {
  MockPlayer.latest = new MockPlayer();
  return MockPlayer.latest;
}

beforeEach(() => {
  Object.assign(audioState, { allowsRecording: false, preparationError: null });
});
