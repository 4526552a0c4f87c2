import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The id of a record that was just created, until the Timeline has scrolled to it. */
export const createdRecordSlice = createSlice({
  name: 'createdRecordId',
  initialState: null as string | null,
  reducers: {
    setCreatedRecordId: (_recordId, { payload }: PayloadAction<string | null>) => payload,
  },
});

export const { setCreatedRecordId } = createdRecordSlice.actions;
