export interface RecordingStatus {
  durationSec: number;
  /** Microphone level in dBFS, from -160 (silence) to 0. */
  levelDecibels: number;
}

/** A finished recording below `TEMPORARY_DIRECTORY`. Its path has the format's extension. */
export interface RecordedAudio {
  path: string;
  mimeType: string;
  durationSec: number;
}

export interface Recording {
  /** Has no effect once the recording has ended. */
  stop(): void;
  /**
   * Resolves when the recording ends: by `stop`, at `maxDurationSec`, or by an interruption such
   * as a call. Null if it was too short to contain audio.
   */
  result: Promise<RecordedAudio | null>;
}

export interface PlaybackStatus {
  /** `paused` includes the end of the file, where `positionSec` returns to 0. */
  state: 'playing' | 'paused' | 'failed';
  positionSec: number;
  /** Null until the file is loaded. */
  durationSec: number | null;
}

export interface AudioPlayer {
  play(): Promise<void>;
  pause(): void;
  seek(positionSec: number): Promise<void>;
  /** Stops playback and frees the native player. */
  release(): void;
}

export interface AudioService {
  /** Prompts if the system still allows it. Returns whether the microphone may be used. */
  requestMicrophonePermission(): Promise<boolean>;
  /** Calls `onStatus` about ten times a second. */
  startRecording(
    maxDurationSec: number,
    onStatus: (status: RecordingStatus) => void,
  ): Promise<Recording>;
  createPlayer(path: string, onStatus: (status: PlaybackStatus) => void): AudioPlayer;
}
