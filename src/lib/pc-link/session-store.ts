import { Buffer } from 'buffer';

import type { Services } from '@/services/services';

import { SESSION_IDLE_TIMEOUT_MS } from './api-types';
import { MAX_SESSION_COUNT } from './limits';

const TOKEN_BYTES = 32;

interface PcSession {
  token: string;
  clientIp: string;
  /** The time of the last request that the user caused. */
  lastSeen: number;
}

export class SessionStore {
  private readonly sessions = new Map<string, PcSession>();

  constructor(
    private readonly services: Pick<Services, 'clock' | 'crypto'>,
    private readonly onCountChange: () => void,
  ) {}

  /** Returns the new session's token. At the limit, the session that is idle longest ends. */
  createSession(clientIp: string): string {
    const [oldest] = this.listSessions().sort((first, second) => first.lastSeen - second.lastSeen);
    if (oldest && this.sessions.size >= MAX_SESSION_COUNT) this.sessions.delete(oldest.token);

    const token = Buffer.from(this.services.crypto.getRandomBytes(TOKEN_BYTES)).toString('hex');
    this.sessions.set(token, { token, clientIp, lastSeen: this.services.clock.now() });
    this.onCountChange();
    return token;
  }

  hasSession(token: string, clientIp: string): boolean {
    this.removeExpiredSessions();
    return this.sessions.get(token)?.clientIp === clientIp;
  }

  extendSession(token: string): void {
    const session = this.sessions.get(token);
    if (session) session.lastSeen = this.services.clock.now();
  }

  endSession(token: string): void {
    this.sessions.delete(token);
    this.onCountChange();
  }

  listSessions(): PcSession[] {
    this.removeExpiredSessions();
    return [...this.sessions.values()];
  }

  private removeExpiredSessions(): void {
    const now = this.services.clock.now();
    for (const { token, lastSeen } of this.sessions.values()) {
      if (now - lastSeen >= SESSION_IDLE_TIMEOUT_MS) this.sessions.delete(token);
    }
  }
}
