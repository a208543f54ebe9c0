import asyncio

import pytest

from lipat.services.orders import booking
from tests.support.client import read_error, read_json


@pytest.mark.parametrize(
    ("estimated_kg", "insured", "expected_total"), [(2, False, 26_000), (5, False, 40_000), (5, True, 42_000)]
)
async def test_quote_follows_the_estimate(orders, customer, estimated_kg, insured, expected_total):
    quote = await customer.post_json("/orders/quote", orders.build_request(estimatedKg=estimated_kg, insured=insured))
    assert quote["total"] == expected_total


async def test_order_uses_the_address_that_was_submitted(orders, customer, factory):
    address = await factory.create_address(customer, distance_km=5)
    order = await orders.create_order(addressId=str(address.id))
    assert (order["address"]["text"], order["deliveryFee"]) == ("Jl. Uji km 5", 9_000)


async def test_partner_is_told_of_a_new_order_live(orders, partner, events):
    order = await orders.create_order()
    assert events.list_payloads(partner.user, "order:status") == [{"orderId": order["id"], "status": "requested"}]


async def test_concurrent_requests_with_one_key_create_one_order(orders, customer):
    requests = [
        customer.post("/orders", json=orders.build_request(), headers={"Idempotency-Key": "k"}) for _ in range(2)
    ]
    order_ids = {read_json(response)["id"] for response in await asyncio.gather(*requests)}
    assert [order["id"] for order in await customer.list_items("/orders")] == list(order_ids)


async def test_key_cannot_be_reused_for_a_different_order(orders, customer):
    headers = {"Idempotency-Key": "k"}
    await customer.post("/orders", json=orders.build_request(), headers=headers)
    response = await customer.post("/orders", json=orders.build_request(estimatedKg=9), headers=headers)
    assert read_error(response) == (409, "idempotency_key_reused")


async def test_a_colliding_code_is_replaced(orders, monkeypatch):
    monkeypatch.setattr(booking, "generate_order_code", lambda collision_count: "LP-AAAA" + "B" * collision_count)
    assert [(await orders.create_order())["code"] for _ in range(2)] == ["LP-AAAA", "LP-AAAAB"]


async def test_price_change_after_booking_does_not_affect_the_order(orders, partner, factory):
    order = await orders.create_order("courier_assigned")
    await factory.update_entity(partner.service, unit_price=9_000)
    assert read_json(await orders.post_weight(order))["total"] == 34_400


async def test_price_change_before_booking_returns_the_current_total(orders, customer, partner, factory):
    await factory.update_entity(partner.service, unit_price=9_000)
    response = await customer.post("/orders", json=orders.build_request(expectedTotal=33_000))
    assert (response.status_code, response.json()["currentTotal"]) == (409, 41_000)


async def test_deleting_the_address_keeps_the_orders_copy(orders, customer):
    order = await orders.create_order()
    await customer.delete(f"/addresses/{customer.address.id}")
    reloaded_order = await orders.reload_order(order)
    assert (reloaded_order["addressId"], reloaded_order["address"]["text"]) == (None, "Jl. Uji km 2")


async def test_a_slot_that_starts_within_30_minutes_is_refused_beside_its_field(orders, customer, clock):
    request = orders.build_request()
    clock.advance_time(minutes=91)
    response = await customer.post("/orders", json=request)
    assert response.json()["fields"] == {"slotStart": "That pickup time is no longer available. Choose another one."}


async def test_a_shop_that_switched_off_is_refused(orders, customer, partner, factory):
    await factory.update_entity(partner.shop, is_open=False)
    assert read_error(await customer.post("/orders", json=orders.build_request())) == (409, "shop_not_taking_orders")


async def test_a_later_slot_can_be_booked_outside_opening_hours(orders, partner, factory):
    await factory.update_entity(partner.shop, hours=[{"weekday": 0, "opens": "12:00", "closes": "18:00"}])
    order = await orders.create_order()
    assert order["acceptBy"] == "2080-01-01T03:15:00Z"


async def test_an_inactive_service_is_refused(orders, customer, partner, factory):
    await factory.update_entity(partner.service, active=False)
    assert read_error(await customer.post("/orders", json=orders.build_request())) == (409, "service_withdrawn")


@pytest.mark.parametrize(("distance_km", "expected_status"), [(10, 201), (10.1, 422)])
async def test_booking_reaches_10_km(orders, customer, factory, distance_km, expected_status):
    address = await factory.create_address(customer, distance_km)
    response = await customer.post("/orders", json=orders.build_request(addressId=str(address.id)))
    assert response.status_code == expected_status


async def test_an_address_outside_the_region_is_never_priced(orders, customer, factory):
    await factory.update_entity(customer.address, lat=-6.2, lng=106.8)
    assert read_error(await customer.post("/orders/quote", json=orders.build_request())) == (422, "address_too_far")


async def test_another_customers_address_is_not_found(orders, factory):
    other_customer = await factory.create_customer()
    assert read_error(await other_customer.post("/orders", json=orders.build_request())) == (404, "address_not_found")


async def test_a_per_item_service_needs_an_item_count(orders, customer, partner, factory):
    service = await factory.create_service(partner, kind="shoes", unit="item")
    response = await customer.post("/orders", json=orders.build_request(serviceId=str(service.id)))
    assert list(response.json()["fields"]) == ["estimatedItemCount"]


async def test_a_phone_number_is_required(orders, customer, factory):
    await factory.update_entity(customer.user, phone=None)
    assert read_error(await customer.post("/orders", json=orders.build_request())) == (409, "phone_required_to_order")


async def test_without_a_gateway_the_balance_must_cover_the_estimate(orders, customer, runtime):
    runtime.gateways.payment = None
    response = await customer.post("/orders", json=orders.build_request())
    assert response.json()["message"] == "Top up Rp13,000 first, so that your balance covers the estimate."
