import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';
import { launchOptions } from '../environment';
import { VIEWFINDER_PATH } from './support/seedAgency';

/** Captures and audits every screen, on the stack and the browser of the end-to-end tests. */
export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screens',
  globalSetup: './support/seedAgency.ts',
  fullyParallel: true,
  timeout: 600_000,
  workers: '100%',
  use: {
    ...e2eConfig.use,
    locale: 'fr-FR',
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, `--use-file-for-fake-video-capture=${VIEWFINDER_PATH}`],
    },
    deviceScaleFactor: Number(process.env.SCALE ?? 1),
    contextOptions: { reducedMotion: 'reduce' },
  },
});
