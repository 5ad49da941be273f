import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './test/e2e/helpers/environment';

if (existsSync('.env')) {
  process.loadEnvFile();
}
const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

// Chromium reads one --disable-features flag, so this list replaces Playwright's own.
const DISABLED_FEATURES = [
  // Two peers on one machine need each other's real address.
  'WebRtcHideLocalIpsWithMdns',
  // Background network traffic.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // A renderer process per browser context, for a toolbar that nobody sees.
  'InitialWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.screens.ts',
      timeout: 240_000,
      use: { timezoneId: 'America/New_York' },
    },
    {
      name: 'benchmarks',
      testDir: 'dev/benchmarks',
      testMatch: '*.benchmark.ts',
      timeout: 600_000,
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--autoplay-policy=no-user-gesture-required',
        `--disable-features=${DISABLED_FEATURES.join()}`,
      ],
    },
  },
  webServer: [
    {
      command:
        '.venv/bin/python -m dev.prepare --reset && npx concurrently --raw --kill-others ".venv/bin/python -m dev.worker" ' +
        `".venv/bin/uvicorn --factory dev.main:create_app --port ${API_PORT} --log-level warning --timeout-keep-alive 120"`,
      cwd: 'server',
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      stdout: 'pipe',
      timeout: 180_000,
    },
    {
      command: `server/.venv/bin/python -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dist/preview`,
      url: `${PREVIEW_URL}/app.html`,
      stderr: 'ignore',
    },
  ],
});
