"""Reads a page of changes. PostgreSQL builds the JSON, which is several times faster than Python.

One statement reads the whole page, so that it sees one database snapshot. It also checks the
membership, which saves the most frequent request a round trip.
"""

import json
from functools import cache

from pydantic.alias_generators import to_camel
from sqlalchemy import DateTime

from palier.auth.dependencies import SELECT_ACCESS, check_access
from palier.auth.tokens import TokenClaims
from palier.read_pool import ReadPool
from palier.sync.entities import ENTITIES, Entity
from palier.sync.epoch import SELECT_LAST_RESTORE, format_sync_epoch
from palier.sync.timestamps import POSTGRESQL_TIMESTAMP_FORMAT


def _build_column_sql(entity: Entity, column: str) -> str:
    value = f'"{column}"'
    if isinstance(entity.table.c[column].type, DateTime):
        value = f"to_char({value} AT TIME ZONE 'UTC', '{POSTGRESQL_TIMESTAMP_FORMAT}')"
    return f'{value} AS "{to_camel(column)}"'


def _build_entity_sql(entity: Entity) -> str:
    columns = ", ".join(_build_column_sql(entity, column) for column in entity.replicated_columns)
    return f"""
        SELECT '{entity.name}' AS entity, source.id AS "entityId", source.version,
            deleted_at IS NOT NULL AS deleted, deletion_base_cursor AS "deletionBaseCursor",
            row_to_json(payload) AS payload
        FROM "{entity.name}" AS source, LATERAL (SELECT {columns}) AS payload
        WHERE team_id = $1 AND cursor > $3 AND cursor <= (SELECT cursor FROM page_end)
    """


@cache
def _build_page_statement() -> str:
    """The parameters are those of `SELECT_ACCESS`, then `since` and `limit`."""
    # The upper bound excludes no row. Without it PostgreSQL expects a large team to have many
    # changes, and plans the statement at every execution, which costs more than running it.
    cursors = " UNION ALL ".join(
        f"""SELECT cursor FROM "{name}"
        WHERE team_id = $1 AND cursor > $3 AND cursor <= (SELECT cursor FROM newest)"""
        for name in ENTITIES
    )
    changes = " UNION ALL ".join(map(_build_entity_sql, ENTITIES.values()))
    # The page ends at a cursor value, so it holds every row of its last transaction.
    return f"""
        WITH newest AS (SELECT change_counter AS cursor FROM team WHERE id = $1),
        pending AS ({cursors}),
        page_end AS (
            SELECT coalesce(
                (SELECT cursor FROM pending ORDER BY cursor OFFSET $4 - 1 LIMIT 1),
                (SELECT cursor FROM newest)
            ) AS cursor
        ),
        change AS ({changes})
        SELECT
            access.*,
            (SELECT string_agg(row_to_json(change)::text, ',') FROM change) AS changes,
            page_end.cursor,
            (SELECT count(*) FROM pending WHERE cursor > page_end.cursor) AS remaining_count,
            ({SELECT_LAST_RESTORE})
        FROM ({SELECT_ACCESS}) AS access, page_end
    """


async def read_change_page(read_pool: ReadPool, claims: TokenClaims, since: int, limit: int) -> str:
    """Return the JSON text of a `ChangePage`, or refuse `claims` as `CurrentMember` does."""
    parameters = (claims.team_id, claims.session_id, since, limit)
    row = check_access(await read_pool.fetch_row(_build_page_statement(), *parameters))
    remaining_count = row["remaining_count"]
    return (
        f'{{"changes":[{row["changes"] or ""}],"cursor":{row["cursor"]},'
        f'"hasMore":{json.dumps(remaining_count > 0)},"remainingCount":{remaining_count},'
        f'"syncEpoch":"{format_sync_epoch(row["restored_at"])}"}}'
    )
