import { expect, type Locator, type Page } from '@playwright/test';

/** Works in English and French. */
export class CameraPage {
  readonly shutter: Locator;

  constructor(private readonly page: Page) {
    this.shutter = page.getByRole('button', { name: /^(Take photo|Prendre la photo)$/ });
  }

  async takePhotos(count = 1): Promise<void> {
    for (let index = 0; index < count; index += 1) await this.shutter.click();
  }

  /** For a meter or an analysis, where the camera closes by itself. */
  async takeSingleShot(): Promise<void> {
    await this.shutter.click();
    await expect(this.shutter).toBeHidden();
  }

  async recordVideo(): Promise<void> {
    await this.page.getByRole('radio', { name: /^Vid[eé]o$/ }).click();
    await this.page.getByRole('button', { name: /Start recording|Démarrer la vidéo/ }).click();
    await expect(this.page.getByRole('timer')).not.toHaveText(/0:0[01]/);
    await this.page.getByRole('button', { name: /Stop recording|Arrêter la vidéo/ }).click();
  }

  async importFiles(files: Parameters<Locator['setInputFiles']>[0]): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: /Import from library|photothèque/ }).click();
    await (await chooser).setFiles(files);
  }

  async finish(): Promise<void> {
    await this.page.getByRole('button', { name: /^(Done|Terminé)$/ }).click();
    await expect(this.shutter).toBeHidden();
  }
}
