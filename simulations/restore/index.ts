/** Deploys, backs up and restores the server with the commands of docs/deployment.md. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { Deployment } from './Deployment';
import { runWithExternalServices } from './externalServices';
import { runScenario } from './runScenario';

const { values: options } = parseArgs({ options: { port: { type: 'string', default: '8800' } } });

function replaceUser(databaseUrl: string, username: string): string {
  return Object.assign(new URL(databaseUrl), { username }).href;
}

async function runSimulation(port: number): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'palier-restore-'));
  console.error(`Logs are written to ${directory}, which is deleted on success.`);
  const summary = await runWithExternalServices(directory, port, async (settings) => {
    const databaseUrl = settings.DATABASE_URL!;
    const deployment = new Deployment(directory, {
      ...settings,
      ADMIN_DATABASE_URL: new URL('/postgres', databaseUrl).href,
      OWNER_DATABASE_URL: replaceUser(databaseUrl, 'palier_owner'),
      DATABASE_URL: replaceUser(databaseUrl, 'palier_server'),
      BACKUP_DIRECTORY: path.join(directory, 'backup'),
      STATE_DIRECTORY: directory,
      UVICORN_PORT: String(port),
    });
    try {
      return await runScenario(deployment, directory, port);
    } finally {
      await deployment.stopProcesses();
    }
  });
  await rm(directory, { recursive: true });
  console.log(JSON.stringify(summary));
}

void runSimulation(Number(options.port));
