import { expect, type Page } from '@playwright/test';

const SYNC_TIMEOUT_MS = 30_000;

/** The sync badge, the detail screen and the conflict resolver. */
export class SyncPage {
  constructor(private readonly page: Page) {}

  get badge() {
    return this.page.getByRole('button', { name: /^Sync: / });
  }

  get localVersion() {
    return this.page.getByRole('radio', { name: /This device/ });
  }

  get remoteVersion() {
    return this.page.getByRole('radio', { name: /Other device/ });
  }

  /** Requires a screen that shows the badge. */
  async waitUntilSynced(): Promise<void> {
    await expect(this.badge).toHaveAccessibleName('Sync: Synced', { timeout: SYNC_TIMEOUT_MS });
  }

  async keepVersion(side: 'local' | 'remote'): Promise<void> {
    await (side === 'local' ? this.localVersion : this.remoteVersion).click();
    await this.page.getByRole('button', { name: 'Keep this version' }).click();
  }
}
