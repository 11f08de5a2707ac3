import logging
from dataclasses import dataclass
from time import perf_counter

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from palier.errors import build_error_response

logger = logging.getLogger(__name__)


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
