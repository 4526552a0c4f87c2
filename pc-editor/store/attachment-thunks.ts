import { getRemainingPhotoCount } from '@/lib/attachments/attachment-counts';
import { MAX_UPLOAD_BYTES } from '@/lib/pc-link/api-types';
import { MAX_PHOTO_COUNT } from '@/lib/records/limits';
import type { AttachmentContent } from '@/lib/records/types';

import { api, getErrorMessage } from './api';
import { toAttachmentContent } from './api-content';
import { finishUpload, startUploads, updateContent, updateDraft, type Draft } from './editor-slice';
import { selectDraft } from './selectors';
import type { PageThunk } from './store';

export function getUnsavedAttachments({ content, baseContent }: Draft): AttachmentContent[] {
  const storedIds = baseContent.attachments.map(({ id }) => id);
  return content.attachments.filter(({ id }) => !storedIds.includes(id));
}

/** A failure is harmless: the phone also removes unsaved uploads when PC Link stops. */
function deleteUploads(attachments: AttachmentContent[]): PageThunk {
  return (dispatch) => {
    for (const { id } of attachments) {
      void dispatch(api.endpoints.deleteUpload.initiate(id, { track: false }));
    }
  };
}

export function deleteDraftUploads(): PageThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft) dispatch(deleteUploads(getUnsavedAttachments(draft)));
  };
}

export function removeAttachment(attachmentId: string): PageThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft === null) return;
    const attachments = draft.content.attachments.filter(({ id }) => id !== attachmentId);
    dispatch(updateContent({ attachments }));
    dispatch(updateDraft({ recordId: draft.recordId, attachmentError: null }));
    dispatch(deleteUploads(getUnsavedAttachments(draft).filter(({ id }) => id === attachmentId)));
  };
}

function findFileProblem(file: File): string | null {
  // Browsers report no type for some image formats, so the phone decides about those.
  if (file.type !== '' && !file.type.startsWith('image/')) return `“${file.name}” isn’t a photo.`;
  if (file.size <= MAX_UPLOAD_BYTES) return null;
  return `“${file.name}” is larger than ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`;
}

export function addPhotos(files: File[]): PageThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft === null) return;
    const { recordId, content, pendingUploadCount } = draft;
    const availableCount = Math.max(
      getRemainingPhotoCount(content.attachments) - pendingUploadCount,
      0,
    );
    const photoFiles = files.filter((file) => findFileProblem(file) === null);
    const acceptedFiles = photoFiles.slice(0, availableCount);

    const problems = files.flatMap((file) => findFileProblem(file) ?? []);
    if (photoFiles.length > availableCount) {
      problems.push(`A record can have up to ${MAX_PHOTO_COUNT} photos.`);
    }
    const showProblems = (): unknown =>
      dispatch(updateDraft({ recordId, attachmentError: problems.join(' ') || null }));
    showProblems();

    dispatch(startUploads(acceptedFiles.length));
    // One at a time keeps the order of the files and bounds the phone's memory.
    for (const file of acceptedFiles) {
      const { data, error } = await dispatch(
        api.endpoints.uploadPhoto.initiate(file, { track: false }),
      );
      const attachment = data ? toAttachmentContent(data) : null;
      const currentDraft = selectDraft(getState());
      if (currentDraft?.recordId !== recordId || currentDraft.pendingUploadCount === 0) {
        dispatch(deleteUploads(attachment ? [attachment] : []));
        return;
      }
      dispatch(finishUpload({ recordId, attachment }));
      if (error) problems.push(`“${file.name}” wasn’t added. ${getErrorMessage(error)}`);
      showProblems();
    }
  };
}
