import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';

import { ApiError } from '../api-error';
import { MAX_HEAD_BYTES } from '../limits';

// The default, ASCII, clears the high bit and so turns invalid bytes into valid characters.
HTTPParser.encoding = 'latin1';

/** Returned from the parser's callback, it stops parsing at the end of the head. */
const STOP_PARSING = 2;
const HEADER_LINE_PATTERN = /^[\w!#$%&'*+.^`|~-]+:/;
const TARGET_PATTERN = /^(?=[!-~]+$)(\/[^?]*)(.*)$/;

export interface RequestHead {
  method: string;
  /** Not percent-decoded. */
  path: string;
  query: URLSearchParams;
  /** Names are in lower case. A repeated header's values are joined with a comma. */
  headers: Map<string, string>;
  contentLength: number;
}

interface ParsedHead {
  method: number;
  url: string;
  /** Names and values alternate. */
  headers: string[];
}

function createMalformedError(): ApiError {
  return new ApiError('badRequest', 'The request is not valid HTTP.');
}

function toRequestHead(parsedHead: ParsedHead): RequestHead {
  const headers = new Map<string, string>();
  for (let index = 0; index < parsedHead.headers.length; index += 2) {
    const [name = '', value = ''] = parsedHead.headers.slice(index, index + 2);
    const previousValue = headers.get(name.toLowerCase());
    headers.set(
      name.toLowerCase(),
      previousValue === undefined ? value : `${previousValue}, ${value}`,
    );
  }
  // A body's size is checked before it is read, so it has to be declared.
  if (headers.has('transfer-encoding')) {
    throw new ApiError('lengthRequired', 'A request with a body needs a Content-Length.');
  }
  const method = HTTPParser.methods[parsedHead.method];
  const [, path, search] = TARGET_PATTERN.exec(parsedHead.url) ?? [];
  const contentLength = Number(headers.get('content-length') ?? 0);
  if (!method || !path || Number.isNaN(contentLength)) throw createMalformedError();
  return { method, path, query: new URLSearchParams(search), headers, contentLength };
}

/** Parses the head of one request, from chunks that may be split anywhere. */
export class HeadParser {
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private parsedHead: ParsedHead | null = null;
  private byteCount = 0;

  constructor() {
    this.parser[HTTPParser.kOnHeadersComplete] = (parsedHead) => {
      this.parsedHead = parsedHead;
      return STOP_PARSING;
    };
    // The library skips malformed lines, and takes quadratic time on a line of spaces.
    this.parser.parseHeader = (line, headers) => {
      if (!HEADER_LINE_PATTERN.test(line)) throw createMalformedError();
      HTTPParser.prototype.parseHeader(line, headers);
    };
  }

  /** Returns null until the head is complete. Throws `ApiError` if it is malformed or too large. */
  parseChunk(bytes: Uint8Array): { head: RequestHead; bodyStart: Uint8Array } | null {
    const allowedBytes = bytes.subarray(0, MAX_HEAD_BYTES - this.byteCount);
    const parsedByteCount = this.parser.execute(Buffer.from(allowedBytes));
    if (typeof parsedByteCount !== 'number') throw createMalformedError();
    if (this.parsedHead) {
      return { head: toRequestHead(this.parsedHead), bodyStart: bytes.subarray(parsedByteCount) };
    }
    this.byteCount += parsedByteCount;
    if (this.byteCount >= MAX_HEAD_BYTES) {
      throw new ApiError('headersTooLarge', `Headers can have up to ${MAX_HEAD_BYTES} bytes.`);
    }
    return null;
  }
}
