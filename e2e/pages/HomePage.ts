import type { Page } from '@playwright/test';

import { NewReportPage } from './NewReportPage';

export class HomePage {
  constructor(private readonly page: Page) {}

  openTab(name: 'Home' | 'Properties' | 'Contacts' | 'Templates' | 'Team') {
    return this.page.getByRole('tab', { name }).click();
  }

  getReportRow(address: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${address}`) });
  }

  openReport(address: string) {
    return this.getReportRow(address).first().click();
  }

  async openNewReport() {
    await this.page.getByRole('button', { name: 'New report' }).click();
    return new NewReportPage(this.page);
  }

  /** Creates a property, a tenant and a landlord, and opens the editor of a new move-in. */
  async startFirstReport(options: { roomNamesToRemove?: string[] } = {}) {
    const newReport = await this.openNewReport();
    await newReport.createProperty();
    await newReport.createParties();
    for (const name of options.roomNamesToRemove ?? []) await newReport.removeRoom(name);
    await newReport.startVisit();
  }
}
