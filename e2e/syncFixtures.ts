import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './fixtures';
import { addProperty, sampleProperty } from './pages/DirectoryPages';
import { HomePage } from './pages/HomePage';
import { ReportEditorPage } from './pages/ReportEditorPage';
import { ReviewPage } from './pages/ReviewPage';
import { SignPage } from './pages/SignPage';
import { SyncPage } from './pages/SyncPage';

export const ADDRESS = sampleProperty.Address;

export function buildCreateOp(entity: string, payload: object) {
  const ids = { id: randomUUID(), entityId: randomUUID() };
  return { ...ids, entity, op: 'upsert', payload, basePayload: {}, baseVersion: 0 };
}

/** Stores a draft at `ADDRESS`, with one room and one item. */
export async function storeDraft(
  { api }: Account,
  { roomName = 'Kitchen', itemName = 'Walls' } = {},
) {
  const property = buildCreateOp('property', {
    addressLine1: ADDRESS,
    postcode: '69003',
    city: 'Lyon',
  });
  const report = buildCreateOp('report', { propertyId: property.entityId, type: 'move_in' });
  const room = buildCreateOp('room', {
    reportId: report.entityId,
    name: roomName,
    roomType: 'kitchen',
  });
  const item = buildCreateOp('item', { roomId: room.entityId, name: itemName, category: 'walls' });
  await api.post('/sync', { data: { ops: [property, report, room, item] } });
  return { reportId: report.entityId, roomId: room.entityId, itemId: item.entityId };
}

export async function openKitchen(page: Page) {
  await new HomePage(page).openReport(ADDRESS);
  return new ReportEditorPage(page).openRoom('Kitchen');
}

export async function leaveKitchen(page: Page): Promise<void> {
  const editor = new ReportEditorPage(page);
  await editor.goBack();
  await editor.getRoomRow('Kitchen').waitFor();
  await editor.goBack();
}

/** Goes offline with one property, then signs a report of 2 rooms and 5 photos. Ends on Home. */
export async function signReportOffline(page: Page): Promise<void> {
  const home = new HomePage(page);
  await addProperty(page);
  await page.goto('/');
  await new SyncPage(page).waitUntilSynced();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);

  const newReport = await home.openNewReport();
  await newReport.pickProperty();
  await newReport.createParties();
  const removeButton = page.getByRole('button', {
    name: /^Remove: (?!Camille|Dominique)/,
  });
  while ((await removeButton.count()) > 0) await removeButton.first().click();
  await newReport.startVisit();
  await page.getByText('No rooms yet').waitFor();

  const editor = new ReportEditorPage(page);
  for (const [roomName, photoCount] of [
    ['Kitchen', 3],
    ['Bedroom', 2],
  ] as const) {
    await editor.addRoom(roomName);
    const room = await editor.openRoom(roomName);
    await room.takeRoomPhotos(photoCount);
    await room.goBack();
  }
  await editor.completeVisit();
  await new ReviewPage(page).finalise();
  await new SignPage(page).signAll();
  await page.goto('/');
}
