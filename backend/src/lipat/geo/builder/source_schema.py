"""The schema of a region source directory. Every position is [lat, lng]."""

from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.builder.features import AreaKind, RoadKind
from lipat.geo.types import Bounds


def _validate_position(point: Point) -> Point:
    if not (abs(point.lat) <= 90 and abs(point.lng) <= 180):
        raise ValueError(f"{list(point)} is not a valid [lat, lng]")
    return point


def _validate_line(points: list[Point]) -> list[Point]:
    if len(set(points)) < 2:
        raise ValueError("a line needs at least 2 distinct positions")
    return points


Position = Annotated[Point, AfterValidator(_validate_position)]


class Table(BaseModel):
    model_config = ConfigDict(extra="forbid", str_min_length=1)


class PointTable(Table):
    name: str
    alternative_names: list[str] = []
    point: Position


class TownTable(PointTable):
    kind: Literal["city", "town", "neighborhood"] = "town"


class LandmarkTable(PointTable):
    kind: PlaceKind


class LineTable(Table):
    name: str | None = None
    points: Annotated[list[Position], AfterValidator(_validate_line)]


class StreetTable(LineTable):
    alternative_names: list[str] = []
    kind: RoadKind
    one_way: bool = False


class AreaTable(Table):
    name: str | None = None
    kind: AreaKind
    points: list[Position] = Field(min_length=3)


class RegionSource(Table):
    name: str
    time_zone: ZoneInfo
    center: Position
    bounds: Bounds
    districts: list[PointTable] = []
    towns: list[TownTable] = []
    landmarks: list[LandmarkTable] = []
    streets: list[StreetTable] = []
    rivers: list[LineTable] = []
    railways: list[LineTable] = []
    areas: list[AreaTable] = []

    @model_validator(mode="after")
    def validate_center(self) -> Self:
        if not self.bounds.contains_point(self.center):
            raise ValueError(f"center {list(self.center)} is outside bounds")
        return self
