import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as { message: string } | null,
  reducers: {
    showToast: (_toast, { payload }: PayloadAction<string>) => ({ message: payload }),
    hideToast: () => null,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
