async def list_chat_notifications(client, field):
    return [item[field] for item in await client.list_items("/notifications") if item["senderId"]]


async def test_each_thread_keeps_one_notification_for_its_latest_message(send_message, customer, partner, courier):
    await send_message(courier, customer, "On my way")
    await send_message(partner, customer, "No softener?")
    await send_message(courier, customer, "At the gate")

    assert await list_chat_notifications(customer, "body") == ["At the gate", "No softener?"]


async def test_the_title_names_the_shop_and_the_order(order, send_message, customer, partner):
    await send_message(partner, customer)

    assert await list_chat_notifications(customer, "title") == [f"Dago Bersih · {order['code']}"]


async def test_a_long_message_is_truncated(send_message, customer, partner):
    await send_message(partner, customer, "a" * 2000)

    assert await list_chat_notifications(customer, "body") == ["a" * 120 + "…"]


async def test_a_photo_without_a_caption_is_described(send_message, customer, partner):
    await send_message(partner, customer, "", await partner.upload_photo())

    assert await list_chat_notifications(customer, "body") == ["Sent you a photo."]


async def test_reading_the_thread_marks_its_notification_read(send_message, customer, partner):
    message = await send_message(partner, customer)

    await customer.post(f"/messages/{message['id']}/read")

    assert await list_chat_notifications(customer, "read") == [True]


async def test_the_notification_stays_unread_while_a_later_message_is(send_message, customer, partner):
    message = await send_message(partner, customer)
    await send_message(partner, customer)

    await customer.post(f"/messages/{message['id']}/read")

    assert await list_chat_notifications(customer, "read") == [False]
