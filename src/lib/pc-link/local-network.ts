import { logError } from '@/lib/log-error';
import type { NetworkInterface, NetworkService } from '@/services/network';
import type { Services } from '@/services/services';

// Cellular networks use private addresses too, so only the name identifies a local interface.
const TETHERING_NAME_PATTERN = /^(bridge|swlan|softap|ap|rndis|ncm)/;
const WIFI_NAME_PATTERN = /^(wlan|en)/;
// 10/8, 127/8, 192.168/16, 172.16/12 and 100.64/10: the internet routes none of them.
const PRIVATE_ADDRESS_PATTERN =
  /^(10|127|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;

// The system reports no change when the hotspot is switched on or off.
const NETWORK_POLL_INTERVAL_MS = 3000;

/** Returns the interfaces that PC Link may bind. Tethering is first: the user turned it on for a PC. */
export async function listLocalInterfaces(network: NetworkService): Promise<NetworkInterface[]> {
  const interfaces = await network.getNetworkInterfaces();
  return [TETHERING_NAME_PATTERN, WIFI_NAME_PATTERN]
    .flatMap((pattern) => interfaces.filter(({ name }) => pattern.test(name)))
    .filter(({ address }) => PRIVATE_ADDRESS_PATTERN.test(address));
}

/** Reports the local interfaces now, on each change and at intervals. Returns a stop function. */
export function watchLocalInterfaces(
  { clock, network }: Pick<Services, 'clock' | 'network'>,
  listener: (interfaces: NetworkInterface[]) => void,
): () => void {
  let cancelTimer: (() => void) | undefined;
  let isStopped = false;

  function reportInterfaces(): void {
    cancelTimer?.();
    cancelTimer = clock.setTimer(clock.now() + NETWORK_POLL_INTERVAL_MS, reportInterfaces);
    listLocalInterfaces(network).then(
      (interfaces) => {
        if (!isStopped) listener(interfaces);
      },
      (error: unknown) => logError('listing of network interfaces', error),
    );
  }

  reportInterfaces();
  const removeChangeListener = network.addChangeListener(reportInterfaces);
  return () => {
    isStopped = true;
    cancelTimer?.();
    removeChangeListener();
  };
}
