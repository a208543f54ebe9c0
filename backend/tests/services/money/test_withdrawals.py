import pytest

from lipat.domain.users import UserStatus
from lipat.models.queue import QueueItem
from tests.support.client import read_error, read_json
from tests.support.interleaving import run_interleaved
from tests.support.wallets import credit_balance, post_withdrawal, read_wallet


@pytest.fixture
async def withdrawal(customer):
    return read_json(await post_withdrawal(customer, 15_000))


async def test_withdrawal_is_held_and_queued(factory, customer, withdrawal):
    [item] = await factory.list_entities(QueueItem)

    assert (item.kind, str(item.subject_id)) == ("withdrawal", withdrawal["id"])
    assert await read_wallet(customer) == (5_000, 15_000)


async def test_two_operators_approve_one_withdrawal_once(runtime, factory, customer, operator, withdrawal):
    other_operator = await factory.create_operator()
    path = f"/operator/withdrawals/{withdrawal['id']}/approve"

    _, second_response = await run_interleaved(runtime, operator.post(path), other_operator.post(path))

    assert read_error(second_response) == (409, "transaction_already_completed")
    assert await read_wallet(customer) == (5_000, 0)
    assert await factory.list_notification_kinds(customer) == ["withdrawal_completed"]


async def test_rejection_returns_the_amount(factory, customer, operator, withdrawal):
    await operator.post_json(f"/operator/withdrawals/{withdrawal['id']}/reject", {"note": "Account closed"})

    assert await read_wallet(customer) == (20_000, 0)
    assert await factory.list_notification_kinds(customer) == ["withdrawal_failed.operator_rejected"]


async def test_amount_over_the_balance_is_refused_with_the_balance(customer):
    response = await post_withdrawal(customer, 20_001)

    assert response.json()["fields"] == {"amount": "That is more than your balance of Rp20,000."}


async def test_suspended_courier_withdraws_a_single_rupiah(runtime, factory):
    courier = await factory.create_courier(status=UserStatus.SUSPENDED)
    await credit_balance(runtime, courier.user, 1)
    await post_withdrawal(courier, 1)

    assert await read_wallet(courier) == (0, 1)


async def test_repeated_key_holds_once(customer):
    for _ in range(2):
        read_json(await post_withdrawal(customer, 5_000, {"Idempotency-Key": "withdrawal-1"}))

    assert await read_wallet(customer) == (15_000, 5_000)


async def test_account_number_loses_separators_and_keeps_leading_zeros(customer):
    response = await post_withdrawal(customer, 5_000, accountNumber=" 0012-34.56 78 ")

    assert read_json(response)["accountNumber"] == "0012345678"


@pytest.mark.parametrize("account_number", ["1234567", "1" * 19, "12345678O", "١٢٣٤٥٦٧٨"])
async def test_malformed_account_number_is_refused(customer, account_number):
    response = await post_withdrawal(customer, 5_000, accountNumber=account_number)

    assert response.json()["fields"] == {"accountNumber": "An account number has 8 to 18 digits."}
