import { toIsoString } from '@/lib/dates/timestamps';

import type { StatusResponse } from '../api-types';
import { createJsonResponse, createTextResponse, type HttpResponse } from '../http/responses';
import type { Route, ServerState } from './route';

/** Written by `scripts/build-pc-editor.ts`. */
interface EditorPage {
  html: string;
  scriptHash: string;
  styleHash: string;
}

function getPage(): HttpResponse {
  // Metro evaluates a module at its first `require`, so the app's startup does not load the page.
  const { html, scriptHash, styleHash } = require('../editor-page.json') as EditorPage;
  const response = createTextResponse(200, 'text/html', html);
  response.headers['Content-Security-Policy'] = [
    "default-src 'none'",
    `script-src '${scriptHash}'`,
    `style-src '${styleHash}'`,
    "connect-src 'self'",
    'img-src blob: data:',
    'media-src blob:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
  return response;
}

function getStatus({ context, revision }: ServerState): HttpResponse {
  const { clock, system } = context.services;
  const now = toIsoString(clock.now());
  return createJsonResponse<StatusResponse>({ revision, now, locale: system.getLocale() });
}

export const PAGE_ROUTES: Route[] = [
  { method: 'GET', path: '/', isPublic: true, handleRequest: getPage },
  { method: 'GET', path: '/status', isBackground: true, handleRequest: getStatus },
];
