from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.domain.orders.states import JobState, Leg
from lipat.models.base import Entity
from lipat.models.order import Order


class CourierJob(Entity):
    """One leg of an order, offered to couriers."""

    __tablename__ = "courier_jobs"
    __table_args__ = (
        UniqueConstraint("order_id", "leg"),
        Index(None, "due_at", "id", postgresql_where=text("state = 'open'")),
        Index(None, "courier_id", postgresql_where=text("state = 'assigned'")),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    leg: Mapped[Leg]
    state: Mapped[JobState]
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    due_at: Mapped[datetime]
    # For a pickup this is the center of the customer's district, so that distances cannot reveal the address.
    origin_lat: Mapped[float]
    origin_lng: Mapped[float]

    order: Mapped[Order] = relationship(lazy="raise", viewonly=True, innerjoin=True)
