from tests.support.client import read_error


async def list_read_times(client, order):
    return [message["readAt"] for message in reversed(await client.list_items(f"/orders/{order['id']}/messages"))]


async def test_unread_messages_are_counted_by_thread(order, send_message, clock, customer, partner, courier):
    await send_message(partner, customer)
    await send_message(partner, customer)
    await send_message(customer, partner)
    clock.advance_time(minutes=1)
    await send_message(courier, customer)

    assert await customer.get_json("/messages/unread") == {
        "unreadCount": 3,
        "threads": [
            {"orderId": order["id"], "peerId": str(courier.user.id), "unreadCount": 1},
            {"orderId": order["id"], "peerId": str(partner.user.id), "unreadCount": 2},
        ],
    }


async def test_a_receipt_covers_only_earlier_messages_of_its_thread(order, send_message, customer, partner, courier):
    await send_message(courier, customer)
    await send_message(partner, customer)
    displayed_message = await send_message(partner, customer)
    await send_message(partner, customer)

    await customer.post(f"/messages/{displayed_message['id']}/read")

    assert await list_read_times(customer, order) == [None, "2080-01-01T03:00:00Z", "2080-01-01T03:00:00Z", None]


async def test_a_repeated_receipt_keeps_the_first_time(order, send_message, clock, customer, partner):
    message = await send_message(partner, customer)
    await customer.post(f"/messages/{message['id']}/read")
    clock.advance_time(hours=1)

    await customer.post(f"/messages/{message['id']}/read")

    assert await list_read_times(customer, order) == ["2080-01-01T03:00:00Z"]


async def test_the_sender_cannot_mark_a_message_read(send_message, customer, partner):
    message = await send_message(partner, customer)

    assert read_error(await partner.post(f"/messages/{message['id']}/read")) == (404, "not_found")
