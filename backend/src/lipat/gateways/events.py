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


class EventPublisher:
    """Sends Socket.IO events. With `redis_url` they reach the sockets of every worker."""

    def __init__(self, redis_url: str | None = None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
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
