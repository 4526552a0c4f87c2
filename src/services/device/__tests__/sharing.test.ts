import { getDocumentAsync, type DocumentPickerResult } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createSharingService } from '../sharing';
import {
  Directory,
  getExternalDirectory,
  listFilesRecursively,
  Paths,
  readText,
  writeFile,
} from './mocks/expo-file-system';
import { Platform } from './mocks/react-native';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));

const MIME_TYPE = 'application/octet-stream';
const sharing = createSharingService();

/** iOS copies every picked file into an inbox, before the optional copy into the cache. */
async function pickDocument({ copyToCacheDirectory = true } = {}): Promise<DocumentPickerResult> {
  let file =
    Platform.OS === 'ios'
      ? writeFile(Paths.cache, 'Inbox/notes.nhb', 'content')
      : writeFile(getExternalDirectory(), 'notes.nhb', 'content');
  if (copyToCacheDirectory) file = writeFile(Paths.cache, 'DocumentPicker/copy.nhb', 'content');
  return { canceled: false, assets: [{ uri: file.uri, name: 'notes.nhb', lastModified: 0 }] };
}

function saveBackup(): Promise<boolean> {
  writeFile(Paths.document, 'temporary/backup.nhb', 'new');
  return sharing.saveToDirectory('temporary/backup.nhb', MIME_TYPE);
}

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockImplementation(pickDocument);
  Directory.pickDirectoryAsync.mockResolvedValue(getExternalDirectory());
});

describe('pickFile', () => {
  it("returns a private copy with the user's file name", async () => {
    const file = await sharing.pickFile();
    expect([file!.name, readText(Paths.document, file!.path)]).toEqual(['notes.nhb', 'content']);
  });

  it.each(['android', 'ios'])('leaves no other copy on %s', async (platformName) => {
    Platform.OS = platformName;
    await sharing.pickFile();
    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  it('returns null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await sharing.pickFile()).toBeNull();
  });
});

describe('shareFile', () => {
  it("passes the file's URI and type to the share sheet", async () => {
    const { uri } = writeFile(Paths.document, 'temporary/backup.nhb', '');
    await sharing.shareFile('temporary/backup.nhb', MIME_TYPE);
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: MIME_TYPE });
  });
});

describe('saveToDirectory', () => {
  it('copies the file under its own name', async () => {
    expect(await saveBackup()).toBe(true);
    expect(readText(getExternalDirectory(), 'backup.nhb')).toBe('new');
  });

  it('adds a number instead of overwriting earlier files', async () => {
    writeFile(getExternalDirectory(), 'backup.nhb', 'first');
    writeFile(getExternalDirectory(), 'backup-2.nhb', 'second');
    await saveBackup();
    expect(readText(getExternalDirectory(), 'backup-3.nhb')).toBe('new');
  });

  it('keeps the source at its path after a name conflict', async () => {
    writeFile(getExternalDirectory(), 'backup.nhb', 'first');
    await saveBackup();
    expect(listFilesRecursively(Paths.document)).toEqual(['temporary/backup.nhb']);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns false for %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(
        Object.assign(new Error('cancelled'), { code }),
      );
      expect(await saveBackup()).toBe(false);
    },
  );

  it('rejects for any other picker error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));
    await expect(saveBackup()).rejects.toThrow('no activity');
  });
});
