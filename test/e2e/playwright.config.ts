import { defineConfig } from '@playwright/test';
import { findChromium } from '../findChromium';

const VITE_OPTIONS = '--config dev/vite.config.mts';

export default defineConfig({
  outputDir: '../../build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // Playwright sets the variable from the named group of `webServer.wait`.
    baseURL: `http://127.0.0.1:${process.env.PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --host 127.0.0.1`,
    cwd: '../..',
    env: { NO_COLOR: '1', FORCE_COLOR: '0' },
    wait: { stdout: /127\.0\.0\.1:(?<preview_port>\d+)/ },
    timeout: 180_000,
  },
});
