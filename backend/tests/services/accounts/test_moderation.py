import pytest

from lipat.domain.users import Role, UserStatus
from lipat.models.audit import AuditEntry
from tests.support.accounts import PHONE, post_person_action
from tests.support.client import read_error, read_json


async def post_reset(client, code):
    body = {"identifier": PHONE, "oneTimeCode": code, "newPassword": "battery staple"}
    return await client.post("/auth/reset-password", json=body)


async def test_a_suspended_user_reads_the_reason(operator, customer):
    await post_person_action(operator, customer, "suspend")

    user = await customer.get_json("/me")
    assert (user["status"], user["statusNote"]) == ("suspended", "Abusive messages")


async def test_a_suspended_customer_reads_their_history_but_cannot_order(operator, customer, orders):
    order = await orders.create_order()

    await post_person_action(operator, customer, "suspend")

    assert [item["id"] for item in await customer.list_items("/orders")] == [order["id"]]
    assert read_error(await customer.post("/orders", json=orders.build_request())) == (403, "account_suspended")


async def test_a_shop_is_hidden_while_its_owner_is_suspended(operator, partner, customer):
    position = {"lat": customer.address.lat, "lng": customer.address.lng}

    await post_person_action(operator, partner, "suspend")
    assert await customer.list_items("/partners", **position) == []

    await post_person_action(operator, partner, "reinstate")
    assert [shop["name"] for shop in await customer.list_items("/partners", **position)] == ["Dago Bersih"]


async def test_an_operator_cannot_suspend_their_own_account(operator):
    assert read_error(await post_person_action(operator, operator, "suspend")) == (409, "cannot_suspend")


async def test_reinstatement_cannot_activate_an_applicant(operator, factory):
    applicant = await factory.create_courier(status=UserStatus.PENDING)

    assert read_error(await post_person_action(operator, applicant, "reinstate")) == (409, "cannot_reinstate")


async def test_each_action_is_audited(operator, customer, factory):
    for action in ("suspend", "reinstate", "reset-code"):
        await post_person_action(operator, customer, action)

    entries = await factory.list_entities(AuditEntry, operator_id=operator.user.id, user_id=customer.user.id)
    assert [(entry.action, entry.note) for entry in entries] == [
        ("user_suspended", "Abusive messages"),
        ("user_reinstated", None),
        ("reset_code_issued", None),
    ]


async def test_a_reset_code_sets_the_password_of_a_phone_only_account(operator, factory, anonymous, accounts):
    customer = await factory.create_customer(phone=PHONE)
    await anonymous.post_json("/auth/code", {"identifier": PHONE})

    await post_reset(anonymous, read_json(await post_person_action(operator, customer, "reset-code"))["code"])

    assert (await accounts.post_sign_in(password="battery staple")).status_code == 200


async def test_a_later_code_request_does_not_replace_a_reset_code(operator, factory, anonymous, clock):
    customer = await factory.create_customer(phone=PHONE)
    code = read_json(await post_person_action(operator, customer, "reset-code"))["code"]
    clock.advance_time(minutes=5)

    await anonymous.post("/auth/code", json={"identifier": PHONE})

    assert (await post_reset(anonymous, code)).status_code == 200


@pytest.mark.parametrize(("role", "email"), [(Role.CUSTOMER, "rina@example.com"), (Role.OPERATOR, None)])
async def test_an_account_with_an_email_or_the_operator_role_gets_no_reset_code(operator, factory, role, email):
    client = await factory.create_user(role, email=email)

    assert read_error(await post_person_action(operator, client, "reset-code")) == (409, "cannot_issue_reset_code")
