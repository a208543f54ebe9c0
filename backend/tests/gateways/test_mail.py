"""Sends codes to a real SMTP server on the loopback interface."""

import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from lipat.gateways.mail import SmtpMailer
from lipat.models.user import OneTimeCode
from tests.support.accounts import EMAIL, PHONE, post_code_request
from tests.support.client import read_error


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_handler():
    return RecordingHandler()


@pytest.fixture(autouse=True)
async def smtp_server(runtime, smtp_handler):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(smtp_handler, hostname="localhost"), "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        smtp_settings = {
            "smtp_host": host,
            "smtp_port": port,
            "smtp_username": None,
            "smtp_password": None,
            "mail_sender": "Lipat <no-reply@lipat.example>",
        }
        runtime.gateways.mailer = SmtpMailer(runtime.settings.model_copy(update=smtp_settings))
        yield server


async def test_a_delivered_code_signs_in(anonymous, factory, smtp_handler):
    await factory.create_customer(email=EMAIL)
    await post_code_request(anonymous)
    code = smtp_handler.messages[0]["Subject"][:6]

    session = await anonymous.post_json("/auth/login", {"identifier": EMAIL, "oneTimeCode": code})

    assert session["user"]["email"] == EMAIL


async def test_the_message_has_the_headers_that_providers_require(anonymous, smtp_handler):
    await post_code_request(anonymous)

    [message] = smtp_handler.messages
    assert (message["From"], message["To"]) == ("Lipat <no-reply@lipat.example>", EMAIL)
    assert message["Message-ID"].endswith("@lipat.example>")
    assert "Date" in message


@pytest.mark.parametrize("identifier", [EMAIL, PHONE, "081299990000"])
async def test_an_outage_gives_one_error_for_any_identifier_and_stores_no_code(
    anonymous, factory, smtp_server, identifier
):
    await factory.create_customer(email=EMAIL, phone=PHONE)
    smtp_server.close()

    response = await post_code_request(anonymous, identifier)

    assert response.status_code == 503
    assert response.json()["message"] == "We could not send the e-mail. Please try again in a moment."
    assert await factory.list_entities(OneTimeCode) == []


async def test_a_refused_message_can_be_requested_again_at_once(anonymous, smtp_handler):
    smtp_handler.reply = "451 Try again later"
    assert read_error(await post_code_request(anonymous)) == (503, "mail_unavailable")

    smtp_handler.reply = "250 OK"
    assert (await post_code_request(anonymous)).status_code == 200
