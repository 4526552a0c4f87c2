import { createAudioService } from '../audio';
import { createLifecycleService } from '../lifecycle';
import { MockPlayer } from './mocks/expo-audio';
import { setAppState } from './mocks/react-native';
import { liveSharedObjects } from './mocks/shared-object';

jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));

function createPlayer() {
  const onStatus = jest.fn();
  const player = createAudioService(createLifecycleService()).createPlayer('voice.m4a', onStatus);
  return { player, nativePlayer: MockPlayer.latest, onStatus };
}

describe('audio player', () => {
  it('reports the position after a seek', async () => {
    const { player, onStatus } = createPlayer();
    await player.play();
    await player.seek(4.5);
    expect(onStatus).toHaveBeenLastCalledWith({
      state: 'playing',
      positionSec: 4.5,
      durationSec: 12,
    });
  });

  it('has no duration until the file is loaded', () => {
    const { nativePlayer, onStatus } = createPlayer();
    nativePlayer.emitStatus({ duration: 0 });
    expect(onStatus).toHaveBeenLastCalledWith({
      state: 'paused',
      positionSec: 0,
      durationSec: null,
    });
  });

  it('returns to the start at the end of the file without playing again', async () => {
    const { player, nativePlayer } = createPlayer();
    await player.play();
    await player.seek(12);
    nativePlayer.emitStatus({ didJustFinish: true, playing: false });
    expect(nativePlayer).toMatchObject({ playWhenReady: false, currentTime: 0 });
  });

  it('stays failed when later events carry no error', () => {
    const { nativePlayer, onStatus } = createPlayer();
    nativePlayer.emitStatus({ error: 'Source error' });
    nativePlayer.emitStatus();
    expect(onStatus.mock.lastCall[0].state).toBe('failed');
  });

  it('does not start when paused while the audio mode is being set', async () => {
    const { player, nativePlayer } = createPlayer();
    const started = player.play();
    player.pause();
    await started;
    expect(nativePlayer.playWhenReady).toBe(false);
  });

  it('undoes the automatic resume on return to the foreground', async () => {
    const { player, nativePlayer } = createPlayer();
    await player.play();
    setAppState('background');
    nativePlayer.play();
    setAppState('active');
    expect(nativePlayer.playWhenReady).toBe(false);
  });

  it('unregisters and frees the native player on release', () => {
    const { player, nativePlayer } = createPlayer();
    player.release();
    expect([nativePlayer.isRegistered, liveSharedObjects.size]).toEqual([false, 0]);
  });

  it.each(['play', 'pause', 'seek', 'release'] as const)(
    'ignores %s after release',
    async (method) => {
      const { player } = createPlayer();
      player.release();
      expect(await player[method](1)).toBeUndefined();
    },
  );
});
