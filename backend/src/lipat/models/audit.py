from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.domain.audit import AuditAction
from lipat.models.base import Entity, Rupiah
from lipat.models.order import Order
from lipat.models.user import User


class AuditEntry(Entity):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "action", "created_at", "id"))

    operator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    amount: Mapped[Rupiah | None]
    note: Mapped[str | None]

    operator: Mapped[User] = relationship(foreign_keys=[operator_id], lazy="raise", viewonly=True, innerjoin=True)
    user: Mapped[User | None] = relationship(foreign_keys=[user_id], lazy="raise", viewonly=True)
    order: Mapped[Order | None] = relationship(lazy="raise", viewonly=True)
