import { existsSync } from 'node:fs';
import path from 'node:path';

/** The stack uses this port and the next three. */
export const apiPort = Number(process.env.E2E_PORT ?? 8400);
export const appPort = apiPort + 3;

export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const standInUrl = `http://127.0.0.1:${apiPort + 1}`;
export const appUrl = `http://localhost:${appPort}`;

function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--use-fake-device-for-media-stream=fps=5', '--disable-background-networking'],
};

export const deviceOptions = {
  baseURL: appUrl,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
  permissions: ['camera', 'microphone'],
};
