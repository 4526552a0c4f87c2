// expo-file-system's rules on a real temporary directory. `content:` URIs map to real paths too.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let rootPath = '';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

abstract class Entry {
  uri: string;

  constructor(parent: string | Entry, relativePath?: string) {
    const parentUri = typeof parent === 'string' ? parent : parent.uri;
    this.uri = relativePath ? `${parentUri}/${encodeURI(relativePath)}` : parentUri;
  }

  get path(): string {
    return decodeURIComponent(new URL(this.uri).pathname);
  }

  get name(): string {
    return path.basename(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(path.posix.dirname(this.uri));
  }

  protected get stats(): fs.Stats | undefined {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  get exists(): boolean {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list(): (Directory | File)[] {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get exists(): boolean {
    return this.stats?.isFile() ?? false;
  }

  get size(): number {
    return this.stats?.size ?? 0;
  }

  get extension(): string {
    return path.extname(this.path);
  }

  create(): void {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  open(mode: string) {
    // Opening neither creates nor truncates.
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(length: number): Uint8Array {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.slice(0, byteCount);
      },
      writeBytes(bytes: Uint8Array): void {
        if (bytes.constructor.name !== 'Uint8Array') throw new TypeError('expected a Uint8Array');
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(destination: Directory | File): Promise<void> {
    const target = destination instanceof File ? destination : new File(destination, this.name);
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination: File): Promise<void> {
    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }

  rename(name: string): void {
    const target = new File(this.parentDirectory, name);
    fs.renameSync(this.path, target.path);
    this.uri = target.uri;
  }
}

export const Paths = {
  availableDiskSpace: 5_000_000,
  get document(): Directory {
    return new Directory(`file://${rootPath}/document`);
  },
  get cache(): Directory {
    return new Directory(`file://${rootPath}/cache`);
  },
};

/** Returns a directory of the user's, outside the app's container. */
export function getExternalDirectory(): Directory {
  return new Directory(`content://provider${rootPath}/external`);
}

export function writeFile(directory: Directory, name: string, content: string | Uint8Array): File {
  const file = new File(directory, name);
  fs.mkdirSync(path.dirname(file.path), { recursive: true });
  fs.writeFileSync(file.path, content);
  return file;
}

export function readText(directory: Directory, name: string): string {
  return fs.readFileSync(new File(directory, name).path, 'utf8');
}

export function listFilesRecursively(directory: Directory): string[] {
  const names = fs.readdirSync(directory.path, { recursive: true, encoding: 'utf8' });
  return names.filter((name) => new File(directory, name).exists).sort();
}

beforeEach(() => {
  rootPath = fs.mkdtempSync(path.join(tmpdir(), 'daystrand-device-'));
  for (const name of ['document', 'cache', 'external']) fs.mkdirSync(path.join(rootPath, name));
});

afterEach(() => fs.rmSync(rootPath, { recursive: true }));
