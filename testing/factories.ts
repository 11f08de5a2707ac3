import { randomUUID } from 'node:crypto';

import { openNodeDatabase } from '@/dev/nodeDatabase';
import { classifyItemName } from '@/features/catalog';
import { createRecord, findRecord, memberships, teams } from '@/services/database';

export async function createWorkspace({ role = 'owner' } = {}) {
  const [userId, teamId] = [randomUUID(), randomUUID()];
  const database = await openNodeDatabase(userId);
  const metadata = { version: 1, updatedAt: new Date().toISOString() };
  await database.write(async (transaction) => {
    await transaction.insert(teams).values({
      ...metadata,
      id: teamId,
      name: 'Agence Exemple',
      address: '2 rue Neuve, 69002 Lyon',
    });
    await transaction.insert(memberships).values({
      ...metadata,
      id: randomUUID(),
      userId,
      email: 'agent@example.com',
      role,
      status: 'active',
    });
  });
  return { database, userId, teamId };
}

export function insertRecord({ database }, entity, fields) {
  return database.write((transaction) => createRecord(transaction, entity, fields));
}

export function readRecord({ database }, entity, id) {
  return database.read((queries) => findRecord(queries, entity, id));
}

export function readTable({ database }, table) {
  return database.read((queries) => queries.select().from(table));
}

export function insertProperty(workspace, fields = {}) {
  return insertRecord(workspace, 'property', {
    addressLine1: '14 rue des Lilas',
    postcode: '69003',
    city: 'Lyon',
    roomCount: 2,
    ...fields,
  });
}

export function insertContact(workspace, fields = {}) {
  return insertRecord(workspace, 'contact', {
    fullName: 'Camille Exemple',
    role: 'tenant',
    ...fields,
  });
}

export async function insertReport(workspace, fields = {}) {
  return insertRecord(workspace, 'report', {
    propertyId: fields.propertyId ?? (await insertProperty(workspace)),
    type: 'move_in',
    inspectedAt: '2027-01-10T10:00:00.000Z',
    ...fields,
  });
}

export function insertRoom(workspace, reportId, fields = {}) {
  return insertRecord(workspace, 'room', {
    reportId,
    name: 'Cuisine',
    roomType: 'kitchen',
    ...fields,
  });
}

export function insertItem(workspace, roomId, { name = 'Sol', ...fields } = {}) {
  return insertRecord(workspace, 'item', { roomId, ...classifyItemName(name), ...fields });
}
