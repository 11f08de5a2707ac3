import { type Entity, type FieldValues, getParentReference } from '@/services/database';

export type Row = {
  entity: Entity;
  cursor: number;
  deletionBaseCursor: number | null;
  payload: FieldValues & { id: string; version: number; deletedAt: string | null };
};

export type Conflict = { row: Row; field: string; localValue: unknown; remoteValue: unknown };

export class OpRejection extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The op was rejected with status ${status} and code ${code}.`);
  }
}

/** The rows of one team and its change counter. */
export class RowTable {
  rows = new Map<string, Row>();
  cursor = 0;
  private lastTime = 0;

  /** Never returns the same timestamp twice: one identifies a delete, another an epoch. */
  createTimestamp(): string {
    this.lastTime = Math.max(Date.now(), this.lastTime + 1);
    return new Date(this.lastTime).toISOString();
  }

  getRow(id: unknown): Row {
    const row = this.rows.get(id as string);
    if (!row) throw new OpRejection(404, 'not_found');
    return row;
  }

  findRows(isMatch: (row: Row) => unknown): Row[] {
    return [...this.rows.values()].filter(isMatch);
  }

  updateRow(row: Row, values: FieldValues = {}): void {
    const metadata = { version: row.payload.version + 1, updatedAt: this.createTimestamp() };
    Object.assign(row.payload, values, metadata);
    row.cursor = this.cursor;
    this.rows.set(row.payload.id, row);
  }

  /** Returns `row`, then its ancestors. Throws if one is missing. */
  listLineage(row: Row): Row[] {
    const parent = getParentReference(row.entity, row.payload);
    return parent ? [row, ...this.listLineage(this.getRow(parent.id))] : [row];
  }

  listSubtree(root: Row): Row[] {
    return this.findRows((row) => this.listLineage(row).includes(root));
  }

  getReport(row: Row): Row | undefined {
    return this.listLineage(row).find(({ entity }) => entity === 'report');
  }

  restoreRow(row: Row): void {
    for (const ancestor of this.listLineage(row).reverse()) {
      const { deletedAt } = ancestor.payload;
      for (const descendant of deletedAt ? this.listSubtree(ancestor) : []) {
        if (descendant.payload.deletedAt === deletedAt)
          this.updateRow(descendant, { deletedAt: null });
      }
    }
  }
}
