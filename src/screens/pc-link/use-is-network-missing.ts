import { useEffect, useState } from 'react';

import { watchLocalInterfaces } from '@/lib/pc-link/local-network';
import { useAppContext } from '@/store/app-context-provider';

/** True once the phone is known to have neither Wi-Fi nor tethering. */
export function useIsNetworkMissing(): boolean {
  const { services } = useAppContext();
  const [isMissing, setIsMissing] = useState(false);
  useEffect(
    () => watchLocalInterfaces(services, (interfaces) => setIsMissing(interfaces.length === 0)),
    [services],
  );
  return isMissing;
}
