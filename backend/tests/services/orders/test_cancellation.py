import pytest

from tests.support.client import read_error


async def test_a_decline_records_its_reason(orders, partner):
    order = await orders.create_order()
    declined_order = await partner.post_json(f"/orders/{order['id']}/decline", {"reason": "Fully booked"})
    assert (declined_order["status"], declined_order["closeNote"]) == ("declined", "Fully booked")


async def test_a_partner_must_give_a_reason_to_cancel(orders, partner):
    order = await orders.create_order("accepted")
    assert list((await partner.post(f"/orders/{order['id']}/cancel")).json()["fields"]) == ["reason"]


async def test_a_partners_cancellation_notifies_the_other_parties(orders, customer, partner, courier, factory):
    order = await orders.create_order("courier_assigned")
    await partner.post_json(f"/orders/{order['id']}/cancel", {"reason": "Power cut"})
    last_kinds = [(await factory.list_notification_kinds(client))[-1] for client in (customer, courier)]
    assert last_kinds == ["order_closed.partner_cancelled", "order_ended"]


async def test_a_customer_cannot_cancel_after_pickup(orders, customer):
    order = await orders.create_order("picked_up")
    assert read_error(await customer.post(f"/orders/{order['id']}/cancel")) == (409, "order_step_unavailable")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 409), (10, 200)])
async def test_a_courier_may_cancel_10_minutes_after_arriving(orders, courier, clock, minutes, expected_status):
    order = await orders.create_order("courier_assigned")
    await courier.post_json(f"/orders/{order['id']}/arrive")
    clock.advance_time(minutes=minutes)
    response = await courier.post(f"/orders/{order['id']}/cancel", json={"reason": "Nobody home"})
    assert response.status_code == expected_status


async def test_an_unpaid_bag_cannot_be_handed_back_within_15_minutes(orders, courier, clock):
    order = await orders.create_order("picked_up")
    clock.advance_time(minutes=14)
    assert read_error(await courier.post(f"/orders/{order['id']}/return-unpaid")) == (409, "courier_must_wait")


async def test_handing_back_an_unpaid_bag_closes_the_order(orders, courier, clock):
    order = await orders.create_order("picked_up")
    clock.advance_time(minutes=15)
    closed_order = await courier.post_json(f"/orders/{order['id']}/return-unpaid")
    assert (closed_order["status"], closed_order["closeReason"]) == ("completed", "returned_unpaid")


@pytest.fixture
async def lost_order(orders, operator):
    order = await orders.create_order("washing")
    return await operator.post_json(f"/orders/{order['id']}/close", {"closeReason": "lost", "note": "Not found"})


@pytest.mark.usefixtures("lost_order")
async def test_closing_a_lost_order_refunds_the_customer(customer):
    assert (await customer.get_json("/wallet"))["balance"] == 20_000 + 34_400


@pytest.mark.usefixtures("lost_order")
async def test_a_lost_order_earns_the_partner_nothing(partner):
    assert (await partner.get_json("/wallet"))["balance"] == 0


async def test_a_lost_order_cannot_be_rated(lost_order, customer):
    response = await customer.post(f"/orders/{lost_order['id']}/review", json={"stars": 1})
    assert read_error(response) == (409, "order_not_delivered")


@pytest.mark.parametrize("close_reason", ["lost", "returned_unwashed", "returned_unpaid"])
async def test_closing_notifies_the_customer_of_the_reason(orders, customer, operator, factory, close_reason):
    order = await orders.create_order("picked_up")

    await operator.post_json(f"/orders/{order['id']}/close", {"closeReason": close_reason, "note": "Checked"})

    assert (await factory.list_notification_kinds(customer))[-1] == f"order_closed.{close_reason}"
