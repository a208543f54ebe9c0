from datetime import datetime
from uuid import UUID

from lipat.domain.catalog import ServiceKind
from lipat.domain.orders.states import Leg
from lipat.schemas.base import Schema
from lipat.schemas.fields import LatitudeParameter, LongitudeParameter
from lipat.schemas.opening_hours import OpeningStatusResponse
from lipat.schemas.pagination import PageRequest


class JobListRequest(PageRequest):
    lat: LatitudeParameter
    lng: LongitudeParameter


class JobResponse(Schema):
    """An open job. It names the customer's district, never their address."""

    id: UUID
    order_id: UUID
    leg: Leg
    pay: int
    district: str
    partner_name: str
    partner_address_text: str
    partner_opening: OpeningStatusResponse
    distance_km: float
    """By road, between the customer and the shop."""
    distance_from_courier_km: float
    """In a straight line, to the center of the district for a pickup and to the shop for a return."""
    slot_start: datetime
    slot_end: datetime
    due_at: datetime
    service_kind: ServiceKind
    weight_kg: float | None
    """Estimated for a pickup and measured for a return, as is `itemCount`."""
    item_count: int | None
