"""`lipat serve` as a process on a loopback port."""

import asyncio
import json
import sys

import aiohttp
import pytest

from tests.support.ports import HOST, is_port_open

TIMEOUT_SECONDS = 120


async def wait_for_port(port, *, is_open):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while await is_port_open(port) != is_open:  # noqa: ASYNC110
            await asyncio.sleep(0.1)


@pytest.fixture
async def server(monkeypatch, unused_tcp_port):
    monkeypatch.setenv("PORT", str(unused_tcp_port))
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "lipat", "serve", stdout=asyncio.subprocess.PIPE
    )
    try:
        await wait_for_port(unused_tcp_port, is_open=True)
        yield process
    finally:
        if process.returncode is None:
            process.kill()
            await process.communicate()


@pytest.fixture
async def http(server, unused_tcp_port):
    async with aiohttp.ClientSession(f"http://{HOST}:{unused_tcp_port}") as session:
        yield session


async def test_the_log_has_one_record_per_request_and_no_user_input(customer, server, http):
    response = await http.get("/places?query=Braga", headers={"Authorization": f"Bearer {customer.token}"})
    async with http.ws_connect("/socket.io/?EIO=4&transport=websocket") as websocket:
        await websocket.receive()
    server.terminate()
    output, _ = await server.communicate()

    started, request, stopped = map(json.loads, output.splitlines())

    del request["timestamp"], request["duration_ms"]
    assert (started["event"], stopped["event"]) == ("worker_started", "worker_stopped")
    assert request == {
        "event": "request",
        "level": "info",
        "request_id": response.headers["X-Request-Id"],
        "method": "GET",
        "operation": "search_places",
        "status": 200,
    }


async def test_a_socket_frame_over_64_kb_closes_the_socket(http):
    async with http.ws_connect("/socket.io/?EIO=4&transport=websocket") as websocket:
        await websocket.receive()
        await websocket.send_str("4" * 65_537)

        assert (await websocket.receive()).data == aiohttp.WSCloseCode.MESSAGE_TOO_BIG


async def test_sigterm_lets_a_running_request_finish(customer, server, unused_tcp_port):
    body = b'{"name": "Rina"}'
    reader, writer = await asyncio.open_connection(HOST, unused_tcp_port)
    writer.write(
        f"PATCH /me HTTP/1.1\r\nHost: {HOST}\r\nAuthorization: Bearer {customer.token}\r\nExpect: 100-continue\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n\r\n".encode()
    )
    await reader.readuntil(b"100 Continue\r\n\r\n")

    server.terminate()
    await wait_for_port(unused_tcp_port, is_open=False)
    writer.write(body)

    assert await reader.readline() == b"HTTP/1.1 200 OK\r\n"
    writer.close()
