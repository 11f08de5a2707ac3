"""Appends snapshots and signatures, which are stored whatever the state of their report."""

from hashlib import sha256
from typing import Any

from palier.errors import ApiError
from palier.reports import lifecycle
from palier.sync.context import Conflict, PushContext
from palier.sync.row_store import Row
from palier.sync.schemas import SyncOp
from palier.sync.upsert import build_row

MAX_SNAPSHOT_BYTE_COUNT = 10 * 1024 * 1024


def append_evidence(
    context: PushContext, op: SyncOp, row: Row | None, values: dict[str, Any]
) -> list[Conflict]:
    if op.op != "upsert" or (row and any(row[column] != values[column] for column in values)):
        raise ApiError(403, "immutable_entity", f"A {op.entity} cannot be changed or deleted.")
    if row:
        return []
    row = build_row(context, op, values)
    if op.entity == "snapshot":
        row.values["sha256"] = _hash_content(row["content"])
        context.store.insert_row(row)
        return []
    return lifecycle.add_signature(context, row)


def _hash_content(content: str) -> str:
    if "\x00" in content:
        raise ApiError(422, "invalid_field", "content has an unescaped NUL character.")
    try:
        content_bytes = content.encode()
    except UnicodeEncodeError as error:
        raise ApiError(422, "invalid_field", "content has an unescaped surrogate.") from error
    if len(content_bytes) > MAX_SNAPSHOT_BYTE_COUNT:
        message = f"content exceeds the limit of {MAX_SNAPSHOT_BYTE_COUNT} bytes."
        raise ApiError(413, "snapshot_too_large", message)
    return sha256(content_bytes).hexdigest()
