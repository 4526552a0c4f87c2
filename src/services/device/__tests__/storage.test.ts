import { DaystrandDevice } from '../../../../modules/daystrand-device';
import { prepareStorage } from '../storage';
import { listFilesRecursively, Paths, writeFile } from './mocks/expo-file-system';
import { Platform } from './mocks/react-native';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));
jest.mock('../../../../modules/daystrand-device', () => ({
  DaystrandDevice: { excludeFromCloudBackup: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('prepareStorage', () => {
  it('excludes the document directory from iCloud on iOS', async () => {
    Platform.OS = 'ios';
    await prepareStorage();
    expect(DaystrandDevice.excludeFromCloudBackup).toHaveBeenCalledWith(Paths.document.uri);
  });

  it('does not call the iOS function on Android', async () => {
    await prepareStorage();
    expect(DaystrandDevice.excludeFromCloudBackup).not.toHaveBeenCalled();
  });

  it.each(['Audio/a.m4a', 'ExpoAudio/a.m4a', 'DocumentPicker/a.nhb', 'ImageManipulator/a.jpg'])(
    'removes %s from the cache',
    async (path) => {
      writeFile(Paths.cache, path, '');
      await prepareStorage();
      expect(listFilesRecursively(Paths.cache)).toEqual([]);
    },
  );

  it('keeps a pending camera photo', async () => {
    writeFile(Paths.cache, 'ImagePicker/a.jpg', '');
    await prepareStorage();
    expect(listFilesRecursively(Paths.cache)).toEqual(['ImagePicker/a.jpg']);
  });
});
