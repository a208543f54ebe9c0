from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.domain.orders.states import Leg
from lipat.domain.payments import FailureReason
from lipat.domain.wallet import TransactionMethod, TransactionState, TransactionType, calculate_balance_effect
from lipat.models.base import Base, Entity, Rupiah
from lipat.models.order import Order
from lipat.models.payment import Charge


class Wallet(Base):
    """Created by the user's first transaction. Only `services.money.ledger` writes it."""

    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance >= 0", name="balance_not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    balance: Mapped[Rupiah]
    """What the user can spend. Holds are already deducted."""


class WalletTxn(Entity):
    __tablename__ = "wallet_transactions"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        Index(None, "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "type", "created_at", "id"),
        Index("ix_wallet_transactions_pending", "user_id", postgresql_where=text("state = 'pending'")),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[TransactionType]
    amount: Mapped[Rupiah]
    """Always positive; `type` gives the direction."""
    method: Mapped[TransactionMethod] = mapped_column(default=TransactionMethod.INTERNAL)
    state: Mapped[TransactionState]
    reference: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime | None]
    """The deadline of a top-up, while it is pending."""
    settled_at: Mapped[datetime | None]
    failure_reason: Mapped[FailureReason | None]
    note: Mapped[str | None]
    """The deciding operator's note to the user."""

    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    leg: Mapped[Leg | None]
    """The leg that a courier's earning pays for. Null in rows that predate migration 0003."""
    charge_id: Mapped[UUID | None] = mapped_column(ForeignKey("charges.id"), index=True)
    complaint_id: Mapped[UUID | None]
    original_transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("wallet_transactions.id"), unique=True)
    """The rejected bank transfer that this top-up credits late."""

    # The destination of a bank transfer: the platform's account for a top-up, the user's for a withdrawal.
    bank_code: Mapped[str | None]
    account_number: Mapped[str | None]
    account_holder: Mapped[str | None]
    receipt_photo_url: Mapped[str | None]

    order: Mapped[Order | None] = relationship(lazy="raise", viewonly=True)
    charge: Mapped[Charge | None] = relationship(lazy="raise")

    @property
    def balance_effect(self) -> int:
        return calculate_balance_effect(self.type, self.state, self.amount)
