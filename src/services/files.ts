/** Holds picker output and intermediate files. Startup empties it. */
export const TEMPORARY_DIRECTORY = 'temporary';

export interface FileReader {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends `bytes`. The caller may reuse the array once the promise resolves. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files in the app's private document directory. Every path is relative to it and uses `/`.
 * Methods that create a file also create its parent directories, and reject if it exists.
 */
export interface FileStore {
  /** Returns a URI for an image or audio element. Loading it fails if the file is missing. */
  getUri(path: string): string;
  /** Returns the size in bytes, or null if the file is missing. */
  getSize(path: string): Promise<number | null>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  copy(sourcePath: string, targetPath: string): Promise<void>;
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the paths of the files directly in `directory`; none if it is missing. */
  list(directory: string): Promise<string[]>;
  getAvailableBytes(): Promise<number>;
}

/** A private copy, below `TEMPORARY_DIRECTORY`, of a file that the user chose. */
export interface PickedFile {
  path: string;
  /** The name that the user knows. Never use it as a path. */
  name: string;
}
