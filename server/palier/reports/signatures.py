"""What the signatures of a snapshot imply."""

import json
from uuid import UUID

from palier.reports.models import PartyRole, ReportStatus
from palier.schemas import ApiModel
from palier.sync.row_store import Row, RowStore


class _SnapshotParty(ApiModel):
    id: UUID
    role: PartyRole
    represented_party_id: UUID | None = None


class _SnapshotParties(ApiModel):
    """Signatures count even when another part of their snapshot fails validation."""

    parties: list[_SnapshotParty]


def get_signatures(store: RowStore, report_id: UUID, snapshot_id: UUID | None) -> list[Row]:
    """Return the signatures and refusals of a snapshot, including those that a reopen removed."""
    signatures = store.find_rows("signature", "report_id", [report_id])
    return [signature for signature in signatures if signature["snapshot_id"] == snapshot_id]


def get_standing_signatures(store: RowStore, report: Row) -> list[Row]:
    signatures = get_signatures(store, report["id"], report["snapshot_id"])
    return [signature for signature in signatures if not signature.is_deleted]


def derive_status(store: RowStore, snapshot: Row) -> ReportStatus:
    """A snapshot is signed when every party has signed, except those that an agent represents."""
    try:
        parties = _SnapshotParties.model_validate(json.loads(snapshot["content"])).parties
    except (ValueError, RecursionError):
        return "ready"
    agents = [party for party in parties if party.role == "representative"]
    signer_ids = {party.id for party in parties} - {agent.represented_party_id for agent in agents}
    signed_ids = {
        signature["party_id"]
        for signature in get_signatures(store, snapshot["report_id"], snapshot["id"])
        if not signature.is_deleted and signature["outcome"] == "signed"
    }
    return "signed" if signer_ids and signer_ids <= signed_ids else "ready"


def references_media(snapshot: Row, media: Row) -> bool:
    """Search the text, which also works for an invalid snapshot or another schema version."""
    return str(media["id"]) in snapshot["content"]


def find_signed_media(store: RowStore, rows: list[Row]) -> set[Row]:
    """Return the media among `rows` that a signed snapshot of their report or its move-out uses."""
    media_rows = [row for row in rows if row.entity.name == "media"]
    report_ids = {media["report_id"] for media in media_rows}
    report_ids |= {row["id"] for row in store.find_rows("report", "previous_report_id", report_ids)}
    signatures = store.find_rows("signature", "report_id", report_ids)
    snapshot_ids = {
        signature["snapshot_id"] for signature in signatures if not signature.is_deleted
    }
    return {
        media
        for snapshot in store.find_rows("snapshot", "id", snapshot_ids)
        for media in media_rows
        if references_media(snapshot, media)
    }
