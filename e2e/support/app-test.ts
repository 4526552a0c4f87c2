import { test as baseTest, expect } from '@playwright/test';

import type { FontStep } from '@/constants/theme';

import { AppDriver } from './app-driver';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

export interface AppOptions {
  /** Null leaves the app's default. */
  fontStep: FontStep | null;
}

interface AppFixtures {
  app: AppDriver;
  /** Lets the test provoke console errors that match `pattern`. */
  allowConsoleError(pattern: RegExp): void;
}

function isExternalUrl(url: URL): boolean {
  return url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname);
}

/** Fails a test on a console error, an uncaught error or a request that would leave loopback. */
export const test = baseTest.extend<AppOptions & AppFixtures>({
  fontStep: [null, { option: true }],

  app: ({ page, fontStep }, provide) => provide(new AppDriver(page, fontStep)),

  allowConsoleError: [
    async ({ context }, provide) => {
      const allowedPatterns: RegExp[] = [];
      const consoleErrors: string[] = [];
      const uncaughtErrors: string[] = [];
      const externalUrls: string[] = [];

      context.on('console', (message) => {
        if (message.type() === 'error') consoleErrors.push(message.text());
      });
      context.on('weberror', (event) =>
        uncaughtErrors.push(event.error().stack || String(event.error())),
      );
      // A test's own `page.route` takes precedence, so it can answer for an outside host.
      await context.route(isExternalUrl, (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      });

      await provide((pattern) => allowedPatterns.push(pattern));

      const isUnexpected = (text: string) => !allowedPatterns.some((pattern) => pattern.test(text));
      expect.soft(consoleErrors.filter(isUnexpected), 'console errors').toEqual([]);
      expect.soft(uncaughtErrors, 'uncaught errors').toEqual([]);
      expect.soft(externalUrls, 'requests to hosts outside loopback').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
