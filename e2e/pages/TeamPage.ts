import { expect, type Page } from '@playwright/test';

import { receiveMail } from '../mailbox';
import { submitForm } from './DirectoryPages';
import { HomePage } from './HomePage';

export class TeamPage {
  constructor(private readonly page: Page) {}

  get inviteButton() {
    return this.page.getByRole('button', { name: 'Invite', exact: true });
  }

  get companyButton() {
    return this.page.getByRole('button', { name: 'Name, address and logo' });
  }

  async open(): Promise<void> {
    await new HomePage(this.page).openTab('Team');
    await expect(this.page.getByRole('heading', { name: 'Members' })).toBeVisible();
  }

  /** Returns the link in the invitation mail. */
  async invite(email: string): Promise<string> {
    await this.inviteButton.click();
    await this.page.getByLabel('Email address').fill(email);
    const mail = await receiveMail(email, () => this.pressButton('Send the invitation'));
    return /href="([^"]+)"/.exec(mail.html)![1]!;
  }

  async manageMember(name: string, action: string, confirmation?: string): Promise<void> {
    await this.pressButton(`Manage ${name}`);
    await this.pressButton(action);
    if (confirmation) await this.pressButton(confirmation);
  }

  /** Requires the Company screen. */
  async chooseLogo(buffer: Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Choose a logo');
    await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  }

  /** Requires the Company screen. */
  saveCompany(name: string, address: string): Promise<void> {
    return submitForm(this.page, { 'Company name': name, Address: address });
  }

  async switchTeam(name: string): Promise<void> {
    await this.pressButton('Switch team');
    await this.page.getByRole('button', { name }).click();
  }

  private pressButton(name: string): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }
}
