from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from palier.schemas import ApiModel
from palier.sync.change_schemas import ChangePage
from palier.sync.entities import EntityName

MAX_OP_COUNT = 500
MAX_PAGE_SIZE = 5000
MAX_REQUEST_BYTE_COUNT = 20 * 1024 * 1024

OpId = Annotated[str, StringConstraints(pattern="^[!-~]{1,100}$")]
Cursor = Annotated[int, Field(ge=0, lt=2**63)]
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]


class SyncOp(ApiModel):
    id: OpId
    entity: EntityName
    entity_id: UUID
    op: Literal["upsert", "delete", "restore"]
    payload: dict[str, Any] | None = None
    """The changed fields."""
    base_payload: dict[str, Any] | None = None
    """Their previous values, and the keys of `ObservedState`."""
    base_version: int = 0
    created_at: AwareDatetime | str | None = None

    @property
    def is_create(self) -> bool:
        return self.op == "upsert" and self.base_version == 0 and not self.base_payload


class MalformedOp(ApiModel):
    """An op that is not a `SyncOp`. It is rejected without failing the request."""

    id: OpId


class ObservedState(ApiModel):
    """What a device had seen when it deleted a row, or finalised or reopened a report."""

    cursor: Cursor | None = None
    snapshot_id: UUID | None = None
    signature_ids: list[UUID] = []


class SyncRequest(ApiModel):
    ops: list[Annotated[SyncOp | MalformedOp, Field(union_mode="left_to_right")]]
    device_id: UUID | None = None
    sync_epoch: str | None = None
    """The epoch that the device knows. A stale one fails the request with status 409."""
    since: Cursor | None = None
    """Asks for the `page` of changes after this cursor, which saves the device a pull."""
    limit: PageSize | None = None


class FieldConflict(ApiModel):
    op_id: str
    entity: EntityName
    entity_id: UUID
    field: str
    local_value: Any
    remote_value: Any


class RejectedOp(ApiModel):
    op_id: str
    status: int
    code: str


class PushResult(ApiModel):
    """Each op is in exactly one list. An op with conflicts still applied its other fields."""

    applied_ids: list[str]
    conflicts: list[FieldConflict]
    rejected: list[RejectedOp]
    cursor: int
    """The cursor of the rows that this request wrote. It is no substitute for a pull."""
    sync_epoch: str


class SyncResponse(PushResult):
    page: ChangePage | None
    """What GET /changes returns for the request's `since` and `limit`, after the commit."""
