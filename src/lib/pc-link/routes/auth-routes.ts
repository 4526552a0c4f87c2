import { z } from 'zod';

import { ApiError } from '../api-error';
import type { AuthResponse } from '../api-types';
import { readJsonBody } from '../http/request-reader';
import { createEmptyResponse, createJsonResponse, type HttpResponse } from '../http/responses';
import { MAX_AUTH_BODY_BYTES } from '../limits';
import type { Route, RouteRequest, ServerState } from './route';

const signInSchema = z.object({ pin: z.string() });

function getAttemptStatus({ pinVerifier }: ServerState, request: RouteRequest): HttpResponse {
  return createJsonResponse(pinVerifier.getAttemptStatus(request.clientAddress));
}

async function signIn(server: ServerState, request: RouteRequest): Promise<HttpResponse> {
  const { data } = signInSchema.safeParse(await readJsonBody(request));
  if (!data) throw new ApiError('badRequest', 'The request needs a pin, as a string.');
  server.pinVerifier.verifyPin(request.clientAddress, data.pin);
  const token = server.sessions.createSession(request.clientAddress);
  return createJsonResponse<AuthResponse>({ token });
}

async function signOut(
  { sessions, uploads }: ServerState,
  { token, clientAddress }: RouteRequest,
): Promise<HttpResponse> {
  sessions.endSession(token);
  const hasOtherSession = sessions
    .listSessions()
    .some(({ clientIp }) => clientIp === clientAddress);
  if (!hasOtherSession) await uploads.releaseUploads(uploads.listUploads(clientAddress));
  return createEmptyResponse();
}

export const AUTH_ROUTES: Route[] = [
  { method: 'GET', path: '/auth', isPublic: true, handleRequest: getAttemptStatus },
  {
    method: 'POST',
    path: '/auth',
    isPublic: true,
    maxBodyBytes: MAX_AUTH_BODY_BYTES,
    handleRequest: signIn,
  },
  { method: 'DELETE', path: '/auth', handleRequest: signOut },
  // The router has already extended the session.
  { method: 'POST', path: '/auth/refresh', handleRequest: createEmptyResponse },
];
