from uuid import uuid4

import pytest

from lipat.domain.users import Role
from lipat.locales import Language
from lipat.services.notifications import notify_operators, notify_user
from tests.support.statements import record_statements


@pytest.fixture
def create_notification(runtime, clock):
    async def notify_client(client, code="LP-4K7Q"):
        clock.advance_time(minutes=1)
        async with runtime.begin_work() as uow:
            await notify_user(uow, client.user.id, "chat_photo", {"sender": "Budi", "code": code})
        return (await client.list_items("/notifications"))[0]

    return notify_client


async def announce_queued_order(runtime):
    async with runtime.begin_work() as uow:
        await notify_operators(uow, "order_queued", {"code": "LP-4K7Q"}, uuid4())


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


async def test_each_operator_is_sent_their_own_stored_notification(runtime, factory, events):
    operators = [await factory.create_user(Role.OPERATOR) for _ in range(3)]

    await announce_queued_order(runtime)

    for operator in operators:
        [payload] = events.list_payloads(operator.user, "notification:new")
        assert await operator.list_items("/notifications") == [payload]


async def test_operators_are_notified_in_their_own_language(runtime, factory, events):
    operators = [await factory.create_user(Role.OPERATOR, language=language) for language in Language]

    await announce_queued_order(runtime)

    titles = [events.list_payloads(operator.user, "notification:new")[0]["title"] for operator in operators]
    assert titles == ["LP-4K7Q needs attention", "LP-4K7Q perlu ditangani"]


async def test_a_deleted_operator_is_not_notified(runtime, factory, clock):
    operator = await factory.create_user(Role.OPERATOR, deleted_at=clock.get_time())

    await announce_queued_order(runtime)

    assert await factory.list_notification_kinds(operator) == []


async def test_one_insert_notifies_every_operator_of_a_language(runtime, factory):
    for _ in range(3):
        await factory.create_user(Role.OPERATOR)

    with record_statements(runtime.engine) as statements:
        await announce_queued_order(runtime)

    assert [statement.split()[0] for statement in statements] == ["SELECT", "INSERT"]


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
