from jose import jwt

from lipat.models.user import AuthSession, OneTimeCode
from lipat.services.accounts.cleanup import delete_expired_credentials
from tests.support.client import ApiClient, read_error


async def test_sign_out_revokes_only_its_own_session(accounts):
    client = await accounts.sign_up()
    other_client = accounts.create_client(await accounts.post_sign_in())

    await client.post("/auth/logout")

    assert read_error(await client.get("/me")) == (401, "unauthenticated")
    assert (await other_client.get("/me")).status_code == 200


async def test_a_session_expires_after_90_days(customer, clock):
    clock.advance_time(days=90)

    assert read_error(await customer.get("/me")) == (401, "unauthenticated")


async def test_a_token_signed_with_another_secret_is_refused(app, customer):
    token = jwt.encode(jwt.get_unverified_claims(customer.token), "another-secret", "HS256")

    assert read_error(await ApiClient(app, token=token).get("/me")) == (401, "unauthenticated")


async def test_the_cleanup_job_deletes_only_expired_sessions(customer, factory, clock, runtime):
    clock.advance_time(days=90)
    courier = await factory.create_courier()

    await delete_expired_credentials(runtime)

    assert [session.user_id for session in await factory.list_entities(AuthSession)] == [courier.user.id]


async def test_the_cleanup_job_deletes_only_expired_codes(accounts, factory, clock, runtime):
    await accounts.request_code("old@example.com")
    clock.advance_time(minutes=10)
    await accounts.request_code("new@example.com")

    await delete_expired_credentials(runtime)

    assert [code.identifier for code in await factory.list_entities(OneTimeCode)] == ["new@example.com"]
