import type { ApiLabelCount } from '@/lib/pc-link/api-types';
import type { LabelKind } from '@/lib/records/types';

import { api } from '../store/api';

/** Returns the tags or the people, the most used first. */
export function useLabels(kind: LabelKind): ApiLabelCount[] {
  const { data } = api.useListLabelsQuery();
  return (kind === 'tag' ? data?.tags : data?.people) ?? [];
}
