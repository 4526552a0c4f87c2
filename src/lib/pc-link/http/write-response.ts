import { Buffer } from 'buffer';

import type { Clock } from '@/services/clock';
import type { TcpConnection } from '@/services/tcp';

import { SOCKET_TIMEOUT_MS } from '../limits';
import type { HttpResponse } from './responses';

const CHUNK_BYTES = 64 * 2 ** 10;

const DEFAULT_HEADERS = {
  'Cache-Control': 'no-store',
  Connection: 'close',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
};

function encodeHead({ status, headers, body }: HttpResponse): Uint8Array {
  const lengthHeader = status === 204 ? {} : { 'Content-Length': body.size };
  const lines = Object.entries({ ...DEFAULT_HEADERS, ...lengthHeader, ...headers }).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  // The reason phrase is optional, but the space before it is not.
  return new TextEncoder().encode(`HTTP/1.1 ${status} \r\n${lines.join('')}\r\n`);
}

/** Sends one chunk at a time, because the phone's socket queues writes without a bound. */
export async function writeResponse(
  connection: TcpConnection,
  clock: Clock,
  response: HttpResponse,
  isClosed: () => boolean,
): Promise<void> {
  async function writeChunk(bytes: Uint8Array): Promise<void> {
    const cancelTimer = clock.setTimer(clock.now() + SOCKET_TIMEOUT_MS, () => connection.destroy());
    await connection.write(bytes);
    cancelTimer();
  }

  const { body } = response;
  try {
    // A separate write of the head would delay a short body until the head is acknowledged.
    await writeChunk(Buffer.concat([encodeHead(response), await body.read(0, CHUNK_BYTES)]));
    for (let offset = CHUNK_BYTES; offset < body.size && !isClosed(); offset += CHUNK_BYTES) {
      await writeChunk(await body.read(offset, CHUNK_BYTES));
    }
  } finally {
    await body.close();
  }
}
