import { VoicePlayback } from '../voice-playback';
import { createTestCapture } from './capture-helpers';

async function createTestPlayback() {
  const testCapture = await createTestCapture();
  await testCapture.startRecording(30_000);
  await testCapture.capture.finish();
  const attachment = testCapture.attachments[0]!;
  const playback = new VoicePlayback(testCapture.context, attachment);
  return { ...testCapture, attachment, playback, players: testCapture.services.audio.players };
}

it('creates no native player before the first play', async () => {
  const { playback, players } = await createTestPlayback();
  await playback.detectMissingFile();
  await playback.seek(10);
  expect(players).toEqual([]);
});

it('starts at a position that was chosen before the first play', async () => {
  const { playback } = await createTestPlayback();
  await playback.seek(10);
  await playback.play();
  expect(playback.state.get()).toMatchObject({ status: 'playing', positionSec: 10 });
});

it.each([
  [-5, 0],
  [99, 30],
])('limits a seek to %d s to %d s', async (requestedSec, expectedSec) => {
  const { playback } = await createTestPlayback();
  await playback.seek(requestedSec);
  expect(playback.state.get().positionSec).toBe(expectedSec);
});

it('keeps its player between pause and play', async () => {
  const { playback, players } = await createTestPlayback();
  await playback.play();
  playback.pause();
  await playback.play();
  expect(players).toMatchObject([{ isReleased: false, status: { state: 'playing' } }]);
});

it('stops at its position when another recording plays', async () => {
  const { context, attachment, playback, players } = await createTestPlayback();
  await playback.play();
  players[0]!.setStatus({ positionSec: 12 });
  await new VoicePlayback(context, attachment).play();
  expect(playback.state.get()).toMatchObject({ status: 'paused', positionSec: 12 });
  expect(players.map(({ isReleased }) => isReleased)).toEqual([true, false]);
});

it('stops when a recording starts', async () => {
  const { playback, startRecording } = await createTestPlayback();
  await playback.play();
  await startRecording(0);
  expect(playback.state.get().status).toBe('paused');
});

it('ends and keeps a running recording when it plays', async () => {
  const { capture, attachments, playback, startRecording } = await createTestPlayback();
  await startRecording(5000);
  await playback.play();
  await capture.voice.waitUntilIdle();
  expect(attachments[1]).toMatchObject({ durationSec: 5 });
});

it('detects a missing file', async () => {
  const { services, attachment, playback } = await createTestPlayback();
  await services.files.remove(attachment.filePath);
  await playback.detectMissingFile();
  expect(playback.state.get().status).toBe('missing');
});

it('plays with a new player after a failure', async () => {
  const { playback, players } = await createTestPlayback();
  await playback.play();
  players[0]!.setStatus({ state: 'failed' });
  expect(playback.state.get().status).toBe('failed');
  await playback.play();
  expect(players[1]!.status.state).toBe('playing');
});
