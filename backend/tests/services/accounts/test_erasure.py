from uuid import UUID

import pytest
from sqlalchemy import text

from lipat.models.base import Base
from tests.support.accounts import EMAIL, PHONE
from tests.support.client import read_json
from tests.support.wallets import BANK_ACCOUNT, post_withdrawal, read_wallet, run_reconciliation


async def withdraw_balance(client, operator):
    balance, _ = await read_wallet(client)
    withdrawal = read_json(await post_withdrawal(client, balance))
    await operator.post_json(f"/operator/withdrawals/{withdrawal['id']}/approve", {"note": f"To {client.user.name}"})


@pytest.fixture
async def customer(factory):
    return await factory.create_customer(name="Rina Wulandari", email=EMAIL, phone=PHONE)


@pytest.fixture
async def order(orders, customer, courier, operator, accounts, connect_socket):
    """A completed order whose every text contains "Rina". Its customer has withdrawn their balance."""
    order = await orders.create_order("out_for_delivery", notes="Ask for Rina")
    path = f"/orders/{order['id']}"
    await (await connect_socket(customer)).send_message(order, "I am Rina")
    order["photoUrl"] = await courier.upload_photo()
    await courier.post_json(f"{path}/deliver-to-customer", {"photoUrl": order["photoUrl"], "recipientName": "Rina"})
    await customer.post_json(f"{path}/review", {"stars": 4, "comment": "Thanks from Rina"})
    await customer.post_json(f"{path}/complete")
    complaint = await customer.post_json(
        "/complaints", {"orderId": order["id"], "category": "late", "description": "Rina waited all day"}
    )
    await operator.post_json(f"/operator/cases/{complaint['id']}/reject", {"note": "Sorry, Rina"})
    await withdraw_balance(customer, operator)
    await accounts.request_code(EMAIL)
    return order


async def list_tables_matching(runtime, *values):
    """Return the names of the tables in which any column contains one of `values`."""
    async with runtime.begin_work() as uow:
        return [
            table.name
            for table in Base.metadata.sorted_tables
            if await uow.session.scalar(
                text(f"SELECT count(*) FROM {table.name} AS entry WHERE CAST(entry AS text) ~* :pattern"),
                {"pattern": "|".join(values)},
            )
        ]


def is_photo_stored(runtime, url):
    return runtime.gateways.storage.get_path(UUID(url.removeprefix("/uploads/"))).exists()


async def test_no_table_keeps_personal_data_of_a_customer(order, customer, runtime):
    address = customer.address
    values = (r"\mrina\M", "wulandari", PHONE[1:], address.text, address.note, BANK_ACCOUNT["accountNumber"])
    assert {"chat_messages", "notifications", "orders"} < set(await list_tables_matching(runtime, *values))

    await customer.delete("/me")

    assert await list_tables_matching(runtime, *values) == []


async def test_no_table_keeps_personal_data_of_a_courier(order, courier, operator, runtime):
    await withdraw_balance(courier, operator)

    await courier.delete("/me")

    assert await list_tables_matching(runtime, "D 4821 ABK", courier.user.phone[1:]) == []


async def test_no_table_keeps_personal_data_of_a_partner(order, partner, operator, runtime):
    await withdraw_balance(partner, operator)

    await partner.delete("/me")

    assert await list_tables_matching(runtime, partner.shop.address_text, partner.user.phone[1:]) == []


async def test_the_orders_pin_moves_to_the_shop(order, customer, partner, operator):
    await customer.delete("/me")

    erased_order = await operator.get_json(f"/orders/{order['id']}")
    assert (erased_order["address"]["lat"], erased_order["address"]["lng"]) == (partner.shop.lat, partner.shop.lng)


async def test_the_order_keeps_its_total_under_an_anonymous_name(order, customer, operator):
    await customer.delete("/me")

    erased_order = await operator.get_json(f"/orders/{order['id']}")
    assert (erased_order["customer"]["name"], erased_order["total"]) == ("Deleted account", 34_400)


async def test_money_reconciles_after_a_deletion(order, customer, runtime):
    await customer.delete("/me")

    assert (await run_reconciliation(runtime)).is_balanced


async def test_the_profile_photo_and_the_delivery_photo_are_deleted(order, customer, runtime):
    profile_url = await customer.upload_photo()
    await customer.patch("/me", json={"photoUrl": profile_url})

    await customer.delete("/me")

    urls = (profile_url, order["photoUrl"], order["scalePhotoUrl"])
    assert [is_photo_stored(runtime, url) for url in urls] == [False, False, True]


async def test_the_audit_log_keeps_the_name_of_a_deleted_operator(customer, operator, factory):
    former_operator = await factory.create_operator(name="Maya")
    await withdraw_balance(customer, former_operator)

    (await former_operator.delete("/me")).raise_for_status()

    assert [entry["operatorName"] for entry in await operator.list_items("/operator/audit-log")] == ["Maya"]


@pytest.mark.parametrize(("stage", "action"), [("accepted", "cancel"), ("picked_up", "close")])
async def test_an_operators_note_on_an_ended_order_is_erased(orders, customer, operator, runtime, stage, action):
    body = {"reason": "Rina called", "note": "Rina called", "closeReason": "returned_unwashed"}
    await operator.post_json(f"/orders/{(await orders.create_order(stage))['id']}/{action}", body)
    await withdraw_balance(customer, operator)

    await customer.delete("/me")

    assert await list_tables_matching(runtime, "Rina called") == []
