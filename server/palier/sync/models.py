from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from palier.columns import big_integer_field, json_field, timestamp_field
from palier.sync.entities import ENTITIES

for _entity in ENTITIES.values():
    Index(f"ix_{_entity.name}_team_id_cursor", _entity.table.c.team_id, _entity.table.c.cursor)


class OpResult(SQLModel, table=True):
    """The outcome of an op, returned again when the op is replayed."""

    __tablename__ = "op_result"

    team_id: UUID = Field(primary_key=True)
    op_id: str = Field(primary_key=True)
    outcome: dict[str, Any] = json_field()


class ReportWrite(SQLModel, table=True):
    """The last change that each device made to the contents of a report."""

    __tablename__ = "report_write"

    report_id: UUID = Field(primary_key=True)
    device_id: UUID = Field(primary_key=True)
    team_id: UUID = Field(index=True)
    cursor: int = big_integer_field()


class DatabaseRestore(SQLModel, table=True):
    """A restore from a backup. The time of the latest one is the sync epoch."""

    __tablename__ = "database_restore"

    restored_at: datetime = timestamp_field(primary_key=True)
