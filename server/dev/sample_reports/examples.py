"""Loads the example snapshots with fresh ids, and attaches files to them."""

import json
import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any
from uuid import uuid4

from palier.media.segments import compute_digest, split_into_segments
from palier.reports.models import ReportType

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class ExampleFile:
    content: bytes
    mime_type: str = "image/jpeg"


@dataclass
class ExampleReport:
    snapshot: JsonObject
    files: dict[str, ExampleFile] = field(default_factory=dict)
    """The files to upload, by id."""

    def list_media(self) -> Iterator[tuple[JsonObject | None, JsonObject]]:
        """Yield each media with its room."""
        yield from ((None, media) for media in self.snapshot["meterMedia"])
        yield from ((room, media) for room in self.snapshot["rooms"] for media in room["media"])
        yield from ((None, media) for media in self.snapshot["generalMedia"])

    def attach_image(self, reference: JsonObject, file: ExampleFile) -> None:
        reference["sha256"] = compute_digest(file.content)
        self.files[reference["fileId"]] = file

    def attach_media(self, media: JsonObject, file: ExampleFile) -> None:
        media["digests"] = [compute_digest(part) for part in split_into_segments([file.content])]
        media["byteCount"] = len(file.content)
        self.files[media["id"]] = file


def load_examples(*report_types: ReportType) -> list[ExampleReport]:
    """An id that the examples share, such as the property's, stays shared."""
    fresh_ids: dict[str, str] = defaultdict(lambda: str(uuid4()))
    examples = []
    for report_type in report_types:
        text = Path(__file__).with_name(f"{report_type}.json").read_text("utf-8")
        snapshot = json.loads(UUID_PATTERN.sub(lambda match: fresh_ids[match[0]], text))
        snapshot["referenceText"] = snapshot["reportId"][:8].upper()
        examples.append(ExampleReport(snapshot))
    return examples
