from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Query, Request, Response, WebSocket
from fastapi.routing import APIRoute

from palier.auth.dependencies import (
    BearerToken,
    CurrentMember,
    authenticate_token,
    bearer_scheme,
    get_bearer_token,
)
from palier.auth.tokens import decode_token
from palier.database import run_in_transaction
from palier.request_body import set_body_limit
from palier.sync.change_schemas import ChangePage
from palier.sync.changes import DEFAULT_PAGE_SIZE, read_change_page
from palier.sync.hint_hub import run_hint_hub
from palier.sync.hint_socket import serve_hint_socket
from palier.sync.schemas import MAX_REQUEST_BYTE_COUNT, SyncRequest, SyncResponse
from palier.sync.service import push_ops


class LargeBodyRoute(APIRoute):
    """FastAPI reads a JSON body before any dependency, so the token is first checked here."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_large_request(request: Request) -> Response:
            if request.method == "POST":
                decode_token(await get_bearer_token(await bearer_scheme(request)))
                set_body_limit(request, MAX_REQUEST_BYTE_COUNT, "request_too_large")
            return await handle_request(request)

        return handle_large_request


router = APIRouter(tags=["sync"], lifespan=run_hint_hub, route_class=LargeBodyRoute)


@router.post("/sync")
async def push_changes(request: SyncRequest, member: CurrentMember) -> SyncResponse:
    return await run_in_transaction(lambda session: push_ops(session, member, request))


@router.get("/changes", response_model=ChangePage)
def pull_changes(
    token: BearerToken,
    since: Annotated[int, Query(ge=0, lt=2**63)] = 0,
    limit: Annotated[int, Query(ge=1, le=DEFAULT_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Response:
    # This is the most frequent request, and `CurrentMember` would cost it a second thread switch.
    member = authenticate_token(token)
    page_json = read_change_page(member.team_id, since, limit)
    return Response(page_json, media_type="application/json")


@router.websocket("/hints")
async def stream_hints(websocket: WebSocket) -> None:
    await serve_hint_socket(websocket, websocket.state.hint_hub)
