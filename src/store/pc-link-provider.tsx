import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  createPcLinkController,
  type PcLinkController,
  type PcLinkState,
} from '@/lib/pc-link/controller';

import { useAppContext } from './app-context-provider';

const PcLinkContext = createContext<PcLinkController | null>(null);

interface PcLinkProviderProps {
  children: ReactNode;
}

/** Holds the controller above the navigator, so that the server outlives its screen. */
export function PcLinkProvider({ children }: PcLinkProviderProps): ReactElement {
  const context = useAppContext();
  const [controller] = useState(() => createPcLinkController(context));
  useEffect(() => () => void controller.stop(), [controller]);
  return <PcLinkContext value={controller}>{children}</PcLinkContext>;
}

export function usePcLinkController(): PcLinkController {
  const controller = use(PcLinkContext);
  if (controller === null) throw new Error('usePcLinkController was called outside PcLinkProvider');
  return controller;
}

export function usePcLinkState(): PcLinkState {
  const { addListener, getState } = usePcLinkController();
  return useSyncExternalStore(addListener, getState);
}
