import asyncio
from itertools import count

import pytest

from lipat.models.user import OneTimeCode
from tests.support.accounts import EMAIL, PHONE, post_code_request
from tests.support.client import read_error, read_json

WRONG_CODE = "999999"


@pytest.fixture(autouse=True)
def sequential_codes(monkeypatch):
    numbers = count(4217)
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))


@pytest.fixture(autouse=True)
async def customer(factory):
    return await factory.create_customer(email=EMAIL, phone=PHONE)


async def test_a_code_keeps_its_leading_zeros(accounts):
    assert await accounts.request_code() == "004217"
    assert read_json(await accounts.post_sign_in(EMAIL, oneTimeCode="004 217"))["user"]["email"] == EMAIL


async def test_a_code_is_stored_as_a_hash(accounts, factory):
    await accounts.request_code()

    [stored_code] = await factory.list_entities(OneTimeCode)
    assert stored_code.code_hash.startswith("$bcrypt-sha256$")


async def test_a_code_for_a_phone_number_goes_to_the_email_of_its_account(accounts, mailer):
    code = await accounts.request_code("0812-3456-7890")

    assert [mail.recipient for mail in mailer.sent_mails] == [EMAIL]
    assert (await accounts.post_sign_in(PHONE, oneTimeCode=code)).status_code == 200


async def test_the_mail_is_in_the_language_of_the_request(anonymous, mailer):
    await post_code_request(anonymous, headers={"Accept-Language": "id"})

    assert mailer.sent_mails[0].subject == "004217 adalah kode Lipat kamu"


@pytest.mark.parametrize("identifier", [PHONE, EMAIL, "081299990000", "unknown@example.com"])
async def test_responses_are_the_same_with_and_without_an_account(accounts, anonymous, identifier):
    assert read_json(await post_code_request(anonymous, identifier)) == {"resendAfterSeconds": 60}
    assert read_error(await post_code_request(anonymous, identifier)) == (429, "code_already_sent")
    assert read_error(await accounts.post_sign_in(identifier, oneTimeCode=WRONG_CODE)) == (422, "code_incorrect")


async def test_a_code_signs_in_once_when_used_concurrently(accounts):
    code = await accounts.request_code()

    responses = await asyncio.gather(*(accounts.post_sign_in(EMAIL, oneTimeCode=code) for _ in range(2)))

    assert sorted(map(read_error, responses)) == [(200, None), (422, "code_expired")]


@pytest.mark.parametrize(("seconds", "expected"), [(599, (200, None)), (600, (422, "code_expired"))])
async def test_a_code_expires_after_ten_minutes(accounts, clock, seconds, expected):
    code = await accounts.request_code()
    clock.advance_time(seconds=seconds)

    assert read_error(await accounts.post_sign_in(EMAIL, oneTimeCode=code)) == expected


@pytest.mark.parametrize(("failure_count", "expected"), [(4, (200, None)), (5, (429, "code_attempts_exceeded"))])
async def test_a_code_allows_five_attempts(accounts, failure_count, expected):
    code = await accounts.request_code()
    await asyncio.gather(*(accounts.post_sign_in(EMAIL, oneTimeCode=WRONG_CODE) for _ in range(failure_count)))

    assert read_error(await accounts.post_sign_in(EMAIL, oneTimeCode=code)) == expected


async def test_a_resend_invalidates_the_previous_code(accounts, clock):
    old_code = await accounts.request_code()
    clock.advance_time(seconds=60)
    new_code = await accounts.request_code()

    assert read_error(await accounts.post_sign_in(EMAIL, oneTimeCode=old_code)) == (422, "code_incorrect")
    assert (await accounts.post_sign_in(EMAIL, oneTimeCode=new_code)).status_code == 200


async def test_a_resend_within_60_seconds_is_refused_and_keeps_the_code(accounts, anonymous, clock):
    code = await accounts.request_code()
    clock.advance_time(seconds=59)

    assert read_error(await post_code_request(anonymous)) == (429, "code_already_sent")
    assert (await accounts.post_sign_in(EMAIL, oneTimeCode=code)).status_code == 200


async def test_concurrent_requests_send_one_mail(anonymous, mailer):
    await asyncio.gather(*(post_code_request(anonymous) for _ in range(3)))

    assert len(mailer.sent_mails) == 1


async def test_an_identifier_gets_ten_codes_an_hour(accounts, anonymous, clock):
    for _ in range(10):
        await accounts.request_code()
        clock.advance_time(seconds=60)

    assert read_error(await post_code_request(anonymous)) == (429, "code_rate_limited")


async def test_a_correct_code_without_an_account_stays_valid_for_sign_up(accounts):
    code = await accounts.request_code("new@example.com")

    assert read_error(await accounts.post_sign_in("new@example.com", oneTimeCode=code)) == (422, "account_not_found")
    assert (await accounts.post_sign_up(identifier="new@example.com", oneTimeCode=code)).status_code == 201


async def test_a_code_does_not_sign_in_to_the_next_owner_of_a_phone_number(accounts, customer):
    code = await accounts.request_code(PHONE)
    await customer.patch("/me", json={"phone": "081299990000"})
    await accounts.sign_up(identifier=PHONE)

    assert read_json(await accounts.post_sign_in(PHONE, oneTimeCode=code))["user"]["id"] == str(customer.user.id)
