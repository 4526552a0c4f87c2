import type { AppContext } from '@/lib/app-context';
import { FileLease, listFilePaths } from '@/lib/attachments/attachment-files';

import { discardDraft, storeDraft } from './drafts';
import { pickContent } from './record-content';
import { saveRecord } from './save-record';
import { copyAsNewRecord, type EditStart } from './start-edit';
import type { OpenRecord, RecordContent, RecordEdit } from './types';
import { findValidationIssues, type ValidationIssue } from './validation';

function serializeContent(content: RecordContent): string {
  const checklistItems = content.checklistItems.filter((item) => item.text.trim() !== '');
  return JSON.stringify(pickContent({ ...content, checklistItems }));
}

/** One opening of the Editor: its draft, its files, and the version that it saves over. */
export class EditSession {
  private target: Omit<RecordEdit, 'content'>;
  private storedContent: RecordContent | null;
  private readonly unchangedContent: string | null;
  private readonly fileLease: FileLease;
  private hasDraft: boolean;
  /** `saving` and `ended` ignore drafts, so that a late timer cannot bring one back. */
  private status: 'editing' | 'saving' | 'ended' = 'editing';

  constructor(
    private readonly context: AppContext,
    { edit: { content, ...target }, storedContent, hasUnsavedContent }: EditStart,
  ) {
    this.target = target;
    this.storedContent = storedContent;
    this.unchangedContent = hasUnsavedContent ? null : serializeContent(content);
    this.hasDraft = hasUnsavedContent;
    this.fileLease = new FileLease(context);
    this.trackFiles(content);
  }

  get isEnded(): boolean {
    return this.status === 'ended';
  }

  hasChanges(content: RecordContent): boolean {
    return serializeContent(content) !== this.unchangedContent;
  }

  findIssues(content: RecordContent): ValidationIssue[] {
    return findValidationIssues(content, this.storedContent, this.context.services.clock.now());
  }

  /** Keeps the files of `content` until the session ends, when the unused ones are erased. */
  trackFiles(content: RecordContent): void {
    this.fileLease.addPaths(listFilePaths(content.attachments));
  }

  /** Stores `content` as the draft, or removes the draft if the changes were undone. */
  async updateDraft(content: RecordContent): Promise<void> {
    if (this.status !== 'editing') return;
    const hadDraft = this.hasDraft;
    this.hasDraft = this.hasChanges(content);
    if (this.hasDraft) await storeDraft(this.context, { ...this.target, content });
    else if (hadDraft) await discardDraft(this.context, this.target.recordId);
  }

  /** Rejects as `saveRecord` does, and the session goes on. A repeated call does nothing. */
  async save(content: RecordContent): Promise<void> {
    if (this.status !== 'editing') return;
    this.status = 'saving';
    try {
      await saveRecord(this.context, { ...this.target, content }, { shouldRemoveDraft: true });
    } catch (error) {
      this.status = 'editing';
      throw error;
    }
    await this.end();
  }

  /** After a conflict: the next save replaces `record`. */
  rebaseOnto(record: OpenRecord): void {
    this.target = { recordId: record.id, baseUpdatedAt: record.updatedAt };
    this.storedContent = pickContent(record);
  }

  /** After a conflict: the next save creates a new record. Returns the content to go on with. */
  async detachAsCopy(content: RecordContent): Promise<RecordContent> {
    const copy = await copyAsNewRecord(this.context, content);
    await storeDraft(this.context, copy);
    const previousId = this.target.recordId;
    this.target = { recordId: copy.recordId, baseUpdatedAt: null };
    this.storedContent = null;
    this.hasDraft = true;
    await discardDraft(this.context, previousId);
    return copy.content;
  }

  /** Erases the draft and every file that only this session had. */
  async discard(): Promise<void> {
    if (this.status !== 'editing') return;
    this.status = 'ended';
    if (this.hasDraft) await discardDraft(this.context, this.target.recordId);
    await this.end();
  }

  /** Ends the session but keeps `content` as a draft, which the Timeline then offers back. */
  async suspend(content: RecordContent): Promise<void> {
    await this.updateDraft(content);
    await this.end();
    this.context.changes.emit({ cause: 'draft' });
  }

  private end(): Promise<void> {
    this.status = 'ended';
    return this.fileLease.release();
  }
}
