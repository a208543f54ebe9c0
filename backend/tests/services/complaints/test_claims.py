from datetime import datetime, timedelta

import pytest

from tests.support.client import read_error
from tests.support.complaints import create_claim, post_claim, post_complaint, post_decision


@pytest.fixture
async def order(orders):
    return await orders.create_order("delivered", insured=True)


async def test_a_claim_is_accepted_at_exactly_72_hours(customer, order, clock):
    clock.advance_time(hours=72)
    claim = await create_claim(customer, order)
    assert (claim["kind"], claim["isClaim"], claim["status"]) == ("claim", True, "open")


async def test_a_claim_is_refused_one_second_after_72_hours(customer, order, clock):
    clock.advance_time(hours=72, seconds=1)
    assert read_error(await post_claim(customer, order)) == (409, "claim_period_ended")


async def test_a_complaint_is_accepted_after_the_claim_period(customer, order, clock):
    clock.advance_time(days=4)
    assert (await post_complaint(customer, order, category="damage")).status_code == 201


async def test_completing_the_order_does_not_extend_the_claim_period(customer, orders, order, clock):
    clock.advance_time(hours=48)
    await orders.enter_stage(order, "completed")
    clock.advance_time(hours=25)
    assert read_error(await post_claim(customer, order)) == (409, "claim_period_ended")


@pytest.mark.parametrize(
    ("stage", "insured", "category", "expected_code"),
    [
        ("delivered", False, "damage", "claim_not_insured"),
        ("picked_up", True, "loss", "claim_not_paid"),
        ("paid", True, "damage", "claim_not_delivered"),
        ("paid", True, "late", "claim_category_not_covered"),
    ],
)
async def test_an_ineligible_claim_names_its_reason(customer, orders, stage, insured, category, expected_code):
    order = await orders.create_order(stage, insured=insured)
    assert read_error(await post_claim(customer, order, category=category)) == (409, expected_code)


async def test_a_damage_claim_needs_a_photo(customer, order):
    response = await post_claim(customer, order, photoUrls=[])
    assert response.json()["fields"] == {"photoUrls": "Add at least one photo of the damage."}


async def test_a_loss_is_claimed_before_delivery_without_a_photo(customer, orders):
    order = await orders.create_order("paid", insured=True)
    assert (await post_claim(customer, order, category="loss", photoUrls=[])).status_code == 201


@pytest.mark.parametrize(("extra_seconds", "expected_status"), [(0, 201), (1, 409)])
async def test_a_loss_is_claimed_for_72_hours_after_closing(
    customer, operator, orders, clock, extra_seconds, expected_status
):
    order = await orders.create_order("paid", insured=True)
    await operator.post_json(f"/orders/{order['id']}/close", {"closeReason": "lost", "note": "Not found"})
    clock.advance_time(hours=72, seconds=extra_seconds)
    assert (await post_claim(customer, order, category="loss")).status_code == expected_status


async def test_a_claim_is_refused_once_the_limit_is_paid_out(customer, operator, order):
    await post_decision(operator, await create_claim(customer, order), "approve", amount=294_000)
    assert read_error(await post_claim(customer, order)) == (409, "claim_limit_reached")


async def test_eligibility_gives_the_limit_the_deadline_and_the_refused_categories(customer, order, clock):
    eligibility = await customer.get_json(f"/orders/{order['id']}/claim-eligibility")
    assert eligibility["remainingPayout"] == 294_000
    assert datetime.fromisoformat(eligibility["deadline"]) == clock.get_time() + timedelta(hours=72)
    assert [refusal["category"] for refusal in eligibility["refusals"]] == ["late", "price", "other"]
