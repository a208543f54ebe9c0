from lipat.services.chat.erasure import erase_user_messages


async def list_bodies(client, order, **parameters):
    return [message["body"] for message in await client.list_items(f"/orders/{order['id']}/messages", **parameters)]


async def test_a_thread_lists_both_directions_newest_first(order, send_message, customer, partner, courier):
    await send_message(customer, courier, "1")
    await send_message(partner, customer, "Another thread")
    await send_message(courier, customer, "2")

    assert await list_bodies(customer, order, peerId=courier.user.id) == ["2", "1"]


async def test_a_new_message_does_not_shift_the_next_page(order, send_message, customer, partner):
    for body in "123":
        await send_message(customer, partner, body)
    first_page = await customer.get_json(f"/orders/{order['id']}/messages", limit=2)
    await send_message(customer, partner, "4")

    assert await list_bodies(customer, order, cursor=first_page["nextCursor"]) == ["1"]


async def test_a_party_cannot_read_the_thread_of_two_others(order, send_message, customer, partner, courier):
    await send_message(customer, courier)

    assert await list_bodies(partner, order, peerId=courier.user.id) == []


async def test_erasure_removes_the_users_text_from_history_and_notifications(order, send_message, runtime, orders):
    await send_message(orders.customer, orders.partner, "My gate code is 1234")
    await send_message(orders.partner, orders.customer, "Thanks")

    async with runtime.begin_work() as uow:
        await erase_user_messages(uow, orders.customer.user.id)

    assert await list_bodies(orders.partner, order) == ["Thanks"]
    assert "gate code" not in (await orders.partner.get("/notifications")).text
