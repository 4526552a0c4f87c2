import { useEffect, useEffectEvent, useState } from 'react';

import type { Attachments } from './use-attachments';

interface DeferredSave {
  isWaiting: boolean;
  requestSave(): void;
}

/** Delays `save` until the running recording and the photos in progress are in the content. */
export function useDeferredSave({ capture, isBusy }: Attachments, save: () => void): DeferredSave {
  const [isWaiting, setIsWaiting] = useState(false);
  const [finishedCount, setFinishedCount] = useState(0);

  // An effect, because only the next render's `save` has the new attachments.
  const saveLatestContent = useEffectEvent(save);
  useEffect(() => {
    if (finishedCount > 0) saveLatestContent();
  }, [finishedCount]);

  async function finishAndSave(): Promise<void> {
    setIsWaiting(true);
    const isComplete = await capture.finish();
    setIsWaiting(false);
    if (isComplete) setFinishedCount((count) => count + 1);
  }

  return { isWaiting, requestSave: isBusy ? () => void finishAndSave() : save };
}
