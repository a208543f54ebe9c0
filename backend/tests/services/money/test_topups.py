import asyncio

import pytest

from lipat.gateways.payment import ChargeStatus
from lipat.models.queue import QueueItem
from tests.support.client import read_error, read_json
from tests.support.wallets import post_topup, read_wallet, run_recovery


async def test_bank_topup_is_pending_with_transfer_instructions(customer, topup):
    assert (topup["state"], topup["expiresAt"]) == ("pending", "2080-01-02T03:00:00Z")
    assert (topup["bankName"], topup["accountNumber"], topup["accountHolder"]) == ("BCA", "0001112233", "PT Lipat")
    assert await read_wallet(customer) == (20_000, 0)


async def test_config_offers_only_banks_with_an_account(customer):
    config = await customer.get_json("/wallet/config")

    assert config["topupBanks"] == [{"code": "014", "name": "BCA"}, {"code": "008", "name": "Mandiri"}]


@pytest.mark.parametrize("amount", [10_000, 5_000_000])
async def test_amount_at_a_limit_is_accepted(customer, amount):
    assert read_json(await post_topup(customer, amount=amount))["amount"] == amount


@pytest.mark.parametrize("amount", [9_999, 5_000_001, -50_000, 2**70])
async def test_amount_outside_the_limits_is_refused_with_the_limits(customer, amount):
    response = await post_topup(customer, amount=amount)

    assert response.json()["fields"] == {"amount": "Enter an amount from Rp10,000 to Rp5,000,000."}


@pytest.mark.parametrize("bank_code", [None, "14", "002"])
async def test_bank_without_an_account_is_refused(customer, bank_code):
    response = await post_topup(customer, bankCode=bank_code)

    assert response.json()["fields"] == {"bankCode": "Choose one of the listed banks."}


@pytest.mark.parametrize(
    ("charge_status", "expected_state", "expected_balance"),
    [
        (ChargeStatus.SUCCEEDED, "done", 70_000),
        (ChargeStatus.FAILED, "rejected", 20_000),
        (ChargeStatus.PENDING, "pending", 20_000),
    ],
)
async def test_external_topup_follows_its_charge(
    customer, payment_gateway, charge_status, expected_state, expected_balance
):
    payment_gateway.initial_status = charge_status

    assert read_json(await post_topup(customer, method="external"))["state"] == expected_state
    assert await read_wallet(customer) == (expected_balance, 0)


async def test_concurrent_requests_with_one_key_charge_once(customer, payment_gateway):
    requests = [post_topup(customer, {"Idempotency-Key": "topup-1"}, method="external") for _ in range(3)]

    assert len({read_json(response)["id"] for response in await asyncio.gather(*requests)}) == 1
    assert payment_gateway.list_amounts() == [50_000]


async def test_concurrent_first_topups_share_one_new_wallet(factory):
    customer = await factory.create_customer(balance=0)
    await asyncio.gather(*(post_topup(customer, method="external") for _ in range(4)))

    assert await read_wallet(customer) == (200_000, 0)


async def test_cancelled_external_topup_that_succeeds_is_credited_anew(runtime, customer, payment_gateway):
    payment_gateway.initial_status = ChargeStatus.PENDING
    topup = read_json(await post_topup(customer, method="external"))
    await customer.post_json(f"/wallet/topups/{topup['id']}/cancel")

    payment_gateway.charges[topup["reference"]].status = ChargeStatus.SUCCEEDED
    await run_recovery(runtime, minutes=1)

    assert (await customer.get_json(f"/wallet/transactions/{topup['id']}"))["state"] == "rejected"
    assert await read_wallet(customer) == (70_000, 0)


async def test_completed_topup_cannot_be_cancelled(customer):
    topup = read_json(await post_topup(customer, method="external"))
    response = await customer.post(f"/wallet/topups/{topup['id']}/cancel")

    assert read_error(response) == (409, "transaction_already_completed")


async def test_payment_hold_cannot_be_cancelled_as_a_topup(customer, pending_charge):
    [hold] = await customer.list_items("/wallet/transactions", state="pending")

    assert read_error(await customer.post(f"/wallet/topups/{hold['id']}/cancel")) == (404, "transaction_not_found")


async def test_cancelled_transfer_leaves_the_queue(factory, customer, topup):
    cancelled_topup = await customer.post_json(f"/wallet/topups/{topup['id']}/cancel")

    assert (cancelled_topup["state"], cancelled_topup["failureReason"]) == ("rejected", "cancelled")
    assert await factory.list_entities(QueueItem, closed_at=None) == []


async def test_receipt_photo_is_shared_with_operators_only(customer, courier, operator, topup):
    photo_url = await customer.upload_photo()
    await customer.put(f"/wallet/topups/{topup['id']}/receipt", json={"photoUrl": photo_url})

    assert (await operator.get_json(f"/operator/transactions/{topup['id']}"))["receiptPhotoUrl"] == photo_url
    assert [(await client.get(photo_url)).status_code for client in (operator, courier)] == [200, 404]
