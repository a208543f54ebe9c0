import pytest

from lipat.models.order import Order
from tests.support.client import read_json
from tests.support.wallets import post_payment, post_topup


@pytest.fixture
async def customer(factory):
    return await factory.create_customer(phone="+6281234567890")


@pytest.fixture
async def order(factory, customer, orders):
    """The paid order LP-4K7Q, booked after LP-4K8A."""
    await orders.create_order()
    order = read_json(await post_payment(customer, await orders.create_order("picked_up"), 20_000))
    for entity, code in zip(await factory.list_entities(Order), ["LP-4K8A", "LP-4K7Q"], strict=True):
        await factory.update_entity(entity, code=code)
    return order


async def search_codes(operator, **parameters):
    return [order["code"] for order in await operator.list_items("/operator/orders", **parameters)]


@pytest.mark.usefixtures("order")
@pytest.mark.parametrize(
    ("text", "expected_codes"),
    [
        (" lp 4k7q", ["LP-4K7Q"]),
        ("4k7", ["LP-4K7Q"]),
        ("0812-3456-7890", ["LP-4K7Q", "LP-4K8A"]),
        ("0812-3456-7899", []),
        ("%", []),
    ],
)
async def test_orders_are_found_by_code_or_phone(operator, text, expected_codes):
    assert await search_codes(operator, query=text) == expected_codes


async def test_an_order_is_found_by_its_gateway_reference(operator, order):
    assert await search_codes(operator, query=order["payment"]["externalRef"].lower()) == ["LP-4K7Q"]


@pytest.mark.usefixtures("order")
async def test_an_order_is_found_by_its_wallet_reference(customer, operator):
    [payment] = await customer.list_items("/wallet/transactions", type="payment")
    assert await search_codes(operator, query=payment["reference"]) == ["LP-4K7Q"]


@pytest.mark.usefixtures("order")
async def test_orders_filter_by_status(operator):
    assert await search_codes(operator, status="requested") == ["LP-4K8A"]


async def test_a_transfer_is_found_by_its_reference_as_a_bank_prints_it(customer, operator):
    topup = read_json(await post_topup(customer))
    assert await operator.list_items("/operator/transfers", query=topup["reference"].replace("-", "")) == [topup]


async def test_transfers_are_found_by_the_owners_phone(factory, customer, operator):
    await post_topup(await factory.create_customer())
    transfers = await operator.list_items("/operator/transfers", query="+62 812 3456 7890")
    assert [(transfer["userId"], transfer["amount"]) for transfer in transfers] == [(str(customer.user.id), 20_000)]
