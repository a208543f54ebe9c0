from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.domain.accounts import ApplicationStatus
from lipat.domain.users import NotificationSound, Role, UserStatus
from lipat.locales import Language
from lipat.models.base import Entity

if TYPE_CHECKING:
    from lipat.models.partner import Partner

# Punctuation becomes spaces, because the text search parser would keep an e-mail address as one word.
SEARCH_VECTOR_SQL = (
    "to_tsvector('simple', regexp_replace("
    "name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''), '\\W|_', ' ', 'g'))"
)


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "role", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    role: Mapped[Role]
    status: Mapped[UserStatus]
    status_note: Mapped[str | None]
    """The operator's reason for a rejection or a suspension."""
    application_status: Mapped[ApplicationStatus | None]
    """None for customers and operators, who do not apply."""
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
    search_vector: Mapped[str] = mapped_column(TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True)

    shop: Mapped["Partner | None"] = relationship(lazy="raise", viewonly=True)

    @property
    def shop_name(self) -> str | None:
        return self.shop.name if self.shop else None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def is_active_operator(self) -> bool:
        """Whether the user may read the records of other users."""
        return self.role is Role.OPERATOR and self.status is UserStatus.ACTIVE


class AuthSession(Entity):
    """One sign-in. A bearer token is valid only while its session exists."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class OneTimeCode(Entity):
    """The latest code of an identifier. One without an account has a row too, so that both get the same responses."""

    __tablename__ = "one_time_codes"

    identifier: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    """The account that had `identifier` when the code was issued."""
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    replaceable_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
