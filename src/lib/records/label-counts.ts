import type { AppContext } from '@/lib/app-context';

import type { LabelKind } from './types';

export interface LabelCount {
  kind: LabelKind;
  name: string;
  recordCount: number;
}

export interface LabelQuery {
  kind: LabelKind;
  /** In the stored form: NFC and lower case. */
  prefix?: string;
  limit?: number;
}

const NO_LIMIT = -1;

/** Lists tags or people, the most used first. Sealed capsules do not count. */
export function listLabelCounts(
  context: AppContext,
  { kind, prefix = '', limit = NO_LIMIT }: LabelQuery,
): Promise<LabelCount[]> {
  return context.database.query<LabelCount>(
    `WITH sealed_counts AS MATERIALIZED (
       SELECT name, count(*) AS record_count
       FROM records CROSS JOIN record_labels ON record_id = records.id
       WHERE release_at > ? AND kind = ? GROUP BY name
     )
     SELECT kind, name,
       label_counts.record_count - coalesce(sealed_counts.record_count, 0) AS recordCount
     FROM label_counts LEFT JOIN sealed_counts USING (name)
     WHERE kind = ? AND name >= ? AND name < ? AND recordCount > 0
     ORDER BY recordCount DESC, name LIMIT ?`,
    [context.services.clock.now(), kind, kind, prefix, `${prefix}\u{10FFFF}`, limit],
  );
}
