import pytest

from lipat.models.queue import QueueItem
from lipat.services.orders.expiry import process_expired_deadlines


@pytest.fixture
def run_deadlines(runtime, clock):
    """Advance the clock, then run the deadline job."""

    async def advance_and_run(**duration):
        clock.advance_time(**duration)
        await process_expired_deadlines(runtime)

    return advance_and_run


@pytest.fixture
def list_overdue_reasons(factory, operator):
    """Return the reason of each order that is in the operators' queue."""

    async def list_reasons():
        items = await factory.list_entities(QueueItem, kind="overdue_order", closed_at=None)
        return [(await operator.get_json(f"/orders/{item.order_id}"))["overdueReason"] for item in items]

    return list_reasons
