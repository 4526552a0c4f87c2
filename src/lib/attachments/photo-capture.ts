import type { AppContext } from '@/lib/app-context';
import { logError } from '@/lib/log-error';
import type { AttachmentContent } from '@/lib/records/types';
import type { PickedFile } from '@/services/files';

import { getRemainingPhotoCount } from './attachment-counts';
import { removeUnreferencedFiles } from './attachment-files';
import type { CaptureListener } from './capture-listener';
import { importPickedPhotos } from './import-picked-photos';
import { ObservableState } from './observable-state';

export type PhotoSource = 'library' | 'camera';

export interface PhotoCaptureState {
  /** `picking` outlasts the picker while iOS downloads the selection from iCloud. */
  status: 'idle' | 'picking' | 'processing';
  processedCount: number;
  totalCount: number;
}

interface PhotoRequest {
  source: PhotoSource;
  /** What the record already has. */
  attachments: AttachmentContent[];
  /** Awaited before the picker opens, because Android may end the process behind it. */
  storeDraft(): Promise<void>;
}

const IDLE_STATE: PhotoCaptureState = { status: 'idle', processedCount: 0, totalCount: 0 };

/** Turns one selection from the library or the camera at a time into attachments. */
export class PhotoCapture {
  readonly state = new ObservableState(IDLE_STATE);
  private task = Promise.resolve();
  private abortController = new AbortController();

  constructor(
    private readonly context: AppContext,
    private readonly listener: CaptureListener,
  ) {}

  /** Does nothing while an earlier request is in progress. */
  start(request: PhotoRequest): void {
    if (this.state.get().status !== 'idle') return;
    const maxCount = getRemainingPhotoCount(request.attachments);
    if (maxCount <= 0) return this.listener.onNotice({ code: 'photoLimit' });

    this.abortController = new AbortController();
    this.state.update({ status: 'picking' });
    this.task = this.capturePhotos(request, maxCount)
      .catch((error: unknown) => {
        logError(`photo capture from the ${request.source}`, error);
        this.listener.onNotice({ code: `${request.source}Failed` });
      })
      .finally(() => this.state.update(IDLE_STATE));
  }

  /** Drops the photos that are not attachments yet. */
  cancel(): void {
    this.abortController.abort();
  }

  waitUntilIdle(): Promise<void> {
    return this.task;
  }

  private async capturePhotos(request: PhotoRequest, maxCount: number): Promise<void> {
    await request.storeDraft();
    const pickedFiles = await this.pickFiles(request.source, maxCount);
    // The file picker of an Android without the system photo picker ignores the limit.
    const excessPaths = pickedFiles.splice(maxCount).map(({ path }) => path);
    if (excessPaths.length > 0) this.listener.onNotice({ code: 'photoLimit' });
    await removeUnreferencedFiles(this.context, excessPaths);
    if (pickedFiles.length === 0) return;

    this.state.update({ status: 'processing', totalCount: pickedFiles.length });
    await importPickedPhotos(this.context, pickedFiles, {
      ...this.listener,
      signal: this.abortController.signal,
      onProgress: (processedCount) => this.state.update({ processedCount }),
    });
  }

  private async pickFiles(source: PhotoSource, maxCount: number): Promise<PickedFile[]> {
    const { photos } = this.context.services;
    if (source === 'library') return photos.pickFromLibrary(maxCount);
    if (await photos.requestCameraPermission()) return photos.takePhoto();
    this.listener.onNotice({ code: 'cameraDenied' });
    return [];
  }
}
