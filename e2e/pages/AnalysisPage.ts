import type { Locator, Page } from '@playwright/test';

import { CameraPage } from './CameraPage';

/** The analysis controls of an open room, and their sheets. */
export class AnalysisPage {
  readonly sheet: Locator;

  constructor(private readonly page: Page) {
    this.sheet = page.getByRole('dialog');
  }

  /** For a room without photos, where the button opens the camera. */
  async analyzePhoto(path: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Analyse photo' }).click();
    await new CameraPage(this.page).importFiles(path);
  }

  /** Browsers offer typing in place of speech. */
  async enterTranscript(transcript: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Dictate', exact: true }).click();
    await this.sheet.getByLabel('Your observations').fill(transcript);
  }

  async dictate(transcript: string): Promise<void> {
    await this.enterTranscript(transcript);
    await this.sheet
      .getByRole('button', { name: /Propose items|Analyse when back online/ })
      .click();
  }

  getProposal(name: string): Locator {
    return this.sheet.getByRole('group', { name, exact: true });
  }

  acceptProposal(name: string): Promise<void> {
    return this.sheet.getByRole('button', { name: `Accept ${name}`, exact: true }).click();
  }

  openResults(): Promise<void> {
    return this.page.getByRole('button', { name: 'Results ready' }).click();
  }

  closeSheet(): Promise<void> {
    return this.sheet.getByRole('button', { name: 'Close' }).click();
  }
}
