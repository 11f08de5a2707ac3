/** A database that an earlier release wrote must open in this one. Never regenerate a fixture. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openNodeConnection } from '@/dev/nodeDatabase';
import { InMemorySyncServer } from '@/dev/syncServer';
import { items, LocalDatabase, migrateDatabase } from '@/services/database';
import { readTable } from '@/testing/factories';

import { countUnsyncedEdits } from '../data/syncState';
import { runSync } from '../engine/runSync';
import { createDevice } from './devices';

const USER_ID = '00000000-0000-4000-8000-000000000001';

async function openMigratedConnection(script = '') {
  const connection = openNodeConnection();
  await connection.executeScript(script);
  await migrateDatabase(connection);
  return connection;
}

function readSchema(connection) {
  return connection.executeStatement('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe.each(['device_1.sql'])('the stored database %s', (fileName) => {
  const dump = readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');

  test('migrates to the schema of a new installation', async () => {
    const expectedSchema = await readSchema(await openMigratedConnection());

    const connection = await openMigratedConnection(dump);

    expect(await readSchema(connection)).toEqual(expectedSchema);
  });

  test('delivers its pending ops to another device', async () => {
    const server = new InMemorySyncServer();
    const teammate = await createDevice(server);
    const context = { userId: USER_ID, createId: randomUUID };
    const database = new LocalDatabase(await openMigratedConnection(dump), context);

    await runSync(database, server.createTransport({ userId: USER_ID, role: 'owner' }));
    await teammate.sync();

    const liveItems = (await readTable(teammate, items)).filter((item) => !item.deleted);
    expect(liveItems).toMatchObject([
      { name: 'Sol', condition: 'fair', description: 'Rayé près de l’évier' },
    ]);
    expect(await database.read(countUnsyncedEdits)).toBe(0);
  });
});
