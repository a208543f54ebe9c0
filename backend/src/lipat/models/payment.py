from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lipat.domain.payments import PaymentState
from lipat.models.base import Entity, Rupiah


class Payment(Entity):
    """The payment of one order, created with the order."""

    __tablename__ = "payments"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    state: Mapped[PaymentState] = mapped_column(default=PaymentState.UNPAID)
    wallet_amount: Mapped[Rupiah] = mapped_column(default=0)
    external_amount: Mapped[Rupiah] = mapped_column(default=0)
    external_ref: Mapped[str | None]
