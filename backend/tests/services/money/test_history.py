from tests.support.wallets import post_payment, post_withdrawal, read_wallet


async def test_new_user_has_an_empty_wallet(courier):
    assert await read_wallet(courier) == (0, 0)


async def test_transactions_are_paged_newest_first(customer, topup):
    await post_withdrawal(customer, 5_000)

    first_page = await customer.get_json("/wallet/transactions", limit=2)
    last_page = await customer.get_json("/wallet/transactions", limit=2, cursor=first_page["nextCursor"])

    assert [item["signedAmount"] for item in first_page["items"] + last_page["items"]] == [-5_000, 50_000, 20_000]
    assert last_page["nextCursor"] is None


async def test_filter_takes_several_types(customer, order):
    await post_payment(customer, order, 1_000)
    await post_withdrawal(customer, 5_000)

    items = await customer.list_items("/wallet/transactions", type=["payment", "withdrawal"])

    assert [item["type"] for item in items] == ["withdrawal", "payment"]


async def test_payment_describes_its_order(customer, order):
    await post_payment(customer, order, 20_000)

    [payment] = await customer.list_items("/wallet/transactions", type="payment")

    assert payment["order"] == {
        "id": order["id"],
        "code": order["code"],
        "shopName": "Dago Bersih",
        "serviceKind": "wash_fold",
        "isExpress": False,
        "unit": "kg",
        "quantity": 4.2,
    }
