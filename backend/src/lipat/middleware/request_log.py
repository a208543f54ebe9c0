import secrets
import time

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger(__name__)


class RequestLogMiddleware:
    """Logs each HTTP request, and adds its id to its response and to every record that it causes."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        # Bound until the request's task ends, because uvicorn logs an unhandled exception after this call returns.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_seconds = time.perf_counter()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The route's name replaces the URL, whose path and query string are user input.
                operation=scope["route"].name if "route" in scope else None,
                status=status,
                duration_ms=round((time.perf_counter() - start_seconds) * 1000, 1),
            )
