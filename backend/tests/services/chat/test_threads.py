from lipat.domain.users import UserStatus


async def list_threads(client, order):
    return await client.list_items(f"/orders/{order['id']}/threads")


async def list_states(client, order):
    return [(thread["peer"]["name"], thread["state"]) for thread in await list_threads(client, order)]


async def list_phones(client, order):
    return [thread["peer"]["phone"] for thread in await list_threads(client, order)]


async def test_threads_without_messages_are_listed(order, customer):
    assert await list_states(customer, order) == [("Dago Bersih", "open"), ("Courier", "open")]


async def test_a_requested_order_has_a_thread_that_is_not_open_yet(orders, customer):
    assert await list_states(customer, await orders.create_order()) == [("Dago Bersih", "awaiting_acceptance")]


async def test_each_thread_has_its_own_last_message_and_unread_count(order, send_message, customer, partner, courier):
    await send_message(courier, customer, "On my way")
    await send_message(courier, customer, "At the gate")
    await send_message(customer, partner, "No softener")
    await send_message(partner, courier, "Side door")

    threads = await list_threads(customer, order)

    assert [(thread["lastMessage"]["body"], thread["unreadCount"]) for thread in threads] == [
        ("No softener", 0),
        ("At the gate", 2),
    ]


async def test_phones_are_shared_with_and_by_the_courier_during_a_leg(order, customer, partner, courier):
    assert await list_phones(customer, order) == [None, courier.user.phone]
    assert await list_phones(partner, order) == [None, courier.user.phone]
    assert await list_phones(courier, order) == [customer.user.phone, None]


async def test_phones_are_hidden_after_the_leg(orders, customer, courier):
    order = await orders.create_order("delivered")

    assert await list_phones(customer, order) == [None, None]
    assert await list_phones(courier, order) == [None, None]


async def test_the_thread_of_a_released_courier_is_read_only_for_both(order, send_message, customer, courier):
    await send_message(courier, customer)

    await courier.post(f"/orders/{order['id']}/release", json={"reason": "Flat tire"})

    assert await list_states(customer, order) == [("Dago Bersih", "open"), ("Courier", "party_removed")]
    assert await list_states(courier, order) == [("Customer", "party_removed")]


async def test_a_suspended_user_has_read_only_threads(order, factory, customer):
    await factory.update_entity(customer.user, status=UserStatus.SUSPENDED)

    assert await list_states(customer, order) == [("Dago Bersih", "suspended"), ("Courier", "suspended")]


async def test_a_thread_of_an_ended_order_has_its_closing_time(order, customer):
    await customer.post_json(f"/orders/{order['id']}/cancel", {})

    assert (await list_threads(customer, order))[0]["closesAt"] == "2080-01-04T03:00:00Z"
