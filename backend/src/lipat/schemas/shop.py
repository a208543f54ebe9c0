"""What an owner reads and edits about their own laundry."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from lipat.domain.catalog import MAX_TURNAROUND_HOURS, MAX_UNIT_PRICE, MIN_UNIT_PRICE, ServiceKind, ServiceUnit
from lipat.schemas.base import PatchRequest, Schema
from lipat.schemas.fields import Latitude, Longitude, Name, Note, PhotoUrl
from lipat.schemas.opening_hours import WeeklyHours
from lipat.schemas.partners import PartnerProfile

UnitPrice = Annotated[int, Field(strict=True, ge=MIN_UNIT_PRICE, le=MAX_UNIT_PRICE)]
TurnaroundHours = Annotated[int, Field(strict=True, ge=1, le=MAX_TURNAROUND_HOURS)]


class UpdateShopRequest(PatchRequest):
    name: Name | None = None
    photo_url: PhotoUrl | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    address_text: Note | None = None
    hours: WeeklyHours | None = None
    is_open: StrictBool | None = None


class CreateServiceRequest(Schema):
    kind: ServiceKind
    is_express: StrictBool = False
    unit: ServiceUnit
    unit_price: UnitPrice
    turnaround_hours: TurnaroundHours
    active: StrictBool = True


class UpdateServiceRequest(PatchRequest):
    is_express: StrictBool | None = None
    unit: ServiceUnit | None = None
    unit_price: UnitPrice | None = None
    turnaround_hours: TurnaroundHours | None = None
    active: StrictBool | None = None


class SetupChecklist(Schema):
    has_location: bool
    has_hours: bool
    has_service: bool
    has_photo: bool
    is_complete: bool
    """Whether the shop has all that a booking needs. The photo is optional."""


class ShopResponse(PartnerProfile):
    """`services` includes the inactive ones."""

    owner_user_id: UUID
    checklist: SetupChecklist


class ShopOrderCounts(Schema):
    requested: int
    inbound: int
    """Accepted and not yet handed over to the shop."""
    at_partner: int
    washing: int
    ready: int
