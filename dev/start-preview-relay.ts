import { startRelay } from './pc-link/relay';
import { getRelayPort } from './ports';

/** Starts the PC Link relay, which accepts only the preview served at `previewPort`. */
export function startPreviewRelay(previewPort: number): ReturnType<typeof startRelay> {
  return startRelay({
    port: getRelayPort(previewPort),
    allowedOrigins: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${previewPort}`),
  });
}
