import asyncio

import pytest
from httpx import ASGITransport, AsyncClient
from passlib.context import CryptContext

from lipat.models.user import User
from lipat.services.accounts.rate_limits import CLIENT_ADDRESS_LIMIT
from tests.support.accounts import EMAIL, PASSWORD, PHONE
from tests.support.client import read_error, read_json


async def post_wrong_passwords(accounts, count):
    return await asyncio.gather(*(accounts.post_sign_in(password="wrong") for _ in range(count)))


@pytest.mark.parametrize("identifier", ["+62 812 3456 7890", "6281234567890", "081234567890"])
async def test_every_notation_of_a_phone_number_is_one_account(accounts, identifier):
    client = await accounts.sign_up(identifier="0812-3456-7890")

    user = read_json(await accounts.post_sign_in(identifier))["user"]

    assert (user["id"], user["phone"]) == (client.user_id, "+6281234567890")


async def test_an_email_is_compared_without_case_and_spaces(accounts):
    client = await accounts.sign_up_by_email()

    assert read_json(await accounts.post_sign_in(" Rina@Example.com "))["user"]["id"] == client.user_id


async def test_a_refused_sign_in_does_not_reveal_whether_the_account_exists(accounts):
    await accounts.sign_up()
    await accounts.sign_up_by_email(password=None)

    responses = [await accounts.post_sign_in(text, password="wrong") for text in (PHONE, EMAIL, "081299990000")]

    assert read_error(responses[0]) == (401, "credentials_incorrect")
    assert len({(response.status_code, response.text) for response in responses}) == 1


async def test_a_sign_in_without_a_credential_is_refused(accounts):
    await accounts.sign_up_by_email(password=None)

    assert read_error(await accounts.post_sign_in(EMAIL, password=None)) == (422, "field_required")


async def test_bytes_after_the_72nd_are_part_of_the_password(accounts):
    await accounts.sign_up(password="x" * 72 + "a")

    assert (await accounts.post_sign_in(password="x" * 72 + "b")).status_code == 401


@pytest.mark.parametrize("password", [" spaces kept ", "sandi 🧺 rahasia", "with\x00a null"])
async def test_a_password_may_contain_any_character(accounts, password):
    await accounts.sign_up(password=password)

    assert (await accounts.post_sign_in(password=password)).status_code == 200


async def test_the_password_is_stored_as_a_bcrypt_hash(accounts, factory):
    await accounts.sign_up()

    [user] = await factory.list_entities(User)
    assert user.password_hash.startswith("$bcrypt-sha256$v=2,t=2b,r=4$")


async def test_no_database_connection_is_held_while_a_password_is_verified(accounts, runtime, monkeypatch):
    await accounts.sign_up()
    connection_counts = []
    monkeypatch.setattr(CryptContext, "verify", lambda *_: connection_counts.append(runtime.engine.pool.checkedout()))

    await accounts.post_sign_in()

    assert connection_counts == [0]


async def test_ten_failures_block_the_correct_password(accounts):
    await accounts.sign_up()
    await post_wrong_passwords(accounts, 10)

    response = await accounts.post_sign_in("0812 3456 7890")

    assert response.status_code == 429
    assert response.json()["message"] == "Too many attempts. After 10 wrong tries, wait 15 minutes."


async def test_concurrent_attempts_cannot_exceed_the_limit(accounts):
    responses = await post_wrong_passwords(accounts, 12)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_a_successful_sign_in_clears_the_failures(accounts):
    await accounts.sign_up()
    await post_wrong_passwords(accounts, 9)
    await accounts.post_sign_in()
    await post_wrong_passwords(accounts, 9)

    assert (await accounts.post_sign_in()).status_code == 200


async def test_failures_from_one_client_address_do_not_block_another(accounts, app):
    await accounts.sign_up()
    await post_wrong_passwords(accounts, 10)
    other_client = AsyncClient(transport=ASGITransport(app, client=("192.0.2.1", 1)), base_url="http://test")

    response = await other_client.post("/auth/login", json={"identifier": PHONE, "password": PASSWORD})

    assert response.status_code == 200


async def test_a_client_address_is_blocked_after_its_1000th_attempt(accounts, runtime):
    await runtime.gateways.rate_limiter.hit(CLIENT_ADDRESS_LIMIT, "127.0.0.1", cost=999)

    responses = [await accounts.post_sign_in(), await accounts.post_sign_in(EMAIL), await accounts.post_sign_up()]

    assert [response.status_code for response in responses] == [401, 429, 429]
