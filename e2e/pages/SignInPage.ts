import { expect, type Page } from '@playwright/test';

import { receiveCode } from '../mailbox';

/** Works in both languages, since every test starts here. */
export class SignInPage {
  constructor(private readonly page: Page) {}

  get emailField() {
    return this.page.getByLabel(/^(Email address|Adresse e-mail)$/);
  }

  async requestCode(email: string): Promise<string> {
    if (await this.emailField.isEditable()) await this.emailField.fill(email);
    return receiveCode(email, () => this.pressButton(/Send me a code|Recevoir un code/));
  }

  async enterCode(code: string): Promise<void> {
    await this.page.getByLabel(/Six-digit code|Code à six chiffres/).fill(code);
  }

  async signInWithCode(email: string): Promise<void> {
    await this.enterCode(await this.requestCode(email));
    await expect(this.page.getByText(/Enter your code|Entrez votre code/)).toBeHidden();
  }

  async signInWithPassword(email: string, password: string): Promise<void> {
    await this.pressButton(/Use a password|Utiliser un mot de passe/);
    await this.emailField.fill(email);
    await this.page.getByLabel(/^(Password|Mot de passe)$/).fill(password);
    await this.pressButton(/^(Sign in|Se connecter)$/);
    await expect(this.emailField).toBeHidden();
  }

  private pressButton(name: RegExp): Promise<void> {
    return this.page.getByRole('button', { name }).click();
  }
}
