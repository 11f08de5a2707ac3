"""The snapshot: the JSON text that the parties sign and that every document is rendered from.

The app builds it. A field whose name ends in `_text` is ready for display in the snapshot's
language; the other fields are raw values, which a later move-out and a PDF import read.
No field has a default, because Mustache resolves a missing key in the enclosing object.
"""

import json
from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, StringConstraints, model_validator

from palier.directory.models import EnergySource, PropertyType, SupplyMode
from palier.media.models import AnnotationPoint, AnnotationShape, MediaKind
from palier.reports.models import (
    Cleanliness,
    Condition,
    ItemCategory,
    MeterKind,
    MeterStatus,
    MeterTariff,
    PartyRole,
    ReportType,
    SmokeDetectorStatus,
    WorkingOrder,
)
from palier.schemas import ApiModel, Language, Sha256Hex, remove_unstorable_characters

Text = Annotated[str, BeforeValidator(remove_unstorable_characters)]
Count = Annotated[int, Field(ge=0)]
HexColour = Annotated[str, StringConstraints(pattern="^#[0-9A-Fa-f]{6}$")]
PathData = Annotated[str, StringConstraints(pattern="^([Mm][MmLlHhVvCcSsQqTtAaZz0-9eE.,+ -]*)?$")]


class SnapshotFile(ApiModel):
    file_id: UUID
    sha256: Sha256Hex


class SnapshotFact(ApiModel):
    label: Text
    text: Text


class SnapshotLabelLine(ApiModel):
    """`x` is the centre of the line and `y` its baseline."""

    text: Text
    x: float
    y: float


class SnapshotAnnotationLabel(ApiModel):
    x: float
    y: float
    width: float
    height: float
    corner_radius: float
    font_size: Annotated[float, Field(ge=0, le=10_000)]
    text_colour: HexColour
    lines: list[SnapshotLabelLine]


class SnapshotAnnotation(ApiModel):
    """An annotation and its drawing, in image pixels."""

    shape: AnnotationShape
    points: list[AnnotationPoint]
    text: Text | None
    colour: HexColour
    path: PathData
    """SVG path data, stroked and not filled. Empty for text."""
    stroke_width: float
    label: SnapshotAnnotationLabel | None


class SnapshotMedia(ApiModel):
    id: UUID
    kind: MediaKind
    is_video: bool
    is_from_move_in: bool
    number: Count
    """Position in the document, from 1, shared by photos and videos."""
    item_id: UUID | None
    caption_text: Text
    captured_at: AwareDatetime
    captured_at_text: Text
    width: Count
    height: Count
    byte_count: Count
    mime_type: Text
    digests: list[Sha256Hex]
    thumbnail: SnapshotFile | None
    """A small JPEG of a photo, or the poster frame of a video."""
    annotations: list[SnapshotAnnotation]

    @model_validator(mode="after")
    def check_label_sizes(self) -> Self:
        """The PDF's layout engine stops drawing at a glyph that is many pages tall."""
        long_edge = max(self.width, self.height, 1)
        for annotation in self.annotations:
            if annotation.label and annotation.label.font_size > long_edge:
                raise ValueError(f"A label's fontSize exceeds the image's edge of {long_edge}.")
        return self


class SnapshotItemState(ApiModel):
    condition: Condition | None
    condition_text: Text
    quantity: Count
    description: Text
    materials: list[Text]
    defects: list[Text]
    cleanliness: Cleanliness | None
    working_order: WorkingOrder | None
    details_text: Text
    """Materials, working order and cleanliness."""
    defects_text: Text
    media_numbers_text: Text


class SnapshotItem(SnapshotItemState):
    id: UUID
    name: Text
    room_name: Text
    catalog_key: Text | None
    category: ItemCategory
    previous_item_id: UUID | None
    move_in: SnapshotItemState | None
    is_missing: bool
    is_changed: bool
    """Move-out only: the item is missing, added, or differs from `move_in`."""
    is_flagged: bool
    """Listed in the summary: defective at move-in, changed at move-out."""


class SnapshotRoom(ApiModel):
    id: UUID
    name: Text
    room_type: Text
    previous_room_id: UUID | None
    items: list[SnapshotItem]
    media: list[SnapshotMedia]
    """The media of the room and of its items."""


class SnapshotMeterIndex(ApiModel):
    tariff_text: Text
    value_text: Text
    previous_value_text: Text
    consumption_text: Text


class SnapshotMeter(ApiModel):
    id: UUID
    kind: MeterKind
    kind_text: Text
    status: MeterStatus | None
    tariff: MeterTariff
    value: float | None
    off_peak_value: float | None
    previous_value: float | None
    previous_off_peak_value: float | None
    unit: Text
    meter_number: Text
    location: Text
    media_id: UUID | None
    media_numbers_text: Text
    indexes: list[SnapshotMeterIndex]
    """One row per tariff. An unread meter has one row, with its status as `value_text`."""


class SnapshotKeyEntry(ApiModel):
    id: UUID
    label: Text
    purpose: Text
    count: Count
    previous_count: Count | None
    previous_count_text: Text
    is_changed: bool


class SnapshotParty(ApiModel):
    id: UUID
    contact_id: UUID
    role: PartyRole
    role_text: Text
    full_name: Text
    is_company: bool
    address: Text | None
    email: Text | None
    phone: Text | None
    represented_party_id: UUID | None
    representation_text: Text
    forwarding_address: Text | None
    is_forwarding_address_withheld: bool
    forwarding_address_text: Text


class SnapshotProperty(ApiModel):
    id: UUID
    address_line1: Text
    address_line2: Text | None
    postcode: Text
    city: Text
    type: PropertyType
    surface_m2: float | None
    room_count: Count | None
    is_furnished: bool
    floor_number: Text | None
    door_number: Text | None
    heating_mode: SupplyMode | None
    heating_energy: EnergySource | None
    hot_water_mode: SupplyMode | None
    hot_water_energy: EnergySource | None
    summary_text: Text
    facts: list[SnapshotFact]


class SnapshotTeam(ApiModel):
    name: Text
    address: Text
    logo: SnapshotFile | None


class SnapshotConditionCount(ApiModel):
    condition: Condition
    condition_text: Text
    item_count: Count


class SnapshotTotals(ApiModel):
    room_count: Count
    item_count: Count
    media_count: Count
    flagged_count: Count
    conditions: list[SnapshotConditionCount]


class ReportSnapshot(ApiModel):
    schema_version: Literal[1]
    report_id: UUID
    language: Language
    type: ReportType
    is_move_out: bool
    title_text: Text
    reference_text: Text
    inspected_at: AwareDatetime
    inspected_at_text: Text
    previous_report_id: UUID | None
    move_in_report_date: date | None
    has_no_move_in_report: bool
    move_in_report_text: Text
    smoke_detector_status: SmokeDetectorStatus | None
    smoke_detector_text: Text
    team: SnapshotTeam
    property: SnapshotProperty
    parties: list[SnapshotParty]
    meters: list[SnapshotMeter]
    meter_media: list[SnapshotMedia]
    key_entries: list[SnapshotKeyEntry]
    rooms: list[SnapshotRoom]
    general_remarks: Text
    general_media: list[SnapshotMedia]
    notices: list[SnapshotFact]
    """The tenant's rights."""
    totals: SnapshotTotals


def parse_snapshot(content: str | bytes) -> ReportSnapshot:
    """Check the structure only; `finalising` checks completeness. Raises `ValueError`."""
    # Pydantic's JSON parser refuses the lone surrogates that JSON.stringify can emit.
    try:
        return ReportSnapshot.model_validate(json.loads(content))
    except RecursionError as error:
        raise ValueError("The snapshot is nested too deeply.") from error


def list_media(snapshot: ReportSnapshot) -> list[SnapshotMedia]:
    room_media = [media for room in snapshot.rooms for media in room.media]
    return [*snapshot.meter_media, *room_media, *snapshot.general_media]


def list_file_digests(snapshot: ReportSnapshot) -> dict[UUID, list[str]]:
    """Return the segment digests of each file that the PDF shows or attaches, by file id."""
    all_media = list_media(snapshot)
    images = [snapshot.team.logo, *(media.thumbnail for media in all_media if media.is_video)]
    return {media.id: media.digests for media in all_media} | {
        image.file_id: [image.sha256] for image in images if image
    }


def list_signer_ids(snapshot: ReportSnapshot) -> set[UUID]:
    """Return the ids of the parties who must sign: an agent signs for the party represented."""
    represented_ids = {
        party.represented_party_id for party in snapshot.parties if party.role == "representative"
    }
    return {party.id for party in snapshot.parties if party.id not in represented_ids}
