from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.models.base import Base, Entity
from lipat.models.user import User


class ChatMessage(Entity):
    """A thread is the set of messages with one order and one pair of users."""

    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "order_id", "client_id"),
        Index(None, "order_id", "created_at", "id"),
        Index("ix_chat_messages_unread", "recipient_id", "order_id", postgresql_where=text("read_at IS NULL")),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    body: Mapped[str]
    image_url: Mapped[str | None]
    read_at: Mapped[datetime | None]

    sender: Mapped[User] = relationship(foreign_keys=[sender_id], lazy="raise", viewonly=True)
    recipient: Mapped[User] = relationship(foreign_keys=[recipient_id], lazy="raise", viewonly=True)

    @property
    def sent_at(self) -> datetime:
        return self.created_at


class OpenChat(Base):
    """An order with messages that `close_expired_chats` has not closed yet, so that the job never scans all orders."""

    __tablename__ = "open_chats"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
