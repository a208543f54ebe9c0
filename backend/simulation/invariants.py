"""Compares the database with what the users and the gateway recorded. Each check returns its violations."""

import asyncio
from collections.abc import Mapping

import asyncpg

from lipat.gateways.payment import ChargeStatus
from lipat.schemas.reconciliation import ReconciliationReport
from simulation.cluster import Cluster
from simulation.expectations import Expectations
from simulation.gateway import UnreliableGateway

JOB_TIMEOUT_SECONDS = 120

HAS_DUE_WORK_QUERY = """
    SELECT EXISTS (SELECT FROM charges WHERE next_poll_at IS NOT NULL)
        OR EXISTS (SELECT FROM orders WHERE deadline_at <= now())
"""
PAID_AMOUNT_QUERY = """
    SELECT order_id::text, sum(amount) FROM (
        SELECT order_id, amount FROM charges WHERE state = 'succeeded' AND order_id IS NOT NULL
        UNION ALL
        SELECT order_id, amount FROM wallet_transactions WHERE type = 'payment' AND state = 'done'
    ) AS shares GROUP BY order_id
"""
# A top-up with an order is the credit of an abandoned charge, which no user requested.
REQUESTED_AMOUNT_QUERY = """
    SELECT type::text, sum(amount) FROM wallet_transactions
    WHERE type IN ('withdrawal', 'refund', 'claim_payout') OR (type = 'topup' AND order_id IS NULL)
    GROUP BY type
"""


async def wait_for_periodic_jobs(database: asyncpg.Pool) -> None:
    for _ in range(JOB_TIMEOUT_SECONDS):
        if not await database.fetchval(HAS_DUE_WORK_QUERY):
            return
        await asyncio.sleep(1)
    raise TimeoutError(f"A charge or a deadline is still unsettled after {JOB_TIMEOUT_SECONDS} s")


async def check_orders(database: asyncpg.Pool, expectations: Expectations) -> list[str]:
    return await _compare_rows(
        database, "status", "SELECT id::text, status FROM orders", expectations.status_by_order_id
    )


async def check_messages(database: asyncpg.Pool, acknowledgements: set[tuple[str, str]]) -> list[str]:
    client_id_by_id = {message_id: client_id for client_id, message_id in acknowledgements}
    count_query = "SELECT client_id, count(*) FROM chat_messages GROUP BY client_id"
    return [
        *await _compare_rows(database, "clientId", "SELECT id::text, client_id FROM chat_messages", client_id_by_id),
        *await _compare_rows(database, "row count", count_query, dict.fromkeys(client_id_by_id.values(), 1)),
    ]


async def check_charges(database: asyncpg.Pool, gateway: UnreliableGateway, expectations: Expectations) -> list[str]:
    charge_query = "SELECT ref, amount FROM charges WHERE state IN ('succeeded', 'credited')"
    count_query = "SELECT order_id::text, count(*) FROM charges WHERE order_id IS NOT NULL GROUP BY order_id"
    total_query = "SELECT id::text, total FROM orders WHERE status = 'completed'"
    return [
        *await _compare_rows(database, "amount", charge_query, gateway.read_amount_by_ref(ChargeStatus.SUCCEEDED)),
        *await _compare_rows(database, "charge count", count_query, expectations.charge_count_by_order_id),
        *await _compare_rows(database, "paid amount", PAID_AMOUNT_QUERY, dict(await database.fetch(total_query))),
        *await _compare_rows(database, "sum", REQUESTED_AMOUNT_QUERY, expectations.amount_by_transaction_type),
    ]


async def check_reconciliation(cluster: Cluster) -> list[str]:
    report = ReconciliationReport.model_validate_json(await cluster.run_command("reconcile"))
    amount_by_name = report.model_dump(include={"difference", "holds", "undelivered_orders"})
    return [f"{name}: expected 0, found {amount}" for name, amount in amount_by_name.items() if amount != 0]


async def _compare_rows(database: asyncpg.Pool, label: str, query: str, expected: Mapping[str, object]) -> list[str]:
    """`query` selects a key and a value."""
    actual = dict(await database.fetch(query))
    return [
        f"{label} of {key}: expected {expected.get(key)}, found {actual.get(key)}"
        for key in sorted(expected.keys() | actual.keys())
        if expected.get(key) != actual.get(key)
    ]
