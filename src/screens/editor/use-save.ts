import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { logError } from '@/lib/log-error';
import type { EditSession } from '@/lib/records/edit-session';
import {
  RecordConflictError,
  RecordNotFoundError,
  RecordSealedError,
  RecordValidationError,
} from '@/lib/records/errors';
import { willSealContent } from '@/lib/records/record-content';
import type { OpenRecord, RecordContent } from '@/lib/records/types';
import type { ValidationIssue } from '@/lib/records/validation';
import { requestPermissionIfNeeded } from '@/lib/reminders/reminder-permissions';
import { useAppContext } from '@/store/app-context-provider';

/** What happened to the stored record while it was being edited. */
export type Conflict = { kind: 'changed'; record: OpenRecord } | { kind: 'deleted' | 'sealed' };
export type ConflictChoice = 'keepMine' | 'keepBoth' | 'keepSaved';

interface SaveOptions {
  session: EditSession;
  content: RecordContent;
  onReplaceContent(content: RecordContent): void;
  /** The save did not happen; the Editor shows why at its top or at a field. */
  onRefused(issues: ValidationIssue[]): void;
  onSaved(): void;
}

export interface Save {
  /** Empty until the first attempt; after it, they follow the content. */
  issues: ValidationIssue[];
  status: 'idle' | 'confirmingSeal' | 'saving' | 'failed';
  conflict: Conflict | null;
  requestSave(): void;
  answerSeal(isConfirmed: boolean): void;
  /** Null goes back to editing. */
  resolveConflict(choice: ConflictChoice | null): void;
}

function toConflict(error: unknown): Conflict | null {
  if (error instanceof RecordConflictError) return { kind: 'changed', record: error.currentRecord };
  if (error instanceof RecordNotFoundError) return { kind: 'deleted' };
  return error instanceof RecordSealedError ? { kind: 'sealed' } : null;
}

export function useSave({
  session,
  content,
  onReplaceContent,
  onRefused,
  onSaved,
}: SaveOptions): Save {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<Save['status']>('idle');
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const [validation, setValidation] = useState<{
    content: RecordContent;
    issues: ValidationIssue[];
  } | null>(null);
  // State changes only at the next render, which is too late for a double tap.
  const isRunning = useRef(false);

  if (validation && validation.content !== content) {
    const issues = session.findIssues(content);
    setValidation(issues.length > 0 ? { content, issues } : null);
  }

  function refuse(issues: ValidationIssue[]): void {
    setValidation({ content, issues });
    onRefused(issues);
  }

  function handleFailure(error: unknown): void {
    isRunning.current = false;
    setStatus('idle');
    const newConflict = toConflict(error);
    if (newConflict) return setConflict(newConflict);
    if (error instanceof RecordValidationError) return refuse(error.issues);
    logError('save', error);
    setStatus('failed');
    onRefused([]);
  }

  function runAndClose(task: () => Promise<void>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('saving');
    // Text that is typed from now on would not be saved.
    Keyboard.dismiss();
    task().then(() => navigation.goBack(), handleFailure);
  }

  async function save(contentToSave: RecordContent): Promise<void> {
    await session.save(contentToSave);
    onSaved();
    requestPermissionIfNeeded(context).catch((error: unknown) => {
      logError('notification permission request', error);
    });
  }

  function requestSave(): void {
    const issues = session.findIssues(content);
    const willSeal = willSealContent(content, context.services.clock.now());
    if (issues.length > 0) refuse(issues);
    else if (willSeal) setStatus('confirmingSeal');
    else runAndClose(() => save(content));
  }

  function answerSeal(isConfirmed: boolean): void {
    if (isConfirmed) runAndClose(() => save(content));
    else setStatus('idle');
  }

  async function applyChoice(choice: ConflictChoice): Promise<void> {
    if (choice === 'keepSaved') return session.discard();
    if (choice === 'keepMine' && conflict?.kind === 'changed') {
      session.rebaseOnto(conflict.record);
      return save(content);
    }
    const copy = await session.detachAsCopy(content);
    onReplaceContent(copy);
    return save(copy);
  }

  function resolveConflict(choice: ConflictChoice | null): void {
    setConflict(null);
    if (choice !== null) runAndClose(() => applyChoice(choice));
  }

  const issues = validation?.issues ?? [];
  return { issues, status, conflict, requestSave, answerSeal, resolveConflict };
}
