import { countCharacters } from '@/lib/records/limits';
import type { LabelKind } from '@/lib/records/types';

import { extractBodyText } from './extract-body-text';
import { splitLabels, type Label } from './labels';
import { isWebUrl } from './links';
import { markdownParser } from './parser';
import { summarizeText } from './summary/summarize-text';
import { truncateText } from './truncate-text';

const MAX_UNSUMMARIZED_BODY_LENGTH = 600;
const MAX_CARD_TEXT_LENGTH = 240;

export interface RecordText {
  title: string;
  body: string;
  checklistTexts: string[];
}

export interface RecordTextAnalysis {
  /** The body's plain text, with code and URLs, and the checklist rows. Not the title. */
  searchText: string;
  /** The body's first line as plain text, or else the first checklist row. */
  firstLine: string;
  /** The lines after `firstLine`, shortened. */
  preview: string;
  summary: string | null;
  tags: string[];
  people: string[];
  /** The distinct http and https URLs. */
  links: string[];
}

/** Derives everything that is stored beside a record's text. No result depends on a tick. */
export function analyzeRecordText({ title, body, checklistTexts }: RecordText): RecordTextAnalysis {
  const bodyText = extractBodyText(body);
  const labels = [...findLabels(title), ...bodyText.labels, ...checklistTexts.flatMap(findLabels)];
  const urls = [...findUrls(title), ...bodyText.urls, ...checklistTexts.flatMap(findUrls)];
  const hiddenUrls = [...new Set(bodyText.hiddenUrls)].map(markdownParser.normalizeLinkText);
  const needsSummary = countCharacters(body) > MAX_UNSUMMARIZED_BODY_LENGTH;

  return {
    searchText: [bodyText.plainText.trim(), ...hiddenUrls, ...checklistTexts].join('\n').trim(),
    ...getCardLines(bodyText.plainText, checklistTexts),
    summary: needsSummary ? summarizeText(bodyText.proseText) : null,
    tags: getLabelNames(labels, 'tag'),
    people: getLabelNames(labels, 'person'),
    links: [...new Set(urls)].filter(isWebUrl),
  };
}

function findLabels(text: string): Label[] {
  return splitLabels(text).flatMap((segment) => segment.label ?? []);
}

function findUrls(text: string): string[] {
  const matches = markdownParser.linkify.match(text) ?? [];
  return matches.map((match) => markdownParser.normalizeLink(match.url));
}

function getLabelNames(labels: Label[], kind: LabelKind): string[] {
  return [...new Set(labels.filter((label) => label.kind === kind).map((label) => label.name))];
}

function getCardLines(
  plainText: string,
  checklistTexts: string[],
): Pick<RecordTextAnalysis, 'firstLine' | 'preview'> {
  const hasBodyText = plainText.trim() !== '';
  const [firstLine = '', ...otherLines] = (hasBodyText ? plainText.split('\n') : checklistTexts)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
  return {
    firstLine: truncateText(firstLine, MAX_CARD_TEXT_LENGTH),
    preview: truncateText(otherLines.join(hasBodyText ? ' ' : ' · '), MAX_CARD_TEXT_LENGTH),
  };
}
