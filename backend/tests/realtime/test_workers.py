"""Two apps that share only PostgreSQL and Redis, as two workers do."""

import asyncio
from contextlib import asynccontextmanager
from types import SimpleNamespace

import pytest
from redis.asyncio import Redis

from lipat.app import create_app
from lipat.gateways.events import EventPublisher
from lipat.gateways.registry import create_gateways
from lipat.services.events import disconnect_user
from tests.support.sockets import TIMEOUT_SECONDS, serve_app


@pytest.fixture
async def redis_url(tmp_path_factory):
    socket_path = tmp_path_factory.mktemp("redis") / "socket"
    process = await asyncio.create_subprocess_exec(
        "redis-server", "--port", "0", "--unixsocket", socket_path, "--save", "", stdout=asyncio.subprocess.PIPE
    )
    await process.stdout.readuntil(b"eady to accept connections")
    yield f"unix://{socket_path}"
    process.terminate()
    await process.communicate()


@asynccontextmanager
async def start_worker(settings, clock, redis_url):
    gateways = create_gateways(settings)
    gateways.clock = clock
    gateways.events = EventPublisher(redis_url)
    app = create_app(settings, gateways)
    async with serve_app(app) as url:
        yield SimpleNamespace(url=url, runtime=app.state.runtime)
    gateways.events.server.manager.thread.cancel()
    await app.state.runtime.engine.dispose()


@pytest.fixture
async def workers(settings, clock, redis_url):
    async with start_worker(settings, clock, redis_url) as first, start_worker(settings, clock, redis_url) as second:
        yield first, second


@pytest.fixture
async def sockets(workers, connect_socket, redis_url, customer, partner):
    """The customer's socket on the first worker and the partner's on the second, once both workers subscribe."""
    sockets = await connect_socket(customer, workers[0].url), await connect_socket(partner, workers[1].url)
    async with Redis.from_url(redis_url) as redis, asyncio.timeout(TIMEOUT_SECONDS):
        while await redis.pubsub_numsub("socketio") != [(b"socketio", 2)]:
            pass
    return sockets


async def test_a_message_reaches_a_socket_on_another_worker(sockets, orders):
    customer_socket, partner_socket = sockets

    ack = await customer_socket.send_message(await orders.create_order("accepted"))

    assert await partner_socket.receive_event("message:new") == ack["message"]


@pytest.mark.parametrize("worker_index", [0, 1])
async def test_either_worker_can_disconnect_a_user(sockets, workers, partner, worker_index):
    _, partner_socket = sockets

    async with workers[worker_index].runtime.begin_work() as uow:
        disconnect_user(uow, partner.user.id)

    assert await partner_socket.wait_until_disconnected() == "server disconnect"
