import { expect, type Page } from '@playwright/test';

import { KeysPage } from './KeysPage';
import { MetersPage } from './MetersPage';
import { RoomPage } from './RoomPage';
import { StepPage } from './StepPage';

export class ReportEditorPage extends StepPage {
  getRoomRow(name: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${name} \\d+ (of|items?)`) });
  }

  /** Adds the template of that name, or a room with any other name. */
  async addRoom(name: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Add a room' }).click();
    await this.sheet.getByRole('searchbox').fill(name);
    await this.sheet.getByRole('button', { name }).first().click();
    await expect(this.sheet).toBeHidden();
  }

  async openRoom(name: string): Promise<RoomPage> {
    await this.getRoomRow(name).click();
    return new RoomPage(this.page);
  }

  /** Works for an unfinished report too. */
  openReview(): Promise<void> {
    return this.page.getByRole('button', { name: /^Document preview/ }).click();
  }

  /** Confirms the Edit action of a finalised report. */
  async reopenReport(): Promise<void> {
    await this.page.getByRole('button', { name: 'Edit', exact: true }).click();
    await this.page
      .getByRole('button', { name: /Clear signatures and edit|Return to draft/ })
      .click();
  }

  /** Answers every unfinished step of a draft with the ordinary case, and stops on Review. */
  async completeVisit(): Promise<void> {
    for (
      let step = await this.goToNextStep();
      step !== 'Review';
      step = await this.goToNextStep()
    ) {
      await completeStep(this.page, step);
    }
  }
}

async function completeStep(page: Page, step: string): Promise<void> {
  if (step === 'Meters') await new MetersPage(page).enterRemainingReadings();
  else if (step === 'Keys') await new KeysPage(page).recordUsualKeys();
  else if (step === 'Remarks') await page.getByRole('radio', { name: 'Present, working' }).click();
  else await new RoomPage(page).answerRemainingItems();
}
