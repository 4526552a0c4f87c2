import { useEffect, useId, useRef, useState } from 'react';

import { formatBytes } from '@/lib/format-quantity';
import { setKeepAwake } from '@/lib/keep-awake';
import { logError } from '@/lib/log-error';
import { InsufficientSpaceError, isDiskFullError } from '@/lib/transfer/available-space';
import {
  TransferCancelledError,
  type TransferOptions,
  type TransferProgress,
} from '@/lib/transfer/transfer-monitor';
import { useAppContext } from '@/store/app-context-provider';

interface ErrorMessages {
  /** Returns the user's words for an expected error, or null for any other. */
  describeError?(error: unknown): string | null;
  /** Shown for an unexpected error, which is also logged. */
  fallbackMessage: string;
}

export interface TransferTask {
  /** Null unless a task is running. */
  progress: TransferProgress | null;
  isCancelling: boolean;
  /** Why the last task failed. The next task clears it. */
  failure: { error: unknown; message: string } | null;
  /** Never rejects. It does nothing while another task runs, so a double tap starts one. */
  run(work: (options: TransferOptions) => Promise<void>): Promise<void>;
  cancel(): void;
  clearFailure(): void;
}

function getErrorMessage(error: unknown, messages: ErrorMessages): string {
  if (error instanceof InsufficientSpaceError) {
    const missingBytes = formatBytes(error.requiredBytes - error.availableBytes);
    return `Not enough space on this phone. Free up ${missingBytes} and try again.`;
  }
  const message = messages.describeError?.(error);
  if (message) return message;
  logError('transfer', error);
  return isDiskFullError(error)
    ? 'Not enough space on this phone. Free up some and try again.'
    : messages.fallbackMessage;
}

/** Runs one cancellable task at a time with the screen awake. Unmounting cancels it. */
export function useTransferTask(messages: ErrorMessages): TransferTask {
  const { system } = useAppContext().services;
  const keepAwakeTag = `transfer-${useId()}`;
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const [failure, setFailure] = useState<TransferTask['failure']>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(work: (options: TransferOptions) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setFailure(null);
    setIsCancelling(false);
    setProgress({ stage: 'prepare', percent: null });
    await setKeepAwake(system, keepAwakeTag, true);
    await work({ signal: controller.signal, onProgress: setProgress }).catch((error: unknown) => {
      if (error instanceof TransferCancelledError) return;
      setFailure({ error, message: getErrorMessage(error, messages) });
    });
    controllerRef.current = null;
    setProgress(null);
    await setKeepAwake(system, keepAwakeTag, false);
  }

  function cancel(): void {
    controllerRef.current?.abort();
    setIsCancelling(true);
  }

  return { progress, isCancelling, failure, run, cancel, clearFailure: () => setFailure(null) };
}
