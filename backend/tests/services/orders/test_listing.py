import pytest


async def list_codes(client, **parameters):
    return [order["code"] for order in await client.list_items("/orders", **parameters)]


async def test_pages_list_every_order_once_newest_first(orders, customer):
    codes = [(await orders.create_order())["code"] for _ in range(3)]
    first_page = await customer.get_json("/orders", limit=2)
    last_page = await customer.get_json("/orders", limit=2, cursor=first_page["nextCursor"])
    assert [order["code"] for order in first_page["items"] + last_page["items"]] == codes[::-1]
    assert last_page["nextCursor"] is None


async def test_a_couriers_pages_list_current_and_finished_legs_once_each(orders, courier):
    codes = [(await orders.create_order(stage))["code"] for stage in ("at_partner", "delivered", "courier_assigned")]
    first_page = await courier.get_json("/orders", limit=2)
    last_page = await courier.get_json("/orders", limit=2, cursor=first_page["nextCursor"])
    assert [order["code"] for order in first_page["items"] + last_page["items"]] == codes[::-1]


async def test_pages_list_every_order_once_oldest_first(orders, customer):
    codes = [(await orders.create_order())["code"] for _ in range(3)]
    first_page = await customer.get_json("/orders", sort="oldest", limit=2)
    last_page = await customer.get_json("/orders", sort="oldest", limit=2, cursor=first_page["nextCursor"])
    assert [order["code"] for order in first_page["items"] + last_page["items"]] == codes


@pytest.mark.parametrize(("status", "expected_count"), [("active", 1), ("suspended", 0)])
async def test_only_an_active_operator_lists_orders(orders, factory, status, expected_count):
    await orders.create_order()
    assert len(await list_codes(await factory.create_operator(status=status))) == expected_count


async def test_orders_are_filtered_by_several_statuses(orders, customer):
    codes = [(await orders.create_order(stage))["code"] for stage in ("requested", "accepted", "picked_up")]
    assert await list_codes(customer, status=["requested", "picked_up"], sort="oldest") == [codes[0], codes[2]]


async def test_orders_are_sorted_by_ready_time(orders, partner, factory):
    express_service = await factory.create_service(partner, is_express=True, turnaround_hours=6)
    regular_order = await orders.create_order("at_partner")
    express_order = await orders.create_order("at_partner", serviceId=str(express_service.id))
    await orders.create_order("requested")
    assert await list_codes(partner, sort="ready_by") == [express_order["code"], regular_order["code"]]


async def test_an_order_is_found_by_its_code_as_typed(orders, partner):
    order = await orders.create_order()
    await orders.create_order()
    assert await list_codes(partner, query=order["code"].lower().replace("-", " ")) == [order["code"]]


@pytest.mark.parametrize(("query", "expected_count"), [("kartika", 1), ("%", 0)])
async def test_an_order_is_found_by_the_customers_name(orders, customer, partner, factory, query, expected_count):
    await factory.update_entity(customer.user, name="Rina Kartika")
    await orders.create_order()
    assert len(await list_codes(partner, query=query)) == expected_count


@pytest.mark.parametrize(("name", "value"), [("cursor", "not a cursor"), ("limit", 51)])
async def test_an_invalid_page_parameter_is_named(customer, name, value):
    assert list((await customer.get("/orders", params={name: value})).json()["fields"]) == [name]
