import asyncio

import pytest

from lipat.models.audit import AuditEntry
from lipat.models.notification import Notification
from lipat.models.queue import QueueItem
from lipat.models.user import User
from tests.support.client import read_error


@pytest.fixture
async def applicant(accounts):
    return await accounts.sign_up(role="courier")


async def post_decision(operator, applicant, decision, note=None):
    return await operator.post(f"/operator/applications/{applicant.user_id}/{decision}", json={"note": note})


async def list_queue_items(factory):
    return [(item.kind, str(item.subject_id), item.outcome) for item in await factory.list_entities(QueueItem)]


async def test_an_applicant_with_a_phone_is_queued_at_sign_up(applicant, factory):
    assert await list_queue_items(factory) == [("application", applicant.user_id, None)]


async def test_an_applicant_without_a_phone_is_queued_when_they_add_one(accounts, factory):
    applicant = await accounts.sign_up_by_email(role="partner")
    assert await list_queue_items(factory) == []

    await applicant.patch("/me", json={"phone": "081234567890"})

    assert await list_queue_items(factory) == [("application", applicant.user_id, None)]


async def test_an_applicant_without_a_phone_cannot_be_approved(accounts, operator):
    applicant = await accounts.sign_up_by_email(role="courier")

    assert read_error(await post_decision(operator, applicant, "approve")) == (404, "not_found")


async def test_a_pending_courier_cannot_see_jobs(applicant):
    assert read_error(await applicant.get("/jobs", params={"lat": -6.9, "lng": 107.6})) == (403, "account_pending")


async def test_the_application_of_a_courier_lists_their_profile_steps(applicant):
    await applicant.patch("/me", json={"vehiclePlate": "D 4821 ABK"})

    assert await applicant.get_json("/me/application") == {
        "status": "submitted",
        "steps": [
            {"kind": "phone", "isDone": True},
            {"kind": "vehicle_plate", "isDone": True},
            {"kind": "profile_photo", "isDone": False},
        ],
    }


async def test_the_application_of_a_partner_lists_their_shop_steps(accounts):
    applicant = await accounts.sign_up(role="partner")
    await applicant.patch("/partners/me", json={"hours": [{"weekday": 0, "opens": "08:00", "closes": "21:00"}]})

    steps = (await applicant.get_json("/me/application"))["steps"]

    assert [step["kind"] for step in steps if not step["isDone"]] == ["shop_location", "shop_services"]


async def test_approval_activates_the_account_and_closes_the_queue_item(applicant, operator, factory):
    await post_decision(operator, applicant, "approve")

    assert (await applicant.get_json("/me"))["status"] == "active"
    assert await list_queue_items(factory) == [("application", applicant.user_id, "approved")]


async def test_rejection_keeps_the_account_pending_with_the_reason(applicant, operator):
    await post_decision(operator, applicant, "reject", "Add your plate")

    user = await applicant.get_json("/me")
    assert (user["status"], user["statusNote"]) == ("pending", "Add your plate")


async def test_rejection_needs_a_reason(applicant, operator):
    assert (await post_decision(operator, applicant, "reject", " ")).json()["fields"] == {
        "note": "Please fill this in."
    }


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_a_decision_makes_the_app_refetch_the_account(applicant, operator, factory, events, decision):
    [user] = await factory.list_entities(User, role="courier")
    events.published_events.clear()

    await post_decision(operator, applicant, decision, "Checked")

    assert events.list_payloads(user, "resource:changed") == [{"resource": "account"}]


@pytest.mark.parametrize(
    ("decision", "kind"), [("approve", "application_approved"), ("reject", "application_rejected")]
)
async def test_concurrent_decisions_are_notified_and_audited_once(applicant, operator, factory, decision, kind):
    operators = (operator, await factory.create_operator())

    responses = await asyncio.gather(*(post_decision(client, applicant, decision, "Checked") for client in operators))

    assert sorted(map(read_error, responses)) == [(200, None), (409, "application_already_decided")]
    assert [notification.kind for notification in await factory.list_entities(Notification)] == [kind]
    assert [(entry.action, entry.note) for entry in await factory.list_entities(AuditEntry)] == [(kind, "Checked")]


async def test_resubmission_queues_a_rejected_application_again(applicant, operator, factory):
    await post_decision(operator, applicant, "reject", "Add your plate")

    await applicant.post_json("/me/application/resubmit")

    assert [outcome for *_, outcome in await list_queue_items(factory)] == ["rejected", None]
    assert (await applicant.get_json("/me"))["statusNote"] is None


async def test_an_approved_application_cannot_be_resubmitted(applicant, operator):
    await post_decision(operator, applicant, "approve")

    assert read_error(await applicant.post("/me/application/resubmit")) == (409, "application_not_rejected")
