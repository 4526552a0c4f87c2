import { Buffer } from 'buffer';

import type { Clock } from '@/services/clock';
import type { TcpConnection } from '@/services/tcp';

import { ApiError } from '../api-error';
import { SOCKET_TIMEOUT_MS } from '../limits';
import { HeadParser, type RequestHead } from './head-parser';

export interface HttpRequest extends RequestHead {
  clientAddress: string;
  /** Returns the next chunk of the body, or null at its end. */
  readChunk(): Promise<Uint8Array | null>;
}

/** The client left, or never sent a byte, so no response is due. */
export class ConnectionClosedError extends Error {
  constructor(clientAddress: string) {
    super(`connection from ${clientAddress} ended before its request was complete`);
  }
}

function createTimeoutError(): ApiError {
  return new ApiError('requestTimeout', 'The request took too long to arrive.');
}

/** Reads one request from a connection, and drops any bytes after its declared body. */
export class RequestReader {
  private readonly headParser = new HeadParser();
  private head: RequestHead | null = null;
  private headError: unknown = null;
  private bodyChunks: Uint8Array[] = [];
  private remainingByteCount = 0;
  private hasReceivedData = false;
  private isDiscarding = false;
  private isClosed = false;
  private checkCondition: (() => void) | null = null;

  constructor(
    private readonly connection: TcpConnection,
    private readonly clock: Clock,
  ) {
    connection.onData((bytes) => {
      this.hasReceivedData = true;
      if (this.head) this.receiveBody(bytes);
      else if (!this.headError && !this.isDiscarding) this.receiveHead(bytes);
      this.checkCondition?.();
    });
    connection.onClose(() => {
      this.isClosed = true;
      this.checkCondition?.();
    });
  }

  async readRequest(): Promise<HttpRequest> {
    await this.waitUntil(() => this.head !== null || this.headError !== null, SOCKET_TIMEOUT_MS);
    const clientAddress = this.connection.remoteAddress;
    // Browsers open spare connections, and would take a timeout response for a later request's.
    if (this.isClosed || !this.hasReceivedData) throw new ConnectionClosedError(clientAddress);
    if (!this.head) throw this.headError ?? createTimeoutError();
    return { ...this.head, clientAddress, readChunk: () => this.readChunk() };
  }

  /** Drops the unread part of the body. Resolves once it has all arrived, or after `timeoutMs`. */
  discardBody(timeoutMs: number): Promise<void> {
    this.isDiscarding = true;
    this.bodyChunks = [];
    return this.waitUntil(() => this.remainingByteCount === 0, timeoutMs);
  }

  private async readChunk(): Promise<Uint8Array | null> {
    await this.waitUntil(
      () => this.bodyChunks.length > 0 || this.remainingByteCount === 0,
      SOCKET_TIMEOUT_MS,
    );
    if (this.isClosed) throw new ConnectionClosedError(this.connection.remoteAddress);
    const chunk = this.bodyChunks.shift();
    if (!chunk && this.remainingByteCount > 0) throw createTimeoutError();
    return chunk ?? null;
  }

  private receiveHead(bytes: Uint8Array): void {
    try {
      const result = this.headParser.parseChunk(bytes);
      if (!result) return;
      this.head = result.head;
      this.remainingByteCount = result.head.contentLength;
      this.receiveBody(result.bodyStart);
    } catch (error) {
      this.headError = error;
    }
  }

  private receiveBody(bytes: Uint8Array): void {
    const chunk = bytes.subarray(0, this.remainingByteCount);
    this.remainingByteCount -= chunk.length;
    if (chunk.length > 0 && !this.isDiscarding) this.bodyChunks.push(chunk);
  }

  /** Also resolves when the connection closes or `timeoutMs` has passed. */
  private async waitUntil(isMet: () => boolean, timeoutMs: number): Promise<void> {
    if (this.isClosed || isMet()) return;
    await new Promise<void>((resolve) => {
      const cancelTimer = this.clock.setTimer(this.clock.now() + timeoutMs, resolve);
      this.checkCondition = () => {
        if (!this.isClosed && !isMet()) return;
        cancelTimer();
        resolve();
      };
    });
    this.checkCondition = null;
  }
}

/** Reads the whole body. It decodes only then, because a chunk can end inside a character. */
export async function readJsonBody(request: HttpRequest): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  for (let chunk = await request.readChunk(); chunk; chunk = await request.readChunk()) {
    chunks.push(chunk);
  }
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(Buffer.concat(chunks)));
  } catch {
    throw new ApiError('badRequest', 'The request body is not valid UTF-8 JSON.');
  }
}
