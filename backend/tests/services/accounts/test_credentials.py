import pytest

from tests.support.accounts import EMAIL, PASSWORD
from tests.support.client import read_error, read_json

NEW_PASSWORD = "battery staple"
NEW_EMAIL = "new@example.com"


async def post_reset(client, code, new_password=NEW_PASSWORD):
    body = {"identifier": EMAIL, "oneTimeCode": code, "newPassword": new_password}
    return await client.post("/auth/reset-password", json=body)


async def put_password(client, current_password=PASSWORD):
    return await client.put("/me/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD})


async def put_email(client, email, code, current_password=PASSWORD):
    body = {"email": email, "oneTimeCode": code, "currentPassword": current_password}
    return await client.put("/me/email", json=body)


async def test_a_reset_replaces_the_password(accounts, anonymous):
    await accounts.sign_up_by_email()

    await post_reset(anonymous, await accounts.request_code())

    assert (await accounts.post_sign_in(EMAIL, password=PASSWORD)).status_code == 401
    assert (await accounts.post_sign_in(EMAIL, password=NEW_PASSWORD)).status_code == 200


async def test_a_reset_replaces_every_session_with_a_new_one(accounts, anonymous):
    old_client = await accounts.sign_up_by_email()

    new_client = accounts.create_client(await post_reset(anonymous, await accounts.request_code()))

    assert [(await client.get("/me")).status_code for client in (old_client, new_client)] == [401, 200]


async def test_a_short_new_password_does_not_use_up_the_code(accounts, anonymous):
    await accounts.sign_up_by_email()
    code = await accounts.request_code()

    assert (await post_reset(anonymous, code, "short")).json()["fields"] == {
        "newPassword": "Use at least 8 characters."
    }
    assert (await post_reset(anonymous, code)).status_code == 200


async def test_a_change_replaces_the_password(accounts):
    await put_password(await accounts.sign_up())

    assert (await accounts.post_sign_in(password=PASSWORD)).status_code == 401
    assert (await accounts.post_sign_in(password=NEW_PASSWORD)).status_code == 200


async def test_a_password_change_revokes_the_other_sessions(accounts):
    current_client = await accounts.sign_up()
    other_client = accounts.create_client(await accounts.post_sign_in())

    await put_password(current_client)

    assert [(await client.get("/me")).status_code for client in (current_client, other_client)] == [200, 401]


@pytest.mark.parametrize("current_password", ["wrong", None])
async def test_a_wrong_current_password_is_a_field_error(accounts, current_password):
    response = await put_password(await accounts.sign_up(), current_password)

    assert response.status_code == 422
    assert response.json()["fields"] == {"currentPassword": "That is not your current password."}


async def test_guesses_of_the_current_password_are_limited(accounts):
    client = await accounts.sign_up()
    for _ in range(10):
        await put_password(client, "wrong")

    assert read_error(await put_password(client)) == (429, "sign_in_rate_limited")


async def test_an_account_without_a_password_can_set_one(accounts):
    client = await accounts.sign_up_by_email(password=None)

    assert read_json(await put_password(client, None))["hasPassword"] is True


async def test_a_confirmed_email_becomes_an_identifier(accounts):
    client = await accounts.sign_up()

    await put_email(client, " New@Example.com", await accounts.request_code(NEW_EMAIL))

    assert read_json(await accounts.post_sign_in(NEW_EMAIL))["user"]["id"] == client.user_id


async def test_an_email_is_not_attached_without_its_code(accounts):
    client = await accounts.sign_up()

    response = await put_email(client, NEW_EMAIL, await accounts.request_code(EMAIL))

    assert read_error(response) == (422, "code_expired")
    assert (await client.get_json("/me"))["email"] is None


async def test_an_email_is_not_attached_without_the_current_password(accounts):
    response = await put_email(await accounts.sign_up(), NEW_EMAIL, await accounts.request_code(NEW_EMAIL), "wrong")

    assert read_error(response) == (422, "current_password_incorrect")


async def test_the_email_of_another_account_cannot_be_attached(accounts):
    await accounts.sign_up_by_email()

    response = await put_email(await accounts.sign_up(), EMAIL, await accounts.request_code(EMAIL))

    assert read_error(response) == (409, "email_taken")


async def test_an_email_change_invalidates_a_code_sent_to_the_previous_address(accounts):
    client = await accounts.sign_up_by_email()
    old_code = await accounts.request_code(EMAIL)

    await put_email(client, NEW_EMAIL, await accounts.request_code(NEW_EMAIL))

    assert read_error(await accounts.post_sign_in(EMAIL, oneTimeCode=old_code)) == (422, "code_expired")
