"""Prices, in integers only: rupiah, tenths of a kilogram and tenths of a kilometer.

A `quantity` is in tenths of a kilogram for a per-kg service and in items for a per-item service.
"""

from dataclasses import dataclass

from lipat.domain.catalog import ServiceUnit
from lipat.errors import InvalidInputError, PriceChangedError

MIN_WEIGHT_TENTHS = 5
MAX_WEIGHT_TENTHS = 500
MIN_BILLABLE_WEIGHT_TENTHS = 30
MAX_ITEM_COUNT = 100

BASE_DELIVERY_FEE = 5_000
DELIVERY_FEE_PER_KM = 2_000
INCLUDED_DISTANCE_TENTHS = 30
MAX_DISTANCE_TENTHS = 100

INSURANCE_PERCENT = 2
MIN_INSURANCE_FEE = 2_000
PAYOUT_LIMIT_MULTIPLIER = 10
MAX_PAYOUT_LIMIT = 1_000_000

APPROVAL_THRESHOLD_PERCENT = 30


@dataclass(frozen=True)
class PriceTerms:
    """The inputs of a price that are fixed when an order is booked."""

    unit: ServiceUnit
    unit_price: int
    distance_tenths: int
    insured: bool


@dataclass(frozen=True)
class Price:
    billable_quantity: int
    subtotal: int
    delivery_fee: int
    insurance_fee: int

    @property
    def total(self) -> int:
        return self.subtotal + self.delivery_fee + self.insurance_fee


def calculate_price(terms: PriceTerms, quantity: int) -> Price:
    billable_quantity = get_billable_quantity(terms.unit, quantity)
    quantity_per_unit = 10 if terms.unit is ServiceUnit.KG else 1
    subtotal = divide_half_up(billable_quantity * terms.unit_price, quantity_per_unit)
    return Price(
        billable_quantity=billable_quantity,
        subtotal=subtotal,
        delivery_fee=calculate_delivery_fee(terms.distance_tenths),
        insurance_fee=calculate_insurance_fee(subtotal) if terms.insured else 0,
    )


def select_quantity(
    unit: ServiceUnit, weight_kg: float | None, item_count: int | None, *, weight_field: str, count_field: str
) -> int:
    """Return the quantity by which `unit` is priced, or refuse the request field that should have held it."""
    if unit is ServiceUnit.KG:
        if weight_kg is None:
            raise InvalidInputError("field_required", field=weight_field)
        return round(weight_kg * 10)
    if item_count is None:
        raise InvalidInputError("field_required", field=count_field)
    return item_count


def get_billable_quantity(unit: ServiceUnit, quantity: int) -> int:
    return max(quantity, MIN_BILLABLE_WEIGHT_TENTHS) if unit is ServiceUnit.KG else quantity


def calculate_delivery_fee(distance_tenths: int) -> int:
    extra_distance_tenths = max(distance_tenths - INCLUDED_DISTANCE_TENTHS, 0)
    return BASE_DELIVERY_FEE + extra_distance_tenths * DELIVERY_FEE_PER_KM // 10


def calculate_leg_pay(delivery_fee: int) -> int:
    return delivery_fee // 2


def calculate_insurance_fee(subtotal: int) -> int:
    return max(divide_half_up(subtotal * INSURANCE_PERCENT, 100), MIN_INSURANCE_FEE)


def calculate_payout_limit(subtotal: int) -> int:
    return min(subtotal * PAYOUT_LIMIT_MULTIPLIER, MAX_PAYOUT_LIMIT)


def requires_approval(estimate: Price, measured: Price) -> bool:
    """The quantity is compared too, because a large delivery fee can hide a large change of weight in the total."""
    return _exceeds_threshold(estimate.total, measured.total) or _exceeds_threshold(
        estimate.billable_quantity, measured.billable_quantity
    )


def check_expected_total(expected_total: int | None, current_total: int) -> None:
    if expected_total is not None and expected_total != current_total:
        raise PriceChangedError(current_total)


def round_distance(distance_meters: int) -> int:
    """Return `distance_meters` in tenths of a kilometer."""
    return divide_half_up(distance_meters, 100)


def divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def _exceeds_threshold(estimate: int, measured: int) -> bool:
    return abs(measured - estimate) * 100 > estimate * APPROVAL_THRESHOLD_PERCENT
