"""Applies delete and restore ops."""

from palier.auth.dependencies import Member
from palier.errors import ApiError
from palier.reports import lifecycle
from palier.reports.signatures import find_signed_media, get_standing_signatures
from palier.sync.context import Conflict, PushContext
from palier.sync.hierarchy import delete_rows, find_descendants, get_report, restore_row
from palier.sync.row_store import Row
from palier.sync.schemas import SyncOp
from palier.sync.validation import parse_observed_state

# Deleting any other entity is editing its report, which every member may do.
_AUTHORED_ENTITIES = ("property", "contact", "report")


def apply_delete(context: PushContext, op: SyncOp, row: Row) -> list[Conflict]:
    if row.is_deleted:
        return []
    store = context.store
    base_cursor = parse_observed_state(op).cursor
    rows = [row, *find_descendants(store, row)]
    live_rows = [candidate for candidate in rows if not candidate.is_deleted]
    _check_no_finalised_report(row, live_rows)
    _check_author(context.member, live_rows)

    report = get_report(store, row)
    if row is report:
        lifecycle.check_not_paid(report)
        if get_standing_signatures(store, report):
            return [Conflict(report, "status", lifecycle.DELETED, report["status"])]

    signed_media = find_signed_media(store, live_rows)
    if row in signed_media:
        raise ApiError(409, "media_in_signed_report", "A signed snapshot references the media.")
    conflicts = [] if row is report else lifecycle.register_edit(context, report)
    delete_rows(store, [target for target in rows if target not in signed_media], base_cursor)
    for media in signed_media:
        store.republish_row(media)
    return conflicts


def apply_restore(context: PushContext, row: Row) -> list[Conflict]:
    if not row.is_deleted:
        return []
    report = get_report(context.store, row)
    conflicts = [] if row is report else lifecycle.register_edit(context, report)
    restore_row(context.store, row)
    return conflicts


def _check_no_finalised_report(root: Row, rows: list[Row]) -> None:
    if root.entity.name == "property" and any(
        row.entity.name == "report" and row["status"] != "draft" for row in rows
    ):
        raise ApiError(409, "property_has_reports", "The property has reports that are not drafts.")


def _check_author(member: Member, rows: list[Row]) -> None:
    if member.role != "owner" and any(
        row.entity.name in _AUTHORED_ENTITIES and row["created_by"] != member.user_id
        for row in rows
    ):
        raise ApiError(403, "owner_required", "Only an owner may delete another member's records.")
