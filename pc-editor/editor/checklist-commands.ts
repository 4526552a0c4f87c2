import type { Store } from '@reduxjs/toolkit';
import { flushSync } from 'react-dom';
import { v4 as createUuid } from 'uuid';

import type { ChecklistItemContent } from '@/lib/records/types';

import { updateContent } from '../store/editor-slice';
import { selectDraft } from '../store/selectors';
import type { PageState } from '../store/store';

function createRow(text = ''): ChecklistItemContent {
  return { id: createUuid(), text, done: false };
}

/** Edits the draft's rows. It reads them from the store, so one instance serves every render. */
export class ChecklistCommands {
  /** Stands in while the draft has no row, so that there is always one to type in. */
  readonly blankRow = createRow();

  constructor(private readonly store: Store<PageState>) {}

  /** A line break in `text`, typed or pasted, starts a new row. */
  setText(index: number, text: string, cursor: number): void {
    const [firstLine = '', ...otherLines] = text.split('\n');
    this.updateRow(index, { text: firstLine }, otherLines.map(createRow));
    if (otherLines.length === 0) return;
    const linesBeforeCursor = text.slice(0, cursor).split('\n');
    this.focusRow(index + linesBeforeCursor.length - 1, linesBeforeCursor.at(-1)?.length);
  }

  setDone(index: number, done: boolean): void {
    this.updateRow(index, { done });
  }

  addRow(): void {
    const rows = this.getRows();
    this.setRows([...rows, createRow()]);
    this.focusRow(rows.length);
  }

  removeRow(index: number): void {
    this.setRows(this.getRows().toSpliced(index, 1));
    this.focusRow(Math.max(index - 1, 0));
  }

  moveRow(itemId: string, targetIndex: number): void {
    const rows = this.getRows();
    const row = rows.find(({ id }) => id === itemId);
    if (row === undefined || targetIndex < 0 || rows[targetIndex] === row) return;
    this.setRows(rows.filter((otherRow) => otherRow !== row).toSpliced(targetIndex, 0, row));
  }

  /** The default `cursor` is the end of the row. An `index` without a row is ignored. */
  focusRow(index: number, cursor?: number): void {
    const textarea = document.querySelectorAll<HTMLTextAreaElement>('.checklist textarea')[index];
    if (textarea === undefined) return;
    const offset = cursor ?? textarea.value.length;
    textarea.focus();
    textarea.setSelectionRange(offset, offset);
  }

  private getRows(): ChecklistItemContent[] {
    const items = selectDraft(this.store.getState())?.content.checklistItems ?? [];
    return items.length > 0 ? items : [this.blankRow];
  }

  /** Renders at once, so that the caller can focus a new or moved row. */
  private setRows(checklistItems: ChecklistItemContent[]): void {
    flushSync(() => this.store.dispatch(updateContent({ checklistItems })));
  }

  private updateRow(
    index: number,
    fields: Partial<ChecklistItemContent>,
    followingRows: ChecklistItemContent[] = [],
  ): void {
    this.setRows(
      this.getRows().flatMap((row, rowIndex) =>
        rowIndex === index ? [{ ...row, ...fields }, ...followingRows] : row,
      ),
    );
  }
}
