import { v4 } from 'uuid';

import type { CryptoService } from '@/services/crypto';

/** Returns a random UUID. Hermes has no global `crypto`, so the bytes come from the service. */
export function createId(crypto: CryptoService): string {
  return v4({ random: crypto.getRandomBytes(16) });
}
