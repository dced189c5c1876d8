import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/chromium';
import {WINDOW_SIZES} from './dev/screenshots/scene';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  reporter: 'dot',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: WINDOW_SIZES.phone,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `vite build --logLevel warn && vite preview --host 127.0.0.1 --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
