import type { Page } from '@playwright/test';

import { sampleLandlord, sampleProperty, sampleTenant, submitForm } from './DirectoryPages';

export class NewReportPage {
  constructor(private readonly page: Page) {}

  /** The screen opens on the property form when the team has no property. */
  createProperty() {
    return submitForm(this.page, sampleProperty);
  }

  pickProperty(address = sampleProperty.Address) {
    return this.page.getByRole('dialog').getByRole('button', { name: address }).click();
  }

  /** The picker opens on the contact form when the team has no other contact. */
  async createParties() {
    await this.page.getByRole('button', { name: 'Add a tenant' }).click();
    await submitForm(this.page, sampleTenant);
    await this.page.getByRole('button', { name: 'Add a landlord' }).click();
    await submitForm(this.page, sampleLandlord);
  }

  async pickParty(role: 'tenant' | 'landlord', fullName: string) {
    await this.page.getByRole('button', { name: `Add a ${role}` }).click();
    await this.page.getByRole('dialog').getByRole('button', { name: fullName }).click();
  }

  /** Chooses a type (`Move-out`) or a source (`A previous PDF`). */
  choose(name: string) {
    return this.page.getByRole('radio', { name }).first().click();
  }

  removeRoom(name: string) {
    return this.page.getByRole('button', { name: `Remove: ${name}` }).click();
  }

  startVisit() {
    return this.page.getByRole('button', { name: /Start the visit|Import the PDF/ }).click();
  }
}
