import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const port = process.env.PORT ?? 4173;

const chromiumOnPath = process.env.PATH.split(delimiter)
  .map((folder) => join(folder, 'chromium'))
  .find((path) => existsSync(path));

export default defineConfig({
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 3_600_000 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM ?? chromiumOnPath },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${port} dist`,
    url: `http://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
