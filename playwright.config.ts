import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/find-chromium';

const DEVELOPMENT_PORT = Number(process.env.PREVIEW_PORT ?? 8110);
const EXPORT_PORT = DEVELOPMENT_PORT + 1;
const EXPORT_DIRECTORY = '.expo/preview-export';

/** Only the development server reports React's warnings. */
const developmentServer = { baseURL: `http://localhost:${DEVELOPMENT_PORT}` };
/** The production export loads several times faster, which suits a pass over every screen. */
const exportServer = { baseURL: `http://localhost:${EXPORT_PORT}` };

const serverOptions = {
  timeout: 300_000,
  env: {
    // Turns file watching off, so that an edit cannot reload a page during a test.
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    NO_UPDATE_CHECK: '1',
  },
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: 'test-results/e2e',
  use: {
    viewport: { width: 390, height: 844 },
    // Touch emulation turns the preview's desktop frame off.
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'compile', testDir: 'test/e2e', testMatch: '*.setup.ts', use: developmentServer },
    {
      name: 'e2e-flows',
      testDir: 'test/e2e/flows',
      dependencies: ['compile'],
      use: developmentServer,
    },
    { name: 'e2e-screens', testDir: 'test/e2e/screens', use: exportServer },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: 'capture-screens.ts',
      use: exportServer,
    },
    {
      name: 'readme-images',
      testDir: 'dev/screenshots',
      testMatch: 'capture-readme-images.ts',
      use: exportServer,
    },
  ],
  webServer: [
    {
      ...serverOptions,
      command: `npm run dev -- --port ${DEVELOPMENT_PORT}`,
      port: DEVELOPMENT_PORT,
    },
    {
      ...serverOptions,
      command: [
        `npx expo export --platform web --output-dir ${EXPORT_DIRECTORY}`,
        `npx serve ${EXPORT_DIRECTORY} --single --no-clipboard --no-compression --listen tcp://localhost:${EXPORT_PORT}`,
      ].join(' && '),
      cwd: 'dev',
      port: EXPORT_PORT,
    },
  ],
});
