import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { AudioPlayer, PlaybackStatus } from '../audio';
import type { LifecycleService } from '../lifecycle';
import { resolveFile } from './document-directory';

const STATUS_INTERVAL_MS = 100;

export function createPlayer(
  lifecycle: LifecycleService,
  path: string,
  onStatus: (status: PlaybackStatus) => void,
): AudioPlayer {
  const player = createAudioPlayer(resolveFile(path).uri, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS deactivates the session 100 ms after a pause, which ends a new recording.
    keepAudioSessionActive: true,
  });
  let isPlayRequested = false;
  let hasFailed = false;
  // Every call on a released native object throws.
  let isReleased = false;

  function pause(): void {
    isPlayRequested = false;
    if (!isReleased) player.pause();
  }

  async function seek(positionSec: number): Promise<void> {
    // Without zero tolerances, iOS seeks to any position that is convenient for it.
    if (!isReleased) await player.seekTo(positionSec, 0, 0);
  }

  function reportFailure(): void {
    hasFailed = true;
    if (!isReleased) onStatus({ state: 'failed', positionSec: 0, durationSec: null });
  }

  function handleStatus(status: AudioStatus): void {
    // Only one event carries the error: later ones look like those of a paused player.
    if (hasFailed || status.error) {
      reportFailure();
      return;
    }
    if (status.didJustFinish) {
      // Android would play again from the start if the seek came first.
      pause();
      seek(0).catch(reportFailure);
    }
    onStatus({
      state: status.playing ? 'playing' : 'paused',
      positionSec: status.didJustFinish ? 0 : status.currentTime,
      durationSec: status.duration > 0 ? status.duration : null,
    });
  }

  const statusSubscription = player.addListener('playbackStatusUpdate', handleStatus);
  // The library resumes playback on return to the foreground, even behind the app lock.
  const removeLifecycleListener = lifecycle.addListener(pause);

  return {
    async play() {
      isPlayRequested = true;
      await setAudioModeAsync({
        allowsRecording: false,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      if (isPlayRequested && !isReleased) player.play();
    },

    pause,
    seek,

    release() {
      if (isReleased) return;
      pause();
      isReleased = true;
      removeLifecycleListener();
      statusSubscription.remove();
      // On Android, `release` alone leaves the player in the module's registry.
      player.remove();
      player.release();
    },
  };
}
