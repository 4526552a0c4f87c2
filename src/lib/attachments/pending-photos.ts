import type { AppContext } from '@/lib/app-context';
import { listDrafts, storeDraft } from '@/lib/records/drafts';
import { startNewRecord } from '@/lib/records/start-edit';
import type { AttachmentContent, RecordEdit } from '@/lib/records/types';

import { getRemainingPhotoCount } from './attachment-counts';
import type { CaptureNotice } from './capture-listener';
import { importPickedPhotos } from './import-picked-photos';

const openRecordIds = new Set<string>();

/**
 * Keeps recovered photos out of the draft of `recordId`, which its open Editor would overwrite.
 * Returns a function that ends the exclusion.
 */
export function excludeFromRecovery(recordId: string): () => void {
  openRecordIds.add(recordId);
  return () => void openRecordIds.delete(recordId);
}

async function selectTargetDraft(context: AppContext, photoCount: number): Promise<RecordEdit> {
  const [draft] = await listDrafts(context);
  const isUsable =
    draft !== undefined &&
    !openRecordIds.has(draft.recordId) &&
    getRemainingPhotoCount(draft.content.attachments) >= photoCount;
  return isUsable ? draft : startNewRecord(context, 'memo').edit;
}

interface RecoveryResult {
  photoCount: number;
  notices: CaptureNotice[];
}

/**
 * Adds the photos of a picker during which Android ended the process to the most recent draft, or
 * else to a new memo draft. Call it after `removeOrphanFiles`: the files have no draft at first.
 */
export async function recoverPendingPhotos(context: AppContext): Promise<RecoveryResult> {
  const photos: AttachmentContent[] = [];
  const notices: CaptureNotice[] = [];
  await importPickedPhotos(context, await context.services.photos.getPendingPhotos(), {
    onAttachment: (photo) => photos.push(photo),
    onNotice: (notice) => notices.push(notice),
  });
  if (photos.length > 0) {
    const draft = await selectTargetDraft(context, photos.length);
    const attachments = [...draft.content.attachments, ...photos];
    await storeDraft(context, { ...draft, content: { ...draft.content, attachments } });
    context.changes.emit({ cause: 'draft' });
  }
  return { photoCount: photos.length, notices };
}
