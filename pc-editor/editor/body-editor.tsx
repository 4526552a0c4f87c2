import { useCallback, useDeferredValue, useRef, useState, type ReactElement } from 'react';

import { insertLabelMarker } from '@/lib/editing/label-completion';
import { toggleList } from '@/lib/editing/list-commands';
import type { TextState } from '@/lib/editing/text-state';
import { toggleBold } from '@/lib/editing/toggle-bold';
import { formatNumber } from '@/lib/format-quantity';
import { countCharacters, MAX_BODY_LENGTH } from '@/lib/records/limits';

import { Button, IconButton } from '../components/button';
import { FieldError } from '../components/field-error';
import type { IconName } from '../components/icon';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { MarkdownPreview } from '../preview/markdown-preview';
import { setBodyCheckbox } from '../store/editor-slice';
import { usePageDispatch } from '../store/store';
import { formatShortcut } from '../workspace/shortcut-keys';
import { BodyInput } from './body-input';
import { applyTextState, readTextState } from './textarea-editing';

// Parsing cannot be interrupted, so the preview of a longer body waits for a pause in typing.
const MAX_IMMEDIATE_PREVIEW_LENGTH = 10_000;
const PREVIEW_DELAY_MS = 350;
const MIN_LENGTH_FOR_COUNTER = 0.9 * MAX_BODY_LENGTH;

interface ToolbarCommand {
  label: string;
  icon?: IconName;
  glyph?: string;
  run(state: TextState): TextState;
}

const TOOLBAR_COMMANDS: ToolbarCommand[] = [
  { label: `Bold (${formatShortcut('B')})`, glyph: 'B', run: toggleBold },
  { label: 'Bulleted list', icon: 'list', run: (state) => toggleList(state, 'bullet') },
  { label: 'Checkbox', icon: 'checkbox-outline', run: (state) => toggleList(state, 'checkbox') },
  { label: 'Insert a tag', glyph: '#', run: (state) => insertLabelMarker(state, 'tag') },
  { label: 'Mention a person', icon: 'at', run: (state) => insertLabelMarker(state, 'person') },
];

interface BodyEditorProps {
  body: string;
  hasInitialFocus: boolean;
  errorMessage: string | undefined;
}

export function BodyEditor({ body, hasInitialFocus, errorMessage }: BodyEditorProps): ReactElement {
  const dispatch = usePageDispatch();
  const previewRef = useRef<HTMLElement>(null);
  const [textarea, setTextarea] = useState<HTMLTextAreaElement | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  // Only a narrow pane hides one of the two columns.
  const [isPreviewSelected, setIsPreviewSelected] = useState(false);
  const delayMs = isTyping && body.length > MAX_IMMEDIATE_PREVIEW_LENGTH ? PREVIEW_DELAY_MS : 0;
  const previewBody = useDeferredValue(useDebouncedValue(body, delayMs));

  // The memoized preview depends on this function's identity.
  const handleCheckboxChange = useCallback(
    (offset: number, isChecked: boolean) =>
      dispatch(setBodyCheckbox({ offset, isChecked, previewLength: previewBody.length })),
    [dispatch, previewBody],
  );

  function scrollPreview({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const preview = previewRef.current;
    const scrollFraction = scrollTop / (scrollHeight - clientHeight || 1);
    preview?.scrollTo({ top: scrollFraction * (preview.scrollHeight - preview.clientHeight) });
  }

  return (
    <div className="body-editor" data-preview-selected={isPreviewSelected}>
      <div
        className="source-column"
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      >
        <BodyInput
          ref={setTextarea}
          textarea={textarea}
          body={body}
          errorMessage={errorMessage}
          data-initial-focus={hasInitialFocus}
          onScroll={({ currentTarget }) => scrollPreview(currentTarget)}
        />
        <div className="body-toolbar" role="group" aria-label="Formatting">
          {TOOLBAR_COMMANDS.map(({ label, icon, glyph, run }) => (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              onClick={() => textarea && applyTextState(textarea, run(readTextState(textarea)))}
            >
              {glyph}
            </IconButton>
          ))}
          {body.length >= MIN_LENGTH_FOR_COUNTER && (
            <span className="numeric-text">
              {formatNumber(countCharacters(body))} / {formatNumber(MAX_BODY_LENGTH)}
            </span>
          )}
        </div>
      </div>
      <section ref={previewRef} className="preview" aria-label="Preview" tabIndex={0}>
        {previewBody.trim() === '' && <p className="prompt-text">The preview appears here.</p>}
        <MarkdownPreview body={previewBody} onCheckboxChange={handleCheckboxChange} />
      </section>
      <Button className="preview-toggle" onClick={() => setIsPreviewSelected(!isPreviewSelected)}>
        {isPreviewSelected ? 'Write' : 'Preview'}
      </Button>
      <FieldError fieldId="body" message={errorMessage} />
    </div>
  );
}
