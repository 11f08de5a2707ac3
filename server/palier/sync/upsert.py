"""Creates a row, or merges an op into it field by field."""

from typing import Any

from pydantic.alias_generators import to_camel

from palier.errors import ApiError
from palier.reports import lifecycle
from palier.sync.context import Conflict, PushContext
from palier.sync.entities import ENTITIES
from palier.sync.hierarchy import find_deletion_root, get_report, inherit_deletion
from palier.sync.references import build_not_found_error, check_references
from palier.sync.row_store import Row
from palier.sync.schemas import SyncOp
from palier.sync.validation import add_default_values, get_writable_fields


def apply_upsert(
    context: PushContext, op: SyncOp, row: Row | None, values: dict[str, Any]
) -> list[Conflict]:
    transition = None
    if op.entity == "report":
        transition = lifecycle.parse_transition(context.store, op, row, values)
        values = {key: values[key] for key in values if key not in lifecycle.LIFECYCLE_COLUMNS}

    if row is None:
        row = build_row(context, op, values)
        conflicts = _create_row(context, row)
        is_edit = True
    else:
        changed_values, conflicts = merge_fields(op, row, values)
        is_edit = bool(changed_values or conflicts)
        if is_edit:
            conflicts += _update_row(context, row, changed_values)

    if transition:
        conflicts += lifecycle.apply_transition(context, row, transition)
    if row.is_deleted and (is_edit or transition):
        # The edit is kept under the tombstone, so that a restore brings it back.
        root = find_deletion_root(context.store, row)
        conflicts.append(Conflict(root, "deleted_at", None, root["deleted_at"]))
    return conflicts


def merge_fields(
    op: SyncOp, row: Row, values: dict[str, Any]
) -> tuple[dict[str, Any], list[Conflict]]:
    """Split `values` into those that change `row` and those that conflict with it."""
    fields = get_writable_fields(row.entity)
    base_payload = op.base_payload or {}
    changed_values, conflicts = {}, []
    for column, value in values.items():
        key, stored_value = to_camel(column), row[column]
        if value == stored_value:
            continue
        if key in base_payload:
            is_base_current = fields[key].matches_value(base_payload[key], stored_value)
        else:
            is_base_current = op.base_version == row["version"]
        if is_base_current:
            changed_values[column] = value
        else:
            conflicts.append(Conflict(row, column, value, stored_value))
    return changed_values, conflicts


def build_row(context: PushContext, op: SyncOp, values: dict[str, Any]) -> Row:
    """Return the checked row that `op` creates, without storing it."""
    entity = ENTITIES[op.entity]
    if not op.is_create:
        raise build_not_found_error(entity.name)
    server_values = {"id": op.entity_id, "created_by": context.member.user_id}
    row = Row(entity, add_default_values(entity, values) | server_values)
    check_references(context.store, row, row.values)
    return row


def _create_row(context: PushContext, row: Row) -> list[Conflict]:
    conflicts = lifecycle.register_edit(context, get_report(context.store, row))
    if row.entity.name == "media":
        # The upload may have finished before the row arrived.
        file = context.store.get_file(row["id"])
        row.values["remote_key"] = file.remote_key if file and file.completed_at else None
    context.store.insert_row(row)
    inherit_deletion(context.store, row)
    return conflicts


def _update_row(context: PushContext, row: Row, values: dict[str, Any]) -> list[Conflict]:
    check_references(context.store, row, values)
    report = get_report(context.store, row)
    if row is report and report["status"] != "draft" and values.keys() & {"property_id", "type"}:
        raise ApiError(409, "report_finalised", "propertyId and type change only in a draft.")
    conflicts = lifecycle.register_edit(context, report)
    if values:
        context.store.update_row(row, **values)
        inherit_deletion(context.store, row)
    return conflicts
