import asyncio

import pytest

from lipat.models.chat import ChatMessage


@pytest.fixture
async def order(orders):
    return await orders.create_order("courier_assigned")


async def test_the_acknowledgement_holds_the_stored_message(connect_socket, order, customer, partner, factory):
    socket = await connect_socket(customer)

    ack = await socket.send_message(order, "  Halo {name} <b>👕</b> ", clientId="client-1")

    [message] = await factory.list_entities(ChatMessage)
    assert ack == {
        "clientId": "client-1",
        "error": None,
        "message": {
            "id": str(message.id),
            "clientId": "client-1",
            "orderId": order["id"],
            "senderId": str(customer.user.id),
            "recipientId": str(partner.user.id),
            "body": "Halo {name} <b>👕</b>",
            "imageUrl": None,
            "sentAt": "2080-01-01T03:00:00Z",
            "readAt": None,
        },
    }


async def test_a_message_reaches_only_its_two_users(connect_socket, order, customer, courier, partner, operator):
    sockets = [await connect_socket(client) for client in (customer, courier, partner, operator)]
    for socket in sockets:
        await socket.call_event("join", order["id"])

    message = (await sockets[0].send_message(order, recipientId=str(courier.user.id)))["message"]

    assert [await socket.drain_events("message:new") for socket in sockets] == [[message], [message], [], []]


@pytest.mark.parametrize("sender_role", ["partner", "courier"])
async def test_the_default_recipient_of_other_roles_is_the_customer(connect_socket, order, orders, sender_role):
    socket = await connect_socket(getattr(orders, sender_role))

    assert (await socket.send_message(order))["message"]["recipientId"] == order["customerId"]


async def test_a_repeated_client_id_is_delivered_once(connect_socket, order, customer, partner):
    sender, recipient = await connect_socket(customer), await connect_socket(partner)

    first_ack = await sender.send_message(order, clientId="client-1")
    second_ack = await sender.send_message(order, clientId="client-1")

    assert second_ack == first_ack
    assert await recipient.drain_events("message:new") == [first_ack["message"]]
    assert len(await recipient.drain_events("notification:new")) == 1


async def test_concurrent_repetitions_store_one_message(connect_socket, order, customer, factory):
    sockets = [await connect_socket(customer) for _ in range(5)]

    acks = await asyncio.gather(*(socket.send_message(order, clientId="client-1") for socket in sockets))

    [message] = await factory.list_entities(ChatMessage)
    assert [ack["message"]["id"] for ack in acks] == [str(message.id)] * 5


async def test_two_senders_can_use_the_same_client_id(connect_socket, order, customer, partner, factory):
    await (await connect_socket(customer)).send_message(order, "Question", clientId="client-1")
    await (await connect_socket(partner)).send_message(order, "Answer", clientId="client-1")

    assert [message.body for message in await factory.list_entities(ChatMessage)] == ["Question", "Answer"]


async def test_a_repetition_is_acknowledged_after_the_chat_closed(connect_socket, order, customer, clock):
    socket = await connect_socket(customer)
    first_ack = await socket.send_message(order, clientId="client-1")
    await customer.post_json(f"/orders/{order['id']}/cancel", {})
    clock.advance_time(hours=72)

    assert await socket.send_message(order, clientId="client-1") == first_ack


async def test_a_burst_keeps_its_order(connect_socket, order, customer, partner):
    socket = await connect_socket(customer)
    bodies = [str(index) for index in range(15)]

    await asyncio.gather(*(socket.send_message(order, body) for body in bodies))

    messages = await partner.list_items(f"/orders/{order['id']}/messages")
    assert [message["body"] for message in reversed(messages)] == bodies


async def test_an_image_is_readable_only_in_its_thread(connect_socket, order, customer, partner, courier, operator):
    image_url = await customer.upload_photo()

    await (await connect_socket(customer)).send_message(order, "", imageUrl=image_url)

    assert [(await client.get(image_url)).status_code for client in (partner, courier, operator)] == [200, 404, 404]


async def test_the_sender_receives_the_read_receipt(connect_socket, order, customer, partner):
    socket = await connect_socket(customer)
    message = (await socket.send_message(order))["message"]

    await partner.post(f"/messages/{message['id']}/read")

    assert await socket.receive_event("message:read") == {
        "orderId": order["id"],
        "senderId": str(customer.user.id),
        "recipientId": str(partner.user.id),
        "messageIds": [message["id"]],
        "readAt": "2080-01-01T03:00:00Z",
    }
