import type { AppContext } from '@/lib/app-context';

import type { HttpRequest } from '../http/request-reader';
import type { HttpResponse } from '../http/responses';
import type { PinVerifier } from '../pin-verifier';
import type { SessionStore } from '../session-store';
import type { UploadStore } from '../upload-store';

/** What one run of the server keeps in memory. */
export interface ServerState {
  context: AppContext;
  pinVerifier: PinVerifier;
  sessions: SessionStore;
  uploads: UploadStore;
  revision: number;
}

export interface RouteRequest extends HttpRequest {
  /** The path segment that `:id` matched, or an empty string. */
  id: string;
  token: string;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Needs no session. */
  isPublic?: boolean;
  /** Never extends the session. */
  isBackground?: boolean;
  /** The default is no body. */
  maxBodyBytes?: number;
  handleRequest(server: ServerState, request: RouteRequest): HttpResponse | Promise<HttpResponse>;
}
