import { createTestCapture, flushPromises, listStoredFiles } from './capture-helpers';

afterEach(() => jest.restoreAllMocks());

it('turns a stopped recording into an attachment outside the temporary directory', async () => {
  const { context, capture, attachments, notices, startRecording } = await createTestCapture();
  await startRecording(4000);
  await capture.finish();
  expect(attachments).toMatchObject([{ kind: 'audio', mimeType: 'audio/mp4', durationSec: 4 }]);
  expect(await listStoredFiles(context)).toEqual([expect.stringMatching(/^attachments\/.+\.m4a$/)]);
  expect(notices).toEqual([]);
});

it('reports the elapsed time and the levels from 0 to 1', async () => {
  const { services, capture, startRecording } = await createTestCapture();
  await startRecording(2000);
  for (const decibels of [-160, -27.5, 0]) services.audio.recordings[0]!.reportLevel(decibels);
  const { durationSec, levels } = capture.voice.state.get();
  expect(durationSec).toBe(2);
  expect(levels.slice(-3)).toEqual([0, 0.5, 1]);
});

it('leaves no file after a cancellation', async () => {
  const { context, capture, attachments, startRecording } = await createTestCapture();
  await startRecording(4000);
  capture.voice.cancel();
  await capture.voice.waitUntilIdle();
  expect(attachments).toEqual([]);
  expect(await listStoredFiles(context)).toEqual([]);
});

it('stops at 10 minutes and keeps the recording', async () => {
  const { capture, attachments, notices, startRecording } = await createTestCapture();
  await startRecording(700_000);
  await capture.voice.waitUntilIdle();
  expect(attachments).toMatchObject([{ durationSec: 600 }]);
  expect(notices).toEqual([{ code: 'recordingLimit' }]);
});

it('keeps an interrupted recording', async () => {
  const { services, capture, attachments, notices, startRecording } = await createTestCapture();
  await startRecording(4000);
  services.audio.recordings[0]!.stop();
  await capture.voice.waitUntilIdle();
  expect(attachments).toMatchObject([{ durationSec: 4 }]);
  expect(notices).toEqual([{ code: 'recordingInterrupted' }]);
});

it('ends and keeps the recording in the background', async () => {
  const { services, capture, attachments, startRecording } = await createTestCapture();
  await startRecording(4000);
  services.lifecycle.setState('background');
  await capture.voice.waitUntilIdle();
  expect(attachments).toMatchObject([{ durationSec: 4 }]);
});

it('goes on while the app is only inactive', async () => {
  const { services, startRecording } = await createTestCapture();
  await startRecording(4000);
  services.lifecycle.setState('inactive');
  expect(services.audio.recordings[0]!.isActive).toBe(true);
});

it('keeps the screen awake only while it records', async () => {
  const { services, capture, startRecording } = await createTestCapture();
  await startRecording(4000);
  expect(services.system.keepAwakeTags.size).toBe(1);
  await capture.finish();
  expect(services.system.keepAwakeTags.size).toBe(0);
});

it('does not start when the finger lifts during the permission prompt', async () => {
  const { services, capture, notices } = await createTestCapture();
  capture.voice.start('hold');
  capture.voice.stop();
  await capture.voice.waitUntilIdle();
  expect(services.audio.recordings).toEqual([]);
  expect(notices).toEqual([{ code: 'recordingTooShort' }]);
});

it('turns the microphone off when the finger lifts during preparation', async () => {
  const { services, capture } = await createTestCapture();
  const { voice } = capture;
  voice.state.subscribe(() => voice.state.get().status === 'preparing' && voice.stop());
  voice.start('hold');
  await voice.waitUntilIdle();
  expect(services.audio.recordings).toMatchObject([{ isActive: false }]);
});

it('starts one recording for a double tap', async () => {
  const { services, capture } = await createTestCapture();
  capture.voice.start('handsFree');
  capture.voice.start('handsFree');
  await flushPromises();
  expect(services.audio.recordings).toHaveLength(1);
});

it('records again after a cancellation', async () => {
  const { capture, attachments, startRecording } = await createTestCapture();
  await startRecording(1000);
  await capture.close();
  await startRecording(3000);
  await capture.finish();
  expect(attachments).toMatchObject([{ durationSec: 3 }]);
});

it('reports a denied microphone', async () => {
  const { services, notices, startRecording } = await createTestCapture();
  services.audio.isMicrophoneAllowed = false;
  await startRecording(0);
  expect(services.audio.recordings).toEqual([]);
  expect(notices).toEqual([{ code: 'microphoneDenied' }]);
});

it('reports a lost recording and lets the screen sleep', async () => {
  const { services, notices, startRecording } = await createTestCapture();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(services.audio, 'startRecording').mockImplementation(async () => ({
    stop: jest.fn(),
    result: Promise.reject(new Error('disk full')),
  }));
  await startRecording(0);
  expect(notices).toEqual([{ code: 'recordingFailed' }]);
  expect(services.system.keepAwakeTags.size).toBe(0);
});
