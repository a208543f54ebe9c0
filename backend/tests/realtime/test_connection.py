"""These tests send raw frames, because a Socket.IO client closes its own connection after a refusal."""

import json

import pytest
import websockets

from lipat.domain.users import UserStatus
from lipat.models.chat import ChatMessage
from lipat.realtime import authentication, handlers
from lipat.services.events import disconnect_user
from tests.support.sockets import CONNECT, CONNECT_ERROR, EVENT, send_connect


async def test_a_valid_token_connects(websocket, customer):
    assert await send_connect(websocket, {"token": customer.token}) == (CONNECT, None)


@pytest.mark.parametrize("auth", [None, {}, {"token": "a.b.c"}, {"token": 7}, {"token": None}, ["token"], "token"])
async def test_a_missing_or_malformed_token_is_refused(websocket, auth):
    assert await send_connect(websocket, auth) == (CONNECT_ERROR, "unauthenticated")


async def test_an_expired_session_is_refused(websocket, customer, clock):
    clock.advance_time(days=400)

    assert await send_connect(websocket, {"token": customer.token}) == (CONNECT_ERROR, "unauthenticated")


async def test_a_suspended_user_is_refused(websocket, factory):
    courier = await factory.create_courier(status=UserStatus.SUSPENDED)

    assert await send_connect(websocket, {"token": courier.token}) == (CONNECT_ERROR, "account_suspended")


async def test_an_unexpected_exception_refuses_the_connection(websocket, customer, monkeypatch):
    async def raise_error(uow, token):
        raise RuntimeError("Unexpected failure")

    monkeypatch.setattr(authentication, "authenticate_token", raise_error)

    assert await send_connect(websocket, {"token": customer.token}) == (CONNECT_ERROR, "internal_error")


async def test_a_revocation_during_the_handshake_refuses_the_connection(websocket, customer, monkeypatch):
    async def authenticate_then_revoke(uow, token):
        disconnect_user(uow, customer.user.id)
        return await authentication.authenticate_socket(uow, token)

    monkeypatch.setattr(handlers, "authenticate_socket", authenticate_then_revoke)

    assert await send_connect(websocket, {"token": customer.token}) == (CONNECT_ERROR, "unauthenticated")


async def test_a_refused_socket_cannot_send(websocket, customer, orders, factory):
    order = await orders.create_order("accepted")
    await send_connect(websocket, {})

    await websocket.send(EVENT + json.dumps(["message:send", {"clientId": "1", "orderId": order["id"], "body": "Hi"}]))

    assert await send_connect(websocket, {"token": customer.token}) == (CONNECT, None)
    assert await factory.list_entities(ChatMessage) == []


async def test_a_frame_above_64_kb_closes_the_connection(websocket, customer):
    await send_connect(websocket, {"token": customer.token})

    await websocket.send(EVENT + json.dumps(["message:send", {"body": "a" * 65_536}]))

    with pytest.raises(websockets.ConnectionClosed):
        await websocket.recv()
