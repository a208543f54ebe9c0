from uuid import uuid4

import pytest

from lipat.errors import ConflictError
from lipat.services.money.refunds import pay_claim
from lipat.services.orders.locking import lock_order
from tests.support.wallets import issue_refund, post_payment, read_wallet

CLOSE_REQUEST = {"closeReason": "lost", "note": "The bag was not found"}


async def issue_payout(runtime, order, amount):
    async with runtime.begin_work() as uow:
        await pay_claim(uow, await lock_order(uow, order["id"]), amount, uuid4())


async def test_full_refund_credits_both_shares_to_the_wallet(runtime, customer, orders, order):
    await post_payment(customer, order, 20_000)
    await issue_refund(runtime, order, 34_400)

    assert (await orders.reload_order(order))["payment"]["state"] == "refunded"
    assert await read_wallet(customer) == (34_400, 0)


async def test_partial_refund_leaves_the_order_paid(runtime, customer, orders, order):
    await post_payment(customer, order, 20_000)
    await issue_refund(runtime, order, 12_000)

    payment = (await orders.reload_order(order))["payment"]
    assert (payment["state"], payment["refundedAmount"]) == ("paid", 12_000)


async def test_refunds_total_at_most_the_amount_paid(runtime, customer, order):
    await post_payment(customer, order, 20_000)
    await issue_refund(runtime, order, 30_000)

    with pytest.raises(ConflictError, match="refund_over_limit"):
        await issue_refund(runtime, order, 4_401)


async def test_pending_payment_cannot_be_refunded(runtime, order, pending_charge):
    with pytest.raises(ConflictError, match="refund_over_limit"):
        await issue_refund(runtime, order, 1)


async def test_closing_refunds_the_remainder(runtime, customer, operator, order):
    await post_payment(customer, order, 20_000)
    await issue_refund(runtime, order, 12_000)
    await operator.post_json(f"/orders/{order['id']}/close", CLOSE_REQUEST)

    assert await read_wallet(customer) == (34_400, 0)


async def test_closing_releases_a_pending_hold(customer, operator, order, pending_charge):
    await operator.post_json(f"/orders/{order['id']}/close", CLOSE_REQUEST)

    assert await read_wallet(customer) == (20_000, 0)


async def test_payouts_total_at_most_the_insured_limit(runtime, customer, orders):
    order = await orders.create_order("paid", insured=True)
    await issue_payout(runtime, order, 200_000)
    await issue_payout(runtime, order, 94_000)

    with pytest.raises(ConflictError, match="payout_over_limit"):
        await issue_payout(runtime, order, 1)
    assert await read_wallet(customer) == (314_000, 0)


async def test_uninsured_order_has_no_payout(runtime, orders):
    order = await orders.create_order("paid")

    with pytest.raises(ConflictError, match="payout_over_limit"):
        await issue_payout(runtime, order, 1)
