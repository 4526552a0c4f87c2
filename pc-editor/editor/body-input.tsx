import { useState, type ComponentProps, type KeyboardEvent, type ReactElement } from 'react';

import { completeLabel, findPartialLabel, type PartialLabel } from '@/lib/editing/label-completion';
import { continueList } from '@/lib/editing/list-commands';
import { replaceRange, type TextState } from '@/lib/editing/text-state';
import { toggleBold } from '@/lib/editing/toggle-bold';

import { getErrorAttributes } from '../components/field-error';
import { useLabelOptions } from '../hooks/use-label-options';
import { useLabels } from '../hooks/use-labels';
import { updateContent } from '../store/editor-slice';
import { usePageDispatch } from '../store/store';
import { getCommandLetter } from '../workspace/shortcut-keys';
import { CaretPopover } from './caret-popover';
import { applyTextState, readTextState } from './textarea-editing';

const MAX_SUGGESTION_COUNT = 6;

interface BodyInputProps extends ComponentProps<'textarea'> {
  body: string;
  errorMessage: string | undefined;
  textarea: HTMLTextAreaElement | null;
}

export function BodyInput({
  body,
  errorMessage,
  textarea,
  ...textareaProps
}: BodyInputProps): ReactElement {
  const dispatch = usePageDispatch();
  const [partialLabel, setPartialLabel] = useState<PartialLabel | null>(null);
  const kind = partialLabel?.kind ?? 'tag';
  const labels = useLabels(kind);
  // A complete name has no suggestions, so that Enter after it starts a new line.
  const suggestions =
    partialLabel === null || labels.some(({ name }) => name === partialLabel.prefix)
      ? []
      : labels
          .filter(({ name }) => name.startsWith(partialLabel.prefix))
          .slice(0, MAX_SUGGESTION_COUNT);

  const options = useLabelOptions({
    id: 'body-suggestions',
    kind,
    labels: suggestions,
    onSelect(name) {
      if (textarea && partialLabel)
        applyTextState(textarea, completeLabel(textarea.value, partialLabel, name));
    },
  });

  function handleKeyDown(event: KeyboardEvent<HTMLTextAreaElement>): void {
    options.handleKeyDown(event);
    if (event.defaultPrevented || event.nativeEvent.isComposing) return;
    if (event.key === 'Escape' && suggestions.length > 0) {
      event.preventDefault();
      setPartialLabel(null);
      return;
    }
    const nextState = runKeyCommand(event, readTextState(event.currentTarget));
    if (nextState === null) return;
    event.preventDefault();
    applyTextState(event.currentTarget, nextState);
  }

  return (
    <div className="body-input-frame">
      <textarea
        className="body-input"
        aria-label="Body"
        aria-autocomplete="list"
        placeholder="Write in Markdown, with #tags and @people"
        dir="auto"
        value={body}
        onChange={({ target }) => {
          dispatch(updateContent({ body: target.value }));
          setPartialLabel(findPartialLabel(readTextState(target)));
        }}
        onSelect={({ currentTarget }) => {
          // Typing opens the suggestions, and moving the cursor away closes them.
          if (partialLabel) setPartialLabel(findPartialLabel(readTextState(currentTarget)));
        }}
        onBlur={() => setPartialLabel(null)}
        onKeyDown={handleKeyDown}
        {...options.fieldAttributes}
        {...getErrorAttributes('body', errorMessage)}
        {...textareaProps}
      />
      {textarea && partialLabel && suggestions.length > 0 && (
        <CaretPopover textarea={textarea} offset={partialLabel.range.start - 1}>
          {options.listbox}
        </CaretPopover>
      )}
    </div>
  );
}

/** Returns the result of the key's editing command, or null to leave the key to the browser. */
function runKeyCommand(event: KeyboardEvent, state: TextState): TextState | null {
  if (getCommandLetter(event) === 'b') return toggleBold(state);
  if (event.key !== 'Enter' || event.shiftKey) return null;
  return continueList(replaceRange(state.text, state.selection, '\n'));
}
