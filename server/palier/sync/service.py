"""Applies the ops of a sync request, in order, in one transaction."""

from typing import Any

from pydantic_core import to_json
from sqlmodel import Session

from palier.auth.dependencies import Member
from palier.database import execute_sql
from palier.documents.signed_copy import send_signed_copy
from palier.errors import ApiError
from palier.reports.models import Report
from palier.sync.context import Conflict, PushContext
from palier.sync.cursor import lock_team
from palier.sync.deletion import apply_delete, apply_restore
from palier.sync.entities import ENTITIES
from palier.sync.epoch import SELECT_LAST_RESTORE, format_sync_epoch
from palier.sync.evidence import append_evidence
from palier.sync.hierarchy import find_descendants
from palier.sync.references import build_not_found_error, prefetch_rows
from palier.sync.row_store import RowStore
from palier.sync.schemas import (
    MAX_OP_COUNT,
    FieldConflict,
    MalformedOp,
    PushResult,
    RejectedOp,
    SyncOp,
    SyncRequest,
)
from palier.sync.upsert import apply_upsert
from palier.sync.validation import parse_payload

Outcome = dict[str, Any]
"""Empty for an applied op; otherwise it has the key `conflicts` or `rejection`."""

_SELECT_EPOCH_AND_OUTCOMES = f"""
    SELECT ({SELECT_LAST_RESTORE}), coalesce(jsonb_object_agg(op_id, outcome), '{{}}') AS outcomes
    FROM op_result WHERE team_id = $1 AND op_id = ANY($2)
"""
_INSERT_OUTCOMES_AND_REPORT_WRITES = """
    WITH inserted_outcome AS (
        INSERT INTO op_result (team_id, op_id, outcome) SELECT $1, key, value FROM jsonb_each($2)
    )
    INSERT INTO report_write (team_id, report_id, device_id, cursor)
    SELECT $1, unnest(CAST($3 AS uuid[])), $4, $5
    ON CONFLICT (report_id, device_id) DO UPDATE SET cursor = excluded.cursor
"""


def push_ops(session: Session, member: Member, request: SyncRequest) -> PushResult:
    if len(request.ops) > MAX_OP_COUNT:
        raise ApiError(413, "too_many_ops", f"A request may have at most {MAX_OP_COUNT} ops.")

    # The lock also serialises concurrent replays of an op.
    store = RowStore(session, member.team_id, lock_team(session, member.team_id))
    ops = {op.id: op for op in request.ops}
    [stored] = execute_sql(session, _SELECT_EPOCH_AND_OUTCOMES, member.team_id, list(ops))
    sync_epoch = format_sync_epoch(stored["restored_at"])
    if request.sync_epoch not in (None, sync_epoch):
        raise ApiError(409, "sync_epoch_changed", "The server was restored. Pull from cursor 0.")

    context = PushContext(store, member, request.device_id or member.user_id)
    new_ops = [op for op in ops.values() if op.id not in stored["outcomes"]]
    new_outcomes = _apply_ops(context, new_ops)
    _store_effects(context, new_outcomes)

    outcomes: dict[str, Outcome] = stored["outcomes"] | new_outcomes
    return PushResult(
        applied_ids=[op_id for op_id in ops if not outcomes[op_id]],
        conflicts=[
            FieldConflict(op_id=op_id, **conflict)
            for op_id in ops
            for conflict in outcomes[op_id].get("conflicts", [])
        ],
        rejected=[
            RejectedOp(op_id=op_id, **outcomes[op_id]["rejection"])
            for op_id in ops
            if "rejection" in outcomes[op_id]
        ],
        cursor=store.cursor,
        sync_epoch=sync_epoch,
    )


def _apply_ops(context: PushContext, ops: list[SyncOp | MalformedOp]) -> dict[str, Outcome]:
    outcomes: dict[str, Outcome] = {}
    parsed_ops: list[tuple[SyncOp, dict[str, Any]]] = []
    for op in ops:
        if isinstance(op, MalformedOp):
            outcomes[op.id] = {"rejection": {"status": 422, "code": "invalid_op"}}
            continue
        try:
            parsed_ops.append((op, _parse_op(context.member, op)))
        except ApiError as error:
            outcomes[op.id] = _reject_op(context.store, op, error)

    writes = [(ENTITIES[op.entity], op.entity_id, values) for op, values in parsed_ops]
    prefetch_rows(context.store, writes)
    for op, values in parsed_ops:
        try:
            conflicts = _apply_op(context, op, values)
        except ApiError as error:
            outcomes[op.id] = _reject_op(context.store, op, error)
        else:
            outcomes[op.id] = _record_conflicts(context.store, op, conflicts) if conflicts else {}
    return outcomes


def _parse_op(member: Member, op: SyncOp) -> dict[str, Any]:
    entity = ENTITIES[op.entity]
    if entity.access == "read_only":
        raise ApiError(403, "read_only_entity", f"Only the server writes {entity.name}.")
    if entity.name == "room_template" and member.role != "owner":
        raise ApiError(403, "owner_required", "Only an owner may edit templates.")
    return parse_payload(entity, op.payload or {}) if op.op == "upsert" else {}


def _apply_op(context: PushContext, op: SyncOp, values: dict[str, Any]) -> list[Conflict]:
    """Every handler raises ApiError before its first write, so a rejected op changes nothing."""
    if context.store.belongs_to_other_team(op.entity, op.entity_id):
        raise build_not_found_error(op.entity)
    row = context.store.get_row(op.entity, op.entity_id)
    if ENTITIES[op.entity].access == "append_only":
        return append_evidence(context, op, row, values)
    if op.op == "upsert":
        return apply_upsert(context, op, row, values)
    if row is None:
        raise build_not_found_error(op.entity)
    return apply_delete(context, op, row) if op.op == "delete" else apply_restore(context, row)


def _reject_op(store: RowStore, op: SyncOp, error: ApiError) -> Outcome:
    _republish_rows(store, op)
    return {"rejection": {"status": error.status, "code": error.code}}


def _record_conflicts(store: RowStore, op: SyncOp, conflicts: list[Conflict]) -> Outcome:
    _republish_rows(store, op)
    for conflict in conflicts:
        store.republish_row(conflict.row)
    return {"conflicts": [conflict.serialize() for conflict in conflicts]}


def _republish_rows(store: RowStore, op: SyncOp) -> None:
    """Send the device the server's version of every row that `op` changed locally."""
    row = store.get_row(op.entity, op.entity_id)
    if row is None or row.entity.access != "editable":
        return
    descendants = [] if op.op == "upsert" else find_descendants(store, row)
    for affected_row in (row, *descendants):
        store.republish_row(affected_row)


def _store_effects(context: PushContext, outcomes: dict[str, Outcome]) -> None:
    store = context.store
    store.flush_rows()
    execute_sql(
        store.session,
        _INSERT_OUTCOMES_AND_REPORT_WRITES,
        store.team_id,
        to_json(outcomes).decode(),
        list(context.edited_report_ids),
        context.device_id,
        store.cursor,
    )
    for report_id in context.signed_report_ids:
        report = store.session.get_one(Report, report_id)
        if report.status == "signed":
            send_signed_copy(store.session, report)
