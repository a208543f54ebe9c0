import pytest

from lipat.domain.users import Role, UserStatus
from lipat.models.user import AuthSession
from lipat.schemas.events import Resource
from lipat.services.events import disconnect_sessions, disconnect_user, publish_change, refresh_user_sockets


@pytest.fixture
async def second_device(factory, customer):
    return await factory.create_client(customer.user)


async def test_a_party_receives_status_changes(connect_socket, customer, orders):
    order = await orders.create_order()
    socket = await connect_socket(customer)

    await orders.enter_stage(order, "accepted")

    assert await socket.drain_events("order:status") == [{"orderId": order["id"], "status": "accepted"}]


async def test_join_returns_the_current_status(connect_socket, customer, orders):
    order = await orders.create_order("accepted")
    socket = await connect_socket(customer)

    assert await socket.call_event("join", order["id"]) == {"orderId": order["id"], "status": "accepted"}


async def test_an_unrelated_user_cannot_join_an_order(connect_socket, factory, orders):
    order = await orders.create_order()
    socket = await connect_socket(await factory.create_customer())

    response = await socket.call_event("join", order["id"])
    await orders.enter_stage(order, "accepted")

    assert response["error"]["code"] == "order_not_found"
    assert await socket.drain_events("order:status") == []


@pytest.mark.parametrize("order_id", [None, 7, "role:operator", {}])
async def test_join_refuses_a_malformed_order_id(connect_socket, customer, order_id):
    socket = await connect_socket(customer)

    assert (await socket.call_event("join", order_id))["error"]["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("status", "expected_resources"), [(UserStatus.ACTIVE, ["jobs", "account"]), (UserStatus.PENDING, ["account"])]
)
async def test_role_events_reach_only_active_users(connect_socket, factory, runtime, status, expected_resources):
    courier = await factory.create_courier(status=status)
    socket = await connect_socket(courier)

    async with runtime.begin_work() as uow:
        publish_change(uow, Role.COURIER, Resource.JOBS)
        publish_change(uow, courier.user.id, Resource.ACCOUNT)

    assert [event["resource"] for event in await socket.drain_events("resource:changed")] == expected_resources


async def test_disconnecting_a_session_keeps_the_other_device(
    connect_socket, customer, second_device, factory, runtime
):
    first_socket, second_socket = await connect_socket(customer), await connect_socket(second_device)
    first_session, _ = await factory.list_entities(AuthSession, user_id=customer.user.id)

    async with runtime.begin_work() as uow:
        disconnect_sessions(uow, [first_session.id])
        publish_change(uow, customer.user.id, Resource.WALLET)

    await first_socket.wait_until_disconnected()
    assert await second_socket.drain_events("resource:changed") == [{"resource": "wallet"}]


async def test_disconnecting_a_user_closes_every_device(connect_socket, customer, second_device, runtime):
    first_socket, second_socket = await connect_socket(customer), await connect_socket(second_device)

    async with runtime.begin_work() as uow:
        disconnect_user(uow, customer.user.id)

    assert await first_socket.wait_until_disconnected() == "server disconnect"
    assert await second_socket.wait_until_disconnected() == "server disconnect"


async def test_a_status_change_is_announced_before_the_disconnection(connect_socket, courier, runtime):
    socket = await connect_socket(courier)

    async with runtime.begin_work() as uow:
        refresh_user_sockets(uow, courier.user)

    assert await socket.receive_event("resource:changed") == {"resource": "account"}
    assert await socket.wait_until_disconnected() == "server disconnect"
