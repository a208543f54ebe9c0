from datetime import timedelta

import pytest

from lipat.domain.payments import ChargeState, calculate_poll_interval
from lipat.domain.wallet import normalize_reference


@pytest.mark.parametrize("text", ["LPT-4K7Q9M2DXZ", "lpt4k7q9m2dxz", " LPT 4K7Q9 M2DXZ ", "4k7q9m2dxz"])
def test_reference_is_read_as_a_bank_statement_prints_it(text):
    assert normalize_reference(text) == "LPT-4K7Q9M2DXZ"


@pytest.mark.parametrize(
    ("state", "age", "expected_seconds"),
    [
        (ChargeState.PENDING, timedelta(minutes=29), 4),
        (ChargeState.ABANDONED, timedelta(seconds=10), 4),
        (ChargeState.ABANDONED, timedelta(minutes=30), 180),
        (ChargeState.ABANDONED, timedelta(days=3), 3600),
    ],
)
def test_polling_backs_off_only_for_an_abandoned_charge(state, age, expected_seconds):
    assert calculate_poll_interval(state, age).total_seconds() == expected_seconds
