"""The WebSocket protocol: the device sends `{token}` once, then receives `{cursor}` messages."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from palier.auth.dependencies import Member, authenticate_member
from palier.auth.tokens import decode_token
from palier.errors import ApiError
from palier.read_pool import get_read_pool
from palier.schemas import ApiModel
from palier.sync.cursor import read_team_cursor
from palier.sync.hint_hub import Hint, HintHub

UNAUTHORIZED_CLOSE_CODE = 4401
TOKEN_TIMEOUT_SECONDS = 10
REAUTHENTICATION_INTERVAL_SECONDS = 60
"""Bounds the life of a socket whose token expired, or was revoked while Redis was down."""


class TokenMessage(ApiModel):
    token: str


async def serve_hint_socket(websocket: WebSocket, hub: HintHub) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _stream_hints(websocket, hub, await _receive_token(websocket))
        except ApiError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        text = await asyncio.wait_for(websocket.receive_text(), TOKEN_TIMEOUT_SECONDS)
        return TokenMessage.model_validate_json(text).token
    except (TimeoutError, KeyError, ValidationError) as error:
        raise ApiError(401, "invalid_token", "The first message must be {token}.") from error


async def _authenticate_socket(websocket: WebSocket, token: str) -> Member:
    return await authenticate_member(get_read_pool(websocket), decode_token(token))


async def _stream_hints(websocket: WebSocket, hub: HintHub, token: str) -> None:
    member = await _authenticate_socket(websocket, token)
    with hub.subscribe_member(member) as hints:
        # A revocation may have been published just before the subscription.
        hints.put_nowait(None)
        hints.put_nowait(await read_team_cursor(get_read_pool(websocket), member.team_id))
        tasks = [
            asyncio.create_task(_forward_hints(websocket, hints, token)),
            asyncio.create_task(_schedule_reauthentication(hints)),
            asyncio.create_task(_wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def _forward_hints(websocket: WebSocket, hints: asyncio.Queue[Hint], token: str) -> None:
    while True:
        cursor = await hints.get()
        if cursor is None:
            await _authenticate_socket(websocket, token)
        else:
            await websocket.send_json({"cursor": cursor})


async def _schedule_reauthentication(hints: asyncio.Queue[Hint]) -> None:
    while True:
        await asyncio.sleep(REAUTHENTICATION_INTERVAL_SECONDS)
        hints.put_nowait(None)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
