import type { RecordType } from '@/lib/records/types';

/** Ionicons names. */
export const TYPE_ICONS = {
  memo: 'document-text-outline',
  todo: 'checkbox-outline',
  idea: 'bulb-outline',
  schedule: 'time-outline',
  emotion: 'happy-outline',
  capsule: 'hourglass-outline',
} as const satisfies Record<RecordType, string>;
