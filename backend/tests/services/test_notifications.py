import pytest

from lipat.services.notifications import notify_user


@pytest.fixture
def create_notification(runtime, clock):
    async def notify_client(client, code="LP-4K7Q"):
        clock.advance_time(minutes=1)
        async with runtime.begin_work() as uow:
            await notify_user(uow, client.user.id, "chat_photo", {"sender": "Budi", "code": code})
        return (await client.list_items("/notifications"))[0]

    return notify_client


async def count_unread(client):
    return (await client.get_json("/notifications/unread"))["unreadCount"]


async def test_own_notifications_are_listed_newest_first(create_notification, customer, courier):
    await create_notification(customer, "LP-1111")
    await create_notification(courier, "LP-2222")
    await create_notification(customer, "LP-3333")

    titles = [item["title"] for item in await customer.list_items("/notifications")]

    assert titles == ["Budi · LP-3333", "Budi · LP-1111"]


async def test_stored_notifications_follow_the_request_language(create_notification, customer):
    await create_notification(customer)

    response = await customer.get("/notifications", headers={"Accept-Language": "id"})

    assert response.json()["items"][0]["body"] == "Mengirim foto untukmu."


async def test_marking_one_read_leaves_the_others_unread(create_notification, customer):
    notification = await create_notification(customer)
    await create_notification(customer)

    await customer.post(f"/notifications/{notification['id']}/read")

    assert [item["read"] for item in await customer.list_items("/notifications")] == [False, True]


async def test_marking_all_read_affects_only_the_caller(create_notification, customer, courier):
    for client in (customer, customer, courier):
        await create_notification(client)

    await customer.post("/notifications/read")

    assert (await count_unread(customer), await count_unread(courier)) == (0, 1)
