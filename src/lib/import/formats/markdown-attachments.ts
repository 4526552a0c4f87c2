import { getAttachmentKind } from '@/lib/import/media-types';
import { replaceOutsideCode } from '@/lib/import/text/replace-outside-code';
import type { EntryAttachment, SourceDocument } from '@/lib/import/types';
import { markdownParser } from '@/lib/markdown/parser';

// `![text](path "title")`, where the path may be in angle brackets or contain one pair of brackets.
const INLINE_LINK =
  /!?\[([^[\]\n]*)\]\((?: *<([^<>\n]+)> *|((?:[^()"\n]|\([^()\n]*\))+))(?:"[^"\n]*"\s*)?\)/g;
const WIKI_EMBED = /!\[\[([^[\]|\n]+)(?:\|[^[\]\n]*)?\]\]/g;
const HTML_IMAGE = /<img\s[^<>]*?src=["']([^"'<>]+)["'][^<>]*>/gi;
const ABSOLUTE_URL = /^(?:[a-z][a-z0-9+.-]*:|\/\/|www\.)/i;

export interface ExtractedAttachments {
  body: string;
  attachments: EntryAttachment[];
}

/** Turns relative links to photos and audio into attachments. The text of a link stays. */
export function extractAttachments(
  markdown: string,
  document: SourceDocument,
): ExtractedAttachments {
  const attachmentsByPath = new Map<string, EntryAttachment>();

  function replaceLink(link: string, destination: string, linkText: string): string {
    const writtenPath = destination.trim();
    const kind = getAttachmentKind(writtenPath);
    if (kind === null || ABSOLUTE_URL.test(writtenPath)) return link;
    const { lib, unescapeAll } = markdownParser.utils;
    const path = lib.mdurl.decode(unescapeAll(writtenPath), '');
    const sourcePath = document.findFile(path) ?? document.findFile(writtenPath) ?? path;
    attachmentsByPath.set(sourcePath, { kind, sourcePath });
    return linkText;
  }

  const body = replaceOutsideCode(markdown, (text) =>
    text
      .replace(INLINE_LINK, (link, linkText: string, bracketedPath?: string, path?: string) =>
        replaceLink(link, bracketedPath ?? path ?? '', linkText),
      )
      .replace(WIKI_EMBED, (link, path: string) => replaceLink(link, path, ''))
      .replace(HTML_IMAGE, (link, path: string) => replaceLink(link, path, '')),
  );
  return { body, attachments: [...attachmentsByPath.values()] };
}
