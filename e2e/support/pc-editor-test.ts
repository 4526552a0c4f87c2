import { createTestContext } from '../../dev/node/create-test-context';
import { startNodePcLink } from '../../dev/pc-link/start-node-pc-link';
import { TEST_TIME } from './app-driver';
import { PcEditorDriver } from './pc-editor-driver';
import { expect, test as sceneTest } from './scene-test';

/** Browsers treat loopback as secure, so this removes what a LAN address on plain HTTP lacks. */
function removeSecureContextApis(): void {
  Reflect.deleteProperty(Crypto.prototype, 'subtle');
  Reflect.deleteProperty(Crypto.prototype, 'randomUUID');
  Reflect.deleteProperty(Navigator.prototype, 'clipboard');
}

export const test = sceneTest.extend<{ pc: PcEditorDriver }>({
  viewport: { width: 1280, height: 800 },

  pc: async ({ page, allowConsoleError }, provide) => {
    // Chromium logs each refused or failed request, although the page handles it.
    allowConsoleError(/^Failed to load resource/);
    await page.addInitScript(removeSecureContextApis);
    // The phone's clock is frozen, far from the browser's.
    const phone = await createTestContext({ now: TEST_TIME });
    const link = await startNodePcLink(phone);
    await provide(new PcEditorDriver(page, phone, link));
    await link.stop();
  },
});

export { expect };
