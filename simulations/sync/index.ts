/** Runs the app's sync code on three simulated devices against the real server. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { range } from 'es-toolkit';

import { runWithTemporaryStack, signInWithRole } from '@/dev/temporaryStack';

import { History } from './History';
import { runSeed } from './runSeed';

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    'first-seed': { type: 'string', default: '1' },
    port: { type: 'string', default: '8500' },
  },
});

function parseInteger(name: keyof typeof options): number {
  if (!/^[1-9]\d*$/.test(options[name])) throw new Error(`--${name} must be a positive integer.`);
  return Number(options[name]);
}

async function runSimulation(apiUrl: string, seeds: number[]): Promise<void> {
  const owner = await signInWithRole(apiUrl, 'owner');
  const member = await signInWithRole(apiUrl, 'member');

  const failedSeeds = [];
  let editCount = 0;
  for (const seed of seeds) {
    const history = new History();
    const databaseDirectory = await mkdtemp(path.join(tmpdir(), 'palier-simulation-'));
    try {
      await runSeed(seed, [owner, owner, member], databaseDirectory, history);
    } catch (error) {
      if (failedSeeds.length === 0) console.error(history.log.join('\n'));
      console.error(`Seed ${seed} failed: ${error}`);
      failedSeeds.push(seed);
    } finally {
      await rm(databaseDirectory, { recursive: true });
    }
    editCount += history.edits.length;
    if (seed % 100 === 0) console.error(`Finished seed ${seed}.`);
  }
  console.log(JSON.stringify({ seedCount: seeds.length, editCount, failedSeeds }));
  process.exitCode = failedSeeds.length > 0 ? 1 : 0;
}

const firstSeed = parseInteger('first-seed');
const seeds = range(firstSeed, firstSeed + parseInteger('seeds'));
void runWithTemporaryStack(parseInteger('port'), (apiUrl) => runSimulation(apiUrl, seeds));
