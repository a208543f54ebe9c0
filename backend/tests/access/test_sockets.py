"""Sends every client event, and listens for every server event, as each kind of caller."""

import json

import pytest

from lipat.schemas.socket_payloads import SOCKET_PAYLOADS
from tests.access.rules import ANY_ROLE, COURIER, CUSTOMER, OPERATOR, PARTIES, PARTNER, SOCKET_RULES, fill_placeholders
from tests.support.complaints import create_complaint
from tests.support.sockets import CONNECT_ERROR, EVENT, send_connect

CLIENT_EVENT_RULES = {name: rule for name, rule in SOCKET_RULES.items() if name != "connect"}

# The payload schema of each server event, and the related and the unrelated users whom it reaches.
SERVER_EVENTS = {
    "message:ack": ("MessageAckEvent", CUSTOMER, ()),
    "message:new": ("ChatMessageResponse", CUSTOMER + PARTNER, ()),
    "message:read": ("MessagesReadEvent", CUSTOMER + PARTNER, ()),
    "notification:new": ("NotificationResponse", PARTIES + OPERATOR, ()),
    "order:status": ("OrderStatusEvent", PARTIES + OPERATOR, ()),
    # Every courier learns that the list of jobs changed. The payload holds only the resource's name.
    "resource:changed": ("ResourceChangedEvent", PARTIES + OPERATOR, COURIER),
}


@pytest.fixture
async def records(orders):
    return {"order": (await orders.create_order("courier_assigned"))["id"]}


@pytest.fixture
def connect_sockets(connect_socket):
    async def connect_clients(client_by_role):
        return {role: await connect_socket(client) for role, client in client_by_role.items()}

    return connect_clients


async def send_events(socket_by_role, records):
    """Return the error code of each answer, or None for a success, by event and role."""
    answers = {
        (name, role): await socket.call_event(name, fill_placeholders(rule.data, records))
        for name, rule in CLIENT_EVENT_RULES.items()
        for role, socket in socket_by_role.items()
    }
    return {key: answer.get("error") and answer["error"]["code"] for key, answer in answers.items()}


def build_expected_codes(roles, right_role_code):
    return {
        (name, role): right_role_code if role in rule.roles else "wrong_role"
        for name, rule in CLIENT_EVENT_RULES.items()
        for role in roles
    }


async def list_recipients(socket_by_role, name):
    return tuple([role for role, socket in socket_by_role.items() if await socket.drain_events(name)])


def test_every_client_event_has_a_rule(events):
    assert set(SOCKET_RULES) == set(events.server.handlers["/"])


def test_every_server_payload_has_an_expectation():
    schema_names = {schema_name for schema_name, _, _ in SERVER_EVENTS.values()}

    assert schema_names == {payload.__name__ for payload in SOCKET_PAYLOADS} - {"SendMessageRequest"}


async def test_an_anonymous_caller_gets_no_answer_but_the_refusal_to_connect(websocket, records):
    for ack_id, (name, rule) in enumerate(CLIENT_EVENT_RULES.items()):
        await websocket.send(f"{EVENT}{ack_id}{json.dumps([name, fill_placeholders(rule.data, records)])}")

    assert await send_connect(websocket, {}) == (CONNECT_ERROR, "unauthenticated")


async def test_a_related_user_is_refused_only_for_a_wrong_role(connect_sockets, related_users, records):
    sockets = await connect_sockets(related_users)

    assert await send_events(sockets, records) == build_expected_codes(ANY_ROLE, None)


async def test_an_unrelated_user_does_not_find_the_order(connect_sockets, unrelated_users, records):
    sockets = await connect_sockets(unrelated_users)

    assert await send_events(sockets, records) == build_expected_codes(PARTIES, "order_not_found")


async def test_a_user_suspended_after_connecting_is_refused(connect_sockets, related_users, records, factory):
    sockets = await connect_sockets(related_users)
    for client in related_users.values():
        await factory.update_entity(client.user, status="suspended")

    assert set((await send_events(sockets, records)).values()) == {"account_suspended"}


async def test_each_server_event_reaches_only_its_audience(
    connect_sockets, related_users, unrelated_users, orders, events
):
    related_sockets, unrelated_sockets = await connect_sockets(related_users), await connect_sockets(unrelated_users)

    order = await orders.create_order("paid")
    message = fill_placeholders(SOCKET_RULES["message:send"].data, {"order": order["id"]})
    ack = await related_sockets["customer"].call_event("message:send", message)
    await orders.partner.post(f"/messages/{ack['message']['id']}/read")
    await create_complaint(orders.customer, order)

    assert {
        name: (await list_recipients(related_sockets, name), await list_recipients(unrelated_sockets, name))
        for name in {*SERVER_EVENTS, *(event.name for event in events.published_events)}
    } == {name: (related, unrelated) for name, (_, related, unrelated) in SERVER_EVENTS.items()}
