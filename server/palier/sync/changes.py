"""Reads a page of changes. PostgreSQL builds the JSON, which is several times faster than Python.

One statement reads the whole page, so that it sees one database snapshot.
"""

import json
from functools import cache
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import DateTime, TextClause, text

from palier.database import get_read_engine
from palier.sync.entities import ENTITIES, Entity
from palier.sync.epoch import format_sync_epoch
from palier.sync.timestamps import POSTGRESQL_TIMESTAMP_FORMAT

DEFAULT_PAGE_SIZE = 5000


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
        WHERE team_id = :team_id AND cursor > :since AND cursor <= (SELECT cursor FROM page_end)
    """


@cache
def _build_page_statement() -> TextClause:
    cursors = " UNION ALL ".join(
        f'SELECT cursor FROM "{name}" WHERE team_id = :team_id AND cursor > :since'
        for name in ENTITIES
    )
    changes = " UNION ALL ".join(map(_build_entity_sql, ENTITIES.values()))
    # The page ends at a cursor value, so it holds every row of its last transaction.
    return text(f"""
        WITH pending AS ({cursors}),
        page_end AS (
            SELECT coalesce(
                (SELECT cursor FROM pending ORDER BY cursor OFFSET :limit - 1 LIMIT 1),
                (SELECT change_counter FROM team WHERE id = :team_id)
            ) AS cursor
        )
        SELECT
            (SELECT string_agg(row_to_json(change)::text, ',') FROM ({changes}) AS change),
            page_end.cursor,
            (SELECT count(*) FROM pending WHERE pending.cursor > page_end.cursor),
            (SELECT max(restored_at) FROM database_restore)
        FROM page_end
    """)


def read_change_page(team_id: UUID, since: int, limit: int) -> str:
    """Return the JSON text of a `ChangePage`."""
    parameters = {"team_id": team_id, "since": since, "limit": limit}
    with get_read_engine().connect() as connection:
        result = connection.execute(_build_page_statement(), parameters)
        changes, cursor, remaining_count, restored_at = result.one()
    return (
        f'{{"changes":[{changes or ""}],"cursor":{cursor},'
        f'"hasMore":{json.dumps(remaining_count > 0)},"remainingCount":{remaining_count},'
        f'"syncEpoch":"{format_sync_epoch(restored_at)}"}}'
    )
