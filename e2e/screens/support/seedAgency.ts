import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Schemas } from '@/services/api';

import { apiUrl } from '../../environment';
import { createAccount } from '../../fixtures';

export const PASSWORD = 'cheval agrafe pile correct';

export const VIEWFINDER_PATH = path.resolve(__dirname, '../../../.cache/viewfinder.mjpeg');

type ReportName = 'draft' | 'complete' | 'signed' | 'issued' | 'large';

export type Agency = {
  email: string;
  memberEmail: string;
  reports: Record<ReportName, Schemas['ReportSnapshot']>;
};

export function readAgency(): Agency {
  return JSON.parse(readFileSync(process.env.AGENCY_PATH!, 'utf8'));
}

/** Creates the team that the tours share. A report is edited by one tour at most. */
export default async function seedAgency() {
  const domain = `${randomUUID().slice(0, 4)}.example.com`;
  const owner = await createAccount(`helene@${domain}`, 'fr');
  for (const name of ['theo', 'salome']) {
    await owner.api.post('/team/invitations', { data: { email: `${name}@${domain}` } });
  }
  const member = await createAccount(`theo@${domain}`, 'fr');
  for (const [{ api }, fullName] of [
    [owner, 'Hélène Marchand'],
    [member, 'Théo Nguyen'],
  ] as const) {
    await api.patch('/account', { data: { fullName } });
    await api.put('/account/password', { data: { newPassword: PASSWORD } });
  }
  await owner.api.put('/team', {
    data: { name: 'Marchand Immobilier', address: '2 place du Marché\n69001 Lyon' },
  });

  const command = ['scripts/runPython.mjs', '-m', 'dev.screen_data', apiUrl, VIEWFINDER_PATH];
  const output = execFileSync('node', command, {
    cwd: path.resolve(__dirname, '../../..'),
    env: { ...process.env, SESSION_TOKEN: owner.token },
    encoding: 'utf8',
  });
  const agency: Agency = {
    email: owner.email,
    memberEmail: member.email,
    reports: JSON.parse(output),
  };

  const directory = mkdtempSync(path.join(tmpdir(), 'palier-screens-'));
  process.env.AGENCY_PATH = path.join(directory, 'agency.json');
  writeFileSync(process.env.AGENCY_PATH, JSON.stringify(agency));
  return () => rmSync(directory, { recursive: true });
}
