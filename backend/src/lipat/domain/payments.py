"""The states and periods of order payments and of charges at the payment gateway."""

from datetime import timedelta
from enum import StrEnum

GATEWAY_TIMEOUT = timedelta(seconds=8)
"""Shorter than the app's request timeout, so that a slow gateway still yields a `pending` response."""
CHARGE_LIFETIME = timedelta(minutes=30)
MIN_POLL_INTERVAL = timedelta(seconds=4)
MAX_POLL_INTERVAL = timedelta(hours=1)


class PaymentState(StrEnum):
    UNPAID = "unpaid"
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


class ChargeState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    ABANDONED = "abandoned"
    """Cancelled or expired here, while the gateway has given no final answer."""
    CREDITED = "credited"
    """Succeeded after it was abandoned, so the amount went to the wallet."""


class FailureReason(StrEnum):
    """Why a payment failed or a wallet transaction was rejected."""

    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    OPERATOR_REJECTED = "operator_rejected"


def calculate_poll_interval(state: ChargeState, age: timedelta) -> timedelta:
    """Return the delay until the gateway is asked again. It backs off once no customer is waiting for the answer."""
    if state is ChargeState.PENDING:
        return MIN_POLL_INTERVAL
    return min(max(age / 10, MIN_POLL_INTERVAL), MAX_POLL_INTERVAL)
