import { expect, type Locator } from '@playwright/test';

import { CameraPage } from './CameraPage';
import { StepPage } from './StepPage';

type ConditionName = 'New' | 'Good' | 'Fair' | 'Poor' | 'Broken';

export class RoomPage extends StepPage {
  get bulkButton() {
    return this.page.getByRole('button', { name: /^(\d+ remaining|Last item) / });
  }

  /** In the open item sheet. */
  get descriptionField() {
    return this.sheet.getByRole('textbox', { name: 'Description' });
  }

  getItemRow(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** The list is virtualised, so a distant row exists only after scrolling. */
  async scrollToItem(name: string): Promise<void> {
    const title = this.page.getByRole('button', { name: new RegExp(`^${name}( |$)`) }).first();
    await expect(async () => {
      if (!(await title.isVisible())) {
        await this.page.mouse.move(200, 400);
        await this.page.mouse.wheel(0, 300);
      }
      await expect(title).toBeVisible({ timeout: 500 });
    }).toPass({ timeout: 20_000, intervals: [0] });
  }

  async setCondition(itemName: string, condition: ConditionName): Promise<void> {
    await this.scrollToItem(itemName);
    await this.getItemRow(itemName).getByRole('radio', { name: condition }).click();
  }

  /** Picks one of the defects that the row offers after a Fair, Poor or Broken. */
  pickDefect(itemName: string, defect: string): Promise<void> {
    return this.getItemRow(itemName).getByRole('button', { name: defect, exact: true }).click();
  }

  async openItem(name: string): Promise<void> {
    await this.scrollToItem(name);
    await this.page
      .getByRole('button', { name: new RegExp(`^${name}( |$)`) })
      .first()
      .click();
  }

  async describeItem(name: string, description: string): Promise<void> {
    await this.openItem(name);
    await this.descriptionField.fill(description);
    await this.closeSheet();
  }

  async addItem(name: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Add an item' }).click();
    await this.sheet.getByRole('textbox').fill(name);
    await this.sheet.getByRole('textbox').press('Enter');
    await expect(this.sheet).toBeHidden();
  }

  async takeRoomPhotos(count = 1): Promise<void> {
    await this.page.getByRole('button', { name: 'Add a photo' }).click();
    const camera = new CameraPage(this.page);
    await camera.takePhotos(count);
    await camera.finish();
  }

  async takeItemPhoto(name: string): Promise<void> {
    await this.page.getByRole('button', { name: `Take a photo: ${name}`, exact: true }).click();
    await new CameraPage(this.page).takeSingleShot();
  }

  /** Sets them to good or, at move-out, to their move-in state. */
  async answerRemainingItems(): Promise<void> {
    await this.bulkButton.click();
    await expect(this.continueButton).toBeVisible();
  }
}
