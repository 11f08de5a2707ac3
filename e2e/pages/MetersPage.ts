import { expect } from '@playwright/test';

import { StepPage } from './StepPage';

export class MetersPage extends StepPage {
  getMeterCard(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  setStatus(name: string, status: 'Read' | 'None' | 'Inaccessible'): Promise<void> {
    return this.getMeterCard(name).getByRole('radio', { name: status }).click();
  }

  /** Read focuses the field, so the reading is typed without a further tap. */
  async enterReading(name: string, reading: string): Promise<void> {
    await this.setStatus(name, 'Read');
    await expect(this.getMeterCard(name).getByRole('textbox').first()).toBeFocused();
    await this.page.keyboard.type(reading);
  }

  async enterRemainingReadings(reading = '1 234,5'): Promise<void> {
    await expect(this.getMeterCard('Electricity')).toBeVisible();
    for (const name of ['Electricity', 'Cold water', 'Gas']) {
      const isUnread = await this.getMeterCard(name).getByText('To be entered').isVisible();
      if (isUnread) await this.enterReading(name, reading);
    }
    await expect(this.page.getByText(/^(\d+) of \1$/).filter({ visible: true })).toBeVisible();
  }
}
