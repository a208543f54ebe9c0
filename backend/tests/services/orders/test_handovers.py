import pytest

from tests.support.client import read_error


@pytest.fixture
async def order(orders):
    return await orders.create_order("out_for_delivery")


async def post_code(courier, order, delivery_code):
    return await courier.post(f"/orders/{order['id']}/deliver-to-customer", json={"deliveryCode": delivery_code})


async def test_the_timeline_records_every_step(orders):
    order = await orders.create_order("completed")
    assert [event["kind"] for event in order["events"]] == [
        "requested",
        "accepted",
        "courier_assigned",
        "weighed",
        "paid",
        "delivered_to_partner",
        "washing_started",
        "ready",
        "courier_assigned",
        "collected",
        "delivered",
        "completed",
    ]


async def test_the_ready_time_is_the_arrival_at_the_shop_plus_the_turnaround(orders, clock):
    order = await orders.create_order("paid")
    clock.advance_time(minutes=20)
    await orders.enter_stage(order, "at_partner")
    assert (await orders.reload_order(order))["readyBy"] == "2080-01-02T03:20:00Z"


async def test_the_timeline_shows_both_garment_counts(orders, partner):
    order = await orders.create_order("courier_assigned")
    await orders.post_weight(order, garmentCount=18)
    await orders.enter_stage(order, "paid")
    await orders.enter_stage(order, "at_partner")
    counted_order = await partner.post_json(f"/orders/{order['id']}/count-garments", {"garmentCount": 17})
    assert [event["garmentCount"] for event in counted_order["events"] if event["garmentCount"]] == [18, 17]


async def test_arrival_notifies_the_customer(order, courier, customer, factory):
    await courier.post_json(f"/orders/{order['id']}/arrive")
    assert (await factory.list_notification_kinds(customer))[-1] == "courier_arrived.return"


async def test_a_wrong_delivery_code_names_the_remaining_attempts(order, courier):
    response = await post_code(courier, order, "wrong")
    assert response.json()["fields"] == {"deliveryCode": "That code is not right. Tries left: 4."}


async def test_the_right_code_is_refused_after_5_wrong_ones(order, courier):
    for _ in range(5):
        await post_code(courier, order, "wrong")
    assert read_error(await post_code(courier, order, order["deliveryCode"])) == (409, "delivery_code_locked")


async def test_a_photo_and_a_name_prove_a_delivery(orders, order, courier):
    proof = {"photoUrl": await courier.upload_photo(), "recipientName": "Pak Dedi"}
    await courier.post_json(f"/orders/{order['id']}/deliver-to-customer", proof)
    event = (await orders.reload_order(order))["events"][-1]
    assert {"photoUrl": event["photoUrl"], "recipientName": event["recipientName"]} == proof


async def test_a_delivery_without_proof_is_refused(order, courier):
    response = await courier.post(f"/orders/{order['id']}/deliver-to-customer", json={})
    assert read_error(response) == (422, "delivery_proof_required")


async def test_a_failed_delivery_keeps_the_status_and_queues_the_order(order, courier, list_overdue_reasons):
    failed_order = await courier.post_json(f"/orders/{order['id']}/record-failed-delivery", {"reason": "Nobody home"})
    assert (failed_order["status"], await list_overdue_reasons()) == ("out_for_delivery", ["delivery_failed"])


async def test_the_customer_reads_that_a_delivery_failed(orders, order, courier):
    await courier.post_json(f"/orders/{order['id']}/record-failed-delivery", {"reason": "Nobody home"})
    failed_order = await orders.reload_order(order)
    assert (order["hasFailedDelivery"], failed_order["hasFailedDelivery"]) == (False, True)
