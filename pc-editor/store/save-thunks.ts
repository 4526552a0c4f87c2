import { v4 as createUuid } from 'uuid';

import { formatCount } from '@/lib/format-quantity';
import type { ApiRecord } from '@/lib/pc-link/api-types';
import { createDefaultContent, willSealContent } from '@/lib/records/record-content';
import type { RecordType } from '@/lib/records/types';
import { findValidationIssues, type ValidationIssue } from '@/lib/records/validation';

import { api, getErrorMessage } from './api';
import { toRecordContent } from './api-content';
import { getUnsavedAttachments } from './attachment-thunks';
import type { ApiError } from './base-query';
import {
  hasUnsavedChanges,
  isSameContent,
  openNewRecord,
  replaceDraft,
  updateContent,
  updateDraft,
  type Draft,
} from './editor-slice';
import { getPhoneTime, selectDraft } from './selectors';
import type { PageThunk } from './store';

const PENDING_UPLOAD_OBSTACLE: Partial<Draft> = {
  dialog: null,
  saveError: 'Photos are still on their way to your phone. Save again in a moment.',
};

export function findDraftIssues(draft: Draft, now: number): ValidationIssue[] {
  const storedContent = draft.baseUpdatedAt === null ? null : draft.baseContent;
  return findValidationIssues(draft.content, storedContent, now);
}

export function createRecord(type: RecordType): PageThunk {
  return (dispatch, getState) => {
    const content = createDefaultContent(type, getPhoneTime(getState()));
    dispatch(openNewRecord({ recordId: createUuid(), content }));
  };
}

/** Resolves to true if the phone has the draft's content. Otherwise the draft says why not. */
export function saveDraft({ isSealConfirmed = false } = {}): PageThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft === null || draft.isSaving) return false;
    const { recordId, baseUpdatedAt, content } = draft;
    if (baseUpdatedAt !== null && !hasUnsavedChanges(draft)) return true;

    const now = getPhoneTime(getState());
    const obstacle = findSaveObstacle(draft, now, isSealConfirmed);
    dispatch(updateDraft({ recordId, validatedAt: now, ...(obstacle ?? { isSaving: true }) }));
    if (obstacle) return false;

    const result = await dispatch(
      api.endpoints.saveRecord.initiate({ recordId, baseUpdatedAt, content }, { track: false }),
    );
    dispatch(updateDraft({ recordId, isSaving: false, saveError: null, dialog: null }));
    const error = result.error as ApiError | undefined;
    // A retry conflicts with its own first attempt if only that attempt's response was lost.
    const isStored = error?.record && isSameContent(toRecordContent(error.record), content);
    const record = isStored ? error.record : result.data;
    if (record) dispatch(applySavedRecord(draft, record));
    else if (error) dispatch(applySaveError(recordId, error));
    return record !== undefined;
  };
}

/** Returns the draft fields that explain why it cannot be sent yet, or null if it can. */
function findSaveObstacle(
  draft: Draft,
  now: number,
  isSealConfirmed: boolean,
): Partial<Draft> | null {
  if (draft.conflict) return { dialog: 'conflict' };
  if (draft.pendingUploadCount > 0) return PENDING_UPLOAD_OBSTACLE;
  if (findDraftIssues(draft, now).length > 0) return { dialog: null };
  const isSealing = willSealContent(draft.content, now);
  return isSealing && !isSealConfirmed ? { dialog: 'seal' } : null;
}

function applySavedRecord({ recordId, content }: Draft, record: ApiRecord): PageThunk {
  return (dispatch) => {
    if (record.sealed) {
      dispatch(replaceDraft(record));
      return;
    }
    // The draft's content stays, so text typed during the request remains an unsaved change.
    const baseUpdatedAt = record.updatedAt;
    dispatch(updateDraft({ recordId, baseUpdatedAt, baseContent: content, validatedAt: null }));
  };
}

function applySaveError(recordId: string, error: ApiError): PageThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft?.recordId !== recordId) return;

    if (error.record) {
      const conflict = { kind: 'changed', record: error.record } as const;
      dispatch(updateDraft({ recordId, conflict, dialog: 'conflict' }));
    } else if (error.code === 'notFound' || error.code === 'sealed') {
      const kind = error.code === 'sealed' ? 'sealed' : 'deleted';
      dispatch(updateDraft({ recordId, conflict: { kind }, dialog: 'conflict' }));
    } else if (error.attachmentIds) {
      const missingIds = error.attachmentIds;
      const attachments = draft.content.attachments.filter(({ id }) => !missingIds.includes(id));
      dispatch(updateContent({ attachments }));
      const saveError = `Your phone no longer has ${formatCount(missingIds.length, 'attachment')} of this record. Add what is missing, then save again.`;
      dispatch(updateDraft({ recordId, saveError }));
    } else {
      const saveError = error.issues?.map(({ message }) => message).join(' ');
      dispatch(updateDraft({ recordId, saveError: saveError ?? getErrorMessage(error) }));
    }
  };
}

/** Resolves a conflict by overwriting the phone's version with the draft. */
export function overwriteStoredRecord(): PageThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft?.conflict?.kind !== 'changed') return false;
    const { record } = draft.conflict;
    dispatch(
      updateDraft({
        recordId: draft.recordId,
        baseUpdatedAt: record.updatedAt,
        baseContent: toRecordContent(record),
        conflict: null,
        dialog: null,
      }),
    );
    return dispatch(saveDraft());
  };
}

/** Resolves a conflict by saving the draft under a new id. */
export function saveAsNewRecord(): PageThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft === null) return false;
    // An upload in progress belongs to the draft's present id.
    if (draft.pendingUploadCount > 0) {
      dispatch(updateDraft({ recordId: draft.recordId, ...PENDING_UPLOAD_OBSTACLE }));
      return false;
    }
    dispatch(createRecord(draft.content.type));
    // A stored attachment belongs to one record, so only the uploads move to the new one.
    dispatch(updateContent({ ...draft.content, attachments: getUnsavedAttachments(draft) }));
    return dispatch(saveDraft());
  };
}
