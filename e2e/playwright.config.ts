import {defineConfig} from '@playwright/test';
import path from 'node:path';
import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_DIRECTORY,
} from './support/environment';

const runDirectory = path.join(REPOSITORY_DIRECTORY, `build/e2e/${API_PORT}`);
const serverDirectory = path.join(REPOSITORY_DIRECTORY, 'server');
const viteOptions = `--config dev/preview/vite.config.mts --outDir "${runDirectory}/preview" --logLevel error`;

export default defineConfig({
  outputDir: path.join(runDirectory, 'results'),
  // The fake identifier and the fake eBay's faults are shared by all accounts.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'flows', testDir: 'flows'},
    {
      name: 'screenshots',
      testDir: 'screenshots',
      // One test captures up to a dozen states, four times each.
      timeout: 300_000,
      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        contextOptions: {reducedMotion: 'reduce'},
      },
    },
  ],
  webServer: [
    {
      name: 'API',
      command: `.venv/bin/python -m dev --port ${API_PORT} --identifier fake --temporary-database`,
      cwd: serverDirectory,
      url: `${API_URL}/dev/inbox`,
      timeout: 120_000,
      // SIGTERM lets the server drop its temporary database.
      gracefulShutdown: {signal: 'SIGTERM', timeout: 15_000},
    },
    {
      name: 'Preview',
      // A development build keeps React's warnings and never hot-reloads.
      command: `npx vite build --mode development ${viteOptions} && npx vite preview ${viteOptions}`,
      cwd: REPOSITORY_DIRECTORY,
      env: {
        NODE_ENV: 'development',
        API_BASE_URL: API_URL,
        PREVIEW_PORT: String(PREVIEW_PORT),
      },
      url: PREVIEW_URL,
      timeout: 180_000,
    },
  ],
});
