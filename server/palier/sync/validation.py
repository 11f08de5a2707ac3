"""Converts the JSON payload of an op to column values."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any

from pydantic import ConfigDict, TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import JSON

from palier.errors import ApiError
from palier.sync.entities import Entity
from palier.sync.schemas import ObservedState, SyncOp
from palier.sync.timestamps import format_timestamp, truncate_to_milliseconds

DEVICE_ONLY_KEYS = frozenset({"localPath", "uploadState"})


@dataclass(frozen=True)
class WritableField:
    column: str
    adapter: TypeAdapter[Any]
    is_json: bool

    def parse_value(self, json_value: Any) -> Any:
        value = self.adapter.validate_python(json_value)
        if self.is_json:
            return self.adapter.dump_python(value, mode="json", by_alias=True)
        if isinstance(value, datetime):
            return truncate_to_milliseconds(value.astimezone(UTC))
        return value

    def matches_value(self, json_value: Any, stored_value: Any) -> bool:
        """Compare after normalising both values: the server may have filled in defaults."""
        try:
            return bool(self.parse_value(json_value) == self.parse_value(stored_value))
        except (ValidationError, OverflowError):
            return False


@cache
def get_writable_fields(entity: Entity) -> dict[str, WritableField]:
    """Return the fields that a device may write, by JSON key."""
    return {
        to_camel(column): WritableField(
            column,
            TypeAdapter(
                Annotated[(field.annotation, *field.metadata, None)],  # type: ignore[arg-type]
                config=ConfigDict(allow_inf_nan=False),
            ),
            isinstance(entity.table.c[column].type, JSON),
        )
        for column, field in entity.fields_model.model_fields.items()
    }


@cache
def _get_ignored_keys(entity: Entity) -> frozenset[str]:
    return DEVICE_ONLY_KEYS.union(map(to_camel, entity.table.c.keys()))


def parse_payload(entity: Entity, payload: dict[str, Any]) -> dict[str, Any]:
    """Return the values by column. Server-owned and device-only keys are ignored."""
    fields = get_writable_fields(entity)
    values = {}
    for key, json_value in payload.items():
        if key in fields:
            values[fields[key].column] = _parse_field(fields[key], json_value)
        elif json_value is not None and key not in _get_ignored_keys(entity):
            raise ApiError(422, "unknown_field", f"{entity.name} has no field {key!a}.")
    return values


def _parse_field(field: WritableField, json_value: Any) -> Any:
    try:
        return field.parse_value(json_value)
    except ValidationError as error:
        is_too_long = any(detail["type"] == "string_too_long" for detail in error.errors())
        code = "text_too_long" if is_too_long else "invalid_field"
        raise ApiError(422, code, f"The value of {field.column} is invalid.") from error
    except OverflowError as error:
        raise ApiError(422, "invalid_field", f"{field.column} is out of range.") from error


def add_default_values(entity: Entity, values: dict[str, Any]) -> dict[str, Any]:
    complete_values = dict(values)
    for column, field in entity.fields_model.model_fields.items():
        if column not in values:
            if field.is_required():
                raise ApiError(422, "missing_field", f"{entity.name} requires {column}.")
            complete_values[column] = field.get_default(call_default_factory=True)
    return complete_values


def parse_observed_state(op: SyncOp) -> ObservedState:
    try:
        return ObservedState.model_validate(op.base_payload or {})
    except ValidationError as error:
        raise ApiError(422, "invalid_op", "basePayload is invalid.") from error


def serialize_value(value: Any) -> Any:
    return format_timestamp(value) if isinstance(value, datetime) else to_jsonable_python(value)
