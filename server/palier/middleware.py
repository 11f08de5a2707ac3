import logging
from dataclasses import dataclass
from time import perf_counter

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from palier.errors import build_error_response

logger = logging.getLogger(__name__)

MAX_BODY_BYTE_COUNT = 21 * 1024 * 1024
MAX_SIGN_IN_BODY_BYTE_COUNT = 256 * 1024


@dataclass(frozen=True)
class BodyLimitMiddleware:
    """The ceiling on every request body. Starlette's own limiter answers in plain text.

    The check runs when a route starts to read, so a route's lower limit is reported first.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        is_sign_in = scope["path"].startswith("/auth/")
        limit = MAX_SIGN_IN_BODY_BYTE_COUNT if is_sign_in else MAX_BODY_BYTE_COUNT
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            if byte_count > limit:
                raise HTTPException(413, f"The body exceeds the limit of {limit} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        return await self.app(scope, receive_within_limit, send)


@dataclass(frozen=True)
class ResponseMiddleware:
    """Logs each request by its route's pattern, and answers an unhandled exception.

    It runs inside the CORS middleware, so that a browser can read the 500.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        started_at = perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        try:
            return await self.app(scope, receive, send_with_headers)
        except Exception:
            if status is None:
                response = build_error_response(500, "internal_error", "The request failed.")
                await response(scope, receive, send_with_headers)
            raise
        finally:
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "duration_ms": round((perf_counter() - started_at) * 1000),
            }
            logger.info("request", extra=fields)
