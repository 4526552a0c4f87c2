import { extractBodyText } from '@/lib/markdown/extract-body-text';
import { LABEL_NAME_SOURCE, normalizeLabelName, splitLabels } from '@/lib/markdown/labels';
import { parseMarkdown } from '@/lib/markdown/parser';

const LABEL_WORD = new RegExp(LABEL_NAME_SOURCE, 'gu');

/** `bad sleep` becomes `bad_sleep`. Empty for a label without a letter or digit. */
function toTagName(label: string): string {
  return normalizeLabelName(label.match(LABEL_WORD)?.join('_') ?? '');
}

/** Which of `labels` a record with this text has as tags. `plainTexts` are its title and rows. */
export function findTagNames(labels: string[], body: string, plainTexts: string[]): Set<string> {
  // Most bodies do not name any of the labels, and need not be parsed.
  const normalizedBody = normalizeLabelName(body).replaceAll('＃', '#');
  const hasCandidate = labels.some((label) => normalizedBody.includes(`#${toTagName(label)}`));
  const bodyLabels = hasCandidate ? extractBodyText(body).labels : [];
  const plainLabels = plainTexts.flatMap((text) => splitLabels(text)).map(({ label }) => label);
  return new Set(
    [...bodyLabels, ...plainLabels].flatMap((label) => (label?.kind === 'tag' ? label.name : [])),
  );
}

/** A label that cannot be a tag, such as an emoji, is written as text. */
export function formatTagLine(labels: string[], existingTagNames: Set<string>): string {
  const words = labels.flatMap((label) => {
    const name = toTagName(label);
    if (name === '') return label.replace(/[\s!-~]+/g, '') || [];
    return existingTagNames.has(name) ? [] : `#${name}`;
  });
  return [...new Set(words)].join(' ');
}

/** Appends `tagLine` as a paragraph. It closes an open code fence, in which tags would not count. */
export function appendTagLine(body: string, tagLine: string): string {
  if (tagLine === '') return body;
  if (body.trim() === '') return tagLine;
  const taggedBody = `${body}\n\n${tagLine}`;
  const lastToken = /```|~~~/.test(body) ? parseMarkdown(taggedBody).at(-1) : undefined;
  return lastToken?.type === 'fence' ? `${body}\n${lastToken.markup}\n\n${tagLine}` : taggedBody;
}
