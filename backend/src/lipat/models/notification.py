from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lipat.models.base import Entity


class Notification(Entity):
    """Stored as a catalog key with parameters, so that it is always read in the user's current language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
        Index(None, "sender_id", "order_id", postgresql_where=text("sender_id IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    parameters: Mapped[dict[str, Any]]
    order_id: Mapped[UUID | None]
    transaction_id: Mapped[UUID | None]
    complaint_id: Mapped[UUID | None]
    sender_id: Mapped[UUID | None]
    """The author of the chat message that the notification announces."""
    read: Mapped[bool]
