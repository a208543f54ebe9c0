from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lipat.domain.users import NotificationSound, Role, UserStatus
from lipat.locales import Language
from lipat.models.base import Entity


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (Index(None, "created_at", "id"),)

    role: Mapped[Role]
    status: Mapped[UserStatus]
    name: Mapped[str]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    photo_url: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    notif_sound: Mapped[NotificationSound] = mapped_column(default=NotificationSound.DEFAULT)
    vehicle_plate: Mapped[str | None]
    is_online: Mapped[bool] = mapped_column(default=True)
    """Whether a courier takes new jobs."""
    deleted_at: Mapped[datetime | None]


class AuthSession(Entity):
    """One sign-in. A bearer token is valid only while its session exists."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
