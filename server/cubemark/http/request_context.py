"""The request id, the server time header, the access log and the response to an unexpected exception."""

import logging
import re
import secrets
import time
from urllib.parse import quote

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cubemark.errors import InternalError
from cubemark.http.error_handlers import build_error_response
from cubemark.logs import current_request_id

logger = logging.getLogger(__name__)
access_logger = logging.getLogger("cubemark.access")

REQUEST_ID_HEADER = "X-Request-Id"
SERVER_TIME_HEADER = "X-Server-Time"
DOWNLOAD_TOKEN_PATTERN = re.compile(r"(?<=/exports/).+")


def log_request(scope: Scope, status_code: int | None, duration_seconds: float) -> None:
    """Log neither the query string, which holds search terms, nor a download token."""
    path = DOWNLOAD_TOKEN_PATTERN.sub("{token}", quote(scope["path"]))
    client_host = scope["client"][0] if scope.get("client") else "-"
    access_logger.info("%s %s %s %s %.1f ms", client_host, scope["method"], path, status_code, duration_seconds * 1000)


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers[REQUEST_ID_HEADER] = request_id
                headers[SERVER_TIME_HEADER] = str(time.time_ns() // 1_000_000)
            await send(message)

        reset_token = current_request_id.set(request_id)
        try:
            await self._app(scope, receive, send_with_headers)
        except Exception:
            if status_code is not None:
                raise  # The server then closes the connection, so the client sees that the body is incomplete.
            logger.exception("Unhandled exception")
            await build_error_response(InternalError())(scope, receive, send_with_headers)
        finally:
            log_request(scope, status_code, time.perf_counter() - start_time)
            current_request_id.reset(reset_token)
