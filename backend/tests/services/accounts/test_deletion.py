import pytest

from lipat.gateways.payment import ChargeStatus
from lipat.models.queue import QueueItem
from tests.support.client import read_error, read_json
from tests.support.interleaving import run_interleaved
from tests.support.wallets import post_payment, post_topup, post_withdrawal, run_recovery


async def list_blockers(client):
    return await client.list_items("/me/deletion-blockers")


@pytest.fixture
async def abandoned_topup(factory, payment_gateway):
    """A customer with no balance, and the top-up that they cancelled while its charge was pending."""
    customer = await factory.create_customer(balance=0)
    payment_gateway.initial_status = ChargeStatus.PENDING
    topup = read_json(await post_topup(customer, method="external"))
    await customer.post_json(f"/wallet/topups/{topup['id']}/cancel")
    return customer, topup


async def test_a_balance_blocks_deletion(customer):
    assert read_error(await customer.delete("/me")) == (409, "deletion_blocked_by_balance")


async def test_an_active_order_blocks_each_of_its_parties(orders, customer, partner, courier):
    await orders.create_order("courier_assigned")

    errors = {read_error(await client.delete("/me")) for client in (customer, partner, courier)}

    assert errors == {(409, "deletion_blocked_by_active_order")}


async def test_a_pending_topup_blocks_deletion(factory):
    customer = await factory.create_customer(balance=0)
    await post_topup(customer)

    assert read_error(await customer.delete("/me")) == (409, "deletion_blocked_by_pending_transaction")


async def test_a_pending_withdrawal_of_the_whole_balance_blocks_deletion(customer):
    await post_withdrawal(customer, 20_000)

    assert read_error(await customer.delete("/me")) == (409, "deletion_blocked_by_pending_transaction")


async def test_an_abandoned_charge_blocks_deletion(abandoned_topup):
    customer, _ = abandoned_topup

    assert read_error(await customer.delete("/me")) == (409, "deletion_blocked_by_pending_transaction")


async def test_an_abandoned_charge_stops_blocking_when_it_fails(runtime, payment_gateway, abandoned_topup):
    customer, topup = abandoned_topup
    payment_gateway.charges[topup["reference"]].status = ChargeStatus.FAILED

    await run_recovery(runtime, minutes=1)

    assert (await customer.delete("/me")).is_success


async def test_an_abandoned_charge_blocks_as_a_balance_when_it_succeeds(runtime, payment_gateway, abandoned_topup):
    customer, topup = abandoned_topup
    payment_gateway.charges[topup["reference"]].status = ChargeStatus.SUCCEEDED

    await run_recovery(runtime, minutes=1)

    assert read_error(await customer.delete("/me")) == (409, "deletion_blocked_by_balance")


async def test_an_abandoned_charge_does_not_block_another_user(abandoned_topup, courier):
    assert await list_blockers(courier) == []


async def test_the_abandoned_charge_of_a_topup_is_listed_with_the_topup(abandoned_topup):
    customer, topup = abandoned_topup

    assert await list_blockers(customer) == [
        {"kind": "pending_transaction", "id": topup["id"], "orderCode": None, "amount": 50_000}
    ]


async def test_the_abandoned_charges_of_an_order_are_listed_once_with_the_order(orders, customer, payment_gateway):
    order = await orders.create_order("picked_up")
    payment_gateway.initial_status = ChargeStatus.PENDING
    for wallet_amount in (0, 20_000):
        await post_payment(customer, order, wallet_amount)
        await customer.post_json(f"/orders/{order['id']}/abandon-payment")

    blockers = [blocker for blocker in await list_blockers(customer) if blocker["kind"] == "pending_transaction"]

    assert blockers == [
        {"kind": "pending_transaction", "id": order["id"], "orderCode": order["code"], "amount": 34_400 + 14_400}
    ]


async def test_an_open_complaint_blocks_deletion(orders, customer):
    order = await orders.create_order("completed")
    await customer.post_json("/complaints", {"orderId": order["id"], "category": "late", "description": "A day late"})

    assert read_error(await customer.delete("/me")) == (409, "deletion_blocked_by_open_complaint")


async def test_each_blocker_is_listed_with_its_subject(orders, customer):
    order = await orders.create_order()
    topup = read_json(await post_topup(customer))

    assert await list_blockers(customer) == [
        {"kind": "active_order", "id": order["id"], "orderCode": order["code"], "amount": None},
        {"kind": "pending_transaction", "id": topup["id"], "orderCode": None, "amount": 50_000},
        {"kind": "balance", "id": str(customer.user.id), "orderCode": None, "amount": 20_000},
    ]


async def test_the_orders_of_others_do_not_block_an_operator(orders, operator):
    await orders.create_order()

    assert await list_blockers(operator) == []


async def test_a_deleted_account_has_no_session_and_cannot_sign_in(accounts):
    client = await accounts.sign_up()

    await client.delete("/me")

    assert read_error(await client.get("/me")) == (401, "unauthenticated")
    assert read_error(await accounts.post_sign_in()) == (401, "credentials_incorrect")


async def test_the_phone_of_a_deleted_account_can_sign_up_again(accounts):
    await (await accounts.sign_up()).delete("/me")

    assert (await accounts.post_sign_up()).status_code == 201


async def test_a_deleted_applicant_leaves_the_queue(accounts, factory):
    await (await accounts.sign_up(role="partner")).delete("/me")

    assert await factory.list_entities(QueueItem, closed_at=None) == []


async def test_an_operator_cannot_find_or_reinstate_a_deleted_account(accounts, operator):
    client = await accounts.sign_up()
    await client.delete("/me")

    assert await operator.list_items("/operator/people", role="customer") == []
    assert (await operator.post(f"/operator/people/{client.user_id}/reinstate")).status_code == 404


async def test_a_deleted_shop_is_not_listed(partner, customer):
    position = {"lat": customer.address.lat, "lng": customer.address.lng}
    assert len(await customer.list_items("/partners", **position)) == 1

    await partner.delete("/me")

    assert await customer.list_items("/partners", **position) == []


async def test_a_topup_during_the_deletion_is_refused(runtime, factory):
    customer = await factory.create_customer(balance=0)
    _, response = await run_interleaved(runtime, customer.delete("/me"), post_topup(customer))
    assert read_error(response) == (404, "not_found")


async def test_a_booking_in_progress_blocks_the_deletion(runtime, factory, orders):
    orders.customer = await factory.create_customer(balance=0)
    _, response = await run_interleaved(runtime, orders.create_order(), orders.customer.delete("/me"))
    assert read_error(response) == (409, "deletion_blocked_by_active_order")
