"""The periods of an order's lifecycle. An order has one deadline at a time; `services.orders.expiry` acts on it."""

from datetime import timedelta
from enum import StrEnum

ACCEPTANCE_TIMEOUT = timedelta(minutes=15)
COURIER_SEARCH_TIMEOUT = timedelta(minutes=60)
LATE_PICKUP_TIMEOUT = timedelta(minutes=30)
"""The least time that a courier gets for a pickup accepted near or after the end of its slot."""
CUSTOMER_RESPONSE_TIMEOUT = timedelta(minutes=10)
RETURN_UNPAID_TIMEOUT = timedelta(minutes=15)
PAYMENT_TIMEOUT = timedelta(minutes=30)
LEG_TIMEOUT = timedelta(hours=2)
RETURN_ASSIGNMENT_TIMEOUT = timedelta(hours=2)
COMPLETION_TIMEOUT = timedelta(hours=72)


class DeadlineKind(StrEnum):
    """What must happen by the deadline."""

    ACCEPTANCE = "acceptance"
    PICKUP_ASSIGNMENT = "pickup_assignment"
    COURIER_SEARCH = "courier_search"
    PICKUP = "pickup"
    PAYMENT = "payment"
    LEG = "leg"
    READY = "ready"
    RETURN_ASSIGNMENT = "return_assignment"
    COMPLETION = "completion"
