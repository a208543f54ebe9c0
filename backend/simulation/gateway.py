import asyncio
import os
import sqlite3
from pathlib import Path
from random import Random

from lipat.domain.payments import GATEWAY_TIMEOUT
from lipat.gateways.payment import ChargeResult, ChargeStatus

DECLINE_PROBABILITY = 0.2
TIMEOUT_PROBABILITY = 0.08
CONNECTION_ERROR_PROBABILITY = 0.04


class UnreliableGateway:
    """Keeps its charges in an SQLite file, so that they outlive a killed worker."""

    def __init__(self, directory: Path, seed: int) -> None:
        self._seed = seed
        self._database = sqlite3.connect(directory / "gateway.sqlite", isolation_level=None, timeout=30)
        self._database.executescript(
            "PRAGMA synchronous = OFF;"
            "CREATE TABLE IF NOT EXISTS calls (ref TEXT);"
            "CREATE TABLE IF NOT EXISTS charges (ref TEXT PRIMARY KEY, amount INTEGER, status TEXT);"
        )

    async def charge(self, amount: int, ref: str) -> ChargeResult:
        call_index = self._database.execute("INSERT INTO calls VALUES (?)", [ref]).lastrowid
        random = Random(f"{self._seed} call {call_index}")
        if random.random() < CONNECTION_ERROR_PROBABILITY:
            raise ConnectionError(f"The request for {ref} did not reach the gateway")
        new_status = ChargeStatus.FAILED if random.random() < DECLINE_PROBABILITY else ChargeStatus.SUCCEEDED
        self._database.execute("INSERT OR IGNORE INTO charges VALUES (?, ?, ?)", [ref, amount, new_status])
        if random.random() < TIMEOUT_PROBABILITY:
            await asyncio.sleep(GATEWAY_TIMEOUT.total_seconds() + 1)
        [(status,)] = self._database.execute("SELECT status FROM charges WHERE ref = ?", [ref])
        return ChargeResult(ChargeStatus(status))

    def read_amount_by_ref(self, status: ChargeStatus) -> dict[str, int]:
        return dict(self._database.execute("SELECT ref, amount FROM charges WHERE status = ?", [status]))


def create_gateway() -> UnreliableGateway:
    """The server's PAYMENT_GATEWAY_FACTORY."""
    return UnreliableGateway(Path.cwd(), int(os.environ["SIMULATION_SEED"]))
