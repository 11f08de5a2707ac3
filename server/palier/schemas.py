"""Base model and field types shared by requests, responses and tables."""

import re
from typing import Annotated, Literal

from pydantic import BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel
from sqlmodel import SQLModel

MAX_TEXT_LENGTH = 20_000

_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(value: object) -> object:
    """Drop NUL and lone surrogates, which PostgreSQL refuses, so that the text is kept."""
    return _UNSTORABLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


UserText = Annotated[
    str,
    StringConstraints(max_length=MAX_TEXT_LENGTH),
    BeforeValidator(remove_unstorable_characters),
]
Sha256Hex = Annotated[str, StringConstraints(pattern="^[0-9a-f]{64}$")]
Language = Literal["fr", "en"]


class ApiModel(SQLModel):
    """A model whose JSON keys are camelCase."""

    model_config = ConfigDict(  # type: ignore[assignment]
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )
