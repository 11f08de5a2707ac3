"""The rows that one sync request reads and writes, cached in memory and stored in bulk."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlmodel import Session, col, select

from palier.columns import get_current_time
from palier.database import execute_sql
from palier.media.models import StoredFile
from palier.sync.entities import ENTITIES, Entity, EntityName


@dataclass(eq=False, slots=True)
class Row:
    entity: Entity
    values: dict[str, Any]

    def __getitem__(self, column: str) -> Any:
        return self.values[column]

    @property
    def is_deleted(self) -> bool:
        return self.values["deleted_at"] is not None


@cache
def _build_select(entity: Entity, filter_column: str) -> str:
    columns = ", ".join(f'"{column.name}"' for column in entity.table.c)
    return f'SELECT {columns} FROM "{entity.name}" WHERE "{filter_column}" = ANY($1)'


@cache
def _build_upsert(entity: Entity) -> str:
    assignments = ", ".join(
        f'"{column.name}" = excluded."{column.name}"' for column in entity.table.c
    )
    return f"""
        INSERT INTO "{entity.name}"
        SELECT * FROM json_populate_recordset(NULL::"{entity.name}", $1)
        ON CONFLICT (id) DO UPDATE SET {assignments}
        WHERE "{entity.name}".team_id = excluded.team_id
    """


class RowStore:
    """Requires the team's lock, which keeps the cached rows current."""

    def __init__(self, session: Session, team_id: UUID, cursor: int) -> None:
        self.session = session
        self.team_id = team_id
        self.cursor = cursor
        self._current_time = get_current_time()
        self._rows: dict[EntityName, dict[UUID, Row | None]] = defaultdict(dict)
        self._foreign_ids: dict[EntityName, set[UUID]] = defaultdict(set)
        self._files: dict[UUID, StoredFile | None] = {}
        self._loaded_lookups: set[tuple[EntityName, str, UUID]] = set()
        self._changed_rows: dict[Entity, set[Row]] = defaultdict(set)

    def prefetch_rows(self, name: EntityName, row_ids: Iterable[UUID]) -> None:
        missing_ids = [row_id for row_id in set(row_ids) if row_id not in self._rows[name]]
        self._load_rows(name, "id", missing_ids)
        for row_id in missing_ids:
            self._rows[name].setdefault(row_id, None)

    def get_row(self, name: EntityName, row_id: UUID) -> Row | None:
        """Return the team's row, even a deleted one."""
        try:
            return self._rows[name][row_id]
        except KeyError:
            self.prefetch_rows(name, [row_id])
            return self._rows[name][row_id]

    def find_rows(self, name: EntityName, column: str, values: Iterable[UUID]) -> list[Row]:
        """Return the team's rows whose `column` is one of `values`, deleted rows included."""
        lookups = {(name, column, value) for value in values}
        self._load_rows(name, column, [value for *_, value in lookups - self._loaded_lookups])
        self._loaded_lookups |= lookups
        rows = self._rows[name].values()
        return [row for row in rows if row and (name, column, row[column]) in lookups]

    def belongs_to_other_team(self, name: EntityName, row_id: UUID) -> bool:
        return self.get_row(name, row_id) is None and row_id in self._foreign_ids[name]

    def prefetch_files(self, file_ids: Iterable[UUID]) -> None:
        if missing_ids := set(file_ids) - self._files.keys():
            files = self.session.exec(select(StoredFile).where(col(StoredFile.id).in_(missing_ids)))
            self._files |= dict.fromkeys(missing_ids) | {file.id: file for file in files}

    def get_file(self, file_id: UUID) -> StoredFile | None:
        """Return the file, whichever team it belongs to."""
        self.prefetch_files([file_id])
        return self._files[file_id]

    def insert_row(self, row: Row) -> None:
        row.values.update(
            team_id=self.team_id,
            created_at=self._current_time,
            deleted_at=None,
            deletion_base_cursor=None,
            version=0,
        )
        self._rows[row.entity.name][row["id"]] = row
        self.update_row(row)

    def update_row(self, row: Row, **values: Any) -> None:
        row.values.update(values, version=row["version"] + 1, updated_at=self._current_time)
        self.republish_row(row)

    def republish_row(self, row: Row) -> None:
        """Make devices pull `row` again, which undoes a local edit that the server refused."""
        row.values["cursor"] = self.cursor
        self._changed_rows[row.entity].add(row)

    def flush_rows(self) -> None:
        for entity, rows in self._changed_rows.items():
            rows_json = to_json([row.values for row in rows]).decode()
            execute_sql(self.session, _build_upsert(entity), rows_json)
        self._changed_rows.clear()

    def _load_rows(self, name: EntityName, column: str, values: list[UUID]) -> None:
        if not values:
            return
        entity = ENTITIES[name]
        for record in execute_sql(self.session, _build_select(entity, column), values).fetchall():
            row = Row(entity, record)
            if row["team_id"] == self.team_id:
                self._rows[name].setdefault(row["id"], row)
            else:
                self._foreign_ids[name].add(row["id"])
