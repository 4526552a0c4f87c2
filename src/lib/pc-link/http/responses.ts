import type { FileReader } from '@/services/files';

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  /** The response takes ownership, and closes it after sending. */
  body: FileReader;
}

export function createTextResponse(status: number, mediaType: string, text: string): HttpResponse {
  const bytes = new TextEncoder().encode(text);
  return {
    status,
    headers: { 'Content-Type': `${mediaType}; charset=utf-8` },
    body: {
      size: bytes.length,
      read: async (offset, length) => bytes.subarray(offset, offset + length),
      close: async () => undefined,
    },
  };
}

export function createJsonResponse<Body>(body: Body, status = 200): HttpResponse {
  return createTextResponse(status, 'application/json', JSON.stringify(body));
}

export function createEmptyResponse(): HttpResponse {
  return { ...createTextResponse(204, 'text/plain', ''), headers: {} };
}
