import type { Browser } from '@playwright/test';

const itemsByRoom = {
  Séjour: [
    ['Sol', 'Bon état', 'Parquet chêne'],
    ['Murs', "État d'usage", 'Deux trous de cheville'],
    ['Plafond', 'Neuf', ''],
  ],
  Cuisine: [
    ['Évier', 'Bon état', 'Inox'],
    ['Hotte', 'Hors service', 'Moteur bruyant'],
    ['Adoucisseur', 'Mauvais état', ''],
  ],
};

/** A move-in report of another producer, printed by the browser. */
export async function printPriorReport(browser: Browser): Promise<Buffer> {
  const buildRow = (cells: string[]) => `<tr><td>${cells.join('</td><td>')}</td></tr>`;
  const tables = Object.entries(itemsByRoom).map(([name, rows]) => {
    const header = ['Élément', 'État', 'Observations'];
    return `<h2>${name}</h2><table border="1" width="100%">${[header, ...rows].map(buildRow).join('')}</table>`;
  });
  const page = await browser.newPage();
  await page.setContent(`
    <h1>État des lieux d'entrée</h1><p>Réalisé le 1er mars 2024</p>${tables.join('')}
    <h2>Compteurs</h2><p>Électricité : HP 18 402 kWh, HC 9 117 kWh</p><p>Eau froide : 412,6 m³</p>
    <h2>Clés</h2><p>Porte d'entrée : 2</p>`);
  const pdf = await page.pdf({ format: 'A4' });
  await page.close();
  return pdf;
}
