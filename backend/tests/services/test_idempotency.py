from datetime import timedelta

import pytest

from lipat.services.idempotency import delete_expired_idempotency_keys
from tests.support.client import read_json
from tests.support.wallets import post_topup

HEADERS = {"Idempotency-Key": "topup-1"}


@pytest.mark.parametrize(
    ("key_age", "is_repeated"), [(timedelta(days=30, seconds=-1), True), (timedelta(days=30), False)]
)
async def test_a_key_is_kept_for_30_days(runtime, clock, customer, key_age, is_repeated):
    first_topup = read_json(await post_topup(customer, HEADERS))
    clock.time += key_age

    await delete_expired_idempotency_keys(runtime)

    second_topup = read_json(await post_topup(customer, HEADERS))
    assert (second_topup["id"] == first_topup["id"]) is is_repeated
