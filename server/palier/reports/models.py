"""Each `*Fields` model lists the fields that a device may write."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import Field

from palier.columns import (
    MAX_INTEGER,
    get_current_time,
    json_field,
    text_field,
    timestamp_field,
)
from palier.schemas import ApiModel, Language, Sha256Hex, UserText
from palier.sync.rows import SyncedRow

ReportType = Literal["move_in", "move_out"]
ReportStatus = Literal["draft", "ready", "signed", "paid", "issued"]
SmokeDetectorStatus = Literal["working", "not_working", "not_tested", "absent"]
PartyRole = Literal["tenant", "landlord", "representative"]
Condition = Literal["new", "good", "fair", "poor", "broken"]
ItemCategory = Literal["floor", "walls", "ceiling", "equipment", "furniture"]
ItemSource = Literal["manual", "ai_photo", "ai_voice", "import"]
Cleanliness = Literal["clean", "to_clean"]
WorkingOrder = Literal["working", "not_working", "not_tested", "not_testable"]
MeterKind = Literal["electricity", "gas", "water_cold", "water_hot", "heat"]
MeterStatus = Literal["read", "none", "inaccessible"]
MeterTariff = Literal["base", "peak_off_peak"]
SignatureOutcome = Literal["signed", "refused"]


class ReportFields(ApiModel):
    property_id: UUID = Field(index=True)
    type: ReportType = text_field()
    status: ReportStatus = text_field(default="draft")
    previous_report_id: UUID | None = None
    inspected_at: AwareDatetime = timestamp_field(default_factory=get_current_time)
    language: Language = text_field(default="fr")
    general_remarks: UserText = text_field(default="")
    smoke_detector_status: SmokeDetectorStatus | None = text_field(default=None)
    move_in_report_date: date | None = None
    has_no_move_in_report: bool = False
    snapshot_id: UUID | None = None
    """The snapshot that stands, from `ready` on."""


class Report(ReportFields, SyncedRow, table=True):
    pass


class ReportPartyFields(ApiModel):
    report_id: UUID = Field(index=True)
    contact_id: UUID
    role: PartyRole = text_field()
    order: float = 0
    represented_party_id: UUID | None = None
    forwarding_address: UserText | None = text_field(default=None)
    is_forwarding_address_withheld: bool = False


class ReportParty(ReportPartyFields, SyncedRow, table=True):
    __tablename__ = "report_party"


class RoomFields(ApiModel):
    report_id: UUID = Field(index=True)
    name: UserText = text_field()
    room_type: UserText = text_field(default="other")
    order: float = 0
    previous_room_id: UUID | None = None
    move_in_media_ids: list[UUID] = json_field(default=[])


class Room(RoomFields, SyncedRow, table=True):
    pass


class MoveInState(ApiModel):
    """An item as the move-in report recorded it."""

    condition: Condition | None = None
    quantity: int = Field(default=1, ge=1, le=MAX_INTEGER)
    description: UserText = ""
    materials: list[UserText] = []
    defects: list[UserText] = []
    cleanliness: Cleanliness | None = None
    working_order: WorkingOrder | None = None
    media_ids: list[UUID] = []


class ItemFields(ApiModel):
    room_id: UUID = Field(index=True)
    name: UserText = text_field()
    catalog_key: UserText | None = text_field(default=None)
    category: ItemCategory = text_field(default="equipment")
    order: float = 0
    quantity: int = Field(default=1, ge=1, le=MAX_INTEGER)
    condition: Condition | None = text_field(default=None)
    description: UserText = text_field(default="")
    materials: list[UserText] = json_field(default=[])
    """Catalog keys, like `defects`."""
    defects: list[UserText] = json_field(default=[])
    cleanliness: Cleanliness | None = text_field(default=None)
    working_order: WorkingOrder | None = text_field(default=None)
    source: ItemSource = text_field(default="manual")
    ai_confidence: float | None = Field(default=None, ge=0, le=1)
    accepted: bool = True
    previous_item_id: UUID | None = None
    move_in: MoveInState | None = json_field(default=None)
    is_missing: bool = False


class Item(ItemFields, SyncedRow, table=True):
    pass


class MeterReadingFields(ApiModel):
    report_id: UUID = Field(index=True)
    kind: MeterKind = text_field()
    order: float = 0
    status: MeterStatus | None = text_field(default=None)
    tariff: MeterTariff = text_field(default="base")
    value: float | None = Field(default=None, ge=0)
    """The only reading, or the peak reading."""
    off_peak_value: float | None = Field(default=None, ge=0)
    unit: UserText = text_field(default="")
    meter_number: UserText = text_field(default="")
    location: UserText = text_field(default="")
    media_id: UUID | None = None
    previous_value: float | None = Field(default=None, ge=0)
    previous_off_peak_value: float | None = Field(default=None, ge=0)


class MeterReading(MeterReadingFields, SyncedRow, table=True):
    __tablename__ = "meter_reading"


class KeyEntryFields(ApiModel):
    report_id: UUID = Field(index=True)
    label: UserText = text_field()
    purpose: UserText = text_field(default="")
    order: float = 0
    count: int = Field(default=1, ge=0, le=MAX_INTEGER)
    previous_count: int | None = Field(default=None, ge=0, le=MAX_INTEGER)


class KeyEntry(KeyEntryFields, SyncedRow, table=True):
    __tablename__ = "key_entry"


class SnapshotFields(ApiModel):
    report_id: UUID = Field(index=True)
    content: str = text_field()
    """The exact JSON text that the parties sign."""
    sha256: Sha256Hex = text_field()


class Snapshot(SnapshotFields, SyncedRow, table=True):
    pass


class SignatureFields(ApiModel):
    report_id: UUID = Field(index=True)
    snapshot_id: UUID
    snapshot_sha256: Sha256Hex = text_field()
    party_id: UUID
    outcome: SignatureOutcome = text_field(default="signed")
    signer_name: UserText = text_field()
    signer_capacity: UserText = text_field()
    signer_email: UserText | None = text_field(default=None)
    signer_comment: UserText = text_field(default="")
    consent_text: UserText = text_field(default="")
    signed_at: AwareDatetime = timestamp_field()
    time_zone: UserText = text_field()
    image_file_id: UUID | None = None
    """An encrypted PNG. A refusal has none."""
    image_sha256: Sha256Hex | None = text_field(default=None)


class Signature(SignatureFields, SyncedRow, table=True):
    """`created_at` is the server's time of receipt and `created_by` the inspector's account."""
