"""Security and caching headers for the API and the panel."""

from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

PANEL_PATH = "/admin"
PANEL_ASSETS_PATH = f"{PANEL_PATH}/assets/"

# The printed report is an iframe with srcdoc, which inherits this policy and has inline styles and data: images.
PANEL_POLICY = (
    "default-src 'self'; img-src 'self' blob: data:; font-src 'self' data:; style-src 'self' 'unsafe-inline'; "
    "connect-src 'self' blob: data:; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)
API_POLICY = "default-src 'none'; frame-ancestors 'none'"


def build_security_headers(scope: Scope, status_code: int) -> dict[str, str]:
    is_panel = scope["path"].startswith(PANEL_PATH)
    headers = {
        "Content-Security-Policy": PANEL_POLICY if is_panel else API_POLICY,
        "Cache-Control": "no-cache" if is_panel else "no-store",
        "X-Content-Type-Options": "nosniff",
        "Referrer-Policy": "no-referrer",
    }
    # Vite puts a content hash in the name of every asset.
    if scope["path"].startswith(PANEL_ASSETS_PATH) and status_code < HTTPStatus.BAD_REQUEST:
        headers["Cache-Control"] = "public, max-age=31536000, immutable"
    if scope["scheme"] == "https":
        headers["Strict-Transport-Security"] = "max-age=31536000"
    return headers


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                response_headers = MutableHeaders(scope=message)
                for name, value in build_security_headers(scope, message["status"]).items():
                    response_headers.setdefault(name, value)
            await send(message)

        await self._app(scope, receive, send_with_headers)
