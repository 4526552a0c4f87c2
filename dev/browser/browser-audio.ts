import type {
  AudioPlayer,
  AudioService,
  PlaybackStatus,
  RecordedAudio,
  Recording,
  RecordingStatus,
} from '@/services/audio';
import type { Clock } from '@/services/clock';

import { createTemporaryPath } from '../temporary-path';
import type { BrowserFileStore } from './browser-file-store';

const STATUS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -160;
const MP4_FORMAT = { mimeType: 'audio/mp4', fileName: 'voice.m4a' };
const WEBM_FORMAT = { mimeType: 'audio/webm', fileName: 'voice.webm' };

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return Math.max(10 * Math.log10(meanSquare), SILENCE_DECIBELS);
}

function releaseMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export class BrowserAudio implements AudioService {
  isMicrophoneAllowed = true;

  /** `clock` measures recordings, so advancing it reaches `maxDurationSec`. */
  constructor(
    private readonly clock: Clock,
    private readonly files: BrowserFileStore,
  ) {}

  async requestMicrophonePermission(): Promise<boolean> {
    if (!this.isMicrophoneAllowed) return false;
    try {
      releaseMicrophone(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return true;
    } catch (error) {
      if ((error as DOMException).name === 'NotAllowedError') return false;
      throw error;
    }
  }

  async startRecording(
    maxDurationSec: number,
    onStatus: (status: RecordingStatus) => void,
  ): Promise<Recording> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);

    const { mimeType, fileName } = MediaRecorder.isTypeSupported(MP4_FORMAT.mimeType)
      ? MP4_FORMAT
      : WEBM_FORMAT;
    const recorder = new MediaRecorder(stream, { mimeType });
    // Without a time slice, the only `dataavailable` event comes when the recording ends.
    const recordedData = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();

    const startedAt = this.clock.now();
    const stop = (): void => recorder.stop();
    const cancelTimer = this.clock.setTimer(startedAt + maxDurationSec * 1000, stop);
    const getDurationSec = (): number =>
      Math.min((this.clock.now() - startedAt) / 1000, maxDurationSec);
    const statusInterval = setInterval(
      () => onStatus({ durationSec: getDurationSec(), levelDecibels: measureLevel(analyser) }),
      STATUS_INTERVAL_MS,
    );

    const result = recordedData.then(async ({ data }): Promise<RecordedAudio | null> => {
      const durationSec = getDurationSec();
      cancelTimer();
      clearInterval(statusInterval);
      releaseMicrophone(stream);
      await audioContext.close();
      if (data.size === 0) return null;
      const path = createTemporaryPath(fileName);
      await this.files.writeBlob(path, data);
      return { path, mimeType, durationSec };
    });
    return { stop, result };
  }

  createPlayer(path: string, onStatus: (status: PlaybackStatus) => void): AudioPlayer {
    const element = new Audio(this.files.getUri(path));
    const subscription = new AbortController();

    function reportStatus(): void {
      const playbackState = element.paused ? 'paused' : 'playing';
      onStatus({
        state: element.error ? 'failed' : playbackState,
        positionSec: element.ended ? 0 : element.currentTime,
        durationSec: Number.isFinite(element.duration) ? element.duration : null,
      });
    }
    for (const type of ['durationchange', 'play', 'pause', 'timeupdate', 'ended', 'error']) {
      element.addEventListener(type, reportStatus, { signal: subscription.signal });
    }

    return {
      // A rejection means a load failure or an early `pause`, and the status reports both.
      play: () => element.play().catch(() => void element.dispatchEvent(new Event('pause'))),
      pause: () => element.pause(),
      async seek(positionSec) {
        element.currentTime = positionSec;
      },
      release() {
        subscription.abort();
        element.pause();
      },
    };
  }
}
