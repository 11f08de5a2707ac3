/**
 * The two sync routes of one team, in memory, for Jest. It has the server's merge, delete, role
 * and signing rules, but validates no field values and knows nothing of files or payments.
 */
import { cloneDeep, sortBy } from 'es-toolkit';

import {
  type Change,
  type ChangePage,
  SyncError,
  type SyncRequest,
  type SyncResponse,
  type SyncTransport,
} from '@/features/sync/domain/protocol';

import { applyOp, type Member, type OpContext, type ReportWrite, type WireOp } from './ops';
import { OpRejection, RowTable } from './rows';

type Outcome = Pick<SyncResponse, 'conflicts' | 'rejected'>;

const copyJson = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

export class InMemorySyncServer {
  private readonly table = new RowTable();
  private outcomes = new Map<string, Outcome>();
  private reportWrites: ReportWrite[] = [];
  private syncEpoch = new Date(0).toISOString();

  constructor(private readonly pageSize = 5000) {}

  createTransport(member: Member): SyncTransport {
    return {
      pushOps: async (request) => copyJson(this.pushOps(member, copyJson(request))),
      pullChanges: async (since) => copyJson(this.pullChanges(since)),
    };
  }

  /** Returns a function that restores the current state and starts a new epoch. */
  createBackup(): () => void {
    const { table, outcomes, reportWrites } = this;
    const backup = cloneDeep({ rows: table.rows, cursor: table.cursor, outcomes, reportWrites });
    return () => {
      Object.assign(table, { rows: backup.rows, cursor: backup.cursor });
      this.outcomes = backup.outcomes;
      this.reportWrites = backup.reportWrites;
      this.syncEpoch = table.createTimestamp();
    };
  }

  private pushOps(member: Member, request: SyncRequest): SyncResponse {
    const { table, syncEpoch, reportWrites } = this;
    if (request.syncEpoch && request.syncEpoch !== syncEpoch) throw new SyncError('epochChanged');
    table.cursor += 1;
    const context = { table, member, reportWrites, deviceId: request.deviceId ?? member.userId };
    const response: SyncResponse = {
      appliedIds: [],
      conflicts: [],
      rejected: [],
      cursor: table.cursor,
      syncEpoch,
      page: null,
    };
    for (const op of request.ops as WireOp[]) {
      const outcome = this.outcomes.get(op.id) ?? this.computeOutcome(context, op);
      this.outcomes.set(op.id, outcome);
      response.conflicts.push(...outcome.conflicts);
      response.rejected.push(...outcome.rejected);
      if (outcome.conflicts.length + outcome.rejected.length === 0) response.appliedIds.push(op.id);
    }
    if (typeof request.since === 'number') response.page = this.pullChanges(request.since);
    return response;
  }

  private computeOutcome(context: OpContext, op: WireOp): Outcome {
    const outcome: Outcome = { conflicts: [], rejected: [] };
    try {
      for (const { row, ...conflict } of applyOp(context, op)) {
        row.cursor = this.table.cursor;
        outcome.conflicts.push({
          opId: op.id,
          entity: row.entity,
          entityId: row.payload.id,
          ...conflict,
        });
      }
      if (outcome.conflicts.length === 0) return outcome;
    } catch (error) {
      if (!(error instanceof OpRejection)) throw error;
      outcome.rejected.push({ opId: op.id, status: error.status, code: error.code });
    }
    // The device pulls these rows again, which undoes what did not apply.
    const root = this.table.rows.get(op.entityId);
    for (const row of root ? this.table.listSubtree(root) : []) row.cursor = this.table.cursor;
    return outcome;
  }

  private pullChanges(since: number): ChangePage {
    const pendingRows = sortBy(
      this.table.findRows((row) => row.cursor > since),
      ['cursor'],
    );
    const cursor = pendingRows[this.pageSize - 1]?.cursor ?? this.table.cursor;
    const changes = pendingRows
      .filter((row) => row.cursor <= cursor)
      .map(({ entity, payload, deletionBaseCursor }) => {
        const { id: entityId, version, deletedAt } = payload;
        return {
          entity,
          entityId,
          version,
          deleted: deletedAt !== null,
          deletionBaseCursor,
          payload,
        } as unknown as Change;
      });
    const remainingCount = pendingRows.length - changes.length;
    return {
      changes,
      cursor,
      hasMore: remainingCount > 0,
      remainingCount,
      syncEpoch: this.syncEpoch,
    };
  }
}
