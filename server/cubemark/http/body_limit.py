"""Request body size limits. Starlette's own middleware has one limit for all paths and answers in plain text."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cubemark.errors import PayloadTooLargeError
from cubemark.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES
from cubemark.media.validation import UploadTooLargeError

UPLOAD_PATH = "/media"
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def check_body_size(path: str, byte_count: int) -> None:
    if path == UPLOAD_PATH:
        if byte_count > MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise UploadTooLargeError
    elif byte_count > MAX_JSON_BODY_BYTES:
        raise PayloadTooLargeError("body_too_large", f"The request body exceeds {MAX_JSON_BODY_BYTES} bytes.")


class BodyLimitMiddleware:
    """Refuses a declared length before reading any of the body, and a chunked body as soon as it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(scope["path"], declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(scope["path"], received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)
