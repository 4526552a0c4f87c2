import { z } from 'zod';

import { createEntry } from '@/lib/import/create-entry';
import { parseDate } from '@/lib/import/parse-date';
import { getFileName } from '@/lib/import/source-paths';
import { replaceOutsideCode, trimBlankLines } from '@/lib/import/text/replace-outside-code';
import type { EntryAttachment, ImportEntry, ParsedItems, SourceDocument } from '@/lib/import/types';
import { keepWallClock } from '@/lib/import/wall-clock';
import { markdownParser } from '@/lib/markdown/parser';
import { timestampSchema } from '@/lib/records/schemas';

const mediaListSchema = z
  .array(
    z.object({
      identifier: z.string().nullish(),
      md5: z.string().nullish(),
      type: z.string().nullish(),
      orderInEntry: z.coerce.number().catch(0),
      duration: z.coerce.number().catch(0),
    }),
  )
  .nullish();

// Day One writes ISO 8601. Converters from other journals write looser forms, such as `+0100`.
const timeSchema = timestampSchema.or(
  z
    .string()
    .regex(/^\d{4}/)
    .transform((text) => parseDate(text, null)?.isoString)
    .pipe(z.string()),
);

const entrySchema = z.object({
  uuid: z.string().nullish(),
  creationDate: timeSchema,
  modifiedDate: timeSchema.optional().catch(undefined),
  timeZone: z.string().nullish(),
  text: z.string().nullish(),
  tags: z.array(z.coerce.string()).nullish(),
  photos: mediaListSchema,
  audios: mediaListSchema,
  videos: mediaListSchema,
  pdfAttachments: mediaListSchema,
  location: z.unknown().optional(),
  weather: z.unknown().optional(),
  starred: z.unknown().optional(),
});

type DayOneEntry = z.infer<typeof entrySchema>;

const UNUSED_FIELDS = ['location', 'weather', 'starred'] as const;
const MOMENT_LINK = /!\[([^[\]\n]*)\]\(dayone-moment:[^()\s]*\)/g;
const WEB_URL = /https?:\/\/[^\s<>]+/g;
const PUNCTUATION_ESCAPE = new RegExp(
  [
    // The escapes that Markdown needs: a list marker, `!` before a link, `(` after `]`, `\` itself.
    /(^[ \t]*(?:\d+\\[.)](?=\s)|\\[-+])|\\!(?=\[)|(?<!\\)\]\\\(|\\\\)/.source,
    /\\([-.,:;!?()+{}'"/])/.source,
    String.raw`(?<=[\p{L}\p{N}])\\(_)(?=[\p{L}\p{N}])`,
  ].join('|'),
  'gmu',
);
const TITLE_HEADING = /^# +([^\n*`[]+)(?:\n|$)/;

export function isDayOneJournal(json: unknown): json is { entries: unknown[] } {
  if (typeof json !== 'object' || json === null || !('entries' in json)) return false;
  if (!Array.isArray(json.entries)) return false;
  return 'metadata' in json || json.entries.some((entry) => entry?.creationDate !== undefined);
}

/** Day One escapes all punctuation, which breaks URLs and clutters the editor. */
function removeNeedlessEscapes(text: string): string {
  return text
    .replace(WEB_URL, (url) => url.replace(/\\([-_.#&=?+%~])/g, '$1'))
    .replace(
      PUNCTUATION_ESCAPE,
      (_match, neededEscape?: string, punctuation?: string, underscore?: string) =>
        neededEscape ?? punctuation ?? underscore ?? '',
    );
}

function convertText(text: string): Pick<ImportEntry, 'title' | 'body'> {
  const markdown = trimBlankLines(
    replaceOutsideCode(text.replace(/\r\n?/g, '\n'), (prose) =>
      removeNeedlessEscapes(prose.replace(MOMENT_LINK, '$1')).replace(/\n{3,}/g, '\n\n'),
    ),
  );
  const [heading = '', title = ''] = TITLE_HEADING.exec(markdown) ?? [];
  return {
    title: markdownParser.utils.unescapeAll(title),
    body: trimBlankLines(markdown.slice(heading.length)),
  };
}

/** The text links a file by `identifier`, while the zip names it by `md5`. */
function listAttachments(entry: DayOneEntry, document: SourceDocument): EntryAttachment[] {
  const text = entry.text ?? '';
  const mediaItems = [
    ...(entry.photos ?? []).map((media) => ({ ...media, kind: 'photo' as const })),
    ...(entry.audios ?? []).map((media) => ({ ...media, kind: 'audio' as const })),
  ].map((media) => {
    const linkIndex = media.identifier ? text.indexOf(media.identifier) : -1;
    return { ...media, order: linkIndex < 0 ? text.length + media.orderInEntry : linkIndex };
  });
  return mediaItems
    .sort((first, second) => first.order - second.order)
    .map(({ kind, md5, identifier, type, duration }) => {
      const name = md5 ?? identifier ?? 'unnamed';
      const path = kind === 'photo' ? `photos/${name}.${type ?? 'jpeg'}` : `audios/${name}.m4a`;
      return {
        kind,
        sourcePath: document.findFile(path) ?? path,
        durationSec: duration > 0 ? duration : undefined,
      };
    });
}

export function* parseDayOne(entries: unknown[], document: SourceDocument): ParsedItems {
  for (const [index, json] of entries.entries()) {
    const sourceName = `${getFileName(document.path)}, entry ${index + 1}`;
    const { data: entry } = entrySchema.safeParse(json);
    if (entry === undefined) {
      yield { reason: 'invalidEntry', sourceName };
      continue;
    }
    for (const field of UNUSED_FIELDS) {
      if (entry[field]) yield { reason: 'unusedField', sourceName: field };
    }
    for (const media of [...(entry.videos ?? []), ...(entry.pdfAttachments ?? [])]) {
      const fileName = `${media.md5 ?? media.identifier}.${media.type ?? 'pdf'}`;
      yield { reason: 'unsupportedAttachment', sourceName: fileName };
    }
    const { uuid, creationDate, timeZone } = entry;
    yield createEntry({
      ...convertText(entry.text ?? ''),
      sourceKey: `dayOne/${uuid || `${creationDate}/${entry.text}`}`,
      hasSourceId: Boolean(uuid),
      sourceName,
      // Day One shows an entry at the local time of where it was written.
      eventAt: timeZone ? keepWallClock(creationDate, timeZone) : creationDate,
      createdAt: creationDate,
      updatedAt: entry.modifiedDate,
      labels: entry.tags ?? [],
      attachments: listAttachments(entry, document),
    });
  }
}
