import pytest

from lipat.models.audit import AuditEntry
from tests.support.client import read_error, read_json
from tests.support.complaints import create_claim, create_complaint, post_decision, post_problem_report
from tests.support.interleaving import run_interleaved
from tests.support.wallets import read_wallet


@pytest.fixture
async def claim(customer, order):
    return await create_claim(customer, order)


@pytest.fixture
async def complaint(customer, orders):
    """About an uninsured order of 34,400."""
    return await create_complaint(customer, await orders.create_order("paid"))


async def test_opening_a_case_shows_its_author_that_it_is_in_review(customer, operator, complaint):
    await post_decision(operator, complaint, "open")
    assert (await customer.get_json(f"/complaints/{complaint['id']}"))["status"] == "in_review"


async def test_a_second_opening_keeps_the_first_operator(factory, operator, complaint):
    await post_decision(operator, complaint, "open")
    case = read_json(await post_decision(await factory.create_operator(), complaint, "open"))
    assert case["operatorName"] == "Maya"
    assert len(await factory.list_entities(AuditEntry)) == 1


async def test_opening_a_decided_case_changes_nothing(operator, complaint):
    case = read_json(await post_decision(operator, complaint, "reject", note="It was on time"))
    assert read_json(await post_decision(operator, complaint, "open")) == case


async def test_approving_a_claim_credits_up_to_the_limit(customer, operator, claim):
    case = read_json(await post_decision(operator, claim, "approve", amount=294_000, note="Sorry"))
    assert (case["status"], case["payout"], case["resolutionNote"]) == ("resolved", 294_000, "Sorry")
    assert await read_wallet(customer) == (314_000, 0)


async def test_a_payout_notification_links_to_the_claim(customer, operator, claim):
    await post_decision(operator, claim, "approve", amount=150_000)
    [notification, *_] = await customer.list_items("/notifications")
    assert notification["body"] == f"The insurance paid Rp150,000 into your balance for {claim['orderCode']}."
    assert notification["complaintId"] == claim["id"]


async def test_a_payout_over_the_limit_leaves_the_claim_open(customer, operator, claim):
    response = await post_decision(operator, claim, "approve", amount=294_001)
    assert read_error(response) == (409, "payout_over_limit")
    assert await customer.get_json(f"/complaints/{claim['id']}") == claim


async def test_a_claim_is_not_approved_without_an_amount(operator, claim):
    assert read_error(await post_decision(operator, claim, "approve", note="Sorry")) == (422, "payout_required")


async def test_two_claims_cannot_exceed_the_limit_together(runtime, customer, operator, order, claim):
    second_claim = await create_claim(customer, order)
    _, response = await run_interleaved(
        runtime,
        post_decision(operator, claim, "approve", amount=200_000),
        post_decision(operator, second_claim, "approve", amount=94_001),
    )
    assert response.json()["fields"] == {"amount": "The insurance can pay at most Rp94,000 more for this order."}
    assert await read_wallet(customer) == (220_000, 0)


@pytest.mark.parametrize("second_decision", ["approve", "reject"])
async def test_two_operators_decide_a_claim_once(runtime, factory, customer, operator, claim, second_decision):
    _, response = await run_interleaved(
        runtime,
        post_decision(operator, claim, "approve", amount=100_000),
        post_decision(await factory.create_operator(), claim, second_decision, amount=50_000, note="Second"),
    )
    assert (response.status_code, response.json()["message"]) == (409, "Maya has already decided this case.")
    assert await read_wallet(customer) == (120_000, 0)
    notifications = await customer.list_items("/notifications")
    assert [item["title"] for item in notifications if item["complaintId"]] == ["Claim approved"]


async def test_an_uninsured_complaint_can_end_in_a_refund(customer, operator, complaint):
    assert read_json(await post_decision(operator, complaint, "approve", amount=34_400))["payout"] == 34_400
    assert await read_wallet(customer) == (54_400, 0)


async def test_a_complaint_refunds_at_most_what_was_paid(operator, complaint):
    assert read_error(await post_decision(operator, complaint, "approve", amount=34_401)) == (409, "refund_over_limit")


async def test_a_resolution_without_a_refund_needs_a_note(operator, complaint):
    assert read_error(await post_decision(operator, complaint, "approve")) == (422, "resolution_note_required")


async def test_a_rejection_sends_the_note_and_pays_nothing(customer, operator, claim):
    await post_decision(operator, claim, "reject", note="The stain is older")
    [notification, *_] = await customer.list_items("/notifications")
    assert notification["body"] == f"About {claim['orderCode']}: The stain is older"
    assert await read_wallet(customer) == (20_000, 0)


@pytest.mark.parametrize(
    ("decision", "expected_title"), [("approve", "Support has answered"), ("reject", "Report rejected")]
)
async def test_deciding_a_problem_report_notifies_its_author(partner, operator, orders, decision, expected_title):
    report = read_json(await post_problem_report(partner, await orders.create_order("accepted")))
    await post_decision(operator, report, decision, note="We called the customer")
    assert (await partner.list_items("/notifications"))[0]["title"] == expected_title


async def test_a_problem_report_pays_nothing_out(partner, operator, order):
    report = read_json(await post_problem_report(partner, order))
    assert read_error(await post_decision(operator, report, "approve", amount=1_000)) == (422, "report_has_no_payout")
