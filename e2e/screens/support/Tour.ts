import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test as baseTest } from '../../fixtures';
import { SignInPage } from '../../pages/SignInPage';
import { listAxeViolations, listLayoutFaults } from './audits';
import { type Agency, PASSWORD, readAgency } from './seedAgency';
import { applyVariant, defaultVariant, type Variant, variants } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const screenFilter = new RegExp(process.env.SCREENS ?? '');
const variantFilter = new RegExp(process.env.VARIANTS ?? '');

type CaptureOptions = {
  /** Adds the English, 200% text, narrow and tablet variants to the French ones. */
  isMain?: boolean;
  /** The state has a spinner that does not stop. */
  isLoading?: boolean;
};

/** Walks through the app in French, and captures each state that it reaches. */
export class Tour {
  constructor(private readonly page: Page) {}

  async signIn(email: string): Promise<void> {
    await this.page.goto('/');
    await new SignInPage(this.page).signInWithPassword(email, PASSWORD);
    await expect(this.page.getByRole('tab', { name: 'Accueil' })).toBeVisible({ timeout: 60_000 });
  }

  /** Goes to `address` as the browser's history does, which is faster than a reload. */
  async open(address: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.replaceState(null, '', url);
      window.dispatchEvent(new PopStateEvent('popstate'));
    }, address);
    await this.waitUntilStable();
  }

  /** Presses the last match, so that a dialog wins over the sheet that it covers. */
  press(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' = 'button'): Promise<void> {
    return this.page.getByRole(role, { name }).last().click();
  }

  fill(name: string, text: string): Promise<void> {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  closeOverlay(): Promise<void> {
    return this.page.keyboard.press('Escape');
  }

  /** Presses the main button of a step of the visit, and waits for the next step. */
  async goToNextStep(): Promise<void> {
    const previousUrl = this.page.url();
    await this.press(/^Continuer/);
    await this.page.waitForURL((url) => url.href !== previousUrl);
    await this.waitUntilStable();
  }

  /** Waits for `expectedText`, then writes and audits `screenshots/<variant>/<name>.png`. */
  async capture(name: string, expectedText: string | RegExp, options: CaptureOptions = {}) {
    const { page } = this;
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible({
      timeout: 60_000,
    });
    if (!screenFilter.test(name)) return;

    const selectedVariants = variants
      .filter((variant) => variantFilter.test(variant.name))
      .filter((variant) => options.isMain || variant.name.startsWith('fr-'));
    for (const variant of selectedVariants) await this.captureVariant(name, variant, options);
    await applyVariant(page, defaultVariant);
  }

  private async captureVariant(name: string, variant: Variant, options: CaptureOptions) {
    const { page } = this;
    const fileName = `${variant.name}/${name}.png`;
    await applyVariant(page, variant);
    await page.mouse.move(0, 0);
    await this.waitUntilStable();
    if (!options.isLoading) await this.waitUntilLoaded();
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });

    const faults = await listLayoutFaults(page);
    if (variant.name === 'fr-light' || variant.name === 'tablet') {
      faults.push(...(await listAxeViolations(page)));
    } else if (variant.name === 'fr-dark') {
      faults.push(...(await listAxeViolations(page, ['color-contrast'])));
    }
    expect.soft(faults, fileName).toEqual([]);
  }

  private async waitUntilLoaded(): Promise<void> {
    const busyElements = this.page
      .locator('[aria-busy=true], [role=progressbar]:not([aria-valuenow])')
      .filter({ visible: true });
    while ((await busyElements.count()) > 0) {
      await expect(busyElements).toHaveCount(0, { timeout: 60_000 });
      await this.waitUntilStable();
    }
  }

  /** Resolves once the document has not changed for a few frames. */
  private waitUntilStable(): Promise<void> {
    return this.page.evaluate(async () => {
      const [STABLE_FRAME_COUNT, MAX_FRAME_COUNT] = [8, 120];
      let stableCount = 0;
      const observer = new MutationObserver(() => (stableCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let count = 0; count < MAX_FRAME_COUNT && stableCount < STABLE_FRAME_COUNT; count++) {
        await new Promise(requestAnimationFrame);
        stableCount++;
      }
      observer.disconnect();
    });
  }
}

export const MAIN = { isMain: true };
export const LOADING = { isLoading: true };

export const test = baseTest.extend<{ tour: Tour; agency: Agency }>({
  tour: ({ page }, provide) => provide(new Tour(page)),
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  agency: ({}, provide) => provide(readAgency()),
});
