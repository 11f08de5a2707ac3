import type { BrowserContext } from '@playwright/test';

import { apiUrl } from './environment';

/** Points the development entry at the test server. */
export async function connectToTestServer(context: BrowserContext): Promise<void> {
  await context.addInitScript(`globalThis.testApiUrl = ${JSON.stringify(apiUrl)};`);
}
