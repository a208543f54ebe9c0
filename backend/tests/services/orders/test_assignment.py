import asyncio

import pytest

from tests.geo.fixture_region import locate_point
from tests.support.client import read_error

NEAR_SHOP = locate_point(0)._asdict()


async def test_accepting_an_order_publishes_the_pickup_job(orders, courier):
    await orders.create_order("accepted")
    [job] = await courier.list_items("/jobs", **NEAR_SHOP)
    assert (job["leg"], job["pay"], job["distanceKm"], job["weightKg"]) == ("pickup", 2_500, 2, 4)


async def test_a_ready_order_publishes_the_return_job(orders, courier):
    await orders.create_order("ready")
    [job] = await courier.list_items("/jobs", **NEAR_SHOP)
    assert (job["leg"], job["weightKg"], job["partnerOpening"]["isWithinHours"]) == ("return", 4.2, True)


async def test_couriers_are_told_of_a_new_job_live(orders, courier, events):
    await orders.create_order("accepted")
    assert events.list_payloads(courier.user, "resource:changed") == [{"resource": "jobs"}]


async def test_a_jobs_distance_is_the_same_for_every_address_in_a_district(orders, customer, courier, factory):
    neighbor_address = await factory.create_address(customer, distance_km=1.5)
    await orders.create_order("accepted")
    await orders.create_order("accepted", addressId=str(neighbor_address.id))
    first_job, second_job = await courier.list_items("/jobs", **NEAR_SHOP)
    assert first_job["distanceFromCourierKm"] == second_job["distanceFromCourierKm"]


async def test_a_distant_courier_is_offered_nothing(orders, courier):
    await orders.create_order("accepted")
    assert await courier.list_items("/jobs", lat=-6.2, lng=106.8) == []


async def test_an_offline_courier_is_offered_nothing(orders, factory):
    await orders.create_order("accepted")
    offline_courier = await factory.create_courier(is_online=False)
    assert await offline_courier.list_items("/jobs", **NEAR_SHOP) == []


async def test_one_of_two_concurrent_couriers_gets_the_job(orders, courier, factory):
    job = await orders.find_job(await orders.create_order("accepted"))
    couriers = [courier, await factory.create_courier()]
    responses = await asyncio.gather(*(client.post(f"/jobs/{job['id']}/accept") for client in couriers))
    assert [read_error(response) for response in responses if response.is_error] == [(409, "job_taken")]


async def test_a_repeated_acceptance_returns_the_order(orders, courier):
    job = await orders.find_job(await orders.create_order("accepted"))
    first_order = await courier.post_json(f"/jobs/{job['id']}/accept")
    assert await courier.post_json(f"/jobs/{job['id']}/accept") == first_order


async def test_a_courier_holds_at_most_3_jobs_due_in_one_hour(orders, courier):
    jobs = [await orders.find_job(await orders.create_order("accepted")) for _ in range(4)]
    responses = await asyncio.gather(*(courier.post(f"/jobs/{job['id']}/accept") for job in jobs))
    assert [read_error(response) for response in responses if response.is_error] == [(409, "too_many_jobs")]


async def test_a_fourth_job_due_in_another_hour_is_allowed(orders):
    for _ in range(3):
        await orders.create_order("courier_assigned")
    order = await orders.create_order("courier_assigned", slotStart="2080-01-01T06:00:00Z")
    assert order["status"] == "courier_assigned"


async def test_cancellation_removes_the_couriers_active_job(orders, customer, courier):
    order = await orders.create_order("courier_assigned")
    await customer.post_json(f"/orders/{order['id']}/cancel")
    assert await courier.list_items("/jobs/active") == []


@pytest.mark.parametrize(("stage", "expected_status"), [("courier_assigned", "accepted"), ("return_assigned", "ready")])
async def test_a_released_job_is_offered_again(orders, courier, stage, expected_status):
    order = await orders.create_order(stage)
    released_order = await courier.post_json(f"/orders/{order['id']}/release", {"reason": "Flat tire"})
    assert (released_order["status"], len(await courier.list_items("/jobs", **NEAR_SHOP))) == (expected_status, 1)


async def test_a_release_discards_an_unapproved_weight(orders, courier):
    order = await orders.create_order("courier_assigned")
    await orders.post_weight(order, 42)
    released_order = await courier.post_json(f"/orders/{order['id']}/release", {"reason": "Flat tire"})
    assert (released_order["weightKg"], released_order["total"]) == (None, 33_000)


@pytest.mark.parametrize("stage", ["picked_up", "out_for_delivery"])
async def test_a_courier_with_custody_cannot_release(orders, courier, stage):
    order = await orders.create_order(stage)
    response = await courier.post(f"/orders/{order['id']}/release", json={"reason": "Flat tire"})
    assert read_error(response) == (409, "order_step_unavailable")


@pytest.mark.parametrize(
    ("stage", "expected_status"),
    [
        ("accepted", "courier_assigned"),
        ("courier_assigned", "courier_assigned"),
        ("picked_up", "picked_up"),
        ("ready", "ready"),
        ("out_for_delivery", "out_for_delivery"),
    ],
)
async def test_an_operator_gives_the_leg_to_another_courier(orders, operator, factory, stage, expected_status):
    order = await orders.create_order(stage)
    new_courier = await factory.create_courier()
    await operator.post_json(f"/orders/{order['id']}/assign-courier", {"courierId": str(new_courier.user.id)})
    assert [job["status"] for job in await new_courier.list_items("/jobs/active")] == [expected_status]


async def test_an_operator_cannot_assign_a_customer(orders, operator, customer):
    order = await orders.create_order("accepted")
    response = await operator.post(f"/orders/{order['id']}/assign-courier", json={"courierId": str(customer.user.id)})
    assert read_error(response) == (422, "courier_unavailable")
