import { createAudioService } from '../audio';
import { createLifecycleService } from '../lifecycle';
import { audioState, MockRecorder } from './mocks/expo-audio';
import { listFilesRecursively, Paths, readText } from './mocks/expo-file-system';
import { countAppStateListeners, Platform, setAppState } from './mocks/react-native';
import { liveSharedObjects } from './mocks/shared-object';

jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));

const MAX_DURATION_SEC = 600;
const audio = createAudioService(createLifecycleService());

async function recordFor(durationMs: number) {
  const onStatus = jest.fn();
  const recording = await audio.startRecording(MAX_DURATION_SEC, onStatus);
  jest.advanceTimersByTime(durationMs);

  async function waitForResult() {
    jest.advanceTimersByTime(200);
    return recording.result;
  }
  return { stop: recording.stop, waitForResult, onStatus };
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

describe.each(['android', 'ios'])('recording on %s', (platformName) => {
  beforeEach(() => {
    Platform.OS = platformName;
  });

  it('reports the elapsed time and the microphone level', async () => {
    const { onStatus } = await recordFor(200);
    expect(onStatus.mock.calls).toEqual([
      [{ durationSec: 0.1, levelDecibels: -20 }],
      [{ durationSec: 0.2, levelDecibels: -20 }],
    ]);
  });

  it('returns the duration, which the recorder resets when it stops', async () => {
    const { stop, waitForResult } = await recordFor(2550);
    stop();
    expect(await waitForResult()).toEqual({
      path: expect.stringMatching(/^temporary\/.+\.m4a$/),
      mimeType: 'audio/mp4',
      durationSec: 2.55,
    });
  });

  it('moves the file out of the cache', async () => {
    const { stop, waitForResult } = await recordFor(2000);
    stop();
    expect(readText(Paths.document, (await waitForResult())!.path)).toBe('samples');
    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  it('keeps the recording at the duration limit', async () => {
    const { waitForResult } = await recordFor(MAX_DURATION_SEC * 1000);
    expect((await waitForResult())?.durationSec).toBeCloseTo(MAX_DURATION_SEC, 0);
  });

  it('keeps the recording when a call interrupts it', async () => {
    const { waitForResult } = await recordFor(3000);
    MockRecorder.latest.interrupt();
    expect((await waitForResult())?.durationSec).toBe(3);
  });

  it('keeps the recording when the app enters the background', async () => {
    const { waitForResult } = await recordFor(3000);
    setAppState('background');
    expect((await waitForResult())?.durationSec).toBe(3);
  });

  it('returns null and leaves no file for a very short hold', async () => {
    const { stop, waitForResult } = await recordFor(50);
    stop();
    expect(await waitForResult()).toBeNull();
    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  it('rejects when a long recording is lost', async () => {
    const { waitForResult } = await recordFor(30_000);
    MockRecorder.latest.finish('disk full');
    await expect(waitForResult()).rejects.toThrow('recording failed after 30 s: disk full');
  });

  it('ignores a stop after the end', async () => {
    const { stop, waitForResult } = await recordFor(2000);
    stop();
    await waitForResult();
    expect(stop).not.toThrow();
  });

  it('leaves no recorder, timer or listener after the end', async () => {
    const { stop, waitForResult } = await recordFor(2000);
    stop();
    await waitForResult();
    expect([liveSharedObjects.size, jest.getTimerCount(), countAppStateListeners()]).toEqual([
      0, 0, 0,
    ]);
  });

  it('releases the recorder when preparation fails', async () => {
    audioState.preparationError = new Error('microphone is busy');
    await expect(recordFor(0)).rejects.toThrow('microphone is busy');
    expect(liveSharedObjects.size).toBe(0);
  });
});
