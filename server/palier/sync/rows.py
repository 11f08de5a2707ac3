"""Columns that the server keeps on every row that it replicates to devices."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from palier.columns import big_integer_field, get_current_time, timestamp_field
from palier.schemas import ApiModel


class SyncedRow(ApiModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    team_id: UUID
    created_by: UUID | None = None
    created_at: datetime = timestamp_field(default_factory=get_current_time)
    updated_at: datetime = timestamp_field(default_factory=get_current_time)
    deleted_at: datetime | None = timestamp_field(default=None)
    version: int = 0
    cursor: int = big_integer_field(default=0)
    """Value of the team's change counter when the row was last written."""
    deletion_base_cursor: int | None = big_integer_field(default=None)
    """Cursor that the deleting device had pulled. The delete overrode any later edit."""
