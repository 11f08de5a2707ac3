import { defineConfig } from '@playwright/test';

import { apiPort, apiUrl, appPort, appUrl, deviceOptions, launchOptions } from './e2e/environment';

const serverOptions = { cwd: __dirname, reuseExistingServer: !process.env.CI };

export const apiServer = {
  ...serverOptions,
  command: `node scripts/runPython.mjs -m dev --temporary --port ${apiPort} --app-url ${appUrl}`,
  url: `${apiUrl}/ready`,
  timeout: 120_000,
  stderr: 'ignore',
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
} as const;

export function defineAppServer(exportDirectory: string) {
  const command = `npx sirv ${exportDirectory} --single --dev --quiet --port ${appPort}`;
  return { ...serverOptions, command, port: appPort };
}

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screens/**',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { ...deviceOptions, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: [apiServer, defineAppServer('dev/dist')],
});
