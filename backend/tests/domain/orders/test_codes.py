import re

import pytest

from lipat.domain.orders.codes import generate_order_code, normalize_order_code


def test_a_code_has_four_unambiguous_characters():
    assert re.fullmatch(r"LP-[2-9A-HJKMNP-Z]{4}", generate_order_code(collision_count=0))


def test_a_code_grows_after_a_collision():
    assert len(generate_order_code(collision_count=1)) == len("LP-4K7QX")


@pytest.mark.parametrize("text", ["LP-4K7Q", "4k7q", " lp 4k7q "])
def test_a_typed_code_is_normalized(text):
    assert normalize_order_code(text) == "LP-4K7Q"
