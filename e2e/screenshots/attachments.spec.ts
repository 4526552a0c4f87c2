import type { AppDriver } from '../support/app-driver';
import {
  addPhotos,
  choosePhotos,
  createMissingAttachment,
  createPhotoFile,
  createPhotoFiles,
  getPhotoTiles,
  getVoicePlayers,
  recordVoice,
  stallPhotoDecoding,
  startRecording,
  UNREADABLE_PHOTO,
  waitForRecordedSeconds,
} from '../support/attachments';
import { openRecordDetail } from '../support/record-detail';
import { expect, test } from '../support/scene-test';

const FIELDS = { title: 'River path, early', body: 'Out before sunrise. Nobody else on the path.' };

async function openEditor(app: AppDriver): Promise<void> {
  await app.open();
  await app.startRecord(FIELDS);
}

test.describe('in the Editor', () => {
  test('photos and a recording', async ({ app, page, captureScene }) => {
    await openEditor(app);
    await addPhotos(page, await createPhotoFiles(2));
    await recordVoice(page, 2);
    await page.getByRole('slider').click({ position: { x: 60, y: 22 } });
    await captureScene('editor-attachments');
  });

  test('photo progress and limit', async ({ app, page, captureScene }) => {
    await openEditor(app);
    const resumeDecoding = await stallPhotoDecoding(page, 3);
    await choosePhotos(page, await createPhotoFiles(10));
    await expect(page.getByText('Adding photo 4 of 10')).toBeVisible();
    await captureScene('editor-photos-processing');
    await resumeDecoding();
    await app.getButton('Add photos').click();
    await expect(page.getByText('A record holds up to 10 photos')).toBeVisible();
    await captureScene('editor-photo-limit');
  });

  test('unreadable photo', async ({ app, page, captureScene }) => {
    await openEditor(app);
    await addPhotos(page, [await createPhotoFile(), UNREADABLE_PHOTO]);
    await captureScene('editor-photo-unreadable');
  });

  test('denied permissions', async ({ app, page, captureScene }) => {
    await openEditor(app);
    await app.configure({ isCameraAllowed: false, isMicrophoneAllowed: false });
    await app.getButton('Take photo').click();
    await expect(page.getByText('allowed to use the camera')).toBeVisible();
    await captureScene('editor-camera-denied');
    await app.getButton('Record voice').click();
    await expect(page.getByText('allowed to use the microphone')).toBeVisible();
    await captureScene('editor-microphone-denied');
  });

  test('held recording', async ({ app, page, captureScene }) => {
    await openEditor(app);
    await app.getButton('Record voice').hover();
    await page.mouse.down();
    await waitForRecordedSeconds(page, 2);
    await captureScene('editor-recording-held');
  });

  test('hands-free recording up to the limit', async ({ app, page, captureScene }) => {
    await openEditor(app);
    await startRecording(page, 2);
    await captureScene('editor-recording');
    await app.advanceClock(570_000);
    await captureScene('editor-recording-near-limit');
    await app.advanceClock(30_000);
    await expect(getVoicePlayers(page)).toBeVisible();
    await captureScene('editor-recording-limit');
  });
});

for (const photoCount of [1, 2, 3, 4, 5, 10]) {
  test(`grid of ${photoCount}`, async ({ app, page, captureScene }) => {
    await openEditor(app);
    await addPhotos(page, await createPhotoFiles(photoCount));
    await app.saveRecord();
    await openRecordDetail(page, FIELDS.title);
    await expect(getPhotoTiles(page)).toHaveCount(photoCount);
    await captureScene(`detail-photos-${photoCount}`);
  });
}

test('viewer', async ({ app, page, captureScene }) => {
  await openEditor(app);
  await addPhotos(page, await createPhotoFiles(3));
  await app.getButton('Photo 2 of 3').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeVisible();
  await captureScene('photo-viewer');
  await page.getByTestId('photo-viewer').dblclick();
  await captureScene('photo-viewer-zoomed');
});

test('missing files', async ({ app, page, captureScene }) => {
  const attachments = [createMissingAttachment('photo'), createMissingAttachment('audio')];
  await app.open({ records: [{ ...FIELDS, attachments }] });
  await openRecordDetail(page, FIELDS.title);
  await expect(getVoicePlayers(page)).toContainText('missing');
  await captureScene('detail-attachments-missing');
  await getPhotoTiles(page).click();
  await expect(page.getByText('This photo is missing')).toBeVisible();
  await captureScene('photo-viewer-missing');
});
