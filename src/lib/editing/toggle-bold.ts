import type { TextState } from './text-state';

const MARKER = '**';

/** Wraps the selection in `**`, or unwraps it. At the end of bold text it steps past the marker. */
export function toggleBold({ text, selection }: TextState): TextState {
  // Emphasis that starts or ends with white space does not render.
  const selectedText = text.slice(selection.start, selection.end);
  const content = selectedText.trim();
  const start = selection.start + selectedText.indexOf(content);
  const end = start + content.length;
  const before = text.slice(0, start);
  const after = text.slice(end);

  if (before.endsWith(MARKER) && after.startsWith(MARKER)) {
    return {
      text: before.slice(0, -MARKER.length) + content + after.slice(MARKER.length),
      selection: { start: start - MARKER.length, end: end - MARKER.length },
    };
  }
  if (content === '' && after.startsWith(MARKER)) {
    return { text, selection: { start: end + MARKER.length, end: end + MARKER.length } };
  }
  return {
    text: before + MARKER + content + MARKER + after,
    selection: { start: start + MARKER.length, end: end + MARKER.length },
  };
}
