import math

import pytest

from lipat.domain.point import Point
from lipat.geo.types import District
from tests.geo.fixture_region import locate_point


def test_district_has_the_nearest_center(fixture_region):
    assert fixture_region.find_district(locate_point(4)) == District("Lengkong", Point(-6.94, 107.605))


def test_point_outside_the_region_gets_the_nearest_district(fixture_region):
    assert fixture_region.find_district(Point(-8, 107.6)).name == "Baleendah"


def test_nearest_place_is_an_adjacent_landmark(fixture_region):
    assert fixture_region.find_nearest_place(Point(-6.9021, 107.6079)).name == "Gedung Sate"


def test_nearest_place_is_the_local_section_of_a_long_street(fixture_region):
    place = fixture_region.find_nearest_place(locate_point(14))
    assert (place.name, place.district) == ("Jalan Ir. H. Djuanda", "Baleendah")


@pytest.mark.parametrize("point", [Point(-7.039, 107.639), Point(-6.869, 107.6), Point(math.nan, math.inf)])
def test_remote_or_outside_point_has_no_nearest_place(fixture_region, point):
    assert fixture_region.find_nearest_place(point) is None
