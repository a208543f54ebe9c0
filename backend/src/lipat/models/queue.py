from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.domain.queue import QueueKind, QueueOutcome
from lipat.models.base import Entity
from lipat.models.order import Order
from lipat.models.user import User


class QueueItem(Entity):
    """Work for the operators. Closed items are the history of decisions."""

    __tablename__ = "queue_items"
    __table_args__ = (
        Index("uq_queue_items_open_subject", "subject_id", unique=True, postgresql_where=text("closed_at IS NULL")),
        Index(None, "due_at", "id", postgresql_where=text("closed_at IS NULL")),
        Index(None, "closed_at", "id"),
        Index(None, "kind", "closed_at", "id"),
    )

    kind: Mapped[QueueKind]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    """The id of the complaint, wallet transaction, applicant or order."""
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    """The user who is waiting for the decision."""
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    due_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    outcome: Mapped[QueueOutcome | None]
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str | None]

    user: Mapped[User] = relationship(foreign_keys=[user_id], lazy="raise", innerjoin=True)
    operator: Mapped[User | None] = relationship(foreign_keys=[operator_id], lazy="raise")
    order: Mapped[Order | None] = relationship(lazy="raise")
