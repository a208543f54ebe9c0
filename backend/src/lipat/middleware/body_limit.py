from http import HTTPStatus

from starlette.formparsers import MultiPartParser
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lipat.domain.photos import MAX_UPLOAD_BYTES
from lipat.errors import ContentTooLargeError
from lipat.middleware.error_handlers import handle_lipat_error

MAX_JSON_BODY_BYTES = 64 * 1024

# A larger upload waits on disk. With the default of 1 MB, a burst of photos would stay in memory until converted.
MultiPartParser.spool_max_size = MAX_JSON_BODY_BYTES


class BodyLimitMiddleware:
    """Applies Starlette's body limit, and replaces its plain-text refusal with an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._json_app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)
        self._upload_app = RequestBodyLimitMiddleware(app, MAX_UPLOAD_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path") == "/uploads"
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            is_refused = is_refused or message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
            if not is_refused:
                await send(message)

        await (self._upload_app if is_upload else self._json_app)(scope, receive, send_unless_refused)
        if is_refused:
            error = ContentTooLargeError("photo_too_large" if is_upload else "body_too_large")
            response = await handle_lipat_error(Request(scope), error)
            await response(scope, receive, send)
