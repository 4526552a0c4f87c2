import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { DaystrandDevice } from '../../../modules/daystrand-device';

// `ImagePicker` is absent: it may hold the photo that `getPendingPhotos` has yet to return.
const LIBRARY_CACHE_DIRECTORIES = ['Audio', 'ExpoAudio', 'DocumentPicker', 'ImageManipulator'];

export function removeCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Keeps the user's data out of iCloud, and removes what a killed process left in the cache. */
export async function prepareStorage(): Promise<void> {
  // Android's counterpart is in the manifest: see plugins/with-no-cloud.ts.
  if (Platform.OS === 'ios') await DaystrandDevice.excludeFromCloudBackup(Paths.document.uri);
  LIBRARY_CACHE_DIRECTORIES.forEach(removeCacheDirectory);
}
