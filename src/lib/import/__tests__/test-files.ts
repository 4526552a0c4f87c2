// Builds the files that other apps export, for Jest, Playwright and the benchmark.
import { strToU8, zipSync } from 'fflate';

type FileContent = string | Uint8Array;

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

function toBytes(content: FileContent): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content;
}

export function createFile(name: string, content: FileContent): TestFile {
  return { name, bytes: toBytes(content) };
}

export function createZip(contents: Record<string, FileContent>): TestFile {
  const entries = Object.entries(contents).map(([path, content]) => [path, toBytes(content)]);
  const mtime = new Date(2022, 4, 6, 7, 8);
  return createFile('export.zip', zipSync(Object.fromEntries(entries), { mtime }));
}

export function createDaylioFile(...rows: string[]): TestFile {
  const header = 'full_date,date,weekday,time,mood,activities,note_title,note';
  return createFile('daylio.csv', [header, ...rows].join('\n'));
}

export function createDayOneJson(...entries: object[]): string {
  return JSON.stringify({
    metadata: { version: '1.0' },
    entries: entries.map((entry, index) => ({
      uuid: `ENTRY${index}`,
      creationDate: '2023-05-04T09:30:00Z',
      ...entry,
    })),
  });
}

export function createKeepJson(note: object): string {
  return JSON.stringify({ createdTimestampUsec: 1_650_000_000_123_000, ...note });
}
