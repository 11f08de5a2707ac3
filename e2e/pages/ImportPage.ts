import type { Page } from '@playwright/test';

import { HomePage } from './HomePage';

export class ImportPage {
  constructor(private readonly page: Page) {}

  /** From Home in an empty account, creates a report whose source is a PDF. */
  async openNewReport(type: 'Move-in' | 'Move-out' = 'Move-in'): Promise<void> {
    const newReport = await new HomePage(this.page).openNewReport();
    await newReport.createProperty();
    await newReport.createParties();
    await newReport.choose(type);
    await newReport.choose('A previous PDF');
    await newReport.startVisit();
  }

  async pickPdf(buffer: Buffer, name = 'etat-des-lieux.pdf'): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.page
      .getByRole('button', { name: /^Choose (a|another) PDF|^Choisir un (autre )?PDF/ })
      .click();
    await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
  }

  getProposal(name: string) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  async acceptProposals(): Promise<void> {
    const button = this.page.getByRole('button', { name: /^Accept \d+ item/ });
    await button.click();
    await button.waitFor({ state: 'hidden' });
  }
}
