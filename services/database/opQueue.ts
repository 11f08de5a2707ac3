import { desc, eq } from 'drizzle-orm';
import { chunk, isEqual } from 'es-toolkit';

import type { Queries, Transaction } from './LocalDatabase';
import { type SyncOp, syncOps, syncStates } from './schema/sync';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

export type OpContent = Omit<SyncOp, 'sequence' | 'id' | 'createdAt' | 'isSent'>;

export async function queueOps(
  transaction: Transaction,
  contents: (OpContent & { sequence?: number })[],
): Promise<void> {
  const createdAt = new Date().toISOString();
  for (const batch of chunk(contents, ROWS_PER_STATEMENT)) {
    const ops = batch.map((content) => ({ ...content, id: transaction.createId(), createdAt }));
    await transaction.insert(syncOps).values(ops);
  }
}

/** Queues an update, or folds it into the last op if that one changes the same fields. */
export async function queueUpdate(transaction: Transaction, content: OpContent): Promise<void> {
  const [lastOp] = await transaction
    .select()
    .from(syncOps)
    .orderBy(desc(syncOps.sequence))
    .limit(1);
  const isFoldable =
    lastOp?.op === 'upsert' &&
    !lastOp.isSent &&
    lastOp.entityId === content.entityId &&
    isEqual(Object.keys(lastOp.basePayload), Object.keys(content.payload));
  if (!isFoldable) return queueOps(transaction, [content]);
  await transaction
    .update(syncOps)
    .set({ payload: content.payload, createdAt: new Date().toISOString() })
    .where(eq(syncOps.sequence, lastOp.sequence));
}

/** The cursor up to which this device has seen the team's changes. */
export async function readPulledCursor(queries: Queries): Promise<number> {
  const [state] = await queries.select().from(syncStates);
  return state?.cursor ?? 0;
}
