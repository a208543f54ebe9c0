from uuid import UUID

from lipat.schemas.base import PatchRequest, Schema
from lipat.schemas.fields import Latitude, Longitude, Name, Note, OptionalNote


class CreateAddressRequest(Schema):
    label: Name
    text: Note
    lat: Latitude
    lng: Longitude
    note: OptionalNote = None


class UpdateAddressRequest(PatchRequest):
    label: Name | None = None
    text: Note | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    note: OptionalNote = None


class AddressResponse(Schema):
    id: UUID
    user_id: UUID
    label: str
    text: str
    lat: float
    lng: float
    note: str | None
