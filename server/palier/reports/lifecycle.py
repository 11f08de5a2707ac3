"""Moves a report between draft, ready and signed, and settles races with signing.

A finalised report is its snapshot. Its other rows are a working copy, which still accepts the
edits of a device that had not seen it finalised; a conflict on `status` then asks that device
whether to keep the snapshot or reopen the report. Both orders of a race end in the same state.
"""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlmodel import col, select

from palier.errors import ApiError
from palier.reports import signatures
from palier.sync.context import Conflict, PushContext
from palier.sync.hierarchy import delete_rows, restore_row
from palier.sync.models import ReportWrite
from palier.sync.references import build_not_found_error
from palier.sync.row_store import Row, RowStore
from palier.sync.schemas import ObservedState, SyncOp
from palier.sync.validation import parse_observed_state

LIFECYCLE_COLUMNS = ("status", "snapshot_id")
PAID_STATUSES = ("paid", "issued")

DELETED = "deleted"
"""The value, in a conflict on `status`, of the side that deleted the report."""


@dataclass(frozen=True)
class Transition:
    snapshot: Row | None
    """The snapshot that should stand, or None to reopen the report."""
    observed: ObservedState


def check_not_paid(report: Row) -> None:
    if report["status"] in PAID_STATUSES:
        raise ApiError(409, "report_read_only", "A paid or issued report cannot change.")


def register_edit(context: PushContext, report: Row | None) -> list[Conflict]:
    """Call before changing the contents of `report`. Returns the conflict with its snapshot."""
    if report is None:
        return []
    check_not_paid(report)
    context.edited_report_ids.add(report["id"])
    if report["status"] == "draft":
        return []
    return [Conflict(report, "status", "draft", report["status"])]


def parse_transition(
    store: RowStore, op: SyncOp, report: Row | None, values: dict[str, Any]
) -> Transition | None:
    """Return the transition that the `values` of a report op ask for, or raise if it is illegal."""
    status, snapshot_id = values.get("status"), values.get("snapshot_id")
    stored_status = report["status"] if report else "draft"
    if status not in (None, "draft", "ready", stored_status):
        raise ApiError(403, "server_owned_field", f"Only the server sets the status {status}.")

    if snapshot_id is not None:
        snapshot = store.get_row("snapshot", snapshot_id)
        if snapshot is None or snapshot["report_id"] != op.entity_id:
            raise build_not_found_error("snapshot")
        return Transition(snapshot, parse_observed_state(op))
    if status == "ready" and stored_status == "draft":
        raise ApiError(422, "snapshot_required", "The status ready requires a snapshotId.")
    if report and status == "draft" and not op.is_create:
        check_not_paid(report)
        return Transition(None, parse_observed_state(op))
    return None


def apply_transition(context: PushContext, report: Row, transition: Transition) -> list[Conflict]:
    context.store.republish_row(report)
    if transition.snapshot is None:
        return _reopen_report(context.store, report, transition.observed)
    return _finalise_report(context, report, transition.snapshot, transition.observed)


def add_signature(context: PushContext, signature: Row) -> list[Conflict]:
    """Store `signature` and make its snapshot stand, unless another signed snapshot does."""
    store = context.store
    report = store.get_row("report", signature["report_id"])
    snapshot = store.get_row("snapshot", signature["snapshot_id"])
    assert report is not None
    assert snapshot is not None
    if signature["snapshot_sha256"] != snapshot["sha256"]:
        raise ApiError(422, "snapshot_mismatch", "snapshotSha256 is not the snapshot's hash.")

    was_deleted = report.is_deleted
    was_standing = report["snapshot_id"] == snapshot["id"]
    has_other_signed_snapshot = not was_standing and bool(
        signatures.get_standing_signatures(store, report)
    )
    store.insert_row(signature)
    store.republish_row(report)
    restore_row(store, report)
    if report["status"] not in PAID_STATUSES:
        _restore_evidence(store, report, snapshot)
    if has_other_signed_snapshot:
        return [Conflict(report, "snapshot_id", snapshot["id"], report["snapshot_id"])]

    _set_standing_snapshot(context, report, snapshot)
    if was_deleted or not was_standing:
        return [Conflict(report, "status", report["status"], DELETED if was_deleted else "draft")]
    return []


def _finalise_report(
    context: PushContext, report: Row, snapshot: Row, observed: ObservedState
) -> list[Conflict]:
    if report["snapshot_id"] == snapshot["id"]:
        return []
    is_replaceable = report["snapshot_id"] in (None, observed.snapshot_id)
    if not is_replaceable or report["status"] in PAID_STATUSES:
        return [Conflict(report, "snapshot_id", snapshot["id"], report["snapshot_id"])]
    _set_standing_snapshot(context, report, snapshot)
    if _has_unseen_edits(context, report["id"], observed.cursor):
        return [Conflict(report, "status", report["status"], "draft")]
    return []


def _reopen_report(store: RowStore, report: Row, observed: ObservedState) -> list[Conflict]:
    """Remove the signatures that the user saw, unless the report has changed since."""
    standing_ids = {row["id"] for row in signatures.get_standing_signatures(store, report)}
    has_unseen_snapshot = report["snapshot_id"] not in (None, observed.snapshot_id)
    if has_unseen_snapshot or not standing_ids <= set(observed.signature_ids):
        return [Conflict(report, "status", "draft", report["status"])]

    report_signatures = store.find_rows("signature", "report_id", [report["id"]])
    delete_rows(
        store, [row for row in report_signatures if row["id"] in observed.signature_ids], None
    )
    if report["status"] != "draft":
        store.update_row(report, status="draft", snapshot_id=None)
    return []


def _set_standing_snapshot(context: PushContext, report: Row, snapshot: Row) -> None:
    status = signatures.derive_status(context.store, snapshot)
    is_unchanged = (report["status"], report["snapshot_id"]) == (status, snapshot["id"])
    if is_unchanged or report["status"] in PAID_STATUSES:
        return
    context.store.update_row(report, status=status, snapshot_id=snapshot["id"])
    if status == "signed":
        context.signed_report_ids.add(report["id"])


def _restore_evidence(store: RowStore, report: Row, snapshot: Row) -> None:
    """Restore the signatures and media of `snapshot` that a concurrent op removed."""
    report_ids = filter(None, [report["id"], report["previous_report_id"]])
    media_rows = store.find_rows("media", "report_id", report_ids)
    rows = [
        *signatures.get_signatures(store, report["id"], snapshot["id"]),
        *(
            row
            for row in media_rows
            if row.is_deleted and signatures.references_media(snapshot, row)
        ),
    ]
    for row in rows:
        if row.is_deleted:
            store.update_row(row, deleted_at=None, deletion_base_cursor=None)


def _has_unseen_edits(context: PushContext, report_id: UUID, cursor: int | None) -> bool:
    if cursor is None:
        return False
    unseen_write = select(ReportWrite).where(
        ReportWrite.report_id == report_id,
        ReportWrite.device_id != context.device_id,
        col(ReportWrite.cursor) > cursor,
    )
    return context.store.session.exec(unseen_write).first() is not None
