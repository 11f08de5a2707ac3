"""The entities that replicate to devices, and the relations between them."""

from dataclasses import dataclass, field
from functools import cached_property
from typing import Literal

from sqlalchemy import Table

from palier.billing import models as billing
from palier.directory import models as directory
from palier.documents import models as documents
from palier.media import models as media
from palier.reports import models as reports
from palier.schemas import ApiModel
from palier.sync.rows import SyncedRow
from palier.teams import models as teams

EntityName = Literal[
    "team",
    "membership",
    "property",
    "contact",
    "room_template",
    "report",
    "report_party",
    "room",
    "item",
    "meter_reading",
    "key_entry",
    "media",
    "snapshot",
    "signature",
    "payment",
    "issued_document",
]

_COMMON_REPLICATED_COLUMNS = (
    "id",
    "team_id",
    "created_by",
    "created_at",
    "updated_at",
    "deleted_at",
    "version",
)


@dataclass(frozen=True, eq=False)
class Entity:
    name: EntityName
    model: type[SyncedRow]
    fields_model: type[ApiModel]
    access: Literal["editable", "append_only", "read_only"] = "editable"
    parents: dict[str, EntityName] = field(default_factory=dict)
    """Columns that name an owning row, which must exist. The nearest owner comes first."""
    references: dict[str, EntityName] = field(default_factory=dict)
    """Columns that name other rows, which may be absent but not belong to another team."""
    file_columns: tuple[str, ...] = ()
    server_columns: tuple[str, ...] = ()
    """Replicated columns that only the server writes."""

    @cached_property
    def table(self) -> Table:
        return self.model.metadata.tables[self.name]

    @cached_property
    def replicated_columns(self) -> tuple[str, ...]:
        return (*_COMMON_REPLICATED_COLUMNS, *self.fields_model.model_fields, *self.server_columns)


_IN_REPORT: dict[str, EntityName] = {"report_id": "report"}

ENTITIES: dict[EntityName, Entity] = {
    entity.name: entity
    for entity in (
        Entity("team", teams.Team, teams.TeamFields, "read_only"),
        Entity("membership", teams.Membership, teams.MembershipFields, "read_only"),
        Entity("property", directory.Property, directory.PropertyFields),
        Entity("contact", directory.Contact, directory.ContactFields),
        Entity("room_template", directory.RoomTemplate, directory.RoomTemplateFields),
        Entity(
            "report",
            reports.Report,
            reports.ReportFields,
            parents={"property_id": "property"},
            references={"previous_report_id": "report"},
        ),
        Entity(
            "report_party",
            reports.ReportParty,
            reports.ReportPartyFields,
            parents=_IN_REPORT,
            references={"contact_id": "contact", "represented_party_id": "report_party"},
        ),
        Entity(
            "room",
            reports.Room,
            reports.RoomFields,
            parents=_IN_REPORT,
            references={"previous_room_id": "room", "move_in_media_ids": "media"},
        ),
        Entity(
            "item",
            reports.Item,
            reports.ItemFields,
            parents={"room_id": "room"},
            references={"previous_item_id": "item", "move_in": "media"},
        ),
        Entity(
            "meter_reading",
            reports.MeterReading,
            reports.MeterReadingFields,
            parents=_IN_REPORT,
            references={"media_id": "media"},
        ),
        Entity("key_entry", reports.KeyEntry, reports.KeyEntryFields, parents=_IN_REPORT),
        Entity(
            "media",
            media.Media,
            media.MediaFields,
            parents={"item_id": "item", "room_id": "room", **_IN_REPORT},
            file_columns=("id", "thumbnail_file_id"),
            server_columns=("remote_key",),
        ),
        Entity(
            "snapshot", reports.Snapshot, reports.SnapshotFields, "append_only", parents=_IN_REPORT
        ),
        Entity(
            "signature",
            reports.Signature,
            reports.SignatureFields,
            "append_only",
            parents={"snapshot_id": "snapshot", **_IN_REPORT},
            references={"party_id": "report_party"},
            file_columns=("image_file_id",),
        ),
        Entity("payment", billing.Payment, billing.PaymentFields, "read_only"),
        Entity(
            "issued_document", documents.IssuedDocument, documents.IssuedDocumentFields, "read_only"
        ),
    )
}
