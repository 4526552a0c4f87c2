import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser-options';
import type { SceneOptions } from './e2e/support/scene-test';

const SCENE_DIRECTORY = 'e2e/screenshots';

export default defineConfig<SceneOptions>({
  globalSetup: './e2e/support/serve-preview.ts',
  outputDir: 'build/test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'features', testDir: 'e2e', testIgnore: `**/${SCENE_DIRECTORY}/**` },
    { name: 'accessibility', testDir: SCENE_DIRECTORY },
    {
      name: 'screenshots',
      testDir: SCENE_DIRECTORY,
      use: { shouldWriteImages: true, deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-large',
      testDir: SCENE_DIRECTORY,
      grepInvert: /@desktop/,
      use: {
        shouldWriteImages: true,
        deviceScaleFactor: 2,
        viewport: { width: 320, height: 640 },
        fontStep: 5,
      },
    },
  ],
});
