import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import type { FileReader } from '@/services/files';

import { listZipEntries, type ZipEntry } from '../central-directory';
import { copyZipEntry } from '../read-entry';
import { ZipError } from '../zip-format';
import { ZipWriter } from '../zip-writer';

const MODIFIED_AT = new Date(2027, 2, 17, 10, 30, 14).getTime();

function createReader(bytes: Uint8Array): FileReader {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: jest.fn(),
  };
}

async function writeZip(addEntries: (zip: ZipWriter) => Promise<void>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new ZipWriter(async (bytes) => void chunks.push(bytes));
  await addEntries(zip);
  await zip.finish();
  return new Uint8Array(Buffer.concat(chunks));
}

async function readEntry(reader: FileReader, entry: ZipEntry, maxSize = Infinity): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await copyZipEntry(reader, entry, maxSize, async (bytes) => void chunks.push(bytes));
  return Buffer.concat(chunks);
}

async function readZip(bytes: Uint8Array, maxSize = Infinity): Promise<Record<string, string>> {
  const reader = createReader(bytes);
  const contents: Record<string, string> = {};
  for (const entry of await listZipEntries(reader, 100)) {
    contents[entry.name] = (await readEntry(reader, entry, maxSize)).toString();
  }
  return contents;
}

/** Returns a one-entry zip with one 32-bit field of its central header replaced. */
function patchCentralHeader(zip: Uint8Array, fieldOffset: number, value: number): Uint8Array {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + fieldOffset);
  return new Uint8Array(bytes);
}

describe('ZipWriter', () => {
  it('writes entries that another reader extracts', async () => {
    const bytes = await writeZip(async (zip) => {
      await zip.addBytes('메모/café.md', MODIFIED_AT, strToU8('whole'));
      await zip.addStream('streamed.txt', MODIFIED_AT, async (sink) => {
        await sink(strToU8('in '));
        await sink(strToU8('parts'));
      });
    });

    expect(unzipSync(bytes)).toEqual({
      '메모/café.md': strToU8('whole'),
      'streamed.txt': strToU8('in parts'),
    });
  });

  it('keeps the modification time', async () => {
    const bytes = await writeZip((zip) => zip.addBytes('a', MODIFIED_AT, strToU8('a')));

    expect(await listZipEntries(createReader(bytes), 1)).toMatchObject([
      { modifiedAt: MODIFIED_AT },
    ]);
  });

  it('writes more than 65,535 entries', async () => {
    const bytes = await writeZip(async (zip) => {
      for (let index = 0; index < 66_000; index += 1) {
        await zip.addBytes(`${index}`, MODIFIED_AT, new Uint8Array(0));
      }
    });

    expect(await listZipEntries(createReader(bytes), 66_000)).toHaveLength(66_000);
    expect(Object.keys(unzipSync(bytes))).toHaveLength(66_000);
  });

  it('writes an entry that starts beyond 4 GiB', async () => {
    // The chunks are one array, so the archive takes no memory.
    const padding = new Uint8Array(2 ** 24);
    const tailChunks: Uint8Array[] = [];
    let size = 0;
    const zip = new ZipWriter(async (bytes) => {
      size += bytes.length;
      if (size > 2 ** 32) tailChunks.push(bytes);
    });
    for (const name of ['first', 'second']) {
      await zip.addStream(name, MODIFIED_AT, async (sink) => {
        for (let count = 0; count < 128; count += 1) await sink(padding);
      });
    }
    await zip.addBytes('last', MODIFIED_AT, strToU8('far'));
    await zip.finish();

    const tail = createReader(new Uint8Array(Buffer.concat(tailChunks)));
    const tailOffset = size - tail.size;
    const reader: FileReader = {
      ...tail,
      size,
      read: (offset, length) => tail.read(offset - tailOffset, length),
    };
    const entries = await listZipEntries(reader, 3);
    expect(String(await readEntry(reader, entries[2]!))).toBe('far');
  }, 180_000);
});

describe('reading a zip', () => {
  it('returns the whole of an entry that contains zip signatures', async () => {
    const content = 'a PK\x07\x08 b PK\x03\x04 c PK\x01\x02 d PK\x05\x06 e'.repeat(100);
    const bytes = await writeZip((zip) =>
      zip.addStream('photo.jpg', MODIFIED_AT, (sink) => sink(strToU8(content))),
    );

    expect(await readZip(bytes)).toEqual({ 'photo.jpg': content });
  });

  it('inflates an entry that spans many chunks', async () => {
    const content = Array.from({ length: 400_000 }, (_, index) => index * 7919).join(' ');

    const contents = await readZip(zipSync({ 'numbers.txt': strToU8(content) }));

    expect(contents['numbers.txt'] === content).toBe(true);
  });

  it('leaves out directories', async () => {
    const bytes = zipSync({ notes: { 'a.md': strToU8('a') } });

    expect(await readZip(bytes)).toEqual({ 'notes/a.md': 'a' });
  });

  it('finds the directory before a comment', async () => {
    const bytes = Buffer.concat([zipSync({ a: strToU8('a') }), strToU8('comment')]);
    bytes.writeUInt16LE(7, bytes.length - 9);

    expect(await readZip(new Uint8Array(bytes))).toEqual({ a: 'a' });
  });

  it('refuses more entries than the limit', async () => {
    const reader = createReader(zipSync({ a: strToU8('a'), b: strToU8('b') }));

    await expect(listZipEntries(reader, 1)).rejects.toMatchObject({ code: 'tooManyEntries' });
  });

  it('refuses an entry above the size limit', async () => {
    await expect(readZip(zipSync({ a: new Uint8Array(11) }), 10)).rejects.toMatchObject({
      code: 'entryTooLarge',
    });
  });

  it.each([
    { fault: 'a wrong checksum', fieldOffset: 16, value: 1, code: 'malformed' },
    { fault: 'more content than it states', fieldOffset: 24, value: 10, code: 'malformed' },
    { fault: 'an offset outside the file', fieldOffset: 42, value: 9999, code: 'malformed' },
    { fault: 'a password', fieldOffset: 8, value: 1, code: 'encrypted' },
    { fault: 'bzip2 compression', fieldOffset: 10, value: 12, code: 'unsupported' },
  ])('refuses an entry with $fault', async ({ fieldOffset, value, code }) => {
    const bytes = patchCentralHeader(zipSync({ a: new Uint8Array(5000) }), fieldOffset, value);

    await expect(readZip(bytes)).rejects.toMatchObject({ code });
  });

  it('fails only with ZipError, whichever byte is changed or cut', async () => {
    const original = zipSync({
      a: strToU8('deflated '.repeat(20)),
      b: [strToU8('b'), { level: 0 }],
    });
    const index = fc.nat(original.length - 1);

    await fc.assert(
      fc.asyncProperty(index, fc.nat(255), fc.boolean(), async (offset, value, isTruncated) => {
        const bytes = original
          .slice(0, isTruncated ? offset : undefined)
          .fill(value, offset, offset + 1);
        await readZip(bytes).catch((error: unknown) => expect(error).toBeInstanceOf(ZipError));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
