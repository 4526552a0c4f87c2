import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createDateFormatter } from '@/lib/dates/date-formatter';
import { toDayKey, type DayKey } from '@/lib/dates/local-days';
import type { Services } from '@/services/services';
import type { LocaleSettings } from '@/services/system';

interface Environment extends LocaleSettings {
  today: DayKey;
  utcOffsetMin: number;
}

interface EnvironmentState extends Environment {
  /** Counts change events. A query that ran at a lower revision is stale. */
  dataRevision: number;
}

function readEnvironment({ clock, system }: Services): Environment {
  const now = new Date(clock.now());
  return { ...system.getLocale(), today: toDayKey(now), utcOffsetMin: -now.getTimezoneOffset() };
}

export function createEnvironmentSlice(services: Services) {
  return createSlice({
    name: 'environment',
    initialState: (): EnvironmentState => ({ ...readEnvironment(services), dataRevision: 0 }),
    reducers: {
      advanceRevision: {
        prepare: () => ({ payload: readEnvironment(services) }),
        reducer: (state, { payload }: PayloadAction<Environment>) => ({
          ...payload,
          dataRevision: state.dataRevision + 1,
        }),
      },
    },
  });
}

type State = { environment: EnvironmentState };

// A formatter holds the time zone of its creation, so a new UTC offset needs a new one.
export const selectDateFormatter = createSelector(
  [
    (state: State) => state.environment.languageTag,
    (state: State) => state.environment.firstWeekday,
    (state: State) => state.environment.uses24HourClock,
    (state: State) => state.environment.today,
    (state: State) => state.environment.utcOffsetMin,
  ],
  (languageTag, firstWeekday, uses24HourClock, today) =>
    createDateFormatter({ languageTag, firstWeekday, uses24HourClock }, today),
);
