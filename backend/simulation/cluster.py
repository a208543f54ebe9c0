"""The simulation's own database, Redis and two-worker server, and the faults that it injects into them."""

import asyncio
import os
import socket
import sys
from asyncio.subprocess import DEVNULL, PIPE, Process
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path
from typing import IO

import asyncpg
import psutil

from tests.geo.fixture_region import build_fixture_region
from tests.support.database import create_database, drop_database

HOST = "127.0.0.1"
BANK_CODE = "014"
REDIS_DOWNTIME_SECONDS = 2
LIPAT_COMMAND = (sys.executable, "-m", "lipat")


class Cluster:
    database: asyncpg.Pool
    _redis: Process
    _server: Process

    def __init__(self, directory: Path, database_url: str, port: int, seed: int) -> None:
        """The server listens on `port` and Redis on the next port."""
        self.directory = directory
        self.url = f"http://{HOST}:{port}"
        self._database_url = database_url
        self._server_port, self._redis_port = port, port + 1
        self._environment = {
            "PYTHONPATH": str(Path(__file__).parents[1]),
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{HOST}:{self._redis_port}",
            "HOST": HOST,
            "PORT": str(port),
            "WORKER_COUNT": "2",
            "REGION_DIRECTORY": "region",
            "UPLOAD_DIRECTORY": "uploads",
            "TOKEN_SECRET": "a-token-secret-for-the-simulation-0123456789",
            "PASSWORD_HASH_ROUNDS": "4",
            "BANK_ACCOUNT_NUMBERS": f'{{"{BANK_CODE}": "0001112233"}}',
            "PAYMENT_GATEWAY_FACTORY": "simulation.gateway:create_gateway",
            "SIMULATION_SEED": str(seed),
        }

    @asynccontextmanager
    async def run_services(self, server_log: IO[bytes]) -> AsyncIterator[None]:
        for port in (self._server_port, self._redis_port):
            # Raises if `port` is in use, so that no request reaches another program.
            socket.create_server((HOST, port)).close()
        build_fixture_region(self.directory / "region")
        async with AsyncExitStack() as stack:
            await create_database(self._database_url)
            stack.push_async_callback(drop_database, self._database_url)
            await self.run_command("migrate")
            pool = asyncpg.create_pool(self._database_url, min_size=1, max_size=1)
            self.database = await stack.enter_async_context(pool)
            await self._start_redis()
            stack.push_async_callback(lambda: _stop_process(self._redis))
            self._server = await self._start_command("serve", stdout=server_log)
            stack.push_async_callback(_stop_process, self._server)
            yield

    async def run_command(self, *arguments: str) -> bytes:
        process = await self._start_command(*arguments, stdout=PIPE)
        output, _ = await process.communicate()
        if process.returncode != 0:
            raise RuntimeError(f"`lipat {arguments[0]}` exited with status {process.returncode}: {output.decode()}")
        return output

    async def kill_worker(self) -> None:
        """Kill the older worker. The server's supervisor starts another."""
        children = [
            child.as_dict(["cmdline", "create_time", "pid"]) for child in psutil.Process(self._server.pid).children()
        ]
        workers = [child for child in children if "--multiprocessing-fork" in (child["cmdline"] or [])]
        psutil.Process(min(workers, key=lambda worker: worker["create_time"])["pid"]).kill()

    async def restart_redis(self) -> None:
        self._redis.kill()
        await self._redis.wait()
        await asyncio.sleep(REDIS_DOWNTIME_SECONDS)
        await self._start_redis()

    async def drop_database_connections(self) -> None:
        await self.database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
        )

    async def _start_command(self, *arguments: str, stdout: int | IO[bytes]) -> Process:
        return await asyncio.create_subprocess_exec(
            *LIPAT_COMMAND, *arguments, cwd=self.directory, env=os.environ | self._environment, stdout=stdout
        )

    async def _start_redis(self) -> None:
        options = ["--bind", HOST, "--port", str(self._redis_port), "--save", ""]
        self._redis = await asyncio.create_subprocess_exec("redis-server", *options, cwd=self.directory, stdout=DEVNULL)


async def _stop_process(process: Process) -> None:
    if process.returncode is None:
        process.terminate()
        await process.wait()
