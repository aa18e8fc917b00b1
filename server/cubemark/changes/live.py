"""The WebSocket that tells a client when its workspace's sequence has advanced."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from cubemark.auth.sessions import authenticate_token
from cubemark.changes.schemas import LiveRequest
from cubemark.changes.watcher import CLOSE_FORBIDDEN, CLOSE_UNAUTHORIZED, SequenceWatcher, Subscription
from cubemark.context import AppContext, Context
from cubemark.errors import NotFoundError, UnauthorizedError
from cubemark.workspaces.access import require_membership
from cubemark.workspaces.sequence import get_sequence

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20

router = APIRouter()


@router.websocket("/live")
async def stream_sequence(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            subscription = await receive_subscription(websocket, context)
        except (UnauthorizedError, ValidationError):
            await websocket.close(CLOSE_UNAUTHORIZED)
        except NotFoundError:
            await websocket.close(CLOSE_FORBIDDEN)
        except (TimeoutError, OperationalError):
            # Not CLOSE_UNAUTHORIZED, which would sign the user out over a slow network or a database outage.
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            watcher: SequenceWatcher = websocket.app.state.sequence_watcher
            with watcher.watch(subscription):
                await serve_subscription(websocket, subscription)


async def receive_subscription(websocket: WebSocket, context: AppContext) -> Subscription:
    message = await asyncio.wait_for(websocket.receive(), FIRST_MESSAGE_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    request = LiveRequest.model_validate_json(message.get("text") or "")
    async with context.session_semaphore:
        return await run_in_threadpool(authorize_subscription, context, request)


def authorize_subscription(context: AppContext, request: LiveRequest) -> Subscription:
    with context.session_factory() as session:
        user_session = authenticate_token(session, context.settings, request.token)
        membership = require_membership(session, user_session.user, request.workspace_id)
        sequence = get_sequence(session, request.workspace_id)
        return Subscription(user_session.id, user_session.user_id, request.workspace_id, membership.role, sequence)


async def serve_subscription(websocket: WebSocket, subscription: Subscription) -> None:
    """Send the sequence at once, on every change and as a heartbeat, until either side closes the connection."""
    disconnection = asyncio.create_task(wait_for_disconnection(websocket))
    disconnection.add_done_callback(lambda _: subscription.changed.set())
    try:
        while not disconnection.done():
            if subscription.close_code:
                await websocket.close(subscription.close_code)
                return
            subscription.changed.clear()
            await websocket.send_json({"sequence": subscription.sequence})
            with suppress(TimeoutError):
                await asyncio.wait_for(subscription.changed.wait(), HEARTBEAT_INTERVAL_SECONDS)
    finally:
        disconnection.cancel()


async def wait_for_disconnection(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
