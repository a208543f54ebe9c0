import asyncio
from datetime import timedelta

import pytest

from lipat.gateways.payment import ChargeStatus
from lipat.schemas.payments import PayRequest
from lipat.services.money import charges
from lipat.services.money.payments import pay_order
from lipat.services.unit_of_work import Runtime
from tests.support.client import read_json
from tests.support.wallets import post_payment, read_wallet, run_reconciliation, run_recovery


class ProcessKilled(BaseException):
    """Not an `Exception`, so that no handler in the server runs."""


async def test_charge_completed_at_the_checkout_pays_the_order(runtime, customer, orders, order, pending_charge):
    pending_charge.status = ChargeStatus.SUCCEEDED
    await run_recovery(runtime, seconds=10)

    assert (await orders.reload_order(order))["payment"]["state"] == "paid"
    assert await read_wallet(customer) == (0, 0)


async def test_gateway_timeout_leaves_the_payment_pending(customer, order, payment_gateway, monkeypatch):
    monkeypatch.setattr(charges, "GATEWAY_TIMEOUT", timedelta(0))
    monkeypatch.setattr(payment_gateway, "charge", lambda amount, ref: asyncio.Event().wait())

    assert read_json(await post_payment(customer, order, 20_000))["payment"]["state"] == "pending"
    assert await read_wallet(customer) == (0, 20_000)


async def test_lost_gateway_response_is_recovered_with_one_charge(runtime, customer, orders, order, payment_gateway):
    payment_gateway.error = ConnectionResetError()
    await post_payment(customer, order, 20_000)
    payment_gateway.error = None
    await run_recovery(runtime, seconds=10)

    assert (await orders.reload_order(order))["payment"]["state"] == "paid"
    assert payment_gateway.list_amounts() == [14_400]


async def test_crash_between_hold_and_settlement_recovers_on_restart(runtime, customer, orders, order, payment_gateway):
    payment_gateway.error = ProcessKilled()
    with pytest.raises(ProcessKilled):
        async with runtime.begin_work() as uow:
            await pay_order(uow, customer.user, order["id"], PayRequest(wallet_amount=20_000))
    assert await read_wallet(customer) == (0, 20_000)
    payment_gateway.error = None

    restarted_runtime = Runtime(runtime.settings, runtime.gateways, runtime.region)
    await run_recovery(restarted_runtime, hours=1)
    await restarted_runtime.engine.dispose()

    assert (await orders.reload_order(order))["payment"]["state"] == "paid"
    assert payment_gateway.list_amounts() == [14_400]
    assert await read_wallet(customer) == (0, 0)


@pytest.mark.parametrize(
    ("minutes", "expected_state", "expected_wallet"), [(29, "pending", (0, 20_000)), (30, "failed", (20_000, 0))]
)
async def test_attempt_expires_after_30_minutes(
    runtime, customer, orders, order, pending_charge, minutes, expected_state, expected_wallet
):
    await run_recovery(runtime, minutes=minutes)

    assert (await orders.reload_order(order))["payment"]["state"] == expected_state
    assert await read_wallet(customer) == expected_wallet


async def test_abandoned_charge_that_succeeds_is_credited_once(runtime, customer, orders, order, pending_charge):
    await customer.post_json(f"/orders/{order['id']}/abandon-payment")
    second_payment = read_json(await post_payment(customer, order, 20_000))["payment"]

    pending_charge.status = ChargeStatus.SUCCEEDED
    await asyncio.gather(*(run_recovery(runtime, minutes=1) for _ in range(3)))

    assert (await orders.reload_order(order))["payment"] == second_payment
    assert await read_wallet(customer) == (14_400, 0)
    assert (await customer.list_items("/wallet/transactions"))[0]["isLateCredit"] is True
    assert (await run_reconciliation(runtime)).is_balanced


async def test_abandoned_charge_that_fails_leaves_the_next_attempt_alone(
    runtime, customer, orders, order, pending_charge, payment_gateway
):
    await customer.post_json(f"/orders/{order['id']}/abandon-payment")
    payment_gateway.initial_status = ChargeStatus.PENDING
    await post_payment(customer, order, 5_000)

    pending_charge.status = ChargeStatus.FAILED
    await run_recovery(runtime, minutes=1)

    assert (await orders.reload_order(order))["payment"]["state"] == "pending"
    assert await read_wallet(customer) == (15_000, 5_000)


async def test_final_charge_is_not_polled(runtime, customer, order, payment_gateway):
    await post_payment(customer, order, 0)
    await run_recovery(runtime, hours=2)

    assert payment_gateway.call_count == 1
