import { expect, type Locator, type Page } from '@playwright/test';

/** Points are fractions of the pad's width and height. */
type Stroke = [x: number, y: number][];

const SAMPLE_COUNT = 24;
const loopedStroke: Stroke = Array.from({ length: SAMPLE_COUNT }, (_, index) => [
  0.15 + index * 0.028 + 0.05 * Math.cos(index * 0.9),
  0.48 + (0.24 - index * 0.007) * Math.sin(index * 0.9),
]);

export class SignPage {
  readonly pad: Locator;
  readonly position: Locator;
  readonly signButton: Locator;
  readonly reservationField: Locator;
  readonly signedHeading: Locator;

  constructor(private readonly page: Page) {
    this.pad = page.getByRole('img', { name: /Signature pad|Zone de signature/ });
    this.position = page.getByText(/^Signature \d+ (of|sur) \d+/);
    this.signButton = page.getByRole('button', { name: /^(Sign|Signer)$/ });
    this.reservationField = page.getByRole('textbox', { name: /reservation|réserve/ });
    this.signedHeading = page.getByRole('heading', {
      name: /Everyone has signed|Tout le monde a signé/,
    });
  }

  async drawStroke(stroke: Stroke = loopedStroke): Promise<void> {
    await this.pad.hover();
    const box = (await this.pad.boundingBox())!;
    for (const [index, [x, y]] of stroke.entries()) {
      await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height);
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  async giveConsent(): Promise<void> {
    await this.page.getByRole('checkbox').click();
  }

  /** Signs as the current signer, and waits for the next one or for the summary. */
  async sign({ reservation }: { reservation?: string } = {}): Promise<void> {
    const position = await this.position.innerText();
    if (reservation) await this.reservationField.fill(reservation);
    await this.drawStroke();
    await this.giveConsent();
    await this.signButton.click();
    await expect(this.page.getByText(position)).toBeHidden();
  }

  /** Signs for every remaining signer, and waits for the summary. */
  async signAll(): Promise<void> {
    do await this.sign();
    while (await this.position.isVisible());
    await expect(this.signedHeading).toBeVisible();
  }

  async continueToIssuing(): Promise<void> {
    await this.page
      .getByRole('button', { name: /Continue to issuing|Passer à l’émission/ })
      .click();
  }

  /** Leaves the summary for the screen below it. */
  async close(): Promise<void> {
    await this.page.getByRole('button', { name: /^(Close|Fermer)$/ }).click();
  }
}
