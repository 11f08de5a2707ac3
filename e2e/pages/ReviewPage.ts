import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

export class ReviewPage {
  readonly heading: Locator;
  readonly finaliseButton: Locator;
  readonly document: FrameLocator;

  constructor(private readonly page: Page) {
    this.heading = page.getByRole('heading', { name: /^(Review|Relecture)$/ });
    this.finaliseButton = page.getByRole('button', { name: /^Finaliser?$/ });
    this.document = page.getByTitle(/^(Condition report|État des lieux)$/).contentFrame();
  }

  /** A missing field or a warning, such as `Kitchen · Ceiling`. */
  getEntry(title: string): Locator {
    return this.page.getByRole('button', { name: title });
  }

  async chooseLanguage(name: 'Français' | 'English'): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
    await expect(this.page.getByRole('radio', { name })).toBeChecked();
  }

  async enterForwardingAddress(address: string): Promise<void> {
    await this.page.getByRole('textbox', { name: /^(New address|Nouvelle adresse)/ }).fill(address);
  }

  async openDocument(): Promise<void> {
    await this.page.getByRole('button', { name: /whole document|tout le document/ }).click();
  }

  /** Finalises a complete draft, and waits for the first signer. */
  async finalise(): Promise<void> {
    await this.finaliseButton.click();
    await expect(this.page.getByText(/^Signature 1 /)).toBeVisible();
  }
}
