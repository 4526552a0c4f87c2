import { logError } from '@/lib/log-error';
import type { Clock } from '@/services/clock';
import type { TcpConnection } from '@/services/tcp';

import { ApiError } from '../api-error';
import { createErrorResponse } from '../error-response';
import { MAX_CONNECTION_COUNT, MAX_CONNECTION_COUNT_PER_CLIENT } from '../limits';
import { ConnectionClosedError, RequestReader, type HttpRequest } from './request-reader';
import type { HttpResponse } from './responses';
import { writeResponse } from './write-response';

// Closing a socket with unread data resets it, and the client then loses the response.
const LINGER_TIMEOUT_MS = 2000;

/**
 * Returns the `onConnection` callback of an HTTP server. Each connection carries one request, so
 * no bytes of a refused body can be taken for another request.
 */
export function createConnectionHandler(
  clock: Clock,
  handleRequest: (request: HttpRequest) => Promise<HttpResponse>,
): (connection: TcpConnection) => void {
  const admittedConnections = new Set<TcpConnection>();

  function admitConnection(connection: TcpConnection): void {
    const clientConnections = [...admittedConnections].filter(
      ({ remoteAddress }) => remoteAddress === connection.remoteAddress,
    );
    if (
      admittedConnections.size >= MAX_CONNECTION_COUNT ||
      clientConnections.length >= MAX_CONNECTION_COUNT_PER_CLIENT
    ) {
      throw new ApiError('tooManyConnections', 'The phone is busy. Try again in a moment.');
    }
    admittedConnections.add(connection);
  }

  async function serveConnection(connection: TcpConnection): Promise<void> {
    const reader = new RequestReader(connection, clock);
    let isClosed = false;
    connection.onClose(() => {
      isClosed = true;
      admittedConnections.delete(connection);
    });

    let response: HttpResponse;
    try {
      admitConnection(connection);
      response = await handleRequest(await reader.readRequest());
    } catch (error) {
      if (error instanceof ConnectionClosedError) return connection.destroy();
      response = createErrorResponse(error);
    }
    await Promise.all([
      reader.discardBody(LINGER_TIMEOUT_MS),
      writeResponse(connection, clock, response, () => isClosed),
    ]);
    if (isClosed) return;
    connection.onClose(clock.setTimer(clock.now() + LINGER_TIMEOUT_MS, () => connection.destroy()));
    connection.end();
  }

  return (connection) => {
    serveConnection(connection).catch((error: unknown) => {
      logError(`PC Link response to ${connection.remoteAddress}`, error);
      connection.destroy();
    });
  };
}
