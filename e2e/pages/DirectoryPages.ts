import { expect, type Page } from '@playwright/test';

export const sampleProperty = {
  Address: '14 rue des Lilas',
  Postcode: '69003',
  City: 'Lyon',
  'Main rooms': '2',
  'Surface area': '45,5',
};
export const sampleTenant = { 'Full name': 'Camille Exemple', Email: 'camille@example.com' };
export const sampleLandlord = {
  'Full name': 'Dominique Martin',
  'Postal address': '2 place Bellecour, 69002 Lyon',
};

/** Fills the visible form by field label, and saves it. */
export async function submitForm(page: Page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

export async function addProperty(page: Page, values: Record<string, string> = sampleProperty) {
  await page.getByRole('tab', { name: 'Properties' }).click();
  await page.getByRole('button', { name: 'New property' }).click();
  await submitForm(page, values);
}

export async function addContact(page: Page, role: string, values: Record<string, string>) {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('button', { name: 'New contact' }).click();
  await page.getByRole('radio', { name: role }).click();
  await submitForm(page, values);
}
