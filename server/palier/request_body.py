from typing import Any

from fastapi import Request

from palier.errors import ApiError


async def read_limited_body(request: Request, max_byte_count: int, error_code: str) -> bytes:
    """Read a raw body into memory, refusing it as soon as it is known to exceed the limit."""
    too_large = ApiError(413, error_code, f"The body exceeds the limit of {max_byte_count} bytes.")
    if int(request.headers.get("content-length", 0)) > max_byte_count:
        raise too_large
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        if len(body) > max_byte_count:
            raise too_large
    return bytes(body)


def describe_raw_body(*mime_types: str) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls `read_limited_body`."""
    content = {name: {"schema": {"type": "string", "format": "binary"}} for name in mime_types}
    return {"requestBody": {"required": True, "content": content}}
