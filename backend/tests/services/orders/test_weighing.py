import pytest

from tests.support.client import read_error, read_json


@pytest.fixture
async def order(orders):
    return await orders.create_order("courier_assigned")


@pytest.fixture
async def disputed_order(orders):
    """Estimated at 3 kg and weighed at 5 kg."""
    order = await orders.create_order("courier_assigned", estimatedKg=3)
    return read_json(await orders.post_weight(order, 5))


async def test_a_weight_near_the_estimate_picks_the_order_up(orders, order):
    weighed_order = read_json(await orders.post_weight(order, 4.2))
    assert (weighed_order["status"], weighed_order["total"]) == ("picked_up", 34_400)


@pytest.mark.parametrize("weight_kg", [0.3, 50.1, 4.25, "4,2,1", True, None])
async def test_an_invalid_weight_is_refused_beside_its_field(orders, order, weight_kg):
    response = await orders.post_weight(order, weight_kg)
    assert (response.status_code, list(response.json()["fields"])) == (422, ["weightKg"])


async def test_the_measured_weight_is_kept_below_the_minimum_charge(orders, order):
    weighed_order = read_json(await orders.post_weight(order, 2.1))
    assert (weighed_order["weightKg"], weighed_order["subtotal"]) == (2.1, 21_000)


async def test_the_scale_photo_must_be_the_couriers_own(orders, order, customer):
    response = await orders.post_weight(order, scalePhotoUrl=await customer.upload_photo())
    assert read_error(response) == (422, "photo_not_found")


async def test_a_per_item_service_is_priced_by_count_without_a_weight(orders, partner, factory):
    service = await factory.create_service(partner, kind="shoes", unit="item", unit_price=35_000)
    order = await orders.create_order("courier_assigned", serviceId=str(service.id), estimatedItemCount=2)
    assert read_json(await orders.post_weight(order, None, itemCount=2))["total"] == 75_000


async def test_preview_shows_the_total_and_whether_it_needs_approval(order, courier):
    preview = await courier.post_json(f"/orders/{order['id']}/preview-price", {"weightKg": 6})
    assert (preview["total"], preview["requiresApproval"]) == (47_000, True)


async def test_a_large_difference_waits_for_approval(disputed_order):
    assert (disputed_order["status"], disputed_order["priceApproval"]) == ("courier_assigned", "pending")


async def test_approval_picks_the_order_up(disputed_order, customer):
    order = await customer.post_json(f"/orders/{disputed_order['id']}/approve-price", {"expectedTotal": 40_000})
    assert order["status"] == "picked_up"


async def test_approving_a_corrected_price_returns_the_current_total(orders, order, customer):
    first_total = read_json(await orders.post_weight(order, 42))["total"]
    await orders.post_weight(order, 4.2)
    response = await customer.post(f"/orders/{order['id']}/approve-price", json={"expectedTotal": first_total})
    assert (response.status_code, response.json()["currentTotal"]) == (409, 34_400)


async def test_a_reweigh_request_notifies_the_courier(disputed_order, customer, courier, factory):
    await customer.post_json(f"/orders/{disputed_order['id']}/request-reweigh")
    assert await factory.list_notification_kinds(courier) == ["reweigh_requested"]


async def test_the_customer_can_cancel_instead_of_approving(disputed_order, customer):
    order = await customer.post_json(f"/orders/{disputed_order['id']}/cancel")
    assert (order["status"], order["payment"]["state"]) == ("cancelled", "unpaid")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 409), (10, 200)])
async def test_the_courier_may_cancel_after_10_unanswered_minutes(
    disputed_order, courier, clock, minutes, expected_status
):
    clock.advance_time(minutes=minutes)
    response = await courier.post(f"/orders/{disputed_order['id']}/cancel", json={"reason": "No answer"})
    assert response.status_code == expected_status


@pytest.mark.parametrize(("weight_kg", "expected_status"), [(1, 200), (5.2, 200), (5.3, 409)])
async def test_a_correction_after_pickup_must_lower_the_total_or_stay_within_30_percent(
    orders, weight_kg, expected_status
):
    order = await orders.create_order("picked_up")
    assert (await orders.post_weight(order, weight_kg)).status_code == expected_status


async def test_a_paid_order_cannot_be_reweighed(orders):
    order = await orders.create_order("paid")
    assert read_error(await orders.post_weight(order, 4)) == (409, "order_already_paid")


async def test_a_weight_from_a_stale_screen_is_refused_after_cancellation(orders, order, customer):
    await customer.post_json(f"/orders/{order['id']}/cancel")
    assert read_error(await orders.post_weight(order)) == (409, "order_cancelled")
