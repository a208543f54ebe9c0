from httpx import URL

from tests.support.chat import create_message
from tests.support.client import read_json
from tests.support.complaints import create_complaint
from tests.support.order_driver import OrderDriver
from tests.support.statements import record_statements
from tests.support.wallets import post_topup

ITEM_COUNT = 3


async def add_item_to_each_list(factory, orders, operator):
    """Each call uses other counterparts, because a query per item would otherwise be answered from the session."""
    customer, partner, courier = (
        await factory.create_customer(),
        await factory.create_partner(),
        await factory.create_courier(),
    )
    own_order = await OrderDriver(orders.clock, orders.customer, partner, courier).create_order("accepted")
    await create_complaint(orders.customer, own_order)
    topup = read_json(await post_topup(customer))
    await operator.post_json(f"/operator/topups/{topup['id']}/approve", {})
    shop_orders = OrderDriver(orders.clock, customer, orders.partner, orders.courier)
    delivered_order = await shop_orders.create_order("delivered")
    await customer.post_json(f"/orders/{delivered_order['id']}/review", {"stars": 5})
    await shop_orders.create_order("courier_assigned")


async def count_statements(runtime, client, path, limit):
    with record_statements(runtime.engine) as statements:
        items = await client.list_items(URL(path).copy_add_param("limit", limit))
    assert len(items) == limit, path
    return len(statements)


async def test_the_statement_count_of_a_list_does_not_grow_with_its_page_size(
    runtime, factory, orders, customer, partner, courier, operator
):
    chat_order = await orders.create_order("accepted")
    await create_complaint(customer, chat_order)
    for _ in range(ITEM_COUNT):
        await add_item_to_each_list(factory, orders, operator)
        await create_message(runtime, chat_order, customer, partner)
    position = f"lat={partner.shop.lat}&lng={partner.shop.lng}"
    paths_by_client = {
        customer: [
            f"/partners?{position}",
            f"/offers?{position}&kind=wash_fold",
            f"/partners/{partner.shop.id}/reviews",
            f"/orders/{chat_order['id']}/messages",
            "/orders",
            "/complaints",
            "/notifications",
        ],
        partner: ["/orders", "/wallet/transactions"],
        courier: ["/orders", f"/jobs?{position}", "/jobs/active"],
        operator: [
            f"/operator/orders/{chat_order['id']}/transcript",
            *(f"/operator/{name}" for name in ("queue", "queue/history", "orders", "couriers", "people", "audit-log")),
        ],
    }

    async def count_list_statements(limit):
        return {
            (client.user.role, path): await count_statements(runtime, client, path, limit)
            for client, paths in paths_by_client.items()
            for path in paths
        }

    # A first request also loads the shops' positions and audits the reading of the transcript.
    await count_list_statements(1)
    assert await count_list_statements(ITEM_COUNT) == await count_list_statements(1)


async def test_repeated_and_reordered_filter_values_share_a_prepared_statement(runtime, customer):
    with record_statements(runtime.engine) as expected_statements:
        await customer.list_items("/orders", status=["accepted", "ready"])

    with record_statements(runtime.engine) as statements:
        await customer.list_items("/orders", status=["ready", "accepted", "ready"])

    assert statements == expected_statements
