import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { App } from '@/app/app';
import { listFilePaths } from '@/lib/attachments/attachment-files';
import { createPhotoFile, listStoredFiles } from '@/lib/attachments/__tests__/capture-helpers';
import { listDrafts } from '@/lib/records/drafts';

import { createTestContext, type TestContext } from '../../../../../dev/node/create-test-context';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(() => Promise.resolve()) }));

const WAIT_OPTIONS = { timeout: 20_000 };

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
  jest.mocked(Haptics.impactAsync).mockClear();
});

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name }, WAIT_OPTIONS);
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

/** Opens the Editor on the draft that a pending photo creates. */
async function openEditor(): Promise<void> {
  context.services.photos.pendingFiles.push(await createPhotoFile());
  render(<App services={context.services} />);
  await pressButton('Continue writing');
}

async function startRecording(eventName: 'press' | 'longPress', elapsedMs: number): Promise<void> {
  const button = await findButton('Record voice');
  await act(async () => fireEvent(button, eventName));
  act(() => context.services.clock.advance(elapsedMs));
}

async function recordVoice(durationMs: number): Promise<void> {
  await startRecording('press', durationMs);
  await pressButton('Stop recording');
  await findButton('Play recording');
}

it('offers a pending photo back at launch and removes only orphan files', async () => {
  await context.services.files.writeBytes('attachments/orphan.jpg', Uint8Array.of(1));
  await openEditor();
  await findButton('Photo 1 of 1');
  const [draft] = await listDrafts(context);
  expect(await listStoredFiles(context)).toEqual(listFilePaths(draft!.content.attachments).sort());
});

it('ends a held recording when the finger lifts', async () => {
  await openEditor();
  await startRecording('longPress', 3000);
  fireEvent(await findButton('Record voice'), 'pressOut');
  expect(await findButton('Play recording')).toBeOnTheScreen();
});

it('vibrates at the start and the end of a recording', async () => {
  await openEditor();
  await recordVoice(3000);
  await waitFor(() => expect(Haptics.impactAsync).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
});

it('stores a recording that ends in the background in the draft', async () => {
  await openEditor();
  await startRecording('press', 3000);
  act(() => context.services.lifecycle.setState('background'));
  await findButton('Play recording');
  const [draft] = await listDrafts(context);
  expect(draft!.content.attachments).toMatchObject([{ kind: 'photo' }, { durationSec: 3 }]);
});

it('lets a screen reader adjust the playback position', async () => {
  await openEditor();
  await recordVoice(40_000);
  const slider = screen.getByRole('adjustable', { name: 'Playback position' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ text: '0:04 of 0:40' });
});

it('stops playback when another screen opens', async () => {
  await openEditor();
  await recordVoice(3000);
  await pressButton('Play recording');
  await findButton('Pause recording');
  await pressButton('Photo 1 of 1');
  await findButton('Close photo');
  expect(context.services.audio.players).toMatchObject([{ isReleased: true }]);
});

it('ends the recording when another screen opens', async () => {
  await openEditor();
  await startRecording('press', 3000);
  await pressButton('Photo 1 of 1');
  await pressButton('Close photo');
  expect(await findButton('Play recording')).toBeOnTheScreen();
});
