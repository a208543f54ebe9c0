import asyncio
from collections import Counter

from lipat.services.money.recovery import expire_transfers
from tests.support.client import read_error
from tests.support.interleaving import run_interleaved
from tests.support.wallets import credit_balance, post_payment, post_withdrawal, read_wallet


async def test_50_concurrent_payments_of_one_order_debit_once(runtime, customer, order):
    await credit_balance(runtime, customer.user, 1_980_000)

    _, responses = await run_interleaved(
        runtime, post_payment(customer, order, 34_400), post_concurrent_payments(customer, order, 49)
    )

    assert Counter(read_error(response) for response in responses) == {(409, "order_already_paid"): 49}
    assert await read_wallet(customer) == (1_965_600, 0)


async def test_two_orders_cannot_spend_one_balance(runtime, customer, orders, order):
    other_order = await orders.create_order("picked_up")

    _, response = await run_interleaved(
        runtime, post_payment(customer, order, 20_000), post_payment(customer, other_order, 20_000)
    )

    assert read_error(response) == (409, "balance_too_low")
    assert await read_wallet(customer) == (0, 0)


async def test_payment_during_a_reweigh_learns_the_new_total(runtime, customer, courier, order):
    reweigh = courier.post(
        f"/orders/{order['id']}/weigh", json={"weightKg": 5, "scalePhotoUrl": order["scalePhotoUrl"]}
    )

    _, response = await run_interleaved(runtime, reweigh, post_payment(customer, order, 20_000, expectedTotal=34_400))

    assert read_error(response) == (409, "price_changed")
    assert await read_wallet(customer) == (20_000, 0)


async def test_reweigh_during_a_payment_is_refused(runtime, customer, courier, orders, order):
    reweigh = courier.post(
        f"/orders/{order['id']}/weigh", json={"weightKg": 5, "scalePhotoUrl": order["scalePhotoUrl"]}
    )

    _, response = await run_interleaved(runtime, post_payment(customer, order, 20_000), reweigh)

    assert response.status_code == 409
    assert (await orders.reload_order(order))["total"] == 34_400


async def test_withdrawal_and_payment_cannot_spend_one_balance(runtime, customer, order):
    _, response = await run_interleaved(
        runtime, post_withdrawal(customer, 20_000), post_payment(customer, order, 20_000)
    )

    assert read_error(response) == (409, "balance_too_low")
    assert await read_wallet(customer) == (0, 20_000)


async def test_expiry_during_an_approval_leaves_the_topup_done(runtime, factory, clock, customer, operator, topup):
    async def pass_deadline():
        clock.advance_time(hours=24)
        await expire_transfers(runtime)

    await run_interleaved(runtime, operator.post(f"/operator/topups/{topup['id']}/approve"), pass_deadline())

    assert (await customer.get_json(f"/wallet/transactions/{topup['id']}"))["state"] == "done"
    assert await factory.list_notification_kinds(customer) == ["topup_completed"]


async def test_approval_during_expiry_is_refused(runtime, factory, clock, customer, operator, topup):
    clock.advance_time(hours=24)

    _, response = await run_interleaved(
        runtime, expire_transfers(runtime), operator.post(f"/operator/topups/{topup['id']}/approve")
    )

    assert read_error(response) == (409, "transaction_already_rejected.expired")
    assert await factory.list_notification_kinds(customer) == ["topup_failed.expired"]


async def post_concurrent_payments(customer, order, request_count):
    return await asyncio.gather(*(post_payment(customer, order, order["total"]) for _ in range(request_count)))
