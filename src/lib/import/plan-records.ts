import { isContentEmpty } from '@/lib/records/validation';
import type { TransferMonitor } from '@/lib/transfer/transfer-monitor';

import { createIdDeduplicator, deriveId } from './derive-id';
import { ImportError } from './errors';
import { MAX_ATTACHMENT_BYTES, MAX_IMPORT_RECORD_COUNT } from './limits';
import { splitEntry, type PlannedRecord } from './split-entry';
import type { ImportEntry, ImportNotice } from './types';

function isEntryEmpty(entry: ImportEntry): boolean {
  if (entry.id !== undefined || entry.attachments.length + entry.labels.length > 0) return false;
  const checklistItems = entry.checklistItems.map((item) => ({ ...item, id: '' }));
  return isContentEmpty({ ...entry, checklistItems, attachments: [] });
}

/** Without an id from the source, two entries that look the same may still be two entries. */
function isCopy(entry: ImportEntry, original: ImportEntry): boolean {
  const serialize = (version: ImportEntry): string =>
    JSON.stringify({ ...version, sourceName: '' });
  return entry.hasSourceId === true && serialize(entry) === serialize(original);
}

/** Gives each entry its id and fits it into records. `fileSizes` is by source path. */
export async function planRecords(
  entries: ImportEntry[],
  fileSizes: Map<string, number>,
  monitor: TransferMonitor,
): Promise<{ records: PlannedRecord[]; notices: ImportNotice[] }> {
  monitor.startStage('prepare', entries.length);
  const records: PlannedRecord[] = [];
  const notices: ImportNotice[] = [];
  const deduplicateId = createIdDeduplicator();
  const firstEntries = new Map<string, ImportEntry>();

  for (const entry of entries) {
    await monitor.advance();
    const { sourceName } = entry;
    const attachments = entry.attachments.filter(({ sourcePath }) => {
      const isOversized = (fileSizes.get(sourcePath) ?? 0) > MAX_ATTACHMENT_BYTES;
      if (isOversized) notices.push({ reason: 'oversizedFile', sourceName: sourcePath });
      return !isOversized;
    });
    if (isEntryEmpty({ ...entry, attachments })) {
      notices.push({ reason: 'empty', sourceName });
      continue;
    }
    const sourceId = entry.id ?? deriveId(entry.sourceKey);
    const firstEntry = firstEntries.get(sourceId);
    if (firstEntry === undefined) firstEntries.set(sourceId, entry);
    else if (isCopy(entry, firstEntry)) {
      notices.push({ reason: 'repeatedEntry', sourceName });
      continue;
    }
    const id = deduplicateId(sourceId);
    const parts = splitEntry({ ...entry, attachments }, id);
    if (parts.length > 1) notices.push({ reason: 'continued', sourceName });
    records.push(...parts);
    if (records.length > MAX_IMPORT_RECORD_COUNT) throw new ImportError({ code: 'tooManyRecords' });
  }
  return { records, notices };
}
