import pytest

from lipat.locales import Language
from lipat.models.chat import ChatMessage
from lipat.services.chat import sending


@pytest.fixture
async def order(orders):
    return await orders.create_order("accepted")


@pytest.fixture
async def socket(connect_socket, customer):
    return await connect_socket(customer)


def read_error_code(ack):
    return ack["error"] and ack["error"]["code"]


async def test_a_message_before_acceptance_is_refused_in_the_users_language(socket, orders, factory, customer):
    await factory.update_entity(customer.user, language=Language.INDONESIAN)

    ack = await socket.send_message(await orders.create_order(), clientId="client-1")

    assert ack == {
        "clientId": "client-1",
        "message": None,
        "error": {
            "code": "chat_awaiting_acceptance",
            "message": "Chat dibuka setelah laundry menerima pesanan.",
            "fields": {},
        },
    }


async def test_an_order_cancelled_before_acceptance_has_no_chat(socket, orders, customer):
    order = await orders.create_order()
    await customer.post_json(f"/orders/{order['id']}/cancel", {})

    assert read_error_code(await socket.send_message(order)) == "chat_never_accepted"


@pytest.mark.parametrize(("offset_seconds", "expected_code"), [(-1, None), (0, "chat_expired")])
async def test_chat_closes_72_hours_after_completion(socket, orders, clock, offset_seconds, expected_code):
    order = await orders.create_order("completed")
    clock.advance_time(hours=72, seconds=offset_seconds)

    assert read_error_code(await socket.send_message(order)) == expected_code


@pytest.mark.parametrize("recipient_role", ["customer", "courier"])
async def test_the_recipient_must_be_another_party(socket, order, orders, recipient_role):
    recipient_id = str(getattr(orders, recipient_role).user.id)

    assert read_error_code(await socket.send_message(order, recipientId=recipient_id)) == "recipient_not_found"


async def test_a_session_that_expired_after_connecting_cannot_send(socket, order, clock):
    clock.advance_time(days=400)

    assert read_error_code(await socket.send_message(order)) == "unauthenticated"


async def test_another_users_upload_cannot_be_attached(socket, order, partner):
    assert read_error_code(await socket.send_message(order, imageUrl=await partner.upload_photo())) == "photo_not_found"


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (" \n ", "Write a message or add a photo."),
        pytest.param("a" * 2001, "Use at most 2,000 characters.", id="too_long"),
        ("a\x00b", "This text has a character that we cannot save. Remove it and try again."),
        ("\ud800", "This text has a character that we cannot save. Remove it and try again."),
        (7, "This value is not valid."),
    ],
)
async def test_an_invalid_body_is_refused_with_its_cause(socket, order, body, expected_message):
    assert (await socket.send_message(order, body))["error"]["fields"] == {"body": expected_message}


@pytest.mark.parametrize("payload", [None, "Hello", [], {"clientId": 7}, ({}, "second argument")])
async def test_a_malformed_payload_is_acknowledged_with_an_error(socket, payload):
    assert read_error_code(await socket.call_event("message:send", payload)) == "invalid_request"


async def test_an_unexpected_exception_stores_and_publishes_nothing(socket, order, factory, monkeypatch):
    async def raise_error(*arguments, **options):
        raise RuntimeError("Unexpected failure")

    monkeypatch.setattr(sending, "notify_user", raise_error)

    assert read_error_code(await socket.send_message(order)) == "internal_error"
    assert await factory.list_entities(ChatMessage) == []
    assert await socket.drain_events("message:new") == []
