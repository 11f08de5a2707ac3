from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response, WebSocket
from fastapi.routing import APIRoute

from palier.auth.dependencies import CurrentMember, VerifiedClaims, bearer_scheme, get_token_claims
from palier.database import run_in_transaction
from palier.read_pool import get_read_pool
from palier.request_body import set_body_limit
from palier.sync.change_schemas import ChangePage
from palier.sync.changes import read_change_page
from palier.sync.hint_hub import run_hint_hub
from palier.sync.hint_socket import serve_hint_socket
from palier.sync.schemas import (
    MAX_PAGE_SIZE,
    MAX_REQUEST_BYTE_COUNT,
    Cursor,
    PageSize,
    SyncRequest,
    SyncResponse,
)
from palier.sync.service import push_ops


class LargeBodyRoute(APIRoute):
    """FastAPI reads a JSON body before any dependency, so the token is first checked here."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_large_request(request: Request) -> Response:
            if request.method == "POST":
                await get_token_claims(await bearer_scheme(request))
                set_body_limit(request, MAX_REQUEST_BYTE_COUNT, "request_too_large")
            return await handle_request(request)

        return handle_large_request


router = APIRouter(tags=["sync"], lifespan=run_hint_hub, route_class=LargeBodyRoute)


@router.post("/sync", response_model=SyncResponse)
async def push_changes(
    request: Request, body: SyncRequest, member: CurrentMember, claims: VerifiedClaims
) -> Response:
    result = await run_in_transaction(lambda session: push_ops(session, member, body))
    page_json = "null"
    if body.since is not None:
        limit = body.limit or MAX_PAGE_SIZE
        page_json = await read_change_page(get_read_pool(request), claims, body.since, limit)
    # Pydantic cannot embed JSON text, so the page is appended as the object's last member.
    open_object_json = result.model_dump_json(by_alias=True).removesuffix("}")
    return Response(f'{open_object_json},"page":{page_json}}}', media_type="application/json")


@router.get("/changes", response_model=ChangePage)
async def pull_changes(
    request: Request,
    claims: VerifiedClaims,
    since: Cursor = 0,
    limit: PageSize = MAX_PAGE_SIZE,
) -> Response:
    page_json = await read_change_page(get_read_pool(request), claims, since, limit)
    return Response(page_json, media_type="application/json")


@router.websocket("/hints")
async def stream_hints(websocket: WebSocket) -> None:
    await serve_hint_socket(websocket, websocket.state.hint_hub)
