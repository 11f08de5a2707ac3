import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import axios from 'axios';
import { keyBy, retry } from 'es-toolkit';

import { openNodeDatabase } from '@/dev/nodeDatabase';
import type { ApiSession } from '@/dev/temporaryStack';
import { countUnsyncedEdits } from '@/features/sync/data/syncState';
import type { ChangePage } from '@/features/sync/domain/protocol';
import { createHttpTransport } from '@/features/sync/engine/httpTransport';
import { runSync } from '@/features/sync/engine/runSync';
import {
  createRecord,
  deleteRecord,
  syncConflicts,
  type Transaction,
  updateRecord,
} from '@/services/database';

import type { Deployment } from './Deployment';

const EMAIL = 'inspector@example.com';
const CREDIT_EUROS = 50;
const POLLING = { retries: 480, delay: 250 };

const ERASE_SCRIPT = `
psql "$ADMIN_DATABASE_URL" -c 'DROP DATABASE palier' -c 'DROP ROLE palier_owner, palier_server'
rm -r "$MEDIA_DIRECTORY"`;

async function startServer(deployment: Deployment, apiUrl: string): Promise<void> {
  deployment.startProcesses();
  await retry(() => axios.get(`${apiUrl}/ready`), POLLING);
}

async function signUp(apiUrl: string, mailUrl: string): Promise<ApiSession> {
  await axios.post(`${apiUrl}/auth/code`, { email: EMAIL });
  const code = await retry(async () => {
    const { data: mails } = await axios.get(mailUrl, { params: { recipient: EMAIL } });
    assert.equal(mails.length, 1, 'The sign-in code was not mailed.');
    return mails[0].subject.match(/\d{6}/)[0];
  }, POLLING);
  const { data } = await axios.post(`${apiUrl}/auth/code/verify`, { email: EMAIL, code });
  const headers = { Authorization: `Bearer ${data.token}` };
  return { ...data, client: axios.create({ baseURL: apiUrl, headers }) };
}

/** Returns the id of a new report, paid from the balance and issued. */
async function issueReport(apiUrl: string, { token }: ApiSession): Promise<string> {
  const command = ['scripts/runPython.mjs', '-m', 'simulations.issue_report', apiUrl];
  const env = { ...process.env, API_TOKEN: token };
  return (await promisify(execFile)(process.execPath, command, { env })).stdout.trim();
}

async function readServerRows({ client }: ApiSession) {
  const { data } = await client.get<ChangePage>('/changes');
  return keyBy(data.changes, (change) => change.entityId);
}

function createContact(transaction: Transaction, fullName: string): Promise<string> {
  return createRecord(transaction, 'contact', { fullName, role: 'tenant' });
}

export async function runScenario(deployment: Deployment, directory: string, port: number) {
  const apiUrl = `http://127.0.0.1:${port}`;

  console.error('Deploying, then issuing a report from a credited balance.');
  await deployment.installRelease();
  await deployment.runSection('Database roles');
  await deployment.runSection('Migrations');
  await startServer(deployment, apiUrl);
  const session = await signUp(apiUrl, `http://127.0.0.1:${port + 1}/mails`);
  await deployment.runScript(`palier credit-team ${EMAIL} ${CREDIT_EUROS}`);
  const reportId = await issueReport(apiUrl, session);

  const database = await openNodeDatabase(session.userId, path.join(directory, 'device.db'));
  const synchronize = () => runSync(database, createHttpTransport(session.client));
  const renamedId = await database.write((transaction) => createContact(transaction, 'Old name'));
  const deletedId = await database.write((transaction) => createContact(transaction, 'Deleted'));
  await synchronize();

  console.error('Backing up, then making newer edits.');
  await deployment.runSection('Backup');
  const createdId = await database.write(async (transaction) => {
    await updateRecord(transaction, 'contact', renamedId, { fullName: 'New name' });
    await deleteRecord(transaction, 'contact', deletedId);
    return createContact(transaction, 'Created');
  });
  await synchronize();
  assert.equal(await database.read(countUnsyncedEdits), 0);
  const unsentId = await database.write((transaction) => createContact(transaction, 'Unsent'));

  async function readContactNames() {
    const rows = await readServerRows(session);
    return [renamedId, deletedId, createdId, unsentId].map((id) =>
      rows[id] && !rows[id].deleted ? (rows[id].payload as { fullName: string }).fullName : null,
    );
  }

  console.error('Erasing the database and the files, then restoring them.');
  await deployment.stopProcesses();
  await deployment.runScript(ERASE_SCRIPT);
  await deployment.runSection('Database roles');
  const restoreOutput = await deployment.runSection('Restore');
  assert.match(restoreOutput, /Checked 1 documents: 0 damaged files/);
  await startServer(deployment, apiUrl);
  const namesAfterRestore = await readContactNames();
  assert.deepEqual(namesAfterRestore, ['Old name', 'Deleted', null, null]);

  console.error('Syncing the device, then issuing another report.');
  await synchronize();
  const namesAfterSync = await readContactNames();
  assert.deepEqual(namesAfterSync, ['New name', null, 'Created', 'Unsent']);
  assert.deepEqual(await database.read((queries) => queries.select().from(syncConflicts)), []);
  await database.close();
  assert.equal((await session.client.post(`/reports/${reportId}/issue`)).data.status, 'issued');
  await issueReport(apiUrl, session);
  const { data: balance } = await session.client.get('/billing/balance');
  assert.equal(balance.balanceCents, CREDIT_EUROS * 100 - 2 * balance.priceCents);

  return { namesAfterRestore, namesAfterSync, balanceCents: balance.balanceCents };
}
