from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.orders.deadlines import DeadlineKind
from lipat.domain.orders.states import (
    LEG_BY_STATUS,
    CloseReason,
    OrderEventKind,
    OrderState,
    OrderStatus,
    OverdueReason,
    PriceApproval,
)
from lipat.domain.point import Point
from lipat.domain.pricing import Price, PriceTerms, get_billable_quantity
from lipat.domain.users import Role, UserStatus
from lipat.models.address import Address
from lipat.models.base import Entity, Rupiah
from lipat.models.partner import Partner, Review
from lipat.models.payment import Payment
from lipat.models.user import User


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        # A list of several statuses would otherwise end by scanning every completed order.
        Index("ix_orders_not_completed", "created_at", "id", postgresql_where=text("status <> 'completed'")),
        Index(None, "customer_id", "created_at", "id"),
        Index(None, "partner_user_id", "created_at", "id"),
        Index(None, "partner_user_id", "status"),
        Index(None, "courier_id", "created_at", "id"),
        Index(None, "courier_id", "status"),
        Index(None, "pickup_courier_id", "created_at", "id"),
        Index(None, "deadline_at", postgresql_where=text("deadline_at IS NOT NULL")),
    )

    code: Mapped[str] = mapped_column(unique=True)
    status: Mapped[OrderStatus]
    updated_at: Mapped[datetime]
    slot_start: Mapped[datetime]
    notes: Mapped[str | None]

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    partner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    """The courier of the current leg, or of the last one once the order is delivered or closed."""
    pickup_courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    """The courier who finished the pickup leg."""

    # Copied at booking, so that later edits of the service, the shop or the address do not change the order.
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"))
    service_kind: Mapped[ServiceKind]
    is_express: Mapped[bool]
    unit: Mapped[ServiceUnit]
    unit_price: Mapped[Rupiah]
    turnaround_hours: Mapped[int]
    address_id: Mapped[UUID | None] = mapped_column(ForeignKey(Address.id, ondelete="SET NULL"), index=True)
    address_label: Mapped[str]
    address_text: Mapped[str]
    address_note: Mapped[str | None]
    address_lat: Mapped[float]
    address_lng: Mapped[float]
    district: Mapped[str]
    partner_address_text: Mapped[str]
    partner_lat: Mapped[float]
    partner_lng: Mapped[float]
    distance_tenths: Mapped[int]

    # The amounts are the estimate until the courier weighs the bag. See `domain.pricing` for the unit of a quantity.
    insured: Mapped[bool]
    estimated_quantity: Mapped[int]
    estimated_total: Mapped[Rupiah]
    subtotal: Mapped[Rupiah]
    delivery_fee: Mapped[Rupiah]
    insurance_fee: Mapped[Rupiah]
    total: Mapped[Rupiah]
    price_approval: Mapped[PriceApproval] = mapped_column(default=PriceApproval.NOT_REQUIRED)

    weight_tenths: Mapped[int | None]
    item_count: Mapped[int | None]
    garment_count: Mapped[int | None]
    partner_garment_count: Mapped[int | None]
    scale_photo_url: Mapped[str | None]
    delivery_code: Mapped[str]
    delivery_code_attempt_count: Mapped[int] = mapped_column(default=0)
    review_stars: Mapped[int | None]

    accepted_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    """When the courier of the current leg reached the customer's door."""
    weighed_at: Mapped[datetime | None]
    picked_up_at: Mapped[datetime | None]
    ready_by: Mapped[datetime | None]
    ready_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    """When the order reached a terminal status."""
    close_reason: Mapped[CloseReason | None]
    close_note: Mapped[str | None]

    deadline_kind: Mapped[DeadlineKind | None]
    deadline_at: Mapped[datetime | None]
    overdue_reason: Mapped[OverdueReason | None]

    # A flush skips `viewonly` relationships, which halves its overhead. To change one, set its foreign key too.
    customer: Mapped[User] = relationship(foreign_keys=[customer_id], lazy="raise", viewonly=True, innerjoin=True)
    courier: Mapped[User | None] = relationship(foreign_keys=[courier_id], lazy="raise", viewonly=True)
    partner: Mapped[Partner] = relationship(lazy="raise", viewonly=True, innerjoin=True)
    payment: Mapped[Payment] = relationship(lazy="raise", viewonly=True, innerjoin=True)
    review: Mapped[Review | None] = relationship(lazy="raise", viewonly=True)

    @property
    def party_ids(self) -> set[UUID]:
        """The users who may read the order, besides operators."""
        user_ids = (self.customer_id, self.partner_user_id, self.courier_id, self.pickup_courier_id)
        return {user_id for user_id in user_ids if user_id is not None}

    @property
    def active_courier_id(self) -> UUID | None:
        """The courier whose leg is under way."""
        return self.courier_id if self.status in LEG_BY_STATUS else None

    @property
    def has_suspended_party(self) -> bool:
        """Whether a user who is needed for the remaining steps to delivery is suspended."""
        if self.delivered_at or self.closed_at:
            return False
        users = (self.customer, self.partner.owner, self.courier)
        return any(user is not None and user.status is UserStatus.SUSPENDED for user in users)

    @property
    def address_point(self) -> Point:
        return Point(self.address_lat, self.address_lng)

    @property
    def partner_point(self) -> Point:
        return Point(self.partner_lat, self.partner_lng)

    @property
    def price_terms(self) -> PriceTerms:
        return PriceTerms(self.unit, self.unit_price, self.distance_tenths, self.insured)

    @property
    def quantity(self) -> int:
        """The measured quantity, or the estimate before weighing."""
        measured_quantity = self.weight_tenths if self.unit is ServiceUnit.KG else self.item_count
        return measured_quantity or self.estimated_quantity

    @property
    def price(self) -> Price:
        billable_quantity = get_billable_quantity(self.unit, self.quantity)
        return Price(billable_quantity, self.subtotal, self.delivery_fee, self.insurance_fee)

    @price.setter
    def price(self, price: Price) -> None:
        self.subtotal = price.subtotal
        self.delivery_fee = price.delivery_fee
        self.insurance_fee = price.insurance_fee
        self.total = price.total

    @property
    def state(self) -> OrderState:
        return OrderState(
            status=self.status,
            payment_state=self.payment.state,
            price_approval=self.price_approval,
            has_review=self.review_stars is not None,
            accepted_at=self.accepted_at,
            arrived_at=self.arrived_at,
            weighed_at=self.weighed_at,
            picked_up_at=self.picked_up_at,
            delivered_at=self.delivered_at,
        )


QUANTITY_COLUMNS = (Order.unit, Order.estimated_quantity, Order.weight_tenths, Order.item_count)
"""What `Order.quantity` reads, for queries that load only some columns."""


class OrderEvent(Entity):
    """One entry of an order's timeline, with its evidence. An event without an actor was caused by a deadline."""

    __tablename__ = "order_events"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[OrderEventKind]
    status: Mapped[OrderStatus]
    """The order's status after the event."""
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    actor_role: Mapped[Role | None]
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]
    weight_tenths: Mapped[int | None]
    item_count: Mapped[int | None]
    garment_count: Mapped[int | None]
    photo_url: Mapped[str | None]
    recipient_name: Mapped[str | None]

    courier: Mapped[User | None] = relationship(foreign_keys=[courier_id], lazy="raise", viewonly=True)
