import { randomUUID } from 'node:crypto';

import { addSignature } from '@/features/sync';
import { createRecords } from '@/services/database';
import {
  createWorkspace,
  insertContact,
  insertItem,
  insertRecord,
  insertReport,
  insertRoom,
} from '@/testing/factories';

import { finaliseDraft } from '../data/finaliseDraft';
import { loadDocument } from '../data/loadDocument';

export async function insertParty(workspace, reportId, { contact, ...fields }) {
  const contactId = await insertContact(workspace, contact);
  return insertRecord(workspace, 'report_party', { reportId, contactId, ...fields });
}

/** A draft that passes every finalising rule. Its landlord is listed before its tenant. */
export async function createCompleteDraft(reportFields = {}) {
  const workspace = await createWorkspace();
  const reportId = await insertReport(workspace, {
    language: 'en',
    smokeDetectorStatus: 'working',
    ...reportFields,
  });
  const landlordId = await insertParty(workspace, reportId, {
    role: 'landlord',
    order: 1,
    contact: { fullName: 'Dominique Martin', address: '2 place Bellecour', email: 'd@example.com' },
  });
  const tenantId = await insertParty(workspace, reportId, {
    role: 'tenant',
    order: 2,
    contact: { fullName: 'Camille Exemple' },
  });
  const roomId = await insertRoom(workspace, reportId, { name: 'Kitchen' });
  for (const [order, name] of ['Floor', 'Walls', 'Ceiling'].entries()) {
    await insertItem(workspace, roomId, { name, order, condition: 'good' });
  }
  for (const kind of ['electricity', 'gas', 'water_cold']) {
    await insertRecord(workspace, 'meter_reading', { reportId, kind, status: 'none' });
  }
  await insertRecord(workspace, 'key_entry', { reportId, label: 'Front door', purpose: 'Flat' });
  return { workspace, reportId, roomId, tenantId, landlordId };
}

export function insertPhotos({ database }, count, fields) {
  const photos = Array.from({ length: count }, (_, index) => ({
    kind: 'photo',
    capturedAt: new Date(Date.UTC(2027, 0, 10, 10, 0, index)).toISOString(),
    width: 1600,
    height: 1200,
    digests: ['a'.repeat(64)],
    thumbnailFileId: randomUUID(),
    thumbnailSha256: 'b'.repeat(64),
    ...fields,
  }));
  return database.write((transaction) => createRecords(transaction, 'media', photos));
}

export function readDocument({ workspace, reportId }) {
  return workspace.database.read((queries) => loadDocument(queries, reportId));
}

export async function createReadyReport() {
  const report = await createCompleteDraft();
  await finaliseDraft(report.workspace.database, report.reportId);
  return report;
}

export async function insertSignature(report, partyId, fields = {}) {
  const { snapshot, snapshotRecord } = await readDocument(report);
  const party = snapshot.parties.find(({ id }) => id === partyId);
  return report.workspace.database.write((transaction) =>
    addSignature(transaction, {
      snapshotId: snapshotRecord.id,
      partyId,
      signerName: party.fullName,
      signerCapacity: party.roleText,
      signedAt: '2027-01-10T11:00:00.000Z',
      timeZone: 'Europe/Paris',
      ...fields,
    }),
  );
}

export async function createSignedReport() {
  const report = await createReadyReport();
  await insertSignature(report, report.tenantId);
  await insertSignature(report, report.landlordId);
  return report;
}
