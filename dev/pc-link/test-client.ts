import type { AuthResponse, ErrorResponse } from '@/lib/pc-link/api-types';

import type { MemoryConnection, MemoryTcpService } from './memory-tcp-service';

export interface TestResponse<Body = ErrorResponse> {
  /** NaN if the server closed the connection without a response. */
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  bytes: Buffer;
  /** Undefined unless the response is JSON. */
  body: Body;
}

export function parseResponse<Body = ErrorResponse>(
  connection: MemoryConnection,
): TestResponse<Body> {
  const message = Buffer.concat(connection.writtenChunks);
  const headEnd = message.indexOf('\r\n\r\n');
  const [statusLine = '', ...headerLines] = message.toString('latin1', 0, headEnd).split('\r\n');
  const headers: Record<string, string> = {};
  for (const line of headerLines) {
    const [name = '', value = ''] = line.split(/: (.*)/);
    headers[name.toLowerCase()] = value;
  }
  const bytes = message.subarray(headEnd + 4);
  const isJson = headers['content-type']?.startsWith('application/json');
  const body = (isJson ? JSON.parse(bytes.toString()) : undefined) as Body;
  return { status: Number(statusLine.split(' ')[1]), headers, bytes, body };
}

export async function readResponse<Body = ErrorResponse>(
  connection: MemoryConnection,
): Promise<TestResponse<Body>> {
  await connection.waitForClose();
  return parseResponse(connection);
}

interface RequestOptions {
  /** Bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
  /** Replaces default headers of the same name. Undefined omits one. */
  headers?: Record<string, string | number | undefined>;
}

/** A browser at `clientAddress`, on in-memory connections. */
export class TestClient {
  token: string | undefined;

  constructor(
    private readonly tcp: MemoryTcpService,
    readonly serverAddress: string,
    private readonly clientAddress: string,
  ) {}

  connect(): MemoryConnection {
    return this.tcp.connect(this.serverAddress, this.clientAddress);
  }

  /** `methodAndTarget` is the start of the request line, such as `GET /records`. */
  encodeRequest(methodAndTarget: string, { body, headers }: RequestOptions = {}): Buffer {
    const bodyBytes = ArrayBuffer.isView(body)
      ? (body as Uint8Array)
      : Buffer.from(JSON.stringify(body) ?? '');
    const headerLines = Object.entries({
      Host: this.serverAddress,
      Authorization: this.token && `Bearer ${this.token}`,
      'Content-Length': bodyBytes.length,
      ...headers,
    }).flatMap(([name, value]) => (value === undefined ? [] : `${name}: ${value}\r\n`));
    const head = `${methodAndTarget} HTTP/1.1\r\n${headerLines.join('')}\r\n`;
    return Buffer.concat([Buffer.from(head), bodyBytes]);
  }

  sendBytes(bytes: Uint8Array | string): MemoryConnection {
    const connection = this.connect();
    connection.sendToServer(Buffer.from(bytes));
    return connection;
  }

  sendRequest<Body = ErrorResponse>(
    methodAndTarget: string,
    options?: RequestOptions,
  ): Promise<TestResponse<Body>> {
    return readResponse(this.sendBytes(this.encodeRequest(methodAndTarget, options)));
  }

  /** Keeps the token if `pin` is accepted. */
  async signIn(pin: string): Promise<TestResponse<ErrorResponse & AuthResponse>> {
    const response = await this.sendRequest<ErrorResponse & AuthResponse>('POST /auth', {
      body: { pin },
    });
    this.token = response.body.token ?? this.token;
    return response;
  }
}
