import { requestRecordingPermissionsAsync } from 'expo-audio';

import type { AudioService } from '../audio';
import type { LifecycleService } from '../lifecycle';
import { createPlayer } from './audio-player';
import { startRecording } from './audio-recording';

export function createAudioService(lifecycle: LifecycleService): AudioService {
  return {
    requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).granted,
    startRecording: (maxDurationSec, onStatus) =>
      startRecording(lifecycle, maxDurationSec, onStatus),
    createPlayer: (path, onStatus) => createPlayer(lifecycle, path, onStatus),
  };
}
