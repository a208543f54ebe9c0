"""Socket.IO handlers. Each one authenticates again, because a session can end while its socket is connected."""

from typing import Any, TypedDict
from uuid import UUID

from pydantic import TypeAdapter
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from lipat.domain.users import UserStatus
from lipat.errors import UnauthenticatedError
from lipat.gateways.events import get_role_room, get_session_room, get_user_room
from lipat.locales import Language, parse_accept_language
from lipat.models.user import User
from lipat.realtime.authentication import authenticate_socket, read_token
from lipat.realtime.errors import describe_exception
from lipat.schemas.chat import MessageAckEvent, SendMessageRequest
from lipat.schemas.events import OrderStatusEvent
from lipat.services.chat.sending import send_message
from lipat.services.orders.access import get_order
from lipat.services.unit_of_work import Runtime, UnitOfWork

ORDER_ID_ADAPTER = TypeAdapter(UUID)


class SocketSession(TypedDict):
    token: str
    language: Language
    """The user's language at the last successful authentication."""


def register_socket_handlers(runtime: Runtime) -> None:
    handlers = SocketHandlers(runtime)
    server = runtime.gateways.events.server
    server.on("connect", handlers.handle_connect)
    server.on("join", handlers.handle_join)
    server.on("message:send", handlers.handle_message_send)


class SocketHandlers:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._server = runtime.gateways.events.server

    async def handle_connect(self, socket_id: str, environment: dict[str, Any], auth: object) -> None:
        try:
            await self._enter_rooms(socket_id, read_token(auth))
        except Exception as error:
            # python-socketio refuses a connection only for `SocketRefusedError`.
            response = describe_exception(error, parse_accept_language(environment.get("HTTP_ACCEPT_LANGUAGE")))
            raise SocketRefusedError(response.message, response.model_dump(exclude_none=True)) from error

    async def handle_join(self, socket_id: str, order_id: object = None, *_: object) -> dict[str, Any]:
        """Return the order's current status. Its later events arrive through the rooms entered on connection."""
        session: SocketSession = await self._server.get_session(socket_id)
        try:
            async with self._runtime.begin_work() as uow:
                user = await _authenticate_session(uow, session)
                order = await get_order(uow, user, ORDER_ID_ADAPTER.validate_python(order_id))
        except Exception as error:
            return {"error": describe_exception(error, session["language"]).model_dump(exclude_none=True)}
        return OrderStatusEvent(order_id=order.id, status=order.status).model_dump(mode="json")

    async def handle_message_send(self, socket_id: str, payload: object = None, *_: object) -> dict[str, Any]:
        session: SocketSession = await self._server.get_session(socket_id)
        ack = MessageAckEvent(client_id=_read_client_id(payload), message=None, error=None)
        try:
            async with self._runtime.begin_work() as uow:
                user = await _authenticate_session(uow, session)
                message = await send_message(uow, user, SendMessageRequest.model_validate(payload))
            ack.message = message
        except Exception as error:
            ack.error = describe_exception(error, session["language"])
        ack_payload = ack.model_dump(mode="json", exclude={"error": {"current_total"}})
        await self._server.emit("message:ack", ack_payload, to=socket_id, ignore_queue=True)
        return ack_payload

    async def _enter_rooms(self, socket_id: str, token: str) -> None:
        async with self._runtime.begin_work() as uow:
            user, session_id = await authenticate_socket(uow, token)
        await self._server.save_session(socket_id, SocketSession(token=token, language=user.language))
        rooms = {get_session_room(session_id), get_user_room(user.id)}
        for room in rooms:
            await self._server.enter_room(socket_id, room)
        # A concurrent revocation or status change cannot disconnect a socket that is still connecting. Either the
        # second authentication reads that change, or the change closes one of `rooms`.
        async with self._runtime.begin_work() as uow:
            user = (await authenticate_socket(uow, token)).user
        if not rooms.issubset(self._server.rooms(socket_id)):
            raise UnauthenticatedError("unauthenticated")
        if user.status is UserStatus.ACTIVE:
            await self._server.enter_room(socket_id, get_role_room(user.role))


async def _authenticate_session(uow: UnitOfWork, session: SocketSession) -> User:
    user = (await authenticate_socket(uow, session["token"])).user
    session["language"] = user.language
    return user


def _read_client_id(payload: object) -> str | None:
    """Return `clientId` without validating the other fields, so that a refusal can name its message."""
    match payload:
        case {"clientId": str(client_id)} if client_id.isprintable():
            return client_id
        case _:
            return None
