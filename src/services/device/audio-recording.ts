import {
  AudioModule,
  RecordingPresets,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { RecordedAudio, Recording, RecordingStatus } from '../audio';
import type { LifecycleService } from '../lifecycle';
import { moveToTemporaryDirectory } from './document-directory';

const STATUS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -160;
// Below this, iOS writes a file without samples and Android may fail to stop.
const MIN_DURATION_SEC = 0.3;
// Android's encoder can take this long to produce its first frame.
const MAX_ENCODER_DELAY_SEC = 1;

// `LOW_QUALITY` is AMR on Android, which browsers and iOS cannot play. This is 4.8 MB in 10 minutes.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

interface RecordingOutcome {
  durationSec: number;
  /** Null if the file is complete. */
  errorMessage: string | null;
}

async function startRecorder(maxDurationSec: number): Promise<AudioRecorder> {
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  // Unlike `prepareToRecordAsync`, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  // eslint-disable-next-line import/namespace -- the rule cannot see the classes of a native module
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  try {
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record({ forDuration: maxDurationSec });
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

/** Reports the recorder's status until it ends, and then releases it. */
function monitorRecorder(
  recorder: AudioRecorder,
  lifecycle: LifecycleService,
  onStatus: (status: RecordingStatus) => void,
): { stop: () => void; outcome: Promise<RecordingOutcome> } {
  let state: 'recording' | 'stopping' | 'ended' = 'recording';
  let durationSec = 0;
  let resolveOutcome: (outcome: RecordingOutcome) => void;
  const outcome = new Promise<RecordingOutcome>((resolve) => (resolveOutcome = resolve));

  function readStatus(): RecordingStatus {
    const { durationMillis, metering } = recorder.getStatus();
    // The native duration returns to 0 once the recorder has stopped.
    durationSec = Math.max(durationSec, durationMillis / 1000);
    return { durationSec, levelDecibels: Math.min(metering ?? SILENCE_DECIBELS, 0) };
  }

  function end(errorMessage: string | null): void {
    if (state === 'ended') return;
    state = 'ended';
    clearInterval(intervalId);
    removeLifecycleListener();
    statusSubscription.remove();
    recorder.release();
    resolveOutcome({ durationSec, errorMessage });
  }

  function stop(): void {
    if (state !== 'recording') return;
    state = 'stopping';
    readStatus();
    recorder.stop().then(
      // Android reports a failed stop only by event. iOS may send none after an interruption.
      () => Platform.OS === 'ios' && end(null),
      (error: Error) => end(error.message),
    );
  }

  // The library pauses on an interruption and in the background, and would resume by itself.
  const intervalId = setInterval(() => {
    if (!recorder.isRecording) stop();
    else if (state === 'recording') onStatus(readStatus());
  }, STATUS_INTERVAL_MS);
  const removeLifecycleListener = lifecycle.addListener((lifecycleState) => {
    if (lifecycleState === 'background') stop();
  });
  const statusSubscription = recorder.addListener('recordingStatusUpdate', (event) => {
    if (event.isFinished) end(event.url ? null : (event.error ?? 'media services were reset'));
  });

  return { stop, outcome };
}

async function collectRecordedAudio(
  uri: string,
  { durationSec, errorMessage }: RecordingOutcome,
): Promise<RecordedAudio | null> {
  if (errorMessage === null && durationSec >= MIN_DURATION_SEC) {
    const path = await moveToTemporaryDirectory(uri, RECORDING_OPTIONS.extension);
    return { path, mimeType: 'audio/mp4', durationSec };
  }
  const file = new File(uri);
  if (file.exists) file.delete();
  if (durationSec < MAX_ENCODER_DELAY_SEC) return null;
  throw new Error(`recording failed after ${durationSec} s: ${errorMessage}`);
}

export async function startRecording(
  lifecycle: LifecycleService,
  maxDurationSec: number,
  onStatus: (status: RecordingStatus) => void,
): Promise<Recording> {
  const recorder = await startRecorder(maxDurationSec);
  const { uri } = recorder;
  if (!uri) {
    recorder.release();
    throw new Error('recorder has no output URI after preparation');
  }
  const { stop, outcome } = monitorRecorder(recorder, lifecycle, onStatus);
  const result = outcome.then(({ durationSec, errorMessage }) =>
    collectRecordedAudio(uri, { durationSec: Math.min(durationSec, maxDurationSec), errorMessage }),
  );
  return { stop, result };
}
