"""Checks that the rows and files that an op names belong to its team."""

from collections import defaultdict
from collections.abc import Iterator
from typing import Any
from uuid import UUID

from palier.errors import ApiError
from palier.sync.entities import ENTITIES, Entity, EntityName
from palier.sync.hierarchy import get_report
from palier.sync.row_store import Row, RowStore


def build_not_found_error(name: str) -> ApiError:
    return ApiError(404, "not_found", f"The team has no such {name}.")


def list_references(entity: Entity, values: dict[str, Any]) -> Iterator[tuple[EntityName, UUID]]:
    for column, name in (*entity.parents.items(), *entity.references.items()):
        match values.get(column):
            case UUID() as row_id:
                yield name, row_id
            case list(row_ids) | {"mediaIds": row_ids}:
                yield from ((name, UUID(row_id)) for row_id in row_ids)


def list_file_ids(entity: Entity, values: dict[str, Any]) -> list[UUID]:
    return [values[column] for column in entity.file_columns if values.get(column)]


def prefetch_rows(store: RowStore, writes: list[tuple[Entity, UUID, dict[str, Any]]]) -> None:
    """Load the written rows, the rows that they name and their ancestors up to the report.

    This takes one query per table.
    """
    row_ids: dict[EntityName, set[UUID]] = defaultdict(set)
    file_ids = []
    for entity, row_id, values in writes:
        file_ids += list_file_ids(entity, {"id": row_id, **values})
        row_ids[entity.name].add(row_id)
        for name, referenced_id in list_references(entity, values):
            row_ids[name].add(referenced_id)
    store.prefetch_files(file_ids)
    for entity in reversed(ENTITIES.values()):
        if entity.name not in row_ids:
            continue
        store.prefetch_rows(entity.name, row_ids[entity.name])
        for row_id in row_ids[entity.name]:
            if entity.name != "report" and (row := store.get_row(entity.name, row_id)):
                for column, name in entity.parents.items():
                    if row[column] is not None:
                        row_ids[name].add(row[column])


def check_references(store: RowStore, row: Row, values: dict[str, Any]) -> None:
    """Check `values`, which are about to be written to `row`."""
    entity = row.entity
    for name, row_id in list_references(entity, values):
        if store.belongs_to_other_team(name, row_id):
            raise build_not_found_error(name)
    for file_id in list_file_ids(entity, values):
        if (file := store.get_file(file_id)) and file.team_id != store.team_id:
            raise build_not_found_error("file")
    for column, name in entity.parents.items():
        if values.get(column) is None:
            continue
        parent = store.get_row(name, values[column])
        if parent is None:
            raise build_not_found_error(name)
        if name != "property" and get_report(store, parent) is not _get_own_report(store, row):
            raise ApiError(422, "invalid_field", f"{column} names a row of another report.")


def _get_own_report(store: RowStore, row: Row) -> Row | None:
    if "report_id" in row.values:
        return store.get_row("report", row["report_id"])
    return get_report(store, row)
