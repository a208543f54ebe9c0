from functools import partial

import pytest

from tests.support.chat import create_message


@pytest.fixture
async def order(orders):
    return await orders.create_order("courier_assigned")


@pytest.fixture
def send_message(runtime, order):
    return partial(create_message, runtime, order)
