import pytest

from tests.support.client import read_error
from tests.support.interleaving import run_interleaved
from tests.support.wallets import read_wallet


async def post_refund(operator, order, amount, key="key-1"):
    body = {"amount": amount, "note": "Delivered late"}
    return await operator.post(f"/operator/orders/{order['id']}/refund", json=body, headers={"Idempotency-Key": key})


async def post_review_hiding(operator, order):
    return await operator.post(f"/operator/orders/{order['id']}/hide-review", json={"note": "Abusive"})


async def test_a_repeated_refund_request_credits_once(runtime, customer, operator, order):
    responses = await run_interleaved(
        runtime, post_refund(operator, order, 10_000), post_refund(operator, order, 10_000)
    )
    assert [response.json()["payment"]["refundedAmount"] for response in responses] == [10_000, 10_000]
    assert await read_wallet(customer) == (30_000, 0)


async def test_refunds_total_at_most_the_amount_paid(operator, order):
    await post_refund(operator, order, 30_000)
    response = await post_refund(operator, order, 6_401, key="key-2")
    assert response.json()["fields"] == {"amount": "At most Rp6,400 is left to refund on this order."}


async def test_a_deleted_customer_is_not_refunded(factory, customer, operator, order, clock):
    await factory.update_entity(customer.user, deleted_at=clock.get_time())
    assert read_error(await post_refund(operator, order, 10_000)) == (409, "refund_account_deleted")


async def test_details_give_the_remaining_refund_and_the_review(customer, operator, order):
    await post_refund(operator, order, 10_000)
    await customer.post_json(f"/orders/{order['id']}/review", {"stars": 2, "comment": "Late"})
    details = await operator.get_json(f"/operator/orders/{order['id']}")
    assert (details["remainingRefund"], details["review"]["comment"]) == (26_400, "Late")


async def test_a_hidden_review_leaves_the_profile_and_the_rating_once(
    runtime, customer, partner, operator, orders, order
):
    other_order = await orders.create_order("delivered")
    await customer.post_json(f"/orders/{other_order['id']}/review", {"stars": 5})
    await customer.post_json(f"/orders/{order['id']}/review", {"stars": 1})

    _, response = await run_interleaved(
        runtime, post_review_hiding(operator, order), post_review_hiding(operator, order)
    )

    assert read_error(response) == (409, "review_already_hidden")
    shop = await customer.get_json(f"/partners/{partner.shop.id}")
    assert (shop["ratingAvg"], shop["ratingCount"]) == (5, 1)
    assert [review["stars"] for review in await customer.list_items(f"/partners/{partner.shop.id}/reviews")] == [5]


async def test_hiding_needs_a_review(operator, orders):
    assert read_error(await post_review_hiding(operator, await orders.create_order())) == (404, "review_not_found")


async def test_assignable_couriers_are_active_and_show_their_workload(factory, operator, orders):
    await orders.create_order("courier_assigned")
    await factory.create_courier(name="Idle", is_online=False)
    await factory.create_courier(name="Suspended", status="suspended")
    couriers = await operator.list_items("/operator/couriers")
    assert {courier["name"]: courier["activeJobCount"] for courier in couriers} == {"Courier": 1, "Idle": 0}


@pytest.mark.parametrize("parameters", [{"query": "ase"}, {"query": "2290"}, {"isOnline": True}])
async def test_couriers_filter_by_name_plate_and_presence(factory, operator, parameters):
    await factory.create_courier(name="Asep", vehicle_plate="D 2290 ZCA")
    await factory.create_courier(name="Budi", is_online=False)
    assert [courier["name"] for courier in await operator.list_items("/operator/couriers", **parameters)] == ["Asep"]


async def test_offline_couriers_can_be_listed_alone(factory, operator, courier):
    await factory.create_courier(name="Budi", is_online=False)
    assert [item["name"] for item in await operator.list_items("/operator/couriers", isOnline=False)] == ["Budi"]
