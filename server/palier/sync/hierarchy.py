"""Navigation between rows and their owners, and the cascade of tombstones."""

from datetime import timedelta

from palier.columns import get_current_time
from palier.sync.entities import ENTITIES
from palier.sync.row_store import Row, RowStore
from palier.sync.timestamps import truncate_to_milliseconds


def get_parent(store: RowStore, row: Row) -> Row | None:
    for column, name in row.entity.parents.items():
        if row[column] is not None:
            return store.get_row(name, row[column])
    return None


def get_report(store: RowStore, row: Row) -> Row | None:
    """Return the report that contains `row`, or `row` if it is a report."""
    current_row: Row | None = row
    while current_row and current_row.entity.name != "report":
        current_row = get_parent(store, current_row)
    return current_row


def find_descendants(store: RowStore, root: Row) -> list[Row]:
    """Return the editable rows below `root`. Snapshots and signatures follow no cascade."""
    rows_by_entity = {root.entity.name: {root}}
    # ENTITIES lists each entity after its parents.
    for entity in ENTITIES.values():
        for column, parent_name in entity.parents.items():
            if entity.access == "editable" and parent_name in rows_by_entity:
                parent_ids = [parent["id"] for parent in rows_by_entity[parent_name]]
                children = store.find_rows(entity.name, column, parent_ids)
                rows_by_entity.setdefault(entity.name, set()).update(children)
    return [row for rows in rows_by_entity.values() for row in rows if row is not root]


def find_deletion_root(store: RowStore, row: Row) -> Row:
    """Return the row whose delete cascaded to the deleted `row`."""
    parent = get_parent(store, row)
    if parent and parent["deleted_at"] == row["deleted_at"]:
        return find_deletion_root(store, parent)
    return row


def delete_rows(store: RowStore, rows: list[Row], base_cursor: int | None) -> None:
    """Give the live `rows` a `deleted_at` that no other of `rows` has: it identifies the delete."""
    later_times = [row["deleted_at"] + timedelta(milliseconds=1) for row in rows if row.is_deleted]
    deleted_at = truncate_to_milliseconds(max([get_current_time(), *later_times]))
    for row in rows:
        if not row.is_deleted:
            store.update_row(row, deleted_at=deleted_at, deletion_base_cursor=base_cursor)


def inherit_deletion(store: RowStore, row: Row) -> None:
    """Delete a live `row` that was just placed under a deleted parent."""
    parent = get_parent(store, row)
    if parent and parent.is_deleted and not row.is_deleted:
        for orphan in (row, *find_descendants(store, row)):
            if not orphan.is_deleted:
                store.update_row(
                    orphan,
                    deleted_at=parent["deleted_at"],
                    deletion_base_cursor=parent["deletion_base_cursor"],
                )


def restore_row(store: RowStore, row: Row) -> None:
    """Reverse the deletes of `row` and of its ancestors, with their cascades."""
    if parent := get_parent(store, row):
        restore_row(store, parent)
    if deleted_at := row["deleted_at"]:
        for candidate in (row, *find_descendants(store, row)):
            if candidate["deleted_at"] == deleted_at:
                store.update_row(candidate, deleted_at=None, deletion_base_cursor=None)
