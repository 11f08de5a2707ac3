import { expect, type Page } from '@playwright/test';

import { HomePage } from './HomePage';
import { SignInPage } from './SignInPage';

export class SettingsPage {
  constructor(private readonly page: Page) {}

  async open(section?: 'Password' | 'Signed-in devices' | 'Delete my account'): Promise<void> {
    await new HomePage(this.page).openTab('Home');
    await this.page.getByRole('button', { name: 'Settings' }).click();
    if (section) await this.page.getByRole('button', { name: section }).click();
  }

  /** Returns the text of the confirmation. */
  async signOut(): Promise<string> {
    await this.open();
    await this.page.getByRole('button', { name: 'Sign out', exact: true }).click();
    const dialog = this.page.getByRole('alertdialog');
    const text = await dialog.innerText();
    await dialog.getByRole('button', { name: 'Sign out' }).click();
    await expect(new SignInPage(this.page).emailField).toBeVisible();
    return text;
  }

  async deleteAccount(email: string): Promise<void> {
    await this.open('Delete my account');
    await this.page.getByLabel('Type your address to confirm').fill(email);
    await this.page.getByRole('button', { name: 'Delete my account', exact: true }).click();
    await this.page.getByRole('button', { name: 'Delete for good' }).click();
  }
}
