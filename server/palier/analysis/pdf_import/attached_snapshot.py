"""Imports a Palier document exactly, from the snapshot that is attached to it."""

from zoneinfo import ZoneInfo

import pypdfium2 as pdfium

from palier.analysis.pdf_import.schemas import (
    ImportedItem,
    ImportedKey,
    ImportedMeter,
    ImportedReport,
    ImportedRoom,
)
from palier.documents.snapshot import ReportSnapshot, SnapshotItem, parse_snapshot

_ATTACHMENT_NAME = "snapshot.json"
_TIME_ZONE = ZoneInfo("Europe/Paris")


def read_attached_snapshot(document: pdfium.PdfDocument) -> ImportedReport | None:
    """None when the document has no valid snapshot, in which case its pages are read."""
    for index in range(document.count_attachments()):
        attachment = document.get_attachment(index)
        if attachment.get_name() == _ATTACHMENT_NAME:
            try:
                return _convert_snapshot(parse_snapshot(bytes(attachment.get_data())))
            except (ValueError, pdfium.PdfiumError):
                return None
    return None


def _convert_snapshot(snapshot: ReportSnapshot) -> ImportedReport:
    return ImportedReport(
        is_exact=True,
        inspection_date=snapshot.inspected_at.astimezone(_TIME_ZONE).date(),
        rooms=[
            ImportedRoom(
                name=room.name,
                room_type=room.room_type,
                items=[_convert_item(item) for item in room.items if not item.is_missing],
            )
            for room in snapshot.rooms
        ],
        meters=[
            ImportedMeter.model_validate(meter.model_dump() | {"status": meter.status or "read"})
            for meter in snapshot.meters
        ],
        keys=[ImportedKey.model_validate(key.model_dump()) for key in snapshot.key_entries],
    )


def _convert_item(item: SnapshotItem) -> ImportedItem:
    proposal_fields = {
        "quantity": max(1, item.quantity),
        "condition": item.condition or "good",
        "condition_assessed": item.condition is not None,
        "confidence": 1,
    }
    return ImportedItem.model_validate(item.model_dump() | proposal_fields)
