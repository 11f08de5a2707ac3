import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Account } from './fixtures';

/** Creates a draft with one room on the server, and returns the addresses of its media screens. */
export async function createDraftRoom({ api }: Account) {
  const [propertyId, reportId, roomId] = [randomUUID(), randomUUID(), randomUUID()];
  const rows = [
    ['property', propertyId, { addressLine1: '14 rue des Lilas', postcode: '69003', city: 'Lyon' }],
    ['report', reportId, { propertyId, type: 'move_in' }],
    ['room', roomId, { reportId, name: 'Cuisine' }],
  ] as const;
  const createdAt = new Date().toISOString();
  const ops = rows.map(([entity, entityId, payload]) => {
    const base = { basePayload: {}, baseVersion: 0 };
    return { id: randomUUID(), op: 'upsert', entity, entityId, payload, createdAt, ...base };
  });
  const { rejected } = await (await api.post('/sync', { data: { ops } })).json();
  if (rejected.length > 0) throw new Error(`The server rejected ${JSON.stringify(rejected)}.`);
  return {
    reportId,
    roomId,
    cameraPath: `/reports/${reportId}/camera?roomId=${roomId}`,
    galleryPath: `/reports/${reportId}/gallery?roomId=${roomId}`,
  };
}

export type ServerMedia = { id: string; kind: string; byteCount: number; remoteKey: string | null };

export async function listUploadedMedia({ api }: Account): Promise<ServerMedia[]> {
  const { changes } = await (await api.get('/changes?since=0')).json();
  return (changes as { entity: string; entityId: string; payload: ServerMedia }[])
    .filter(({ entity, payload }) => entity === 'media' && payload.remoteKey)
    .map(({ entityId, payload }) => ({ ...payload, id: entityId }));
}

const LOCATION_MARKER = '45.7640N 4.8357E';

function buildExifSegment(orientation: number): Buffer {
  const header = '4578696600004d4d002a00000008';
  const directory = `0001011200030000000100${orientation.toString(16).padStart(2, '0')}000000000000`;
  const body = Buffer.concat([
    Buffer.from(header + directory, 'hex'),
    Buffer.from(LOCATION_MARKER),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** The corner in which a camera stores the scene's top left, for EXIF orientations 1 to 8. */
const STORED_CORNERS = ['00', '10', '11', '01', '00', '01', '11', '10'];

/** A 3,000 × 1,500 landscape scene whose top left quarter is white, as a camera stores it. */
export async function createOrientedJpeg(page: Page, orientation: number) {
  const size = orientation <= 4 ? { width: 3000, height: 1500 } : { width: 1500, height: 3000 };
  const base64 = await page.evaluate(
    ({ width, height, corner }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d')!;
      const [column, row] = [...corner].map(Number) as [number, number];
      context.fillStyle = 'white';
      context.fillRect((column * width) / 2, (row * height) / 2, width / 2, height / 2);
      return canvas.toDataURL('image/jpeg').split(',')[1]!;
    },
    { ...size, corner: STORED_CORNERS[orientation - 1]! },
  );
  const jpeg = Buffer.from(base64, 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    buildExifSegment(orientation),
    jpeg.subarray(2),
  ]);
  return { name: `${orientation}.jpg`, mimeType: 'image/jpeg', buffer };
}

export function inspectImage(image: Locator) {
  return image.evaluate(async (element: HTMLImageElement, marker) => {
    await element.decode();
    const context = new OffscreenCanvas(4, 4).getContext('2d')!;
    context.drawImage(element, 0, 0, 4, 4);
    const content = await (await fetch(element.src)).text();
    return {
      width: element.naturalWidth,
      height: element.naturalHeight,
      isUpright: context.getImageData(0, 0, 1, 1).data[0]! > 200,
      hasMetadata: content.includes('Exif') || content.includes(marker),
    };
  }, LOCATION_MARKER);
}
