import { useEffect, useState } from 'react';

import { logError } from '@/lib/log-error';
import { useAppContext } from '@/store/app-context-provider';

/** Null until the phone has answered. */
export function useIsOnline(): boolean | null {
  const { network } = useAppContext().services;
  const [isOnline, setIsOnline] = useState<boolean | null>(null);

  useEffect(() => {
    function updateIsOnline(): void {
      network.isOnline().then(setIsOnline, (error: unknown) => {
        logError('connectivity check', error);
        setIsOnline(false);
      });
    }
    updateIsOnline();
    return network.addChangeListener(updateIsOnline);
  }, [network]);

  return isOnline;
}
