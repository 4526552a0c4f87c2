// Playwright's global setup: serves the exported preview and its PC Link relay on loopback.
import { once } from 'node:events';
import { existsSync, readFile } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';

import { startPreviewRelay } from '../../dev/start-preview-relay';
import { PREVIEW_PORT, PREVIEW_URL } from './browser-options';

const PREVIEW_DIRECTORY = join(__dirname, '../../build/preview');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Returns the teardown function. */
export default async function servePreview(): Promise<() => Promise<void>> {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error(`${PREVIEW_DIRECTORY} is missing: run npm run export:preview`);
  }
  const server = createServer((request, response) => {
    // `URL` resolves `..` segments, so the path stays inside the directory.
    const { pathname } = new URL(request.url ?? '/', PREVIEW_URL);
    const filePath = join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath, (error, content) => {
      response.writeHead(error ? 404 : 200, { 'Content-Type': contentType }).end(content);
    });
  });
  await once(server.listen(PREVIEW_PORT, '127.0.0.1'), 'listening');
  const relay = await startPreviewRelay(PREVIEW_PORT);

  return async () => {
    server.close();
    await relay.close();
  };
}
