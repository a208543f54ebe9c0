from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lipat.domain.payments import ChargeState, FailureReason, PaymentState
from lipat.models.base import Entity, Rupiah


class Payment(Entity):
    """The payment of one order, created with the order. It describes the latest attempt. The order's lock guards it."""

    __tablename__ = "payments"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    state: Mapped[PaymentState] = mapped_column(default=PaymentState.UNPAID)
    wallet_amount: Mapped[Rupiah] = mapped_column(default=0)
    external_amount: Mapped[Rupiah] = mapped_column(default=0)
    external_ref: Mapped[str | None]
    checkout_url: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    failure_reason: Mapped[FailureReason | None]
    paid_at: Mapped[datetime | None]
    refunded_amount: Mapped[Rupiah] = mapped_column(default=0)
    claim_payout_amount: Mapped[Rupiah] = mapped_column(default=0)


class Charge(Entity):
    """One request to the payment gateway: the external share of a payment attempt, or a top-up if it has no order."""

    __tablename__ = "charges"
    __table_args__ = (
        Index("uq_charges_pending_order", "order_id", unique=True, postgresql_where=text("state = 'pending'")),
        Index(None, "created_at"),
        Index(None, "next_poll_at", postgresql_where=text("next_poll_at IS NOT NULL")),
    )

    ref: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    amount: Mapped[Rupiah]
    state: Mapped[ChargeState]
    checkout_url: Mapped[str | None]
    expires_at: Mapped[datetime]
    next_poll_at: Mapped[datetime | None]
    """When the recovery job repeats the charge. None once the gateway's answer is final."""
