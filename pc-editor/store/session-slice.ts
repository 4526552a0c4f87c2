import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'expired' | 'signedOut';

export interface SessionState {
  token: string | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { token: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, { payload: token }: PayloadAction<string>) => ({
      token,
      endReason: null,
    }),
    endSession: (_state, { payload: endReason }: PayloadAction<SessionEndReason>) => ({
      token: null,
      endReason,
    }),
  },
});

export const { startSession, endSession } = sessionSlice.actions;
