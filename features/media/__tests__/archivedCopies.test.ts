import { addDays } from 'date-fns/addDays';

import { reports } from '@/services/database';
import { localFiles } from '@/services/database/schema/files';
import { insertReport, readTable } from '@/testing/factories';

import { deleteArchivedCopies } from '../data/archivedCopies';
import { capturePhoto, createDevice } from './support/devices';

jest.mock('../device/renderJpegs');

/** Returns whether the photo and its thumbnail remain after a cleanup. */
async function cleanUp({
  status = 'issued',
  uploadState = 'uploaded',
  ageInDays = 91,
  hasMoveOut = false,
}) {
  const device = await createDevice();
  const { workspace, target } = device;
  const mediaId = await capturePhoto(device);
  await workspace.database.write(async (transaction) => {
    await transaction.update(reports).set({ status });
    await transaction.update(localFiles).set({ uploadState });
  });
  if (hasMoveOut) await insertReport(workspace, { previousReportId: target.reportId });
  await workspace.database.write((transaction) =>
    deleteArchivedCopies(transaction, addDays(new Date(), ageInDays)),
  );
  const ids = (await readTable(workspace, localFiles)).map((file) => file.id);
  return { hasPhoto: ids.includes(mediaId), hasThumbnail: ids.some((id) => id !== mediaId) };
}

test('an old photo of an issued report leaves the device, and its thumbnail stays', async () => {
  expect(await cleanUp({})).toEqual({ hasPhoto: false, hasThumbnail: true });
});

test.each([
  ['that the server has not confirmed', { uploadState: 'failed' }],
  ['of a report that is not issued', { status: 'signed' }],
  ['that is recent', { ageInDays: 89 }],
  ['that a move-out needs', { hasMoveOut: true }],
])('a photo %s stays', async (_, situation) => {
  expect((await cleanUp(situation)).hasPhoto).toBe(true);
});
