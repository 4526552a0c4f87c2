import type { ReactElement } from 'react';
import { useStore } from 'react-redux';

import { formatAsMarkdown } from '../editor/format-as-markdown';
import { selectDraft, selectHasUnsavedChanges } from '../store/selectors';
import { usePageSelector, type PageState } from '../store/store';
import { Button } from './button';

const FILE_NAME = 'daystrand-unsaved.md';

/** The way out for typed text when the phone does not come back at this address. */
export function DownloadDraftButton(): ReactElement | null {
  const store = useStore<PageState>();
  const hasUnsavedChanges = usePageSelector(selectHasUnsavedChanges);

  function downloadDraft(): void {
    const draft = selectDraft(store.getState());
    if (draft === null) return;
    const file = new Blob([formatAsMarkdown(draft.content)], { type: 'text/markdown' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = FILE_NAME;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  if (!hasUnsavedChanges) return null;
  return <Button onClick={downloadDraft}>Download my text</Button>;
}
