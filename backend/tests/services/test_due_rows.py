import pytest

from lipat.models.order import Order
from lipat.services.orders.expiry import process_expired_deadlines
from tests.support.faults import inject_write_fault


@pytest.fixture(autouse=True)
async def run_job_with_failing_order(runtime, orders, clock):
    failing_order = await orders.create_order()
    clock.advance_time(minutes=1)
    await orders.create_order()
    clock.advance_time(minutes=15)
    async with inject_write_fault(runtime, "orders", "RAISE data_exception", f"NEW.id = '{failing_order['id']}'"):
        await process_expired_deadlines(runtime)


async def list_statuses(factory):
    return [order.status for order in await factory.list_entities(Order)]


async def test_a_failing_order_does_not_block_later_deadlines(factory):
    assert await list_statuses(factory) == ["requested", "declined"]


async def test_the_next_run_retries_the_failed_order(runtime, factory):
    await process_expired_deadlines(runtime)
    assert await list_statuses(factory) == ["declined", "declined"]
