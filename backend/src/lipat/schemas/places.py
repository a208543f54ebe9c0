from lipat.domain.place_kind import PlaceKind
from lipat.schemas.base import Page, Schema
from lipat.schemas.fields import LatitudeParameter, LongitudeParameter, MediumText
from lipat.schemas.system import Coordinates


class PlaceSearchRequest(Schema):
    query: MediumText = ""
    lat: LatitudeParameter | None = None
    lng: LongitudeParameter | None = None


class PlaceResponse(Schema):
    name: str
    district: str
    kind: PlaceKind
    lat: float
    lng: float


class PlaceListResponse(Page[PlaceResponse]):
    suggestions: list[PlaceResponse]
    """Well-known places, present when nothing matches."""


class RouteRequest(Schema):
    origin_lat: LatitudeParameter
    origin_lng: LongitudeParameter
    destination_lat: LatitudeParameter
    destination_lng: LongitudeParameter


class RouteResponse(Schema):
    distance_meters: int
    polyline: list[Coordinates]
