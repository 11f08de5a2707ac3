"""The sync ops with which a device would have drafted, finalised and signed an example."""

import json
from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from pydantic import BaseModel

from dev.sample_reports.device import build_op
from dev.sample_reports.examples import ExampleFile, ExampleReport, JsonObject
from palier.directory.models import ContactFields, PropertyFields
from palier.documents.rendering import get_labels
from palier.documents.snapshot import list_signer_ids, parse_snapshot
from palier.media.models import MediaFields
from palier.media.segments import compute_digest
from palier.reports import models

VISIT_DURATION = timedelta(minutes=47, seconds=12)
SIGNING_DURATION = timedelta(seconds=83)


def build_create_op(
    entity: str, fields: type[BaseModel], source: JsonObject, **overrides: Any
) -> JsonObject:
    """Create a row from the raw values that a snapshot copies from it."""
    values = source | overrides
    names = {field.alias for field in fields.model_fields.values()}
    return build_op(entity, values["id"], {name: values[name] for name in values if name in names})


def build_directory_ops(example: ExampleReport) -> Iterator[JsonObject]:
    yield build_create_op("property", PropertyFields, example.snapshot["property"])
    for party in example.snapshot["parties"]:
        role = "agent" if party["role"] == "representative" else party["role"]
        yield build_create_op("contact", ContactFields, party, id=party["contactId"], role=role)


def build_draft_ops(example: ExampleReport) -> Iterator[JsonObject]:
    snapshot, report_id = example.snapshot, example.snapshot["reportId"]
    property_id = snapshot["property"]["id"]
    yield build_create_op(
        "report", models.ReportFields, snapshot, id=report_id, propertyId=property_id
    )
    for entity, fields, rows in (
        ("report_party", models.ReportPartyFields, snapshot["parties"]),
        ("room", models.RoomFields, snapshot["rooms"]),
        ("meter_reading", models.MeterReadingFields, snapshot["meters"]),
        ("key_entry", models.KeyEntryFields, snapshot["keyEntries"]),
    ):
        for order, row in enumerate(rows):
            yield build_create_op(entity, fields, row, reportId=report_id, order=order)
    for room in snapshot["rooms"]:
        for order, item in enumerate(room["items"]):
            yield build_create_op("item", models.ItemFields, item, roomId=room["id"], order=order)
    for room, media in example.list_media():
        if not media["isFromMoveIn"]:
            thumbnail = media["thumbnail"] or {}
            yield build_create_op(
                "media",
                MediaFields,
                media,
                reportId=report_id,
                roomId=room and room["id"],
                thumbnailFileId=thumbnail.get("fileId"),
                thumbnailSha256=thumbnail.get("sha256"),
            )


def build_signing_ops(
    example: ExampleReport, images: list[ExampleFile], reservation: str = ""
) -> list[JsonObject]:
    """Finalise the example and sign it with `images`. The first signer makes `reservation`."""
    snapshot, report_id = example.snapshot, example.snapshot["reportId"]
    content = json.dumps(snapshot, ensure_ascii=False)
    snapshot_id, sha256 = str(uuid4()), compute_digest(content.encode())
    ready = {"status": "ready", "snapshotId": snapshot_id}
    ops = [
        build_op(
            "snapshot", snapshot_id, {"reportId": report_id, "content": content, "sha256": sha256}
        ),
        build_op("report", report_id, ready, {"status": "draft", "snapshotId": None}),
    ]
    signer_ids = set(map(str, list_signer_ids(parse_snapshot(content))))
    signers = [party for party in snapshot["parties"] if party["id"] in signer_ids]
    first_time = datetime.fromisoformat(snapshot["inspectedAt"]) + VISIT_DURATION
    for index, party in enumerate(signers):
        image_file_id, image = str(uuid4()), images[index % len(images)]
        example.files[image_file_id] = image
        capacity = filter(None, [party["roleText"], party["representationText"]])
        signature = {
            "reportId": report_id,
            "snapshotId": snapshot_id,
            "snapshotSha256": sha256,
            "partyId": party["id"],
            "signerName": party["fullName"],
            "signerCapacity": " · ".join(capacity),
            "signerComment": "" if index else reservation,
            "consentText": get_labels(snapshot["language"])["consent"],
            "signedAt": (first_time + index * SIGNING_DURATION).isoformat(),
            "timeZone": "Europe/Paris",
            "imageFileId": image_file_id,
            "imageSha256": compute_digest(image.content),
        }
        ops.append(build_op("signature", str(uuid4()), signature))
    return ops
