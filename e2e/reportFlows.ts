import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Account } from './fixtures';
import { HomePage } from './pages/HomePage';
import { ReportEditorPage } from './pages/ReportEditorPage';
import { ReviewPage } from './pages/ReviewPage';
import { SignPage } from './pages/SignPage';

/** From an empty Home to the editor of a move-in that has only a kitchen and an entrance. */
export async function startSmallReport(page: Page): Promise<ReportEditorPage> {
  await new HomePage(page).startFirstReport({
    roomNamesToRemove: ['Living room', 'Bedroom', 'Bathroom'],
  });
  return new ReportEditorPage(page);
}

/** From the editor of a draft to Pay & Issue. */
export async function completeAndSign(page: Page): Promise<void> {
  await new ReportEditorPage(page).completeVisit();
  await new ReviewPage(page).finalise();
  const signPage = new SignPage(page);
  await signPage.signAll();
  await signPage.continueToIssuing();
}

type Change = { entity: string; deleted: boolean; payload: Record<string, unknown> };

/** The fields of the live rows of `entity` that the server holds. */
export async function listServerRows({ api }: Account, entity: string) {
  const { changes }: { changes: Change[] } = await (await api.get('/changes?since=0')).json();
  return changes.filter((row) => row.entity === entity && !row.deleted).map((row) => row.payload);
}

/** Requires poppler-utils. */
export function readPdfText(pdf: Buffer): string {
  return execFileSync('pdftotext', ['-', '-'], { input: pdf }).toString().replace(/\s+/g, ' ');
}

/** Width over height of each image, in page order. Requires poppler-utils. */
export function listImageAspectRatios(pdf: Buffer): number[] {
  const lines = execFileSync('pdfimages', ['-list', '-'], { input: pdf }).toString().split('\n');
  return lines
    .map((line) => line.trim().split(/\s+/))
    .filter((columns) => columns[2] === 'image')
    .map((columns) => Number(columns[3]) / Number(columns[4]));
}

/** The embedded JPEG files, unchanged and in page order. Requires poppler-utils. */
export function extractJpegs(pdf: Buffer, outputDirectory: string): Buffer[] {
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync('pdfimages', ['-j', '-', path.join(outputDirectory, 'image')], { input: pdf });
  return readdirSync(outputDirectory)
    .filter((name) => name.endsWith('.jpg'))
    .sort()
    .map((name) => readFileSync(path.join(outputDirectory, name)));
}
