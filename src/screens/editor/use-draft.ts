import { useEffect, useEffectEvent } from 'react';

import { useReportFailure } from '@/hooks/use-report-failure';
import type { EditSession } from '@/lib/records/edit-session';
import type { RecordContent } from '@/lib/records/types';
import { useAppContext } from '@/store/app-context-provider';

const DRAFT_DELAY_MS = 500;

/**
 * Stores the draft shortly after each change and when the app leaves the foreground.
 * Returns a function that stores it at once.
 */
export function useDraft(session: EditSession, content: RecordContent): () => Promise<void> {
  const { lifecycle } = useAppContext().services;
  const reportFailure = useReportFailure();

  function storeDraft(): Promise<void> {
    return session.updateDraft(content).catch((error: unknown) => {
      reportFailure('Couldn’t keep a draft. Check the phone’s free storage.', error);
    });
  }
  const storeLatestDraft = useEffectEvent(storeDraft);

  useEffect(() => {
    session.trackFiles(content);
    const timer = setTimeout(() => void storeLatestDraft(), DRAFT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session, content]);

  useEffect(
    () =>
      lifecycle.addListener((state) => {
        if (state !== 'active') void storeLatestDraft();
      }),
    [lifecycle],
  );

  return storeDraft;
}
