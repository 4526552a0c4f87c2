import type { AudioService } from '@/services/audio';

const stopFunctions = new WeakMap<AudioService, () => void>();

/**
 * Stops the previous playback or recording, because the phone has one audio session. The next
 * caller invokes `stop`, which must do nothing if its owner has already stopped.
 */
export function acquireAudioFocus(audio: AudioService, stop: () => void): void {
  const stopPrevious = stopFunctions.get(audio);
  stopFunctions.set(audio, stop);
  if (stopPrevious !== stop) stopPrevious?.();
}
