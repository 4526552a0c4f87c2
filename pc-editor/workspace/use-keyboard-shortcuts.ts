import { useWindowEvent } from '../hooks/use-window-event';
import { saveDraft } from '../store/save-thunks';
import { usePageDispatch } from '../store/store';
import { focusEditor, focusSearch, focusTimeline, moveFocus } from './focus';
import { getCommandLetter } from './shortcut-keys';

type KeyHandlers = Record<string, () => unknown>;

function moveCardFocus(step: number): void {
  if (!moveFocus('.card', step)) focusTimeline();
}

export function useKeyboardShortcuts(
  openDialog: (dialog: 'newRecord' | 'shortcuts') => void,
): void {
  const dispatch = usePageDispatch();
  const commandHandlers: KeyHandlers = { s: () => dispatch(saveDraft()), k: focusSearch };
  const navigationHandlers: KeyHandlers = {
    n: () => openDialog('newRecord'),
    '?': () => openDialog('shortcuts'),
    '/': focusSearch,
    e: focusEditor,
    j: () => moveCardFocus(1),
    k: () => moveCardFocus(-1),
  };

  function findHandler(event: KeyboardEvent): KeyHandlers[string] | undefined {
    const commandLetter = getCommandLetter(event);
    if (commandLetter !== null) return commandHandlers[commandLetter];
    if (event.key === 'Escape') return focusTimeline;
    const isTyping = document.activeElement?.matches('input, textarea, select');
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    return isTyping || hasModifier ? undefined : navigationHandlers[event.key];
  }

  useWindowEvent('keydown', (event) => {
    if (event.defaultPrevented || event.isComposing) return;
    if (document.querySelector('dialog[open]')) {
      // The browser would offer to save the page as a file.
      if (getCommandLetter(event) === 's') event.preventDefault();
      return;
    }
    const handler = findHandler(event);
    if (handler) event.preventDefault();
    handler?.();
  });
}
