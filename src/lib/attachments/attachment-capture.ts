import type { AppContext } from '@/lib/app-context';

import { listFilePaths, removeUnreferencedFiles } from './attachment-files';
import type { CaptureListener } from './capture-listener';
import { PhotoCapture } from './photo-capture';
import { VoiceCapture } from './voice-capture';

/** The photos and recordings that one opening of the Editor creates. */
export class AttachmentCapture {
  readonly photos: PhotoCapture;
  readonly voice: VoiceCapture;
  private readonly createdPaths: string[] = [];
  private noticeCount = 0;

  constructor(
    private readonly context: AppContext,
    { onAttachment, onNotice }: CaptureListener,
  ) {
    const listener: CaptureListener = {
      onAttachment: (attachment) => {
        this.createdPaths.push(...listFilePaths([attachment]));
        onAttachment(attachment);
      },
      onNotice: (notice) => {
        this.noticeCount += 1;
        onNotice(notice);
      },
    };
    this.photos = new PhotoCapture(context, listener);
    this.voice = new VoiceCapture(context, listener);
  }

  /**
   * Stops the recording and waits for it and the photos. Returns false if that raised a notice,
   * which the user has to see before a save closes the Editor.
   */
  async finish(): Promise<boolean> {
    const previousNoticeCount = this.noticeCount;
    this.voice.stop();
    await this.waitUntilIdle();
    return this.noticeCount === previousNoticeCount;
  }

  /** Cancels what is in progress, and removes the created files that no record or draft has. */
  async close(): Promise<void> {
    this.photos.cancel();
    this.voice.cancel();
    await this.waitUntilIdle();
    await removeUnreferencedFiles(this.context, this.createdPaths.splice(0));
  }

  private async waitUntilIdle(): Promise<void> {
    await Promise.all([this.photos.waitUntilIdle(), this.voice.waitUntilIdle()]);
  }
}
