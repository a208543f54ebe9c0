from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lipat.domain.catalog import ServiceUnit
from lipat.domain.pricing import (
    PriceTerms,
    calculate_delivery_fee,
    calculate_insurance_fee,
    calculate_leg_pay,
    calculate_payout_limit,
    calculate_price,
    requires_approval,
    round_distance,
)

weights = st.integers(5, 500)
distances = st.integers(0, 100)
per_kg_terms = st.builds(PriceTerms, st.just(ServiceUnit.KG), st.integers(1_000, 200_000), distances, st.booleans())


def price_weight(weight_tenths, unit_price=7_000, distance_tenths=20):
    return calculate_price(PriceTerms(ServiceUnit.KG, unit_price, distance_tenths, insured=False), weight_tenths)


@pytest.mark.parametrize(("weight_tenths", "unit_price", "expected"), [(41, 7_000, 28_700), (45, 7_125, 32_063)])
def test_subtotal_is_rounded_half_up(weight_tenths, unit_price, expected):
    assert price_weight(weight_tenths, unit_price).subtotal == expected


def test_a_light_bag_is_charged_as_3_kg():
    assert price_weight(5).subtotal == 21_000


def test_items_have_no_minimum():
    assert calculate_price(PriceTerms(ServiceUnit.ITEM, 35_000, 20, insured=False), 1).subtotal == 35_000


@pytest.mark.parametrize(("distance_tenths", "expected"), [(0, 5_000), (30, 5_000), (34, 5_800), (100, 19_000)])
def test_delivery_fee_is_prorated_beyond_3_km(distance_tenths, expected):
    assert calculate_delivery_fee(distance_tenths) == expected


@pytest.mark.parametrize(("subtotal", "expected"), [(21_000, 2_000), (150_000, 3_000), (100_025, 2_001)])
def test_insurance_is_2_percent_with_a_minimum(subtotal, expected):
    assert calculate_insurance_fee(subtotal) == expected


@pytest.mark.parametrize(("subtotal", "expected"), [(29_400, 294_000), (150_000, 1_000_000)])
def test_payout_limit_is_ten_times_the_subtotal_up_to_a_million(subtotal, expected):
    assert calculate_payout_limit(subtotal) == expected


@pytest.mark.parametrize(("meters", "expected"), [(3_349, 33), (3_350, 34)])
def test_distance_is_rounded_half_up_to_tenths(meters, expected):
    assert round_distance(meters) == expected


@pytest.mark.parametrize(("weight_tenths", "expected"), [(65, False), (35, False), (66, True), (34, True)])
def test_approval_starts_beyond_30_percent_in_either_direction(weight_tenths, expected):
    assert requires_approval(price_weight(50), price_weight(weight_tenths)) is expected


def test_a_large_delivery_fee_does_not_hide_a_large_change_of_weight():
    assert requires_approval(price_weight(30, 5_000, 100), price_weight(50, 5_000, 100))


@given(per_kg_terms, weights)
def test_subtotal_agrees_with_decimal_arithmetic(terms, weight_tenths):
    expected = (max(Decimal(weight_tenths) / 10, Decimal(3)) * terms.unit_price).quantize(1, ROUND_HALF_UP)
    assert calculate_price(terms, weight_tenths).subtotal == expected


@given(per_kg_terms, weights)
def test_a_heavier_bag_never_costs_less(terms, weight_tenths):
    assert calculate_price(terms, weight_tenths + 1).total >= calculate_price(terms, weight_tenths).total


@given(per_kg_terms, weights)
def test_an_exact_estimate_needs_no_approval(terms, weight_tenths):
    price = calculate_price(terms, weight_tenths)
    assert not requires_approval(price, price)


@given(distances)
def test_the_two_legs_earn_the_whole_delivery_fee(distance_tenths):
    delivery_fee = calculate_delivery_fee(distance_tenths)
    assert 2 * calculate_leg_pay(delivery_fee) == delivery_fee
