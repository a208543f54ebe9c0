from collections.abc import Sequence
from uuid import UUID

import socketio

from lipat.domain.users import Role
from lipat.schemas.base import Schema

MAX_SOCKET_MESSAGE_BYTES = 64 * 1024


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_role_room(role: Role) -> str:
    return f"role:{role}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


class ClientManager(socketio.AsyncManager):  # type: ignore[misc]
    """Disconnects the sockets of a room when it is closed. python-socketio can only disconnect by socket id."""

    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace)
        await super().close_room(room, namespace)


class RedisClientManager(socketio.AsyncRedisManager, ClientManager):  # type: ignore[misc]
    """`AsyncRedisManager` relays `close_room` to every worker, where it calls `ClientManager.close_room`."""


class EventPublisher:
    """Sends Socket.IO events. With `redis_url` they reach the sockets of every worker."""

    def __init__(self, redis_url: str | None = None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=RedisClientManager(redis_url) if redis_url else ClientManager(),
            # Polling bypasses the size limit and needs sticky sessions.
            transports=["websocket"],
            # Concurrent handlers would reorder one sender's messages.
            async_handlers=False,
            # Phones send arbitrary origins; a socket is authorized by its token, never by a cookie.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        )

    async def publish_event(self, rooms: Sequence[str], name: str, payload: Schema) -> None:
        # Socket.IO treats an empty recipient list as a broadcast.
        if rooms:
            await self.server.emit(name, payload.model_dump(mode="json"), to=list(rooms))

    async def disconnect_room(self, room: str) -> None:
        await self.server.close_room(room)
