import asyncio

import pytest

from lipat.models.queue import QueueItem
from lipat.services.orders.expiry import process_expired_deadlines
from lipat.services.unit_of_work import Runtime
from tests.support.client import read_error

# The stage of an order whose slot starts in 2 hours, the minutes until its deadline, and what the deadline causes.
OVERDUE_CASES = [
    ("accepted", 120, "pickup_unassigned"),
    ("courier_assigned", 180, "pickup_late"),
    ("picked_up", 30, "unpaid"),
    ("paid", 120, "leg_late"),
    ("at_partner", 24 * 60, "ready_late"),
    ("washing", 24 * 60, "ready_late"),
    ("ready", 120, "return_unassigned"),
    ("return_assigned", 120, "leg_late"),
    ("out_for_delivery", 120, "leg_late"),
]
TERMINATING_CASES = [("requested", 15, "declined"), ("accepted", 180, "cancelled"), ("delivered", 72 * 60, "completed")]


@pytest.fixture
async def run_two_new_workers(runtime):
    """Run the deadline job on two workers at once, neither of which was running when the deadline was set."""
    workers = [Runtime(runtime.settings, runtime.gateways, runtime.region) for _ in range(2)]
    yield lambda: asyncio.gather(*(process_expired_deadlines(worker) for worker in workers))
    for worker in workers:
        await worker.engine.dispose()


@pytest.mark.parametrize(("stage", "minutes", "reason"), OVERDUE_CASES)
async def test_an_order_is_queued_exactly_at_its_deadline(
    orders, run_deadlines, list_overdue_reasons, stage, minutes, reason
):
    await orders.create_order(stage)
    await run_deadlines(minutes=minutes, seconds=-1)
    assert await list_overdue_reasons() == []
    await run_deadlines(seconds=1)
    assert await list_overdue_reasons() == [reason]


@pytest.mark.parametrize(("stage", "minutes", "status"), TERMINATING_CASES)
async def test_an_order_ends_exactly_at_its_deadline(orders, run_deadlines, stage, minutes, status):
    order = await orders.create_order(stage)
    await run_deadlines(minutes=minutes, seconds=-1)
    assert (await orders.reload_order(order))["status"] == stage
    await run_deadlines(seconds=1)
    assert (await orders.reload_order(order))["status"] == status


@pytest.mark.parametrize(("stage", "minutes"), [case[:2] for case in OVERDUE_CASES])
async def test_two_restarted_workers_queue_an_order_once(
    orders, clock, events, operator, run_two_new_workers, stage, minutes
):
    await orders.create_order(stage)
    clock.advance_time(minutes=minutes + 5)
    events.published_events.clear()
    await run_two_new_workers()
    await run_two_new_workers()
    assert events.list_payloads(operator.user, "resource:changed") == [{"resource": "queue"}]


@pytest.mark.parametrize(("stage", "minutes", "status"), TERMINATING_CASES)
async def test_two_restarted_workers_end_an_order_once(orders, clock, run_two_new_workers, stage, minutes, status):
    order = await orders.create_order(stage)
    clock.advance_time(minutes=minutes + 5)
    await run_two_new_workers()
    assert [event["status"] for event in (await orders.reload_order(order))["events"]].count(status) == 1


async def test_accepting_after_the_deadline_declines_the_order_before_the_job_runs(orders, partner, clock):
    order = await orders.create_order()
    clock.advance_time(minutes=20)
    assert read_error(await partner.post(f"/orders/{order['id']}/accept")) == (409, "order_declined")
    assert (await orders.reload_order(order))["status"] == "declined"


async def test_a_late_acceptance_racing_two_workers_notifies_the_customer_once(
    orders, clock, factory, run_two_new_workers
):
    order = await orders.create_order()
    clock.advance_time(minutes=20)
    await asyncio.gather(orders.partner.post(f"/orders/{order['id']}/accept"), run_two_new_workers())
    assert await factory.list_notification_kinds(orders.customer) == ["order_closed.partner_timeout"]


@pytest.mark.parametrize(
    ("stage", "minutes", "next_stage"),
    [
        ("accepted", 120, "courier_assigned"),
        ("picked_up", 30, "paid"),
        ("washing", 1440, "ready"),
        ("ready", 120, "return_assigned"),
    ],
)
async def test_an_order_leaves_the_queue_when_it_moves_on(orders, run_deadlines, factory, stage, minutes, next_stage):
    order = await orders.create_order(stage)
    await run_deadlines(minutes=minutes)
    await orders.enter_stage(order, next_stage)
    assert [item.outcome for item in await factory.list_entities(QueueItem, kind="overdue_order")] == ["resolved"]


async def test_a_late_order_stays_queued_when_washing_only_starts(orders, run_deadlines, list_overdue_reasons):
    order = await orders.create_order("at_partner")
    await run_deadlines(hours=24)
    await orders.enter_stage(order, "washing")
    assert await list_overdue_reasons() == ["ready_late"]


async def test_a_pickup_released_late_gets_a_new_hour_to_find_a_courier(orders, courier, run_deadlines):
    order = await orders.create_order("courier_assigned")
    await run_deadlines(hours=4)
    await courier.post_json(f"/orders/{order['id']}/release", {"reason": "Flat tire"})
    await run_deadlines(minutes=59)
    assert (await orders.reload_order(order))["status"] == "accepted"
