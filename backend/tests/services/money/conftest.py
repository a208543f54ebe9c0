import pytest

from lipat.gateways.payment import ChargeStatus
from tests.support.client import read_json
from tests.support.wallets import post_payment, post_topup


@pytest.fixture
async def order(orders):
    """Weighed and unpaid, with a total of 34,400."""
    return await orders.create_order("picked_up")


@pytest.fixture
async def pending_charge(customer, order, payment_gateway):
    """The gateway's record of a payment of `order` that holds 20,000 and waits for 14,400."""
    payment_gateway.initial_status = ChargeStatus.PENDING
    payment = read_json(await post_payment(customer, order, 20_000))["payment"]
    payment_gateway.initial_status = ChargeStatus.SUCCEEDED
    return payment_gateway.charges[payment["externalRef"]]


@pytest.fixture
async def topup(customer):
    """A pending bank transfer of 50,000."""
    return read_json(await post_topup(customer))
