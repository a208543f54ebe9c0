from datetime import datetime
from uuid import UUID

from pydantic import Field

from lipat.domain.orders.states import OrderStatus
from lipat.domain.users import Role
from lipat.schemas.base import Schema
from lipat.schemas.chat import ChatMessageResponse
from lipat.schemas.complaints import ComplaintResponse
from lipat.schemas.fields import Name, Note, OptionalName, PositiveAmount
from lipat.schemas.pagination import PageRequest


class OrderSearchRequest(PageRequest):
    query: OptionalName = None
    """An order code or its beginning, the phone number of a party, or a payment reference."""
    status: list[OrderStatus] = Field(default_factory=list)


class TransferSearchRequest(PageRequest):
    query: Name
    """A reference, or the phone number of the wallet's owner."""


class CourierSearchRequest(PageRequest):
    query: OptionalName = None
    """A part of the name or of the vehicle plate."""
    is_online: bool | None = None


class RefundRequest(Schema):
    amount: PositiveAmount
    note: Note


class HideReviewRequest(Schema):
    note: Note


class OrderReview(Schema):
    id: UUID
    stars: int
    comment: str | None
    hidden_at: datetime | None
    created_at: datetime


class OperatorOrderDetails(Schema):
    """What only operators read about an order."""

    remaining_refund: int
    partner_phone: str | None
    review: OrderReview | None
    cases: list[ComplaintResponse]


class AssignableCourier(Schema):
    id: UUID
    name: str
    photo_url: str | None
    vehicle_plate: str | None
    is_online: bool
    active_job_count: int


class TranscriptMessage(ChatMessageResponse):
    sender_name: str
    sender_role: Role
    recipient_name: str
