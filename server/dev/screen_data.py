"""Fills a team with the reports that the screenshots show, and prints their snapshots as JSON."""

import json
import os
from collections import defaultdict
from datetime import UTC, datetime, timedelta
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import httpx
import typer
from PIL import Image, ImageOps

from dev.sample_reports.detail_pictures import draw_logo, draw_signature
from dev.sample_reports.device import Device, build_op
from dev.sample_reports.examples import UUID_PATTERN, ExampleFile, ExampleReport, load_examples
from dev.sample_reports.illustration import illustrate_example
from dev.sample_reports.ops import (
    build_create_op,
    build_directory_ops,
    build_draft_ops,
    build_signing_ops,
)
from dev.sample_reports.room_pictures import draw_room
from palier.directory.models import PropertyFields
from palier.media.segments import compute_digest

LARGE_ROOM_COUNT = 30
VIEWFINDER_SIZE = (900, 1200)
LONG_ADDRESS = "128 bis boulevard du Maréchal-de-Lattre-de-Tassigny"
LONG_NAME = "Marie-Charlotte de La Rochefoucauld-Montmorency"


def copy_example(example: ExampleReport, address: str, age_days: int) -> ExampleReport:
    """Return the example at another property, with fresh ids except those of its contacts."""
    contact_ids = {party["contactId"]: party["contactId"] for party in example.snapshot["parties"]}
    ids: dict[str, str] = defaultdict(lambda: str(uuid4()), contact_ids)
    text = UUID_PATTERN.sub(lambda match: ids[match[0]], json.dumps(example.snapshot))
    snapshot = json.loads(text)
    snapshot["property"].update(addressLine1=address, addressLine2=None)
    snapshot["inspectedAt"] = (datetime.now(UTC) - timedelta(days=age_days)).isoformat()
    return ExampleReport(snapshot, {ids[key]: file for key, file in example.files.items()})


def clear_later_answers(example: ExampleReport) -> None:
    """Stop the visit in the middle of the third room."""
    rooms = example.snapshot["rooms"]
    rooms[2]["items"][1].update(
        condition="fair", defects=["plug_holes"], description="Deux trous à gauche de la hotte."
    )
    for item in rooms[2]["items"][4:] + [item for room in rooms[3:] for item in room["items"]]:
        item.update(condition=None, description="", materials=[], defects=[], workingOrder=None)
    example.snapshot["meters"][1].update(status=None, value=None)
    for media in example.snapshot["meterMedia"]:
        media["capturedAt"] = example.snapshot["inspectedAt"]


def build_large_example(example: ExampleReport) -> ExampleReport:
    large = copy_example(example, LONG_ADDRESS, 6)
    large.snapshot["property"].update(
        type="house", postcode="78470", city="Saint-Rémy-lès-Chevreuse", surfaceM2=612, roomCount=18
    )
    bedroom = large.snapshot["rooms"][3]
    for number in range(LARGE_ROOM_COUNT - len(large.snapshot["rooms"]), 0, -1):
        items = [
            item | {"id": str(uuid4()), "condition": None, "defects": []}
            for item in bedroom["items"][:3]
        ]
        name = f"Chambre d’amis n° {number} de l’aile ouest, côté jardin"
        room = {"id": str(uuid4()), "name": name, "items": items, "media": []}
        large.snapshot["rooms"].insert(1, bedroom | room)
    large.files.clear()
    return large


def store_example(device: Device, example: ExampleReport, *, is_signed: bool = False) -> None:
    ops = [build_create_op("property", PropertyFields, example.snapshot["property"])]
    ops += build_draft_ops(example)
    if is_signed:
        signatures = [ExampleFile(draw_signature(seed), "image/png") for seed in range(3)]
        ops += build_signing_ops(example, signatures)
    device.push([op for op in ops if example.files or op["entity"] != "media"])
    for file_id, file in example.files.items():
        device.upload(file_id, file)


def approve_payment(device: Device, example: ExampleReport) -> None:
    """The development route first credits the price, so the team's balance is not low."""
    content = json.dumps(example.snapshot, ensure_ascii=False).encode()
    order = {"snapshotSha256": compute_digest(content)}
    device.call("POST", f"/dev/reports/{example.snapshot['reportId']}/payment", json=order)


def store_reports(device: Device) -> dict[str, ExampleReport]:
    [issued] = load_examples("move_in")
    logo = ExampleFile(draw_logo("Marchand", "Immobilier"), "image/png")
    issued.attach_image(issued.snapshot["team"]["logo"], logo)
    illustrate_example(issued)
    reports = {
        "issued": issued,
        "draft": copy_example(issued, "14 rue des Lilas", 1),
        "complete": copy_example(issued, "8 quai des Tanneurs", 2),
        "signed": copy_example(issued, "27 avenue du Parc", 3),
        "large": build_large_example(issued),
    }
    clear_later_answers(reports["draft"])

    device.call("PUT", "/team/logo", content=logo.content)
    contact_ops = [op for op in build_directory_ops(issued) if op["entity"] == "contact"]
    long_contact = {"fullName": LONG_NAME, "role": "landlord", "phone": "06 39 98 56 78"}
    device.push([*contact_ops, build_op("contact", str(uuid4()), long_contact)])
    for name, example in reports.items():
        store_example(device, example, is_signed=name in ("issued", "signed"))
        if example is issued:
            approve_payment(device, issued)
            device.request_issuing(issued.snapshot["reportId"])
    approve_payment(device, reports["signed"])
    return reports


def write_viewfinder_picture(path: Path) -> None:
    """Write a portrait JPEG, which Chromium's fake camera reads as a one-frame video."""
    picture = Image.open(BytesIO(draw_room("kitchen")))
    path.parent.mkdir(parents=True, exist_ok=True)
    ImageOps.fit(picture, VIEWFINDER_SIZE).save(path, "JPEG", quality=90)


def seed_screen_data(api_url: str, viewfinder_path: Path) -> None:
    """The environment variable SESSION_TOKEN authenticates the team's owner."""
    write_viewfinder_picture(viewfinder_path)
    with httpx.Client(base_url=api_url, timeout=60) as client:
        reports = store_reports(Device(client, os.environ["SESSION_TOKEN"]))
    print(json.dumps({name: example.snapshot for name, example in reports.items()}))


typer.run(seed_screen_data)
