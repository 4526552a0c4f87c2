export interface NetworkInterface {
  /** The operating system's name, such as `wlan0` or `pdp_ip0`. */
  name: string;
  /** IPv4, in dotted notation. */
  address: string;
}

export interface NetworkService {
  /** Returns the interfaces that are up, cellular ones and tunnels included. */
  getNetworkInterfaces(): Promise<NetworkInterface[]>;
  isOnline(): Promise<boolean>;
  /** Reports connectivity changes. Returns an unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}
