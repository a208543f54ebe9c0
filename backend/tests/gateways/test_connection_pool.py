import asyncio

import pytest
from sqlalchemy.util import greenlet_spawn

from lipat.errors import UnavailableError
from lipat.gateways.database import create_engine
from tests.support.database import get_database_url


@pytest.fixture
async def engine(settings):
    engine = create_engine(settings.database_url, pool_size=1)
    yield engine
    await engine.dispose()


async def test_a_returned_connection_goes_to_the_earliest_waiter(engine):
    checkout_names = []

    def check_out_twice_without_yielding(name):
        for _ in range(2):
            with engine.sync_engine.connect():
                checkout_names.append(name)

    await asyncio.gather(*(greenlet_spawn(check_out_twice_without_yielding, name) for name in ("first", "second")))

    assert checkout_names == ["first", "second", "first", "second"]


async def test_a_failed_connection_attempt_does_not_shrink_the_pool():
    engine = create_engine(get_database_url("lipat_test_absent"), pool_size=1)

    for _ in range(2):
        with pytest.raises(UnavailableError):
            await engine.connect()
