import { expect, type Page } from '@playwright/test';

import type { Tour } from './Tour';

async function enterReadings(page: Page): Promise<void> {
  const meters = page.getByRole('group', { name: /^(Électricité|Eau|Gaz|Chauffage)/ });
  await meters.first().waitFor();
  for (const meter of await meters.all()) {
    const readOption = meter.getByRole('radio', { name: 'Relever' });
    if (await readOption.isVisible()) await readOption.click();
    await meter.getByRole('textbox').first().waitFor();
    for (const field of await meter.getByRole('textbox').all()) await field.fill('48250');
  }
  await expect(page.getByText(/^(\d+) sur \1$/).filter({ visible: true })).toBeVisible();
}

async function completeStep(page: Page, tour: Tour): Promise<void> {
  const { pathname } = new URL(page.url());
  if (pathname.includes('/rooms/')) await tour.press(/restants (en bon état|comme à l’entrée)/);
  else if (pathname.endsWith('/meters')) await enterReadings(page);
  else if (pathname.endsWith('/keys')) await tour.press(/^Porte d’entrée$|clés sont rendues$/);
  else if (pathname.endsWith('/remarks')) await tour.press(/^Présent, fonctionne/, 'radio');
}

/** From the editor, follows the main button through every unfinished step, and stops on Review. */
export async function completeVisit(page: Page, tour: Tour): Promise<void> {
  await tour.goToNextStep();
  while (!page.url().endsWith('/review')) {
    await completeStep(page, tour);
    await tour.goToNextStep();
  }
}
