from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lipat.domain.point import Point
from lipat.models.base import Entity


class Address(Entity):
    __tablename__ = "addresses"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    label: Mapped[str]
    text: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    note: Mapped[str | None]

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
