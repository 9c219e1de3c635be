import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const port = process.env.PORT ?? 4173;

// Only there to end a hang. No test may depend on how busy the machine is.
const PATIENCE_MS = 90_000;

const chromiumOnPath = process.env.PATH.split(delimiter)
  .map((folder) => join(folder, 'chromium'))
  .find((path) => existsSync(path));

export default defineConfig({
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 10 * PATIENCE_MS,
  expect: { timeout: PATIENCE_MS, toPass: { timeout: PATIENCE_MS } },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 3_600_000 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: PATIENCE_MS,
    launchOptions: { executablePath: process.env.CHROMIUM ?? chromiumOnPath },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${port} dist`,
    url: `http://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
