import type { Locator, Page } from '@playwright/test';

/** Offsets are in CSS pixels from the centre of the canvas. */
type Offset = [x: number, y: number];

export class AnnotatorPage {
  readonly canvas: Locator;

  constructor(private readonly page: Page) {
    this.canvas = page.getByRole('img', { name: /^Photo (with|avec) \d+ annotation/ });
  }

  /** Chooses a tool or a colour. */
  choose(name: string): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async drag(start: Offset, ...path: Offset[]): Promise<void> {
    await this.page.mouse.move(...(await this.locate(start)));
    await this.page.mouse.down();
    for (const offset of path)
      await this.page.mouse.move(...(await this.locate(offset)), { steps: 6 });
    await this.page.mouse.up();
  }

  async tap(offset: Offset): Promise<void> {
    await this.page.mouse.click(...(await this.locate(offset)));
  }

  async addLabel(offset: Offset, text: string): Promise<void> {
    await this.tap(offset);
    await this.page.getByRole('dialog').getByRole('textbox').fill(text);
    await this.page.keyboard.press('Enter');
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  /** Spreads two fingers from the centre, to `factor` times their first distance. */
  async pinch(factor: number): Promise<void> {
    const [x, y] = await this.locate([0, 0]);
    const session = await this.page.context().newCDPSession(this.page);
    const createTouches = (radius: number) => [-1, 1].map((side) => ({ x: x + side * radius, y }));
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: createTouches(40),
    });
    for (let radius = 44; radius <= 40 * factor; radius += 4) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: createTouches(radius),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  private async locate([x, y]: Offset): Promise<Offset> {
    const box = (await this.canvas.boundingBox())!;
    return [box.x + box.width / 2 + x, box.y + box.height / 2 + y];
  }
}
