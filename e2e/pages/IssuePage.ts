import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

const ISSUING_TIMEOUT_MS = 90_000;

const outcomeLabels = {
  approve: /^(Approve|Accepter)$/,
  cancel: /^(Cancel|Annuler)$/,
  fail: /^(Fail|Faire échouer)$/,
};

export class IssuePage {
  readonly payButton: Locator;
  readonly issuedHeading: Locator;

  constructor(private readonly page: Page) {
    this.payButton = page.getByRole('button', { name: /^(Pay and issue|Payer et émettre)/ });
    this.issuedHeading = page.getByRole('heading', { name: /^(Issued|Émis)$/ });
  }

  /** Answers the dialog of the fake `Billing` with `outcome`. */
  async pay(outcome: keyof typeof outcomeLabels): Promise<void> {
    await this.payButton.click();
    await this.page.getByRole('button', { name: outcomeLabels[outcome] }).click();
  }

  async waitUntilIssued(): Promise<void> {
    await expect(this.issuedHeading).toBeVisible({ timeout: ISSUING_TIMEOUT_MS });
    await expect(this.page.getByText(/Checksum verified|Empreinte vérifiée/)).toBeVisible();
  }

  async payAndIssue(): Promise<void> {
    await this.pay('approve');
    await this.waitUntilIssued();
  }

  async downloadPdf(): Promise<Buffer> {
    const download = this.page.waitForEvent('download');
    await this.page.getByRole('button', { name: /^(Download|Télécharger)$/ }).click();
    return readFile(await (await download).path());
  }

  async openInspection(): Promise<void> {
    await this.page.getByRole('button', { name: /View the inspection|Voir la visite/ }).click();
  }
}
