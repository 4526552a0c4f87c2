import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { AppContext } from '@/lib/app-context';

import { api } from './api';
import { createdRecordSlice } from './created-record-slice';
import { createEnvironmentSlice } from './environment-slice';
import {
  preferencesSlice,
  storePreferences,
  updatePreferences,
  type Preferences,
} from './preferences-slice';
import { timelineFilterSlice } from './timeline-filter-slice';
import { toastSlice } from './toast-slice';

export function createAppStore(context: AppContext, preferences: Preferences) {
  const environmentSlice = createEnvironmentSlice(context.services);
  const listeners = createListenerMiddleware<{ preferences: Preferences }>();
  listeners.startListening({
    actionCreator: updatePreferences,
    effect: (_action, { getState }) => storePreferences(getState().preferences),
  });

  const store = configureStore({
    reducer: {
      api: api.reducer,
      createdRecordId: createdRecordSlice.reducer,
      environment: environmentSlice.reducer,
      preferences: preferencesSlice.reducer,
      timelineFilter: timelineFilterSlice.reducer,
      toast: toastSlice.reducer,
    },
    preloadedState: { preferences },
    middleware: (getDefaultMiddleware) =>
      // Both checks walk every cached card on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, api.middleware),
    // The developer tools would hold a copy of every record that was on screen.
    devTools: false,
  });
  context.changes.addListener(() => store.dispatch(environmentSlice.actions.advanceRevision()));
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore['getState']>>();
