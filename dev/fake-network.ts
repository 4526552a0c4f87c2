import { createEmitter } from '@/lib/emitter';
import type { NetworkInterface, NetworkService } from '@/services/network';

export interface NetworkState {
  isOnline: boolean;
  interfaces: NetworkInterface[];
}

/** Starts on Wi-Fi. The address is the loopback one, so PC Link stays on this machine. */
export class FakeNetwork implements NetworkService {
  private state: NetworkState = {
    isOnline: true,
    interfaces: [{ name: 'wlan0', address: '127.0.0.1' }],
  };
  private readonly changes = createEmitter<void>();

  async getNetworkInterfaces(): Promise<NetworkInterface[]> {
    return this.state.interfaces;
  }

  async isOnline(): Promise<boolean> {
    return this.state.isOnline;
  }

  addChangeListener(listener: () => void): () => void {
    return this.changes.addListener(listener);
  }

  setState(state: Partial<NetworkState>): void {
    this.state = { ...this.state, ...state };
    this.changes.emit();
  }
}
