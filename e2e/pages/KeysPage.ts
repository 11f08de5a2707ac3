import { expect } from '@playwright/test';

import { StepPage } from './StepPage';

export class KeysPage extends StepPage {
  get returnAllButton() {
    return this.page.getByRole('button', { name: /keys? (is|are) returned$/ });
  }

  async addKey(label: string, count = 1): Promise<void> {
    await this.page.getByRole('button', { name: label, exact: true }).click();
    for (let shownCount = 1; shownCount < count; shownCount++) {
      await this.page.getByRole('button', { name: `Increase: ${label}` }).click();
    }
    const row = this.page.getByRole('group', { name: label });
    await expect(row.getByRole('status')).toHaveText(String(count));
  }

  async returnAllKeys(): Promise<void> {
    await this.returnAllButton.click();
    await expect(this.returnAllButton).toBeHidden();
  }

  /** Hands over a front door key at move-in, and returns every key at move-out. */
  async recordUsualKeys(): Promise<void> {
    await expect(this.continueButton).toBeVisible();
    if (await this.returnAllButton.isVisible()) await this.returnAllKeys();
    else await this.addKey('Front door');
  }
}
