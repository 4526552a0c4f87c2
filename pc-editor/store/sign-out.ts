import { api } from './api';
import { endSession } from './session-slice';
import type { PageThunk } from './store';

/** Clears the page first, so that it shows no record while an unreachable phone times out. */
export function signOut(): PageThunk {
  return (dispatch, getState) => {
    const { token } = getState().session;
    dispatch(endSession('signedOut'));
    if (token !== null) void dispatch(api.endpoints.deleteSession.initiate(token));
  };
}
