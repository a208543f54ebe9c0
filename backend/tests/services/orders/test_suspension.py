import pytest

from tests.support.accounts import post_person_action
from tests.support.client import read_json


@pytest.mark.parametrize(("stage", "expected_status"), [("courier_assigned", "accepted"), ("return_assigned", "ready")])
async def test_a_job_that_is_not_in_custody_is_released(orders, operator, courier, stage, expected_status):
    order = await orders.create_order(stage)

    read_json(await post_person_action(operator, courier, "suspend"))

    released_order = await orders.reload_order(order)
    assert (released_order["status"], released_order["courierId"]) == (expected_status, None)


@pytest.mark.parametrize(
    ("role", "stage", "expected_reasons"),
    [
        ("customer", "accepted", ["party_suspended"]),
        ("partner", "washing", ["party_suspended"]),
        ("courier", "picked_up", ["party_suspended"]),
        ("courier", "washing", []),
        ("customer", "delivered", []),
    ],
)
async def test_an_order_is_queued_if_it_still_needs_the_user(
    orders, operator, list_overdue_reasons, role, stage, expected_reasons
):
    await orders.create_order(stage)

    read_json(await post_person_action(operator, getattr(orders, role), "suspend"))

    assert await list_overdue_reasons() == expected_reasons


async def test_suspending_an_operator_queues_no_order(orders, operator, factory, list_overdue_reasons):
    await orders.create_order("accepted")

    read_json(await post_person_action(operator, await factory.create_operator(), "suspend"))

    assert await list_overdue_reasons() == []


async def test_the_order_of_a_suspended_shop_stays_queued_after_assignment(orders, operator, list_overdue_reasons):
    order = await orders.create_order("accepted")
    read_json(await post_person_action(operator, orders.partner, "suspend"))

    await orders.enter_stage(order, "courier_assigned")

    assert await list_overdue_reasons() == ["party_suspended"]


async def test_cancellation_dequeues_the_order_of_a_suspended_shop(orders, operator, list_overdue_reasons):
    order = await orders.create_order("accepted")
    read_json(await post_person_action(operator, orders.partner, "suspend"))

    await orders.customer.post_json(f"/orders/{order['id']}/cancel")

    assert await list_overdue_reasons() == []


@pytest.mark.parametrize(("elapsed_hours", "expected_reasons"), [(0, []), (24, ["ready_late"])])
async def test_reinstatement_dequeues_an_order_unless_it_is_overdue(
    orders, operator, run_deadlines, list_overdue_reasons, elapsed_hours, expected_reasons
):
    await orders.create_order("washing")
    await run_deadlines(hours=elapsed_hours)
    read_json(await post_person_action(operator, orders.partner, "suspend"))

    read_json(await post_person_action(operator, orders.partner, "reinstate"))

    assert await list_overdue_reasons() == expected_reasons


async def test_operators_are_notified_once_while_an_order_stays_queued(orders, operator, factory, run_deadlines):
    await orders.create_order("accepted")
    read_json(await post_person_action(operator, orders.partner, "suspend"))

    await run_deadlines(hours=2)

    assert await factory.list_notification_kinds(operator) == ["order_queued"]
