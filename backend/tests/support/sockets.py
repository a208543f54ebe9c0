"""Serves the app on a loopback port and connects real Socket.IO clients to it."""

import asyncio
import json
import socket
from collections import defaultdict
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
import socketio
import uvicorn
import websockets

TIMEOUT_SECONDS = 20
CONNECT, EVENT, CONNECT_ERROR = "40", "42", "44"


class SocketClient:
    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._payload_queues = defaultdict(asyncio.Queue)
        self.client.on("*", lambda name, payload: self._payload_queues[name].put_nowait(payload))
        self.client.on("disconnect", self._payload_queues["disconnect"].put_nowait)

    async def call_event(self, name, payload):
        return await self.client.call(name, payload, timeout=TIMEOUT_SECONDS)

    async def receive_event(self, name):
        return await asyncio.wait_for(self._payload_queues[name].get(), TIMEOUT_SECONDS)

    async def drain_events(self, name):
        """Return the `name` events sent so far. Frames arrive in order, so one round trip replaces a delay."""
        await self.call_event("join", None)
        queue = self._payload_queues[name]
        return [queue.get_nowait() for _ in range(queue.qsize())]

    async def send_message(self, order, body="Hello", **overrides):
        """Emit `message:send` and return its `message:ack`."""
        payload = {"clientId": str(uuid4()), "orderId": order["id"], "body": body} | overrides
        await self.client.emit("message:send", payload)
        return await self.receive_event("message:ack")

    async def wait_until_disconnected(self):
        """Return the reason for the disconnection."""
        return await self.receive_event("disconnect")


@asynccontextmanager
async def serve_app(app):
    """Yield the URL of `app`. Its lifespan does not run, so its scheduler stays stopped."""
    config = uvicorn.Config(app, lifespan="off", ws="websockets-sansio", log_config=None, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


@pytest.fixture(scope="module")
async def server_url(shared_app):
    async with serve_app(shared_app) as url:
        yield url


@pytest.fixture
async def connect_socket(server_url):
    """A function that connects the session of an API client. The sockets are closed after the test."""
    sockets = []

    async def connect_client(api_client, url=server_url):
        sockets.append(socket_client := SocketClient())
        await socket_client.client.connect(
            url, auth={"token": api_client.token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        return socket_client

    yield connect_client
    for socket_client in sockets:
        await socket_client.client.disconnect()


@pytest.fixture
async def websocket(app, server_url):
    """A raw connection, which stays open after a refusal."""
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    async with websockets.connect(url, proxy=None) as connection:
        await connection.recv()
        yield connection


async def send_connect(websocket, auth):
    """Return the packet type and the error code of the answer to a CONNECT packet."""
    await websocket.send(CONNECT + json.dumps(auth))
    frame = await websocket.recv()
    return frame[:2], json.loads(frame[2:]).get("data", {}).get("code")
