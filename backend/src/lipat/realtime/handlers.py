from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from lipat.gateways.events import get_role_room, get_user_room
from lipat.services.accounts.sessions import authenticate_token
from lipat.services.unit_of_work import Runtime


def register_socket_handlers(runtime: Runtime) -> None:
    server = runtime.gateways.events.server

    async def handle_connect(socket_id: str, environment: object, auth: dict[str, str] | None = None) -> None:
        try:
            async with runtime.begin_work() as uow:
                user = (await authenticate_token(uow, (auth or {})["token"])).user
        except Exception as error:
            raise SocketRefusedError("unauthenticated") from error
        await server.enter_room(socket_id, get_user_room(user.id))
        await server.enter_room(socket_id, get_role_room(user.role))

    server.on("connect", handle_connect)
