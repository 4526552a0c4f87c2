import { createSelector } from '@reduxjs/toolkit';

import { createDateFormatter } from '@/lib/dates/date-formatter';
import { toDayKey, type DayKey } from '@/lib/dates/local-days';
import type { LocaleSettings } from '@/services/system';

import { api } from './api';
import { hasUnsavedChanges, type Draft } from './editor-slice';
import type { PageState } from './store';

// In effect only while a draft shows and the phone has not reported its own locale.
const DEFAULT_LOCALE: LocaleSettings = {
  languageTag: 'en-GB',
  firstWeekday: 1,
  uses24HourClock: true,
};

const selectStatusQuery = api.endpoints.getStatus.select();

export function selectClockOffsetMs(state: PageState): number {
  return selectStatusQuery(state).data?.clockOffsetMs ?? 0;
}

/** The phone's clock decides about reminders and capsules, whatever this computer's says. */
export function getPhoneTime(state: PageState): number {
  return Date.now() + selectClockOffsetMs(state);
}

const selectToday = createSelector([selectStatusQuery], ({ data }): DayKey =>
  toDayKey(data?.now ?? Date.now()),
);

export const selectDateFormatter = createSelector(
  [(state: PageState) => selectStatusQuery(state).data?.locale ?? DEFAULT_LOCALE, selectToday],
  createDateFormatter,
);

export function selectDraft(state: PageState): Draft | null {
  return state.editor.draft;
}

export const selectHasUnsavedChanges = createSelector([selectDraft], (draft) =>
  hasUnsavedChanges(draft),
);
