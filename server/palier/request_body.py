"""Request body limits. `BodyLimitMiddleware` enforces them, and a route may replace its own."""

from dataclasses import dataclass
from typing import Any

from fastapi import Request
from starlette.datastructures import Headers, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from palier.errors import ApiError, BodyTooLargeError

DEFAULT_MAX_BODY_BYTE_COUNT = 512 * 1024
"""Fits two text fields of the maximum length, with every character escaped."""
MAX_FORM_OVERHEAD_BYTE_COUNT = 16 * 1024
FORM_MIME_TYPE = "multipart/form-data"

_LIMIT_SCOPE_KEY = "palier.body_limit"
_BINARY_SCHEMA = {"type": "string", "format": "binary"}


@dataclass
class BodyLimit:
    max_byte_count: int = DEFAULT_MAX_BODY_BYTE_COUNT
    error_code: str = "request_too_large"

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_byte_count:
            raise BodyTooLargeError(self.error_code, self.max_byte_count)


@dataclass(frozen=True)
class BodyLimitMiddleware:
    """Refuses a body when a route reads it. Starlette's own limiter answers in plain text."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        limit = scope[_LIMIT_SCOPE_KEY] = BodyLimit()
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            limit.check_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            limit.check_size(received_byte_count)
            return message

        return await self.app(scope, receive_within_limit, send)


def set_body_limit(request: Request, max_byte_count: int, error_code: str) -> None:
    """Replace the default limit. Call it after authentication and before the body is read."""
    limit: BodyLimit = request.scope[_LIMIT_SCOPE_KEY]
    limit.max_byte_count = max_byte_count
    limit.error_code = error_code


async def read_limited_body(request: Request, max_byte_count: int, error_code: str) -> bytes:
    set_body_limit(request, max_byte_count, error_code)
    return await request.body()


async def read_limited_form_file(request: Request, max_byte_count: int, error_code: str) -> bytes:
    """Return the only file of a multipart form. It is never spooled to disk."""
    max_form_byte_count = max_byte_count + MAX_FORM_OVERHEAD_BYTE_COUNT
    set_body_limit(request, max_form_byte_count, error_code)
    parser = MultiPartParser(request.headers, request.stream(), max_files=1)
    parser.spool_max_size = max_form_byte_count
    try:
        form = await parser.parse()
    except MultiPartException as error:
        raise ApiError(422, "invalid_request", error.message) from error
    file = next((value for value in form.values() if isinstance(value, UploadFile)), None)
    if file is None:
        raise ApiError(422, "invalid_request", "The form has no file.")
    content = await file.read()
    await form.close()
    BodyLimit(max_byte_count, error_code).check_size(len(content))
    return content


def describe_raw_body(*mime_types: str, accepts_form: bool = False) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that reads its body itself."""
    schemas: dict[str, Any] = dict.fromkeys(mime_types, _BINARY_SCHEMA)
    if accepts_form:
        schemas[FORM_MIME_TYPE] = {"type": "object", "properties": {"file": _BINARY_SCHEMA}}
    content = {mime_type: {"schema": schema} for mime_type, schema in schemas.items()}
    return {"requestBody": {"required": True, "content": content}}
