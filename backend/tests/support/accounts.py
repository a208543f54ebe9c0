import re

from tests.support.client import ApiClient, read_json

PHONE = "+6281234567890"
EMAIL = "rina@example.com"
PASSWORD = "correct horse"


async def post_code_request(client, identifier=EMAIL, **options):
    return await client.post("/auth/code", json={"identifier": identifier}, **options)


async def post_person_action(operator, client, action):
    return await operator.post(f"/operator/people/{client.user.id}/{action}", json={"note": "Abusive messages"})


class AccountDriver:
    """Creates accounts and signs in through the API."""

    def __init__(self, app):
        self._app = app
        self._client = ApiClient(app)

    async def request_code(self, identifier=EMAIL):
        """Return the code in the mail that the request causes."""
        await self._client.post_json("/auth/code", {"identifier": identifier})
        return re.search(r"\d{6}", self._app.state.runtime.gateways.mailer.sent_mails[-1].body)[0]

    async def post_sign_up(self, **overrides):
        body = {"role": "customer", "name": "Rina Wulandari", "identifier": PHONE, "password": PASSWORD}
        return await self._client.post("/auth/signup", json=body | overrides)

    async def post_sign_in(self, identifier=PHONE, **credential):
        body = {"identifier": identifier} | (credential or {"password": PASSWORD})
        return await self._client.post("/auth/login", json=body)

    async def sign_up(self, **overrides):
        return self.create_client(await self.post_sign_up(**overrides))

    async def sign_up_by_email(self, **overrides):
        return await self.sign_up(identifier=EMAIL, oneTimeCode=await self.request_code(), **overrides)

    def create_client(self, session_response):
        """Return a client for the session, which also has the `user_id`."""
        session = read_json(session_response)
        client = ApiClient(self._app, token=session["accessToken"])
        client.user_id = session["user"]["id"]
        return client
