import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { setCheckboxAt } from '@/lib/markdown/checkbox';
import type { ApiOpenRecord, ApiRecord } from '@/lib/pc-link/api-types';
import { normalizeContent } from '@/lib/records/record-content';
import type { AttachmentContent, RecordContent, RecordEdit } from '@/lib/records/types';

import { api } from './api';
import { toRecordContent } from './api-content';
import type { ApiError } from './base-query';
import { endSession, startSession } from './session-slice';

/** What happened on the phone to a record that has unsaved changes here. */
export type Conflict = { kind: 'changed'; record: ApiOpenRecord } | { kind: 'deleted' | 'sealed' };

export interface Draft extends RecordEdit {
  /** The content at `baseUpdatedAt`, or the defaults of a new record. */
  baseContent: RecordContent;
  conflict: Conflict | null;
  dialog: 'seal' | 'conflict' | null;
  /** The phone's time at the last save attempt, from which on validation issues show. */
  validatedAt: number | null;
  isSaving: boolean;
  saveError: string | null;
  pendingUploadCount: number;
  attachmentError: string | null;
}

interface EditorState {
  recordId: string | null;
  /** Null while the record is loading, sealed or deleted. It outlives an expired session. */
  draft: Draft | null;
}

/** The result of a request is dropped if the user has opened another record meanwhile. */
type RecordAction<Payload> = PayloadAction<Payload & { recordId: string }>;

interface CheckboxChange {
  offset: number;
  isChecked: boolean;
  /** The length of the body that `offset` refers to. */
  previewLength: number;
}

const initialState: EditorState = { recordId: null, draft: null };

function createDraft(edit: RecordEdit): Draft {
  return {
    ...edit,
    baseContent: edit.content,
    conflict: null,
    dialog: null,
    validatedAt: null,
    isSaving: false,
    saveError: null,
    pendingUploadCount: 0,
    attachmentError: null,
  };
}

function createDraftFromRecord(record: ApiRecord): Draft | null {
  if (record.sealed) return null;
  const content = toRecordContent(record);
  return createDraft({ recordId: record.id, baseUpdatedAt: record.updatedAt, content });
}

/** Leaves out the row ids, which the phone assigns on saving. */
function serializeContent(content: RecordContent): string {
  const { checklistItems, attachments, ...fields } = normalizeContent(content);
  const rows = checklistItems.map(({ text, done }) => [text, done]);
  return JSON.stringify([fields, rows, attachments.map(({ id }) => id)]);
}

export function isSameContent(first: RecordContent, second: RecordContent): boolean {
  return first === second || serializeContent(first) === serializeContent(second);
}

export function hasUnsavedChanges(draft: Draft | null): boolean {
  if (draft === null) return false;
  return draft.pendingUploadCount > 0 || !isSameContent(draft.content, draft.baseContent);
}

function applyStoredRecord(state: EditorState, record: ApiRecord): void {
  const { draft } = state;
  // A save in progress reads the record again when it ends.
  if (state.recordId !== record.id || draft?.isSaving) return;
  if (draft?.baseUpdatedAt === record.updatedAt && !record.sealed) {
    draft.conflict = null;
  } else if (draft === null || !hasUnsavedChanges(draft)) {
    state.draft = createDraftFromRecord(record);
  } else if (record.sealed) {
    draft.conflict = { kind: 'sealed' };
  } else if (
    draft.pendingUploadCount === 0 &&
    isSameContent(draft.content, toRecordContent(record))
  ) {
    // The phone stored a save whose response was lost.
    state.draft = createDraftFromRecord(record);
  } else {
    draft.conflict = { kind: 'changed', record };
  }
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    openRecord: (_state, { payload: recordId }: PayloadAction<string>) => ({
      recordId,
      draft: null,
    }),
    openNewRecord: (_state, { payload }: RecordAction<{ content: RecordContent }>) => ({
      recordId: payload.recordId,
      draft: createDraft({ ...payload, baseUpdatedAt: null }),
    }),
    closeRecord: () => initialState,
    replaceDraft(state, { payload: record }: PayloadAction<ApiRecord>) {
      if (state.recordId === record.id) state.draft = createDraftFromRecord(record);
    },
    updateContent({ draft }, { payload: fields }: PayloadAction<Partial<RecordContent>>) {
      if (draft) Object.assign(draft.content, fields);
    },
    setBodyCheckbox({ draft }, { payload }: PayloadAction<CheckboxChange>) {
      // The preview can lag behind typed text, and its offsets then point at other characters.
      if (draft?.content.body.length !== payload.previewLength) return;
      draft.content.body = setCheckboxAt(draft.content.body, payload.offset, payload.isChecked);
    },
    updateDraft({ draft }, { payload }: RecordAction<Partial<Draft>>) {
      if (draft?.recordId === payload.recordId) Object.assign(draft, payload);
    },
    startUploads({ draft }, { payload: uploadCount }: PayloadAction<number>) {
      if (draft) draft.pendingUploadCount += uploadCount;
    },
    finishUpload({ draft }, { payload }: RecordAction<{ attachment: AttachmentContent | null }>) {
      if (draft?.recordId !== payload.recordId || draft.pendingUploadCount === 0) return;
      draft.pendingUploadCount -= 1;
      if (payload.attachment) draft.content.attachments.push(payload.attachment);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(startSession, ({ draft }) => {
        // An error about the previous session no longer applies.
        if (draft) draft.saveError = null;
      })
      .addCase(endSession, (state, { payload: reason }) =>
        reason === 'signedOut' ? initialState : state,
      )
      .addMatcher(api.endpoints.getRecord.matchFulfilled, (state, { payload: record }) =>
        applyStoredRecord(state, record),
      )
      .addMatcher(api.endpoints.getRecord.matchRejected, (state, { payload, meta }) => {
        const isDeleted = (payload as ApiError | undefined)?.code === 'notFound';
        if (!isDeleted || state.draft?.recordId !== meta.arg.originalArgs) return;
        if (hasUnsavedChanges(state.draft)) state.draft.conflict = { kind: 'deleted' };
        else state.draft = null;
      }),
});

export const {
  openRecord,
  openNewRecord,
  closeRecord,
  replaceDraft,
  updateContent,
  setBodyCheckbox,
  updateDraft,
  startUploads,
  finishUpload,
} = editorSlice.actions;
