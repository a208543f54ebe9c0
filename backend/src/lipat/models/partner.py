from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.opening_hours import OpeningDay
from lipat.domain.point import Point
from lipat.domain.ratings import calculate_rating_avg
from lipat.models.base import Entity, Rupiah
from lipat.models.user import User


class Partner(Entity):
    """A laundry. Its location is empty until the owner sets the pin."""

    __tablename__ = "partners"

    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    photo_url: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    position_version: Mapped[int] = mapped_column(BigInteger, Identity(), index=True)
    """Renewed when the pin moves, so that the column's maximum tells a worker whether its positions are current."""
    address_text: Mapped[str] = mapped_column(default="")
    hours: Mapped[list[OpeningDay]] = mapped_column(JSONB, default=list)
    is_open: Mapped[bool] = mapped_column(default=False)
    """The owner's "open for orders" switch, independent of `hours`."""
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)

    owner: Mapped[User] = relationship(lazy="raise", innerjoin=True)

    @property
    def point(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(self.lat, self.lng)

    @property
    def rating_avg(self) -> float:
        return calculate_rating_avg(self.rating_sum, self.rating_count)


class Service(Entity):
    __tablename__ = "services"
    __table_args__ = (UniqueConstraint("partner_id", "kind", "is_express"),)

    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    kind: Mapped[ServiceKind]
    is_express: Mapped[bool] = mapped_column(default=False)
    unit: Mapped[ServiceUnit]
    unit_price: Mapped[Rupiah]
    turnaround_hours: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)

    partner: Mapped[Partner] = relationship(lazy="raise", innerjoin=True)


class Review(Entity):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        Index(None, "partner_id", "created_at", "id"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    stars: Mapped[int]
    comment: Mapped[str | None]
    hidden_at: Mapped[datetime | None]

    customer: Mapped[User] = relationship(lazy="raise", innerjoin=True)
