import type { TextState } from '@/lib/editing/text-state';
import { getCodePointBoundary } from '@/lib/markdown/truncate-text';

export function readTextState({
  value,
  selectionStart,
  selectionEnd,
}: HTMLTextAreaElement): TextState {
  return { text: value, selection: { start: selectionStart, end: selectionEnd } };
}

interface TextChange {
  start: number;
  end: number;
  replacement: string;
}

/** Returns the one replacement that turns `oldText` into `newText`. It splits no surrogate pair. */
export function findTextChange(oldText: string, newText: string): TextChange {
  const maxCommonLength = Math.min(oldText.length, newText.length);
  let start = 0;
  while (start < maxCommonLength && oldText[start] === newText[start]) start += 1;
  start = getCodePointBoundary(oldText, start);

  const lengthChange = newText.length - oldText.length;
  const minEnd = start + oldText.length - maxCommonLength;
  let end = oldText.length;
  while (end > minEnd && oldText[end - 1] === newText[end - 1 + lengthChange]) end -= 1;
  if (getCodePointBoundary(oldText, end) !== end) end += 1;
  return { start, end, replacement: newText.slice(start, end + lengthChange) };
}

/** Edits as the user would, so that the change fires `input` and Ctrl+Z undoes it. */
export function applyTextState(
  textarea: HTMLTextAreaElement,
  { text, selection }: TextState,
): void {
  textarea.focus();
  if (text !== textarea.value) {
    const { start, end, replacement } = findTextChange(textarea.value, text);
    textarea.setSelectionRange(start, end);
    // `execCommand` is deprecated, but no other API writes to the browser's undo history.
    document.execCommand(replacement === '' ? 'delete' : 'insertText', false, replacement);
  }
  textarea.setSelectionRange(selection.start, selection.end);
}
