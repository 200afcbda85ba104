"""`/live`: the client sends `{"token"}`, then receives `ready` and `changed` messages."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from tuppence.core.errors import UnauthorizedError
from tuppence.core.live_updates import OPERATORS_AUDIENCE, get_channel_name
from tuppence.core.schemas import ApiModel
from tuppence.dependencies import AppRuntime
from tuppence.runtime import Runtime
from tuppence.users.models import Role
from tuppence.users.sessions import authenticate_session

HANDSHAKE_TIMEOUT_SECONDS = 10
SESSION_CHECK_INTERVAL_SECONDS = 60
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class Handshake(ApiModel):
    token: str


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, runtime: AppRuntime) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_client(websocket, runtime)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except (RedisError, SQLAlchemyError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_client(websocket: WebSocket, runtime: Runtime) -> None:
    text = await asyncio.wait_for(_receive_text(websocket), HANDSHAKE_TIMEOUT_SECONDS)
    token = Handshake.model_validate_json(text).token
    channels = await run_in_threadpool(_authorize_channels, runtime, token)

    async with Redis.from_url(runtime.settings.redis_url) as redis, redis.pubsub() as pubsub:
        await pubsub.subscribe(*channels)
        # The client sends nothing after the handshake, so the next read ends the connection.
        tasks = [
            asyncio.create_task(_receive_text(websocket)),
            asyncio.create_task(_forward_messages(pubsub, websocket, runtime, token)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def _receive_text(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


def _authorize_channels(runtime: Runtime, token: str) -> list[str]:
    # The use is not recorded, so that an open socket does not keep an idle session alive.
    with Session(runtime.engine) as session:
        user = authenticate_session(session, token).user
        audiences = [str(user.id)]
        if user.role is Role.OPERATOR:
            audiences.append(OPERATORS_AUDIENCE)
    return [get_channel_name(runtime.settings.redis_namespace, name) for name in audiences]


async def _forward_messages(
    pubsub: PubSub, websocket: WebSocket, runtime: Runtime, token: str
) -> None:
    """Run until the session ends, which raises UnauthorizedError."""
    while True:
        message = await pubsub.get_message(timeout=SESSION_CHECK_INTERVAL_SECONDS)
        await run_in_threadpool(_authorize_channels, runtime, token)
        match message:
            case {"type": "message", "data": payload}:
                await websocket.send_text(payload.decode())
            case {"type": "subscribe", "data": count} if count == len(pubsub.channels):
                await websocket.send_json({"type": "ready"})
