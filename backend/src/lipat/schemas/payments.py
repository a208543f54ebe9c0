from lipat.domain.payments import PaymentState
from lipat.schemas.base import Schema


class PaymentResponse(Schema):
    """Every party sees the state; only the customer and operators see the rest."""

    state: PaymentState
    wallet_amount: int | None = None
    external_amount: int | None = None
    external_ref: str | None = None
