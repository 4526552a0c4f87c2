import type { PickedFile } from './files';

/** Moves files into and out of the app. Outgoing files keep the last segment of `path` as name. */
export interface SharingService {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet. It also resolves on cancel, and the receiver may read the file later. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Copies the file into a directory that the user picks. Returns false if the user cancels. */
  saveToDirectory(path: string, mimeType: string): Promise<boolean>;
}
