import { listFilePaths } from '../attachment-files';
import {
  createPhoto,
  createPhotoFile,
  createTestCapture,
  listStoredFiles,
  UNREADABLE_FILE,
} from './capture-helpers';

afterEach(() => jest.restoreAllMocks());

it('adds photos in the order of the selection', async () => {
  const { attachments, capturePhotos } = await createTestCapture();
  await capturePhotos([await createPhotoFile(900), await createPhotoFile(40)]);
  expect(attachments.map(({ width }) => width)).toEqual([900, 40]);
});

it('reports progress after each photo', async () => {
  const { capture, capturePhotos } = await createTestCapture();
  const steps: string[] = [];
  capture.photos.state.subscribe(() => {
    const { status, processedCount, totalCount } = capture.photos.state.get();
    steps.push(status === 'processing' ? `${processedCount}/${totalCount}` : status);
  });
  await capturePhotos([await createPhotoFile(), await createPhotoFile()]);
  expect(steps).toEqual(['picking', '0/2', '1/2', '2/2', 'idle']);
});

it('names an unreadable photo and keeps the others', async () => {
  const { attachments, notices, capturePhotos } = await createTestCapture();
  await capturePhotos([await createPhotoFile(), UNREADABLE_FILE, await createPhotoFile()]);
  expect(attachments).toHaveLength(2);
  expect(notices).toEqual([{ code: 'photosUnreadable', names: ['damaged.jpg'] }]);
});

it('tells a storage failure from an unreadable photo', async () => {
  const { services, notices, capturePhotos } = await createTestCapture();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(services.files, 'getSize').mockRejectedValue(new Error('I/O error'));
  await capturePhotos([await createPhotoFile(40, 'beach.jpg')]);
  expect(notices).toEqual([{ code: 'photosNotStored', names: ['beach.jpg'] }]);
});

it('reports nothing when the picker is cancelled', async () => {
  const { attachments, notices, capturePhotos } = await createTestCapture();
  await capturePhotos([]);
  expect([...attachments, ...notices]).toEqual([]);
});

it('reports a camera that fails to open', async () => {
  const { services, notices, capturePhotos } = await createTestCapture();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(services.photos, 'takePhoto').mockRejectedValue(new Error('no camera'));
  await capturePhotos([], 'camera');
  expect(notices).toEqual([{ code: 'cameraFailed' }]);
});

it('takes no photo when the camera is denied', async () => {
  const { services, attachments, notices, capturePhotos } = await createTestCapture();
  services.photos.isCameraAllowed = false;
  await capturePhotos([await createPhotoFile()], 'camera');
  expect(attachments).toEqual([]);
  expect(notices).toEqual([{ code: 'cameraDenied' }]);
});

it('has stored the draft when the camera opens', async () => {
  const { services, capture } = await createTestCapture();
  const events: string[] = [];
  jest.spyOn(services.photos, 'takePhoto').mockImplementation(async () => {
    events.push('camera');
    return [];
  });
  const storeDraft = () => services.files.list('attachments').then(() => void events.push('draft'));
  capture.photos.start({ source: 'camera', attachments: [], storeDraft });
  await capture.photos.waitUntilIdle();
  expect(events).toEqual(['draft', 'camera']);
});

it('opens one picker for a double tap', async () => {
  const { services, capturePhotos } = await createTestCapture();
  const pickFromLibrary = jest.spyOn(services.photos, 'pickFromLibrary');
  await Promise.all([capturePhotos([]), capturePhotos([])]);
  expect(pickFromLibrary).toHaveBeenCalledTimes(1);
});

it('keeps only the finished photos after a cancellation', async () => {
  const { context, capture, attachments, capturePhotos } = await createTestCapture();
  capture.photos.state.subscribe(() => attachments.length > 0 && capture.photos.cancel());
  await capturePhotos([await createPhotoFile(), await createPhotoFile()]);
  expect(attachments).toHaveLength(1);
  expect(await listStoredFiles(context)).toEqual(listFilePaths(attachments).sort());
});

describe('limit of 10', () => {
  async function createCaptureWithPhotos(photoCount: number) {
    const testCapture = await createTestCapture();
    const photo = await createPhoto(testCapture.context);
    testCapture.attachments.push(...new Array(photoCount).fill(photo));
    return testCapture;
  }

  it('lets the picker select only the remaining count', async () => {
    const { services, capturePhotos } = await createCaptureWithPhotos(7);
    const pickFromLibrary = jest.spyOn(services.photos, 'pickFromLibrary');
    await capturePhotos([]);
    expect(pickFromLibrary).toHaveBeenCalledWith(3);
  });

  it('refuses an eleventh photo', async () => {
    const { attachments, notices, capturePhotos } = await createCaptureWithPhotos(10);
    await capturePhotos([await createPhotoFile()], 'camera');
    expect(attachments).toHaveLength(10);
    expect(notices).toEqual([{ code: 'photoLimit' }]);
  });

  it('removes the excess of a picker that ignores the limit', async () => {
    const { services, attachments, notices, capturePhotos } = await createCaptureWithPhotos(9);
    const file = await createPhotoFile();
    const picked = [await services.files.importFile(file), await services.files.importFile(file)];
    jest.spyOn(services.photos, 'pickFromLibrary').mockResolvedValue(picked);
    await capturePhotos([]);
    expect(attachments).toHaveLength(10);
    expect(notices).toEqual([{ code: 'photoLimit' }]);
    expect(await services.files.list('temporary')).toEqual([]);
  });
});
