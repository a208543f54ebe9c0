import pytest

from tests.support.wallets import run_reconciliation


@pytest.fixture(autouse=True)
async def check_reconciliation(runtime):
    """Fails any test of this directory that leaves money unaccounted for."""
    yield
    report = await run_reconciliation(runtime)
    assert (report.difference, report.discrepancies) == (0, [])


@pytest.fixture
async def operator(factory):
    return await factory.create_operator(name="Maya")


@pytest.fixture
async def order(orders):
    """Delivered and insured, with a total of 36,400 and a payout limit of 294,000."""
    return await orders.create_order("delivered", insured=True)
