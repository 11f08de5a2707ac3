/** Which rows own which. A delete cascades along these relations, here and on the server. */
import { eq, getTableColumns, inArray, or, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type Entity, entityTables, type WritableEntity } from './entities';
import type { Queries } from './LocalDatabase';
import type { FieldValues } from './schema/sync';

export type RecordReference = { entity: WritableEntity; id: string };

/** Parents come before their children, and a row's nearest parent comes first. */
const parentFields: Partial<Record<Entity, Record<string, WritableEntity>>> = {
  report: { propertyId: 'property' },
  report_party: { reportId: 'report' },
  room: { reportId: 'report' },
  item: { roomId: 'room' },
  meter_reading: { reportId: 'report' },
  key_entry: { reportId: 'report' },
  media: { itemId: 'item', roomId: 'room', reportId: 'report' },
};

export function getParentReference(entity: Entity, row: FieldValues): RecordReference | undefined {
  const parent = Object.entries(parentFields[entity] ?? {}).find(([field]) => row[field]);
  return parent && { entity: parent[1], id: row[parent[0]] as string };
}

/** Returns, for each entity, the condition that selects `root` or its descendants. */
export function buildSubtreeConditions(
  queries: Queries,
  root: RecordReference,
): Map<WritableEntity, SQL> {
  const conditions = new Map([[root.entity, eq(entityTables[root.entity].id, root.id)]]);
  for (const [entity, parents] of Object.entries(parentFields)) {
    const columns: Record<string, SQLiteColumn> = getTableColumns(entityTables[entity as Entity]);
    const parentConditions = Object.entries(parents).flatMap(([field, parent]) => {
      const table = entityTables[parent];
      const condition = conditions.get(parent);
      if (!condition) return [];
      return inArray(
        columns[field]!,
        queries.select({ id: table.id }).from(table).where(condition),
      );
    });
    const condition = or(...parentConditions);
    if (condition) conditions.set(entity as WritableEntity, condition);
  }
  return conditions;
}
