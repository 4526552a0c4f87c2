import { createFileStore } from '../files';
import { listFilesRecursively, Paths, readText, writeFile } from './mocks/expo-file-system';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));

const files = createFileStore();

describe('file store', () => {
  it('appends chunks to a new file in a new directory', async () => {
    const writer = await files.openWriter('a/b/note.txt');
    await writer.write(new TextEncoder().encode('one '));
    await writer.write(new TextEncoder().encode('two'));
    await writer.close();
    expect(readText(Paths.document, 'a/b/note.txt')).toBe('one two');
  });

  it('accepts a Buffer, which the native function rejects', async () => {
    const writer = await files.openWriter('note.txt');
    await writer.write(Buffer.from('--text').subarray(2));
    await writer.close();
    expect(readText(Paths.document, 'note.txt')).toBe('text');
  });

  it('refuses to write over an existing file', async () => {
    writeFile(Paths.document, 'note.txt', 'old');
    await expect(files.openWriter('note.txt')).rejects.toThrow('EEXIST');
  });

  it.each([
    { offset: 1, length: 2, expectedBytes: [11, 12] },
    { offset: 3, length: 9, expectedBytes: [13] },
    { offset: 4, length: 1, expectedBytes: [] },
  ])('reads up to $length bytes at offset $offset', async ({ offset, length, expectedBytes }) => {
    writeFile(Paths.document, 'data', Uint8Array.of(10, 11, 12, 13));
    const reader = await files.openReader('data');
    expect([...(await reader.read(offset, length))]).toEqual(expectedBytes);
    await reader.close();
  });

  it('distinguishes a missing file from an empty one', async () => {
    writeFile(Paths.document, 'empty', '');
    expect([await files.getSize('missing'), await files.getSize('empty')]).toEqual([null, 0]);
  });

  it.each([
    ['copy', ['new/target', 'source']],
    ['move', ['new/target']],
  ] as const)('%s creates the parent directory', async (method, expectedFiles) => {
    writeFile(Paths.document, 'source', 'text');
    await files[method]('source', 'new/target');
    expect(listFilesRecursively(Paths.document)).toEqual(expectedFiles);
  });

  it.each(['copy', 'move'] as const)('%s refuses an existing target', async (method) => {
    writeFile(Paths.document, 'source', 'new');
    writeFile(Paths.document, 'target', 'old');
    await expect(files[method]('source', 'target')).rejects.toThrow('EEXIST');
  });

  it.each([
    ['photos/a.jpg', ['photos/b.jpg']],
    ['photos', []],
    ['missing', ['photos/a.jpg', 'photos/b.jpg']],
  ])('removes %s', async (path, expectedFiles) => {
    writeFile(Paths.document, 'photos/a.jpg', '');
    writeFile(Paths.document, 'photos/b.jpg', '');
    await files.remove(path);
    expect(listFilesRecursively(Paths.document)).toEqual(expectedFiles);
  });

  it('lists only the files directly in a directory', async () => {
    writeFile(Paths.document, 'photos/my photo.jpg', '');
    writeFile(Paths.document, 'photos/nested/b.jpg', '');
    expect(await files.list('photos')).toEqual(['photos/my photo.jpg']);
  });

  it('lists nothing in a missing directory', async () => {
    expect(await files.list('missing')).toEqual([]);
  });

  it.each(['', '.', '../cache', 'photos/..', '/photos'])('refuses the path "%s"', async (path) => {
    await expect(files.remove(path)).rejects.toThrow(RangeError);
  });
});
