import asyncio
from collections import Counter
from uuid import uuid4

import socketio
from socketio.exceptions import SocketIOError

from simulation.client import RETRY_DELAY_SECONDS, RETRY_TIMEOUT_SECONDS, ApiClient, Json

ACK_TIMEOUT_SECONDS = 8


class ChatSender:
    """Sends messages over sockets. Like the app, it resends an unacknowledged message with the same `clientId`."""

    def __init__(self, url: str, statistics: Counter[str]) -> None:
        self.acknowledgements: set[tuple[str, str]] = set()
        """The `clientId` and the `id` of each acknowledged message."""
        self._url = url
        self._statistics = statistics

    async def send_message(self, sender: ApiClient, order_id: str, copy_count: int) -> None:
        """Send one message on `copy_count` sockets at once, which can be on different workers."""
        payload = {"clientId": str(uuid4()), "orderId": order_id, "body": "Halo"}
        await asyncio.gather(*(self._send_until_acknowledged(sender, payload) for _ in range(copy_count)))

    async def _send_until_acknowledged(self, sender: ApiClient, payload: Json) -> None:
        async with asyncio.timeout(RETRY_TIMEOUT_SECONDS):
            while (message := await self._emit_message(sender, payload)) is None:
                self._statistics["retries of a message"] += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        self.acknowledgements.add((payload["clientId"], message["id"]))

    async def _emit_message(self, sender: ApiClient, payload: Json) -> Json | None:
        """Return the stored message, or None when a fault prevented its acknowledgement."""
        socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        try:
            await socket.connect(
                self._url, auth={"token": sender.token}, transports=["websocket"], wait_timeout=ACK_TIMEOUT_SECONDS
            )
            ack: dict[str, Json | None] = await socket.call("message:send", payload, timeout=ACK_TIMEOUT_SECONDS)
        except SocketIOError:
            return None
        finally:
            await socket.disconnect()
        if ack["error"] and ack["error"]["code"] != "service_unavailable":
            raise RuntimeError(f"message:send was refused: {ack['error']}")
        return ack["message"]
