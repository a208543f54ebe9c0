import pytest

from lipat.services.orders.expiry import process_expired_deadlines
from tests.support.client import read_json
from tests.support.complaints import create_claim, create_complaint, post_problem_report
from tests.support.wallets import post_topup, post_withdrawal


@pytest.fixture
async def full_queue(runtime, clock, anonymous, customer, partner, orders, order):
    await orders.create_order("picked_up")
    clock.advance_time(minutes=30)
    await post_topup(customer)
    await post_withdrawal(customer, 5_000)
    await create_complaint(customer, order)
    await create_claim(customer, order)
    await post_problem_report(partner, order)
    applicant = {"role": "courier", "name": "Asep", "identifier": "081234567890", "password": "a long password"}
    await anonymous.post_json("/auth/signup", applicant)
    await process_expired_deadlines(runtime)


@pytest.mark.usefixtures("full_queue")
async def test_the_most_urgent_item_is_first(operator):
    kinds = [item["kind"] for item in await operator.list_items("/operator/queue")]
    assert kinds == ["overdue_order", "problem_report", "claim", "topup", "withdrawal", "complaint", "application"]


@pytest.mark.usefixtures("full_queue")
async def test_the_queue_filters_by_kind(operator):
    items = await operator.list_items("/operator/queue", kind="overdue_order")
    assert [item["order"]["overdueReason"] for item in items] == ["unpaid"]


async def test_counts_cover_open_items_only(customer, operator):
    topups = [read_json(await post_topup(customer, amount=amount)) for amount in (10_000, 20_000, 30_000)]
    await post_withdrawal(customer, 5_000)
    await operator.post_json(f"/operator/topups/{topups[0]['id']}/approve")
    counts = await operator.get_json("/operator/queue/counts")
    assert counts["total"] == 3
    assert {item["kind"]: item["count"] for item in counts["kinds"] if item["count"]} == {"topup": 2, "withdrawal": 1}


async def test_a_claim_is_listed_under_its_own_id_with_its_limit(customer, operator, order):
    claim = await create_claim(customer, order)
    [item] = await operator.list_items("/operator/queue")
    assert (item["id"], item["kind"], item["complaint"]["maxAmount"]) == (claim["id"], "claim", 294_000)


async def test_a_new_case_is_announced_to_operators(customer, operator, order, events):
    await create_complaint(customer, order)
    assert events.list_payloads(operator.user, "resource:changed") == [{"resource": "queue"}]


async def test_a_decision_moves_the_item_to_the_history(customer, operator):
    topup = read_json(await post_topup(customer))
    await operator.post_json(f"/operator/topups/{topup['id']}/reject", {"note": "Not received"})
    [item] = await operator.list_items("/operator/queue/history", subjectId=topup["id"])
    assert item["decision"] == {
        "outcome": "rejected",
        "operatorName": "Maya",
        "note": "Not received",
        "decidedAt": "2080-01-01T03:00:00Z",
    }
    assert await operator.list_items("/operator/queue") == []
