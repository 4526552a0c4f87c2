import type { NavigatorScreenParams } from '@react-navigation/native';

import type { DayKey } from '@/lib/dates/local-days';
import type { AttachmentContent, RecordType } from '@/lib/records/types';

export const TAB_NAMES = ['Timeline', 'Calendar', 'Stats', 'Settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export type TabParamList = {
  Timeline: undefined;
  /** Selects `onThisDay` and scrolls to the records from that date in earlier years. */
  Calendar: { onThisDay: DayKey } | undefined;
  Stats: undefined;
  Settings: undefined;
};

export type EditorParams =
  | { mode: 'create'; type: RecordType; day?: DayKey }
  | { mode: 'edit' | 'duplicate' | 'draft'; recordId: string };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Editor: EditorParams;
  RecordDetail: { recordId: string };
  PhotoViewer: { photos: AttachmentContent[]; initialIndex: number };
  TagsAndPeople: undefined;
  PcLink: undefined;
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
  Export: undefined;
};
