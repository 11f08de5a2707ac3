import { expect, type Page } from '@playwright/test';

/** What the editor and the steps of the visit share. */
export class StepPage {
  constructor(protected readonly page: Page) {}

  get sheet() {
    return this.page.getByRole('dialog');
  }

  get continueButton() {
    return this.page.getByRole('button', { name: /^Continue: / });
  }

  /** Presses the main button, and returns the name of the step that it opened. */
  async goToNextStep(): Promise<string> {
    const previousUrl = this.page.url();
    await this.continueButton.click();
    await this.page.waitForURL((url) => url.href !== previousUrl);
    if (this.page.url().endsWith('/review')) return 'Review';
    return this.page.getByRole('heading').first().innerText();
  }

  async closeSheet(): Promise<void> {
    await this.sheet.getByRole('button', { name: 'Done' }).click();
    await expect(this.sheet).toBeHidden();
  }

  goBack(): Promise<void> {
    return this.page.getByRole('button', { name: 'Back', exact: true }).click();
  }
}
