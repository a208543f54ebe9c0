from datetime import datetime

from lipat.domain.payments import FailureReason, PaymentState
from lipat.schemas.base import Schema
from lipat.schemas.fields import Amount


class PayRequest(Schema):
    wallet_amount: Amount
    expected_total: Amount | None = None


class PaymentResponse(Schema):
    """Every party sees the state; only the customer and operators see the rest."""

    state: PaymentState
    wallet_amount: int | None = None
    external_amount: int | None = None
    external_ref: str | None = None
    checkout_url: str | None = None
    """Where the customer completes a pending payment. Absolute, or relative to the API."""
    expires_at: datetime | None = None
    failure_reason: FailureReason | None = None
    paid_at: datetime | None = None
    refunded_amount: int | None = None
