import { normalizeUnicode } from '@/lib/normalize-unicode';
import type { LabelKind } from '@/lib/records/types';

export interface Label {
  kind: LabelKind;
  /** Normalized, without the marker. */
  name: string;
}

export interface TextSegment {
  /** The text as written. For a label it includes the marker. */
  text: string;
  label: Label | null;
}

/** A combining mark belongs to the word but cannot start it, which excludes the keycap emoji. */
export const LABEL_NAME_SOURCE = String.raw`[\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*`;
export const LABEL_MARKER_KINDS: Record<string, LabelKind> = {
  '#': 'tag',
  '＃': 'tag',
  '@': 'person',
  '＠': 'person',
};

// Code spans and URL paths are matched only so that the scan steps over the markers in them.
const CODE_SPAN_SOURCE = '`[^`\\n]+`';
const URL_TAIL_SOURCE = String.raw`(?:://|\.[a-z]{2,24}/)[^\s，。！？、；]*`;
const LABEL_CANDIDATE = new RegExp(
  `${CODE_SPAN_SOURCE}|${URL_TAIL_SOURCE}|([#＃@＠])(${LABEL_NAME_SOURCE})`,
  'gu',
);
const BLOCKING_CHARACTER = /[A-Za-z0-9_\\]/;
const EMAIL_ADDRESS_MIDDLE = /^[\p{L}\p{M}\p{N}.+-]@[A-Za-z0-9-]+\.[A-Za-z0-9-]{2}/u;
const MAX_EMAIL_MIDDLE_LENGTH = 70;

export function normalizeLabelName(name: string): string {
  return normalizeUnicode(name.toLowerCase(), 'NFC');
}

/**
 * Splits plain text into labels and the text between them; the segments concatenate to `text`.
 * `precedingCharacter` is the character before `text`, when `text` is part of a longer line.
 */
export function splitLabels(text: string, precedingCharacter = ''): TextSegment[] {
  const segments: TextSegment[] = [];
  let segmentStart = 0;
  for (const match of text.matchAll(LABEL_CANDIDATE)) {
    const [labelText, marker = '', name = ''] = match;
    const kind = LABEL_MARKER_KINDS[marker];
    if (kind === undefined) continue;

    const previousCharacter = text[match.index - 1] ?? precedingCharacter;
    const followsLabel = segments.length > 0 && match.index === segmentStart;
    if (BLOCKING_CHARACTER.test(previousCharacter) && !followsLabel) continue;
    const followingText = text.slice(match.index, match.index + MAX_EMAIL_MIDDLE_LENGTH);
    if (EMAIL_ADDRESS_MIDDLE.test(previousCharacter + followingText)) continue;

    if (match.index > segmentStart) {
      segments.push({ text: text.slice(segmentStart, match.index), label: null });
    }
    segments.push({ text: labelText, label: { kind, name: normalizeLabelName(name) } });
    segmentStart = match.index + labelText.length;
  }
  if (segmentStart < text.length) segments.push({ text: text.slice(segmentStart), label: null });
  return segments;
}
