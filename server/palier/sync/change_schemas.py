"""The OpenAPI description of GET /changes, with one payload model per entity."""

from functools import reduce
from operator import or_
from typing import TYPE_CHECKING, Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, create_model

from palier.schemas import ApiModel
from palier.sync.entities import ENTITIES, Entity


def build_change_model(entity: Entity) -> type[ApiModel]:
    payload_fields: dict[str, Any] = {
        column: (entity.model.model_fields[column].annotation, ...)
        for column in entity.replicated_columns
    }
    entity_name_type: Any = Literal[entity.name]
    model_name = entity.model.__name__
    payload_model = create_model(f"{model_name}Payload", __base__=ApiModel, **payload_fields)
    return create_model(
        f"{model_name}Change",
        __base__=ApiModel,
        entity=(entity_name_type, ...),
        entity_id=(UUID, ...),
        version=(int, ...),
        deleted=(bool, ...),
        deletion_base_cursor=(int | None, ...),
        payload=(payload_model, ...),
    )


if TYPE_CHECKING:
    Change = ApiModel
else:
    Change = Annotated[
        reduce(or_, map(build_change_model, ENTITIES.values())), Field(discriminator="entity")
    ]


class ChangePage(ApiModel):
    changes: list[Change]
    cursor: int
    has_more: bool
    remaining_count: int
    """Number of changes after this page."""
    sync_epoch: str
