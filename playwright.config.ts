import { resolve } from 'node:path';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import {
  defineFakeGoogle,
  definePreview,
  defineServer,
  getLocalUrl,
  MIGRATE_COMMAND,
} from './dev/stack/services';
import {
  findChromium,
  OUTPUT_DIRECTORY,
  PHONE_VIEWPORT,
  STACK_SETTINGS,
} from './test/browser/settings';

const server = defineServer(STACK_SETTINGS);
const preview = definePreview(STACK_SETTINGS);
const viteArguments = `dev/preview --outDir ../../${OUTPUT_DIRECTORY}/preview`;

const webServer: PlaywrightTestConfig['webServer'] = [
  defineFakeGoogle(STACK_SETTINGS),
  // Playwright prints standard error; DEBUG=pw:webserver adds the request log.
  { ...server, command: `${MIGRATE_COMMAND} && ${server.command} 2>&1` },
  // A build loads faster than Vite's development server, and never reloads.
  {
    ...preview,
    command: `vite build ${viteArguments} --emptyOutDir && vite preview ${viteArguments} --port ${preview.port}`,
    env: {
      ...preview.env,
      PREVIEW_CACHE_DIRECTORY: resolve(OUTPUT_DIRECTORY, 'cache'),
    },
  },
].map(service => ({ ...service, timeout: 300_000 }));

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // All tests share one fake Google, which each of them resets.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.e2e.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  use: {
    baseURL: getLocalUrl(preview.port),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    permissions: ['notifications'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
      ],
    },
  },
  webServer,
});
