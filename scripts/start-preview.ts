// Serves the preview with Fast Refresh, and the relay that gives its PC Link a TCP port.
import { startPreviewRelay } from '../dev/start-preview-relay';
import { copySqliteWasm } from './copy-sqlite-wasm';
import { runExpo } from './run-expo';

const port = Number(process.env.PREVIEW_PORT ?? 8081);

async function servePreview(): Promise<void> {
  copySqliteWasm();
  const relay = await startPreviewRelay(port);
  await runExpo('start', 'dev', '--web', '--localhost', '--port', String(port));
  await relay.close();
}

void servePreview();
