import asyncio

import pytest

from lipat.models.user import User
from tests.support.accounts import EMAIL, PASSWORD, PHONE
from tests.support.client import read_error, read_json


@pytest.mark.parametrize(("role", "status"), [("customer", "active"), ("partner", "pending"), ("courier", "pending")])
async def test_the_role_decides_the_initial_status(accounts, role, status):
    user = await (await accounts.sign_up(role=role)).get_json("/me")

    assert (user["role"], user["status"]) == (role, status)


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"role": "operator"}, {"role": "This value is not valid."}),
        ({"name": "  "}, {"name": "Please fill this in."}),
        ({"identifier": "+621"}, {"identifier": "Enter a phone number such as 0812-3456-7890, or an e-mail address."}),
        ({"identifier": "rina@"}, {"identifier": "Enter an e-mail address such as name@example.com."}),
        ({"password": "1234567"}, {"password": "Use at least 8 characters."}),
        ({"password": None}, {"password": "Choose a password to sign up with a phone number."}),
        ({"identifier": EMAIL}, {"oneTimeCode": "Enter the code that we sent to your e-mail."}),
    ],
)
async def test_an_invalid_sign_up_names_the_field_and_creates_no_account(accounts, factory, overrides, expected_fields):
    response = await accounts.post_sign_up(**overrides)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)
    assert await factory.list_entities(User) == []


async def test_a_one_word_name_is_accepted(accounts):
    assert read_json(await accounts.post_sign_up(name=" Sukarno "))["user"]["name"] == "Sukarno"


async def test_sign_up_by_email_needs_no_password(accounts):
    user = await (await accounts.sign_up_by_email(password=None)).get_json("/me")

    assert (user["email"], user["phone"], user["hasPassword"]) == (EMAIL, None, False)


async def test_a_code_for_another_address_does_not_confirm_an_email(accounts):
    code = await accounts.request_code("other@example.com")

    assert read_error(await accounts.post_sign_up(identifier=EMAIL, oneTimeCode=code)) == (422, "code_expired")


async def test_an_email_is_unique_without_case(accounts):
    await accounts.sign_up_by_email()

    response = await accounts.post_sign_up(identifier="RINA@example.com", oneTimeCode=await accounts.request_code())

    assert read_error(response) == (409, "email_taken")


async def test_concurrent_sign_ups_with_one_phone_create_one_account(accounts):
    responses = await asyncio.gather(accounts.post_sign_up(), accounts.post_sign_up(identifier="0812-3456-7890"))

    assert sorted(map(read_error, responses)) == [(201, None), (409, "phone_taken")]


async def test_the_account_takes_the_language_of_the_request(anonymous):
    body = {"role": "customer", "name": "Rina", "identifier": PHONE, "password": PASSWORD}

    response = await anonymous.post("/auth/signup", json=body, headers={"Accept-Language": "id"})

    assert read_json(response)["user"]["language"] == "id"


async def test_a_new_partner_has_an_empty_closed_shop(accounts):
    shop = await (await accounts.sign_up(role="partner")).get_json("/partners/me")

    assert (shop["lat"], shop["services"], shop["isOpen"]) == (None, [], False)
