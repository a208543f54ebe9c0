from datetime import datetime
from uuid import UUID

from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.orders.states import (
    CloseReason,
    Leg,
    OrderAction,
    OrderEventKind,
    OrderStatus,
    OverdueReason,
    PriceApproval,
)
from lipat.domain.users import Role
from lipat.schemas.base import Schema
from lipat.schemas.payments import PaymentResponse


class PriceBreakdown(Schema):
    service_kind: ServiceKind
    unit: ServiceUnit
    unit_price: int
    billable_quantity: float
    """Kilograms after the minimum charge, or items."""
    distance_km: float
    insured: bool
    subtotal: int
    delivery_fee: int
    insurance_fee: int
    total: int
    payout_limit: int
    """What the insurance pays at most, or would pay if the order were insured."""


class QuoteResponse(PriceBreakdown):
    offered_insurance_fee: int
    balance_shortfall: int
    """What the customer must top up before booking. Always 0 when a payment gateway is configured."""


class PricePreviewResponse(PriceBreakdown):
    requires_approval: bool


class OrderAddress(Schema):
    """Only the district, unless the reader is the customer, an operator or the courier of the current leg."""

    district: str
    label: str | None = None
    text: str | None = None
    note: str | None = None
    lat: float | None = None
    lng: float | None = None


class OrderCustomer(Schema):
    id: UUID
    name: str
    photo_url: str | None
    phone: str | None


class OrderCourier(OrderCustomer):
    vehicle_plate: str | None


class OrderPartner(Schema):
    id: UUID
    owner_user_id: UUID
    name: str
    photo_url: str | None
    address_text: str
    lat: float
    lng: float


class OrderSummary(PriceBreakdown):
    """An order without its timeline. The amounts are the estimate until `weighedAt` is set."""

    id: UUID
    code: str
    status: OrderStatus
    allowed_actions: list[OrderAction]
    customer_id: UUID
    partner_id: UUID
    courier_id: UUID | None
    service_id: UUID
    address_id: UUID | None
    customer: OrderCustomer
    partner: OrderPartner
    courier: OrderCourier | None
    address: OrderAddress
    payment: PaymentResponse

    is_express: bool
    turnaround_hours: int
    slot_start: datetime
    slot_end: datetime
    notes: str | None
    estimated_kg: float | None
    estimated_item_count: int | None
    estimated_total: int
    weight_kg: float | None
    item_count: int | None
    garment_count: int | None
    partner_garment_count: int | None
    scale_photo_url: str | None
    price_approval: PriceApproval
    leg: Leg | None
    """The leg that a courier is on. For a courier, only their own."""
    leg_pay: int
    delivery_code: str | None
    """Only the customer reads it."""
    delivery_code_attempts_left: int
    has_failed_delivery: bool
    """True while a failed delivery attempt keeps the order in the operators' queue."""
    review_stars: int | None

    accept_by: datetime | None
    courier_waits_until: datetime | None
    """When the courier at the door may cancel, or hand back an unpaid bag."""
    arrived_at: datetime | None
    weighed_at: datetime | None
    ready_by: datetime | None
    delivered_at: datetime | None
    closed_at: datetime | None
    close_reason: CloseReason | None
    close_note: str | None
    overdue_reason: OverdueReason | None
    """Only operators read it."""
    created_at: datetime
    updated_at: datetime


class OrderEventResponse(Schema):
    id: UUID
    kind: OrderEventKind
    status: OrderStatus
    actor_role: Role | None
    courier_name: str | None
    reason: str | None
    weight_kg: float | None
    item_count: int | None
    garment_count: int | None
    photo_url: str | None
    recipient_name: str | None
    created_at: datetime


class OrderResponse(OrderSummary):
    events: list[OrderEventResponse]
    """Oldest first."""
