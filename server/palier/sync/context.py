from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from palier.auth.dependencies import Member
from palier.sync.row_store import Row, RowStore
from palier.sync.validation import serialize_value


@dataclass(frozen=True)
class Conflict:
    row: Row
    column: str
    local_value: Any
    remote_value: Any

    def serialize(self) -> dict[str, Any]:
        return {
            "entity": self.row.entity.name,
            "entityId": str(self.row["id"]),
            "field": to_camel(self.column),
            "localValue": serialize_value(self.local_value),
            "remoteValue": serialize_value(self.remote_value),
        }


@dataclass(frozen=True)
class PushContext:
    """The state that the ops of one request share."""

    store: RowStore
    member: Member
    device_id: UUID
    edited_report_ids: set[UUID] = field(default_factory=set)
    signed_report_ids: set[UUID] = field(default_factory=set)
