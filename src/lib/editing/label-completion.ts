import { LABEL_MARKER_KINDS, normalizeLabelName } from '@/lib/markdown/labels';
import { LABEL_MARKERS } from '@/lib/records/display-names';
import type { LabelKind } from '@/lib/records/types';

import { replaceRange, type TextSelection, type TextState } from './text-state';

const MAX_SCAN_LENGTH = 80;
const LABEL_BEFORE_CURSOR = /(?<![A-Za-z0-9_\\/#])([#＃@＠])([\p{L}\p{M}\p{N}_]*)$/u;

/** A tag or person that the user is in the middle of typing. */
export interface PartialLabel {
  kind: LabelKind;
  /** In the stored form, without the marker. It is empty right after the marker. */
  prefix: string;
  /** The typed part of the name. */
  range: TextSelection;
}

export function findPartialLabel({ text, selection }: TextState): PartialLabel | null {
  if (selection.start !== selection.end) return null;
  const cursor = selection.start;
  const textBeforeCursor = text.slice(Math.max(0, cursor - MAX_SCAN_LENGTH), cursor);
  const [, marker = '', name = ''] = LABEL_BEFORE_CURSOR.exec(textBeforeCursor) ?? [];
  const kind = LABEL_MARKER_KINDS[marker];
  if (kind === undefined) return null;
  const range = { start: cursor - name.length, end: cursor };
  return { kind, prefix: normalizeLabelName(name), range };
}

export function completeLabel(text: string, { range }: PartialLabel, name: string): TextState {
  const end = text[range.end] === ' ' ? range.end + 1 : range.end;
  return replaceRange(text, { start: range.start, end }, `${name} `);
}

/** Inserts `#` or `@` before the selection, with the space that it needs to count as a marker. */
export function insertLabelMarker({ text, selection }: TextState, kind: LabelKind): TextState {
  const separator = /\S/.test(text[selection.start - 1] ?? '') ? ' ' : '';
  const range = { start: selection.start, end: selection.start };
  return replaceRange(text, range, separator + LABEL_MARKERS[kind]);
}
