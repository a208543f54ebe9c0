import pytest

from tests.support.client import read_error, read_json
from tests.support.wallets import post_payment, post_topup, read_wallet


@pytest.fixture(autouse=True)
def remove_gateway(runtime):
    runtime.gateways.payment = None


@pytest.fixture
async def order(operator, orders, topup):
    await operator.post_json(f"/operator/topups/{topup['id']}/approve")
    return await orders.create_order("picked_up")


async def test_order_is_paid_from_a_bank_topup(customer, order):
    assert read_json(await post_payment(customer, order, 34_400))["payment"]["state"] == "paid"
    assert await read_wallet(customer) == (35_600, 0)


async def test_split_payment_is_refused_before_any_hold(customer, order):
    assert read_error(await post_payment(customer, order, 20_000)) == (409, "payment_gateway_unavailable")
    assert await customer.list_items("/wallet/transactions", type="payment") == []


async def test_external_topup_is_refused(customer):
    assert read_error(await post_topup(customer, method="external")) == (409, "payment_gateway_unavailable")
