import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { api } from './api';
import { editorSlice } from './editor-slice';
import { endSession, sessionSlice, startSession } from './session-slice';

const TOKEN_KEY = 'token';

const reducer = combineSlices(api, sessionSlice, editorSlice);

export type PageState = ReturnType<typeof reducer>;
export type PageThunk<Result = void> = ThunkAction<Result, PageState, unknown, UnknownAction>;

export const usePageDispatch =
  useDispatch.withTypes<ThunkDispatch<PageState, unknown, UnknownAction>>();
export const usePageSelector = useSelector.withTypes<PageState>();

/** `storage` keeps the token across a reload. No record content is ever written to it. */
export function createPageStore(storage: Storage): EnhancedStore<PageState> {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: startSession,
    effect: ({ payload: token }) => storage.setItem(TOKEN_KEY, token),
  });
  listeners.startListening({
    actionCreator: endSession,
    effect(_action, { dispatch }) {
      storage.removeItem(TOKEN_KEY);
      dispatch(api.util.resetApiState());
    },
  });

  return configureStore({
    reducer,
    preloadedState: { session: { token: storage.getItem(TOKEN_KEY), endReason: null } },
    middleware: (getDefaults) => getDefaults().concat(listeners.middleware, api.middleware),
    devTools: false,
  });
}
