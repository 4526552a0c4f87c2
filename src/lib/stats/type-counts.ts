import type { AppContext } from '@/lib/app-context';
import { RECORD_TYPES, type RecordType } from '@/lib/records/types';

export interface TypeCount {
  type: RecordType;
  recordCount: number;
  /** From 0 to 100, not rounded. */
  percentage: number;
}

/** Returns all six types, the most frequent first. */
export async function listTypeCounts(context: AppContext): Promise<TypeCount[]> {
  const rows = await context.database.query<Omit<TypeCount, 'percentage'>>(
    'SELECT type, record_count AS recordCount FROM type_counts',
  );
  const totalCount = rows.reduce((sum, row) => sum + row.recordCount, 0);
  return RECORD_TYPES.map((type) => {
    const recordCount = rows.find((row) => row.type === type)?.recordCount ?? 0;
    const percentage = recordCount === 0 ? 0 : (100 * recordCount) / totalCount;
    return { type, recordCount, percentage };
  }).sort((first, second) => second.recordCount - first.recordCount);
}

/** Rounding never turns a share into nothing or into everything. */
export function formatPercentage(percentage: number): string {
  const rounded = Math.round(percentage);
  if (rounded === 0 && percentage > 0) return '<1%';
  if (rounded === 100 && percentage < 100) return '>99%';
  return `${rounded}%`;
}
