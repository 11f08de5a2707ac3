import path from 'node:path';

import type { ApiSession } from '@/dev/temporaryStack';
import { countUnsyncedEdits } from '@/features/sync/data/syncState';
import type { ChangePage } from '@/features/sync/domain/protocol';

import { type ActionContext, addRecord, resolveOneConflict, weightedActions } from './actions';
import type { History } from './History';
import { checkInvariants } from './invariants';
import { SeededRandom } from './random';
import { InjectedFault, SimulatedDevice } from './SimulatedDevice';

const STEP_COUNT = 45;
const SYNC_PROBABILITY = 0.25;
const RESTART_PROBABILITY = 0.03;
const FAULT_PROBABILITY = 0.12;
const EDIT_DURING_REQUEST_PROBABILITY = 0.2;
const MAX_SETTLING_ROUND_COUNT = 30;

async function createReport(context: ActionContext): Promise<string> {
  const address = { addressLine1: '14 rue des Lilas', postcode: '69003', city: 'Lyon' };
  const propertyId = await addRecord(context, 'property', address);
  const contactId = await addRecord(context, 'contact', { fullName: 'Camille Exemple' });
  const inspectedAt = new Date().toISOString();
  const reportId = await addRecord(context, 'report', { propertyId, type: 'move_in', inspectedAt });
  for (const role of ['tenant', 'landlord']) {
    await addRecord(context, 'report_party', { reportId, contactId, role });
  }
  await addRecord(context, 'item', { roomId: await addRecord(context, 'room', { reportId }) });
  return `creates ${JSON.stringify(context.history.records)}`;
}

async function pullPage({ client }: ApiSession, since: number): Promise<ChangePage> {
  return (await client.get('/changes', { params: { since, limit: 5000 } })).data;
}

/** Throws if an invariant fails. `history.log` then tells how to get there. */
export async function runSeed(
  seed: number,
  sessions: ApiSession[],
  databaseDirectory: string,
  history: History,
): Promise<void> {
  const random = new SeededRandom(seed);
  // A pull from beyond the end returns no change, and the team's current cursor.
  const { cursor } = await pullPage(sessions[0]!, Number.MAX_SAFE_INTEGER);
  const devices = sessions.map(
    (session, index) =>
      new SimulatedDevice(`device${index}`, session, path.join(databaseDirectory, `${index}.db`)),
  );

  async function performAction(
    device: SimulatedDevice,
    action: (context: ActionContext) => Promise<string | undefined>,
  ) {
    const description = await device.database.write((transaction) =>
      action({ transaction, deviceName: device.name, history, random }),
    );
    if (description) history.log.push(`${device.name} ${description}`);
    return description !== undefined;
  }

  async function synchronizeWithFaults(device: SimulatedDevice) {
    history.log.push(`${device.name} syncs`);
    await device.synchronize(async (stage) => {
      if (stage === 'response' && random.drawBoolean(EDIT_DURING_REQUEST_PROBABILITY)) {
        await performAction(device, random.pickEntry(weightedActions)!);
      }
      if (!random.drawBoolean(FAULT_PROBABILITY)) return;
      history.log.push(`${device.name} loses the ${stage}`);
      throw new InjectedFault();
    });
  }

  /** Syncs and resolves conflicts until a whole round has nothing to send. */
  async function settleDevices() {
    let idleCount = 0;
    for (let turn = 0; idleCount < devices.length; turn += 1) {
      if (turn > MAX_SETTLING_ROUND_COUNT * devices.length)
        throw new Error('The devices never settle.');
      const device = devices[turn % devices.length]!;
      let isIdle = (await device.database.read(countUnsyncedEdits)) === 0;
      history.log.push(`${device.name} syncs without faults`);
      await device.synchronize();
      while (await performAction(device, resolveOneConflict)) isIdle = false;
      idleCount = isIdle ? idleCount + 1 : 0;
    }
  }

  try {
    for (const device of devices) await device.install(cursor);
    await performAction(devices[0]!, createReport);
    for (const device of devices) await device.synchronize();
    for (let step = 0; step < STEP_COUNT; step += 1) {
      const device = random.pickEntry(devices)!;
      if (random.drawBoolean(RESTART_PROBABILITY)) await device.restart();
      if (random.drawBoolean(SYNC_PROBABILITY)) await synchronizeWithFaults(device);
      else await performAction(device, random.pickEntry(weightedActions)!);
    }
    await settleDevices();
    await checkInvariants(devices, (await pullPage(sessions[0]!, cursor)).changes, history);
  } finally {
    await Promise.all(devices.map((device) => device.database?.close()));
  }
}
