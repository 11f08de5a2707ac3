"""SQLModel fields for column types that SQLModel does not infer from an annotation."""

from datetime import UTC, datetime
from typing import Any

from sqlalchemy import BigInteger, DateTime, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

MAX_INTEGER = 2**31 - 1


def get_current_time() -> datetime:
    return datetime.now(UTC)


def text_field(**options: Any) -> Any:
    return Field(sa_type=Text, **options)


def json_field(**options: Any) -> Any:
    return Field(sa_type=JSONB(none_as_null=True), **options)


def big_integer_field(**options: Any) -> Any:
    return Field(sa_type=BigInteger, **options)


def timestamp_field(**options: Any) -> Any:
    return Field(sa_type=DateTime(timezone=True), **options)
