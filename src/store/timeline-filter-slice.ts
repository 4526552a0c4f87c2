import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_FILTER, type TimelineFilter } from '@/lib/timeline/timeline-filter';

export const timelineFilterSlice = createSlice({
  name: 'timelineFilter',
  initialState: EMPTY_FILTER,
  reducers: {
    updateFilter: (filter, { payload }: PayloadAction<Partial<TimelineFilter>>) => ({
      ...filter,
      ...payload,
    }),
  },
});

export const { updateFilter } = timelineFilterSlice.actions;
