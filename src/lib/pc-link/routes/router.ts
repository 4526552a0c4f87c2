import { formatNumber } from '@/lib/format-quantity';

import { ApiError } from '../api-error';
import { BACKGROUND_HEADER } from '../api-types';
import { createErrorResponse } from '../error-response';
import type { HttpRequest } from '../http/request-reader';
import type { HttpResponse } from '../http/responses';
import { ATTACHMENT_ROUTES } from './attachment-routes';
import { AUTH_ROUTES } from './auth-routes';
import { PAGE_ROUTES } from './page-routes';
import { RECORD_ROUTES } from './record-routes';
import type { ServerState } from './route';

const ROUTES = [...PAGE_ROUTES, ...AUTH_ROUTES, ...RECORD_ROUTES, ...ATTACHMENT_ROUTES].map(
  (route) => ({ ...route, pattern: new RegExp(`^${route.path.replace(':id', '([\\w-]+)')}$`) }),
);

/** `Host` stops DNS rebinding, and `Origin` stops requests from other sites' pages. */
function checkOrigin({ headers }: HttpRequest, authority: string): void {
  const origin = headers.get('origin');
  const isForeignOrigin = origin !== undefined && origin !== `http://${authority}`;
  if (headers.get('host') !== authority || isForeignOrigin) {
    throw new ApiError('foreignOrigin', 'Open the address that the phone shows.');
  }
}

function createWrongMethodResponse(allowedMethods: string): HttpResponse {
  const error = new ApiError('methodNotAllowed', `This address accepts ${allowedMethods}.`);
  const response = createErrorResponse(error);
  response.headers.Allow = allowedMethods;
  return response;
}

/** Every check here comes before the body is read. `authority` is the server's `address:port`. */
export async function routeRequest(
  server: ServerState,
  authority: string,
  request: HttpRequest,
): Promise<HttpResponse> {
  checkOrigin(request, authority);
  const pathRoutes = ROUTES.filter(({ pattern }) => pattern.test(request.path));
  if (pathRoutes.length === 0) throw new ApiError('notFound', 'There is nothing at this address.');
  const route = pathRoutes.find(({ method }) => method === request.method);
  if (!route) return createWrongMethodResponse(pathRoutes.map(({ method }) => method).join(', '));

  const token = /^Bearer (\w+)$/i.exec(request.headers.get('authorization') ?? '')?.[1] ?? '';
  if (!route.isPublic) {
    if (!server.sessions.hasSession(token, request.clientAddress)) {
      throw new ApiError('unauthorized', 'Enter the PIN that the phone shows.');
    }
    const isBackground = route.isBackground || request.headers.has(BACKGROUND_HEADER);
    if (!isBackground) server.sessions.extendSession(token);
  }

  const { maxBodyBytes = 0 } = route;
  if (request.contentLength > maxBodyBytes) {
    const limit = formatNumber(maxBodyBytes);
    throw new ApiError('bodyTooLarge', `This request can have up to ${limit} bytes.`);
  }
  const id = route.pattern.exec(request.path)?.[1] ?? '';
  return route.handleRequest(server, { ...request, id, token });
}
