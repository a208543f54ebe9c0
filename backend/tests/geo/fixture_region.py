"""A small region for tests, with one straight road on which distances are exact."""

from pathlib import Path

from lipat.domain.point import Point
from lipat.geo.builder import build_region
from lipat.geo.distance import METERS_PER_DEGREE
from lipat.geo.region import Region, load_region

FIXTURE_SOURCE = Path(__file__).parent / "fixture_source"


def build_fixture_region(output_directory: Path) -> Region:
    build_region(FIXTURE_SOURCE, output_directory, report_progress=lambda _message: None)
    return load_region(output_directory)


def locate_point(distance_km: float) -> Point:
    """Return the point whose road distance from `locate_point(0)` is `distance_km`, from 0 to 14."""
    return Point(-6.9 - distance_km * 1000 / METERS_PER_DEGREE, 107.6)
