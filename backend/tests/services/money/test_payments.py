import asyncio

import pytest

from lipat.gateways.payment import ChargeResult, ChargeStatus
from tests.support.client import read_error, read_json
from tests.support.wallets import credit_balance, post_payment, read_wallet


async def test_gateway_is_charged_what_the_balance_leaves(customer, order, payment_gateway):
    payment = read_json(await post_payment(customer, order, 20_000))["payment"]

    assert (payment["state"], payment["walletAmount"], payment["externalAmount"]) == ("paid", 20_000, 14_400)
    assert payment_gateway.list_amounts() == [14_400]
    assert await read_wallet(customer) == (0, 0)


async def test_gateway_is_not_called_when_the_balance_covers_the_total(runtime, customer, order, payment_gateway):
    await credit_balance(runtime, customer.user, 30_000)

    assert read_json(await post_payment(customer, order, 34_400))["payment"]["state"] == "paid"
    assert payment_gateway.call_count == 0
    assert await read_wallet(customer) == (15_600, 0)


async def test_declined_charge_releases_the_hold(customer, order, payment_gateway):
    payment_gateway.initial_status = ChargeStatus.FAILED

    payment = read_json(await post_payment(customer, order, 20_000))["payment"]

    assert (payment["state"], payment["failureReason"]) == ("failed", "declined")
    assert await read_wallet(customer) == (20_000, 0)


async def test_pending_charge_holds_the_balance_and_offers_its_checkout(customer, orders, order, pending_charge):
    payment = (await orders.reload_order(order))["payment"]

    assert payment["checkoutUrl"] == f"https://pay.example/{payment['externalRef']}"
    assert (payment["state"], payment["expiresAt"]) == ("pending", "2080-01-01T03:30:00Z")
    assert await read_wallet(customer) == (0, 20_000)


async def test_courier_sees_only_the_payment_state(courier, order, pending_charge):
    payment = (await courier.get_json(f"/orders/{order['id']}"))["payment"]

    assert {name: value for name, value in payment.items() if value is not None} == {"state": "pending"}


async def test_abandoning_releases_the_hold(customer, order, pending_charge):
    abandoned_order = await customer.post_json(f"/orders/{order['id']}/abandon-payment")

    assert abandoned_order["payment"]["state"] == "unpaid"
    assert await read_wallet(customer) == (20_000, 0)


async def test_paid_order_cannot_be_abandoned(customer, order):
    await post_payment(customer, order, 20_000)

    assert read_error(await customer.post(f"/orders/{order['id']}/abandon-payment")) == (409, "order_already_paid")


async def test_second_attempt_is_refused_while_one_is_pending(customer, order, pending_charge):
    assert read_error(await post_payment(customer, order, 0)) == (409, "payment_in_progress")


async def test_expired_attempt_is_replaced_before_the_recovery_job_runs(clock, customer, order, pending_charge):
    clock.advance_time(minutes=30)

    assert read_json(await post_payment(customer, order, 20_000))["payment"]["state"] == "paid"
    assert await read_wallet(customer) == (0, 0)


@pytest.mark.parametrize(
    ("wallet_amount", "expected_error"),
    [
        (20_001, (409, "balance_too_low")),
        (34_401, (422, "wallet_amount_over_total")),
        (-1, (422, "invalid_request")),
        (True, (422, "invalid_request")),
    ],
)
async def test_invalid_wallet_amount_moves_no_money(customer, order, payment_gateway, wallet_amount, expected_error):
    response = await post_payment(customer, order, wallet_amount)

    assert read_error(response) == expected_error
    assert list(response.json()["fields"]) == ["walletAmount"]
    assert payment_gateway.call_count == 0
    assert await read_wallet(customer) == (20_000, 0)


async def test_stale_total_is_refused_with_the_current_one(customer, order):
    response = await post_payment(customer, order, 0, expectedTotal=33_000)

    assert (response.status_code, response.json()["currentTotal"]) == (409, 34_400)


async def test_retry_during_a_slow_charge_makes_one_hold_and_one_charge(customer, order, payment_gateway, monkeypatch):
    headers = {"Idempotency-Key": "attempt-1"}
    retry_responses = []

    async def charge_after_retry(amount, ref):
        retry_responses.append(await asyncio.create_task(post_payment(customer, order, 20_000, headers)))
        return ChargeResult(ChargeStatus.SUCCEEDED)

    monkeypatch.setattr(payment_gateway, "charge", charge_after_retry)

    assert read_json(await post_payment(customer, order, 20_000, headers))["payment"]["state"] == "paid"
    assert [read_json(response)["payment"]["state"] for response in retry_responses] == ["pending"]
    assert [item["amount"] for item in await customer.list_items("/wallet/transactions", type="payment")] == [20_000]


async def test_no_connection_is_held_during_the_charge(runtime, customer, order, payment_gateway, monkeypatch):
    connection_counts = []

    async def count_connections(amount, ref):
        connection_counts.append(runtime.engine.pool.checkedout())
        return ChargeResult(ChargeStatus.SUCCEEDED)

    monkeypatch.setattr(payment_gateway, "charge", count_connections)
    await post_payment(customer, order, 20_000)

    assert connection_counts == [0]


@pytest.mark.parametrize("charge_status", [None, ChargeStatus.PENDING, ChargeStatus.FAILED])
async def test_handover_is_refused_until_paid(customer, courier, order, payment_gateway, charge_status):
    if charge_status:
        payment_gateway.initial_status = charge_status
        await post_payment(customer, order, 20_000)

    assert read_error(await courier.post(f"/orders/{order['id']}/deliver-to-partner")) == (409, "order_not_paid")


async def test_the_bag_cannot_be_handed_back_while_a_payment_is_pending(clock, courier, order, pending_charge):
    clock.advance_time(minutes=15)

    assert read_error(await courier.post(f"/orders/{order['id']}/return-unpaid")) == (409, "payment_in_progress")
