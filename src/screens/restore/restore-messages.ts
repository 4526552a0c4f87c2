import type { MergeCounts, RestorePreview } from '@/lib/backup/preview-restore';
import { formatCount, formatNumber } from '@/lib/format-quantity';

/** `Adds 3 records, brings back 2 you deleted and updates 1. Newer changes on this phone stay.` */
export function describeMerge({ addedCount, undeletedCount, updatedCount }: MergeCounts): string {
  const effects = [
    { verb: 'adds', count: addedCount, suffix: '' },
    { verb: 'brings back', count: undeletedCount, suffix: ' you deleted' },
    { verb: 'updates', count: updatedCount, suffix: '' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ verb, count, suffix }, index) => {
      return `${verb} ${index === 0 ? formatCount(count, 'record') : formatNumber(count)}${suffix}`;
    });
  const lastEffect = effects.pop();
  if (lastEffect === undefined) {
    return 'Changes nothing: this phone already has every record in the backup, or a newer version.';
  }
  const sentence = effects.length > 0 ? `${effects.join(', ')} and ${lastEffect}` : lastEffect;
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}. Newer changes on this phone stay.`;
}

export function describeReplacement({ storedRecordCount }: RestorePreview): string {
  if (storedRecordCount === 0) return 'Puts the backup on this phone, which has no records now.';
  const pronoun = storedRecordCount === 1 ? 'its' : 'their';
  return `Removes the ${formatCount(storedRecordCount, 'record')} on this phone and puts the backup in ${pronoun} place.`;
}

export function describeMissingFiles(missingFileCount: number): string {
  const subject = formatCount(
    missingFileCount,
    'photo or voice memo is',
    'photos or voice memos are',
  );
  return `${subject} missing from this backup. You’ll see a placeholder, unless this phone still has the file.`;
}
