import pytest

from tests.support.client import read_error

DISTRICT_ONLY = {"district": "Coblong", "label": None, "text": None, "note": None, "lat": None, "lng": None}


async def read_order(client, order):
    return await client.get_json(f"/orders/{order['id']}")


async def test_the_partner_sees_neither_address_nor_phone(orders, partner):
    order = await read_order(partner, await orders.create_order("washing"))
    assert (order["address"], order["customer"]["phone"]) == (DISTRICT_ONLY, None)


async def test_the_courier_sees_address_and_phone_during_their_leg(orders, courier, customer):
    order = await read_order(courier, await orders.create_order("courier_assigned"))
    assert (order["address"]["text"], order["customer"]["phone"]) == ("Jl. Uji km 2", customer.user.phone)


@pytest.mark.parametrize("stage", ["at_partner", "ready", "delivered"])
async def test_the_courier_loses_address_and_phone_after_their_leg(orders, courier, stage):
    order = await read_order(courier, await orders.create_order(stage))
    assert (order["address"], order["customer"]["phone"]) == (DISTRICT_ONLY, None)


async def test_the_couriers_phone_is_hidden_after_the_leg(orders):
    assert (await orders.create_order("delivered"))["courier"]["phone"] is None


async def test_only_the_customer_reads_the_delivery_code(orders, partner, courier, operator):
    order = await orders.create_order("out_for_delivery")
    assert [(await read_order(client, order))["deliveryCode"] for client in (partner, courier, operator)] == [None] * 3


async def test_the_courier_sees_the_payment_state_but_not_the_split(orders, courier):
    payment = (await read_order(courier, await orders.create_order("paid")))["payment"]
    assert (payment["state"], payment["walletAmount"], payment["externalAmount"]) == ("paid", None, None)


async def test_the_partner_does_not_see_the_proof_of_delivery(orders, partner, courier):
    order = await orders.create_order("out_for_delivery")
    proof = {"photoUrl": await courier.upload_photo(), "recipientName": "Pak Dedi"}
    await courier.post_json(f"/orders/{order['id']}/deliver-to-customer", proof)
    event = (await read_order(partner, order))["events"][-1]
    assert (event["photoUrl"], event["recipientName"]) == (None, None)


async def test_a_replaced_courier_loses_access_to_the_order(orders, courier, operator, factory):
    order = await orders.create_order("picked_up")
    new_courier = await factory.create_courier()

    await operator.post_json(f"/orders/{order['id']}/assign-courier", {"courierId": str(new_courier.user.id)})

    assert read_error(await courier.get(f"/orders/{order['id']}")) == (404, "order_not_found")
