from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.domain.complaints import ComplaintCategory, ComplaintKind, ComplaintStatus
from lipat.models.base import Entity, Rupiah
from lipat.models.order import Order
from lipat.models.user import User


class Complaint(Entity):
    """A customer's complaint or claim, or a partner's or courier's problem report. The order's lock guards it."""

    __tablename__ = "complaints"
    __table_args__ = (Index(None, "author_id", "created_at", "id"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ComplaintKind]
    category: Mapped[ComplaintCategory]
    description: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    status: Mapped[ComplaintStatus] = mapped_column(default=ComplaintStatus.OPEN)

    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    """The operator who decided the case, or until then the one who opened it."""
    review_started_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]
    payout: Mapped[Rupiah | None]
    """The insurance payout of a claim, or the refund of a complaint."""

    order: Mapped[Order] = relationship(lazy="raise", innerjoin=True)
    author: Mapped[User] = relationship(foreign_keys=[author_id], lazy="raise", innerjoin=True)
    operator: Mapped[User | None] = relationship(foreign_keys=[operator_id], lazy="raise")
