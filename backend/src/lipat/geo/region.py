"""A built region, loaded for serving."""

import json
from collections.abc import Sequence
from pathlib import Path
from zipfile import BadZipFile

import numpy as np

from lipat.domain.point import Point
from lipat.geo import storage
from lipat.geo.errors import RegionError
from lipat.geo.reverse_lookup import DistrictGrid, PlaceLocator
from lipat.geo.routing.destinations import Destinations
from lipat.geo.routing.router import Router
from lipat.geo.search.engine import PlaceSearch
from lipat.geo.types import District, FloatArray, Place, Route

BUILD_REMEDY = "Build it with `lipat build-region`, or correct REGION_DIRECTORY."


class Region:
    """The places and roads of one service area. All methods are thread-safe."""

    def __init__(self, directory: Path, manifest: storage.Manifest) -> None:
        self.name = manifest.name
        self.time_zone = manifest.time_zone
        self.center = manifest.center
        self.bounds = manifest.bounds
        self.tiles_path = directory / storage.TILES_FILE

        # First, so that the place index reuses the memory of the router's temporary arrays.
        self._router = load_router(directory, manifest)
        with np.load(directory / storage.LOOKUP_FILE) as arrays:
            tables = storage.LookupTables(**arrays)
        with (directory / storage.PLACES_FILE).open("rb") as lines:
            records = [storage.PLACE_RECORD_ADAPTER.validate_json(line) for line in lines]
        self._grid = DistrictGrid(manifest.districts, manifest.bounds, tables.district_grid)
        self._locator = PlaceLocator([record.place for record in records], tables, self._grid)
        self._search = PlaceSearch(records, self._locator)

    def contains_point(self, point: Point) -> bool:
        return self.bounds.contains_point(point)

    def find_district(self, point: Point) -> District:
        return self._grid.find_district(point)

    def search_places(self, query: str, near: Point | None, limit: int) -> list[Place]:
        """Return the best matches first. Of similar matches, the one closer to `near` ranks higher."""
        return self._search.search_places(query, self._choose_bias(near), limit)

    def suggest_places(self, near: Point | None, limit: int) -> list[Place]:
        """Return well-known landmarks around `near`."""
        return self._search.suggest_places(self._choose_bias(near), limit)

    def find_nearest_place(self, point: Point) -> Place | None:
        """Return the nearest street or landmark, or None when `point` is outside the region or far from any."""
        return self._locator.find_nearest_place(point) if self.contains_point(point) else None

    def measure_distance(self, origin: Point, destination: Point) -> int | None:
        """Return the road meters, or None when either end is outside the region."""
        return self._router.measure_distance(origin, destination)

    def prepare_destinations(self, points: Sequence[Point]) -> Destinations:
        """Do the part of `measure_distances` that is the same for every origin."""
        return self._router.prepare_destinations(points)

    def measure_distances(self, origin: Point, destinations: Destinations, limit_meters: int) -> FloatArray:
        """Return the whole road meters to each destination, or infinity past `limit_meters` or outside the region."""
        return self._router.measure_distances(origin, destinations, limit_meters)

    def find_route(self, origin: Point, destination: Point) -> Route | None:
        """Return the shortest route, or None when either end is outside the region."""
        return self._router.find_route(origin, destination)

    def _choose_bias(self, near: Point | None) -> Point:
        return near if near and self.contains_point(near) else self.center


def load_region(directory: Path) -> Region:
    if not (directory / storage.MANIFEST_FILE).is_file():
        raise RegionError(f"No region exists in {directory}. {BUILD_REMEDY}")
    try:
        return Region(directory, load_manifest(directory))
    except (OSError, EOFError, ValueError, KeyError, TypeError, BadZipFile) as error:
        raise RegionError(f"The region in {directory} is unreadable: {error}. {BUILD_REMEDY}") from error


def load_manifest(directory: Path) -> storage.Manifest:
    fields = json.loads((directory / storage.MANIFEST_FILE).read_bytes())
    if fields["format_version"] != storage.FORMAT_VERSION:
        raise RegionError(
            f"The region in {directory} has format version {fields['format_version']}, "
            f"but this server reads version {storage.FORMAT_VERSION}. {BUILD_REMEDY}"
        )
    return storage.Manifest.model_validate(fields)


def load_router(directory: Path, manifest: storage.Manifest) -> Router:
    with np.load(directory / storage.NETWORK_FILE) as network, np.load(directory / storage.HIERARCHY_FILE) as hierarchy:
        return Router(storage.RoadNetwork(**network), storage.Hierarchy(**hierarchy), manifest.bounds)
