"""Reads a region source directory of TOML files."""

import tomllib
from pathlib import Path

import shapely
from pydantic import ValidationError

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.builder.features import NamedFeature, RegionFeatures, Road, Shape, convert_point
from lipat.geo.builder.noding import connect_roads
from lipat.geo.builder.prominence import MAJOR_PROMINENCE, PLACE_PROMINENCE
from lipat.geo.builder.source_schema import PointTable, RegionSource, StreetTable
from lipat.geo.errors import RegionError


def read_source_directory(directory: Path) -> RegionFeatures:
    source = _parse_directory(directory)
    localities = [
        *(_convert_place(district, PlaceKind.DISTRICT) for district in source.districts),
        *(_convert_place(town, PlaceKind(town.kind)) for town in source.towns),
    ]
    return RegionFeatures(
        name=source.name,
        time_zone=source.time_zone,
        center=source.center,
        bounds=source.bounds,
        roads=connect_roads([_convert_street(street) for street in source.streets]),
        localities=localities,
        districts=[locality for locality in localities if locality.kind is not PlaceKind.NEIGHBORHOOD],
        landmarks=[_convert_place(landmark, landmark.kind) for landmark in source.landmarks],
        shapes=[
            *(Shape("areas", area.kind, _convert_ring(area.points)) for area in source.areas),
            *(Shape("waterways", "river", _convert_line(river.points), river.name) for river in source.rivers),
            *(Shape("railways", "rail", _convert_line(railway.points)) for railway in source.railways),
        ],
    )


def _parse_directory(directory: Path) -> RegionSource:
    paths = sorted(directory.rglob("*.toml"))
    if not paths:
        raise RegionError(
            f"{directory} has no .toml files. Pass a region source directory or an OpenStreetMap extract."
        )
    fields: dict[str, object] = {}
    for path in paths:
        for key, value in _parse_file(path).items():
            previous = fields.get(key)
            if isinstance(previous, list) and isinstance(value, list):
                previous.extend(value)
            elif previous is None:
                fields[key] = value
            else:
                raise RegionError(f"{path} redefines `{key}`. Define it in one file only.")
    try:
        return RegionSource.model_validate(fields)
    except ValidationError as error:
        causes = "; ".join(f"{'.'.join(map(str, cause['loc']))}: {cause['msg']}" for cause in error.errors())
        raise RegionError(f"The source in {directory} is invalid. Correct these fields: {causes}") from error


def _parse_file(path: Path) -> dict[str, object]:
    try:
        return tomllib.loads(path.read_text(encoding="utf-8"))
    except ValueError as error:
        raise RegionError(f"{path} is not valid TOML: {error}. Correct the file.") from error


def _convert_place(table: PointTable, kind: PlaceKind) -> NamedFeature:
    # A source lists well-known places only, so their prominence is rescaled to [MAJOR_PROMINENCE, 1].
    prominence = MAJOR_PROMINENCE + (1 - MAJOR_PROMINENCE) * PLACE_PROMINENCE.get(kind, 0)
    return NamedFeature((table.name, *table.alternative_names), kind, convert_point(table.point), prominence)


def _convert_street(street: StreetTable) -> Road:
    return Road(
        names=(street.name, *street.alternative_names) if street.name else (),
        kind=street.kind,
        line=_convert_line(street.points),
        is_routable=street.kind not in {"motorway", "path"},
        is_one_way=street.one_way,
    )


def _convert_line(points: list[Point]) -> shapely.LineString:
    return shapely.LineString([(point.lng, point.lat) for point in points])


def _convert_ring(points: list[Point]) -> shapely.geometry.base.BaseGeometry:
    return shapely.make_valid(shapely.Polygon(_convert_line(points).coords), method="structure", keep_collapsed=False)
