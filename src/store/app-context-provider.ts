import { createContext, use } from 'react';

import type { AppContext } from '@/lib/app-context';

export const AppContextProvider = createContext<AppContext | null>(null);

/** Returns the first argument of `lib/` functions. Its `services` are the phone's capabilities. */
export function useAppContext(): AppContext {
  const context = use(AppContextProvider);
  if (context === null) throw new Error('useAppContext was called outside AppContextProvider');
  return context;
}
