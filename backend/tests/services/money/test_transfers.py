import pytest

from lipat.models.audit import AuditEntry
from lipat.models.queue import QueueItem
from lipat.services.money.recovery import expire_transfers
from tests.support.client import read_error, read_json
from tests.support.interleaving import run_interleaved
from tests.support.wallets import post_topup, read_wallet


async def test_approval_credits_the_balance_and_notifies(factory, customer, operator, topup):
    approved_topup = await operator.post_json(f"/operator/topups/{topup['id']}/approve", {"note": "On the statement"})

    assert (approved_topup["state"], approved_topup["note"]) == ("done", "On the statement")
    assert await read_wallet(customer) == (70_000, 0)
    assert await factory.list_notification_kinds(customer) == ["topup_completed"]


@pytest.mark.parametrize(("decision", "expected_outcome"), [("approve", "approved"), ("reject", "rejected")])
async def test_decision_is_recorded_in_the_queue_and_audit_log(factory, operator, topup, decision, expected_outcome):
    await operator.post_json(f"/operator/topups/{topup['id']}/{decision}", {"note": "Checked"})

    [item] = await factory.list_entities(QueueItem)
    [entry] = await factory.list_entities(AuditEntry)
    assert (item.outcome, item.operator_id, item.note) == (expected_outcome, operator.user.id, "Checked")
    assert (entry.action, entry.amount) == (f"topup_{expected_outcome}", 50_000)


async def test_rejection_tells_the_customer_why(events, customer, operator, topup):
    await operator.post_json(f"/operator/topups/{topup['id']}/reject", {"note": "Wrong amount"})

    [notification] = events.list_payloads(customer.user, "notification:new")
    assert notification["body"] == "We could not confirm your transfer of Rp50,000: Wrong amount"
    assert await read_wallet(customer) == (20_000, 0)


async def test_rejection_needs_a_note(operator, topup):
    response = await operator.post(f"/operator/topups/{topup['id']}/reject", json={"note": " "})

    assert response.json()["fields"] == {"note": "Please fill this in."}


async def test_external_topup_cannot_be_approved(customer, operator):
    topup = read_json(await post_topup(customer, method="external"))

    assert read_error(await operator.post(f"/operator/topups/{topup['id']}/approve")) == (404, "transaction_not_found")


async def test_two_operators_credit_one_topup_once(runtime, factory, customer, operator, topup):
    other_operator = await factory.create_operator()
    path = f"/operator/topups/{topup['id']}/approve"

    _, second_response = await run_interleaved(runtime, operator.post(path), other_operator.post(path))

    assert read_error(second_response) == (409, "transaction_already_completed")
    assert await read_wallet(customer) == (70_000, 0)
    assert await factory.list_notification_kinds(customer) == ["topup_completed"]


async def test_transfer_expires_after_24_hours(runtime, factory, clock, customer, topup):
    clock.advance_time(hours=24)
    await expire_transfers(runtime)

    assert (await customer.get_json(f"/wallet/transactions/{topup['id']}"))["state"] == "rejected"
    assert [item.outcome for item in await factory.list_entities(QueueItem)] == ["expired"]
    assert await factory.list_notification_kinds(customer) == ["topup_failed.expired"]


async def test_transfer_approved_in_its_last_minute_stays_done(runtime, clock, customer, operator, topup):
    clock.advance_time(hours=23, minutes=59)
    await operator.post_json(f"/operator/topups/{topup['id']}/approve")
    clock.advance_time(minutes=2)
    await expire_transfers(runtime)

    assert (await customer.get_json(f"/wallet/transactions/{topup['id']}"))["state"] == "done"


async def test_late_approval_expires_the_transfer_before_the_job_runs(clock, operator, topup):
    clock.advance_time(hours=24)
    response = await operator.post(f"/operator/topups/{topup['id']}/approve")

    assert read_error(response) == (409, "transaction_already_rejected.expired")
    assert (await operator.get_json(f"/operator/transactions/{topup['id']}"))["canCreditLate"] is True


async def test_late_transfer_is_credited_once_as_a_linked_topup(runtime, clock, customer, operator, topup):
    clock.advance_time(hours=25)
    await expire_transfers(runtime)
    path = f"/operator/topups/{topup['id']}/credit-late"

    first_response, second_response = await run_interleaved(runtime, operator.post(path), operator.post(path))

    assert read_json(first_response)["originalTransactionId"] == topup["id"]
    assert read_error(second_response) == (409, "late_credit_unavailable")
    assert (await customer.get_json(f"/wallet/transactions/{topup['id']}"))["state"] == "rejected"
    assert await read_wallet(customer) == (70_000, 0)


async def test_pending_transfer_cannot_be_credited_late(operator, topup):
    response = await operator.post(f"/operator/topups/{topup['id']}/credit-late")

    assert read_error(response) == (409, "late_credit_unavailable")
