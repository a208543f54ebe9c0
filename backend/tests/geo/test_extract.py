from pathlib import Path

import pytest

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.builder import build_region
from lipat.geo.builder.osm_defaults import infer_time_zone
from lipat.geo.errors import RegionError
from lipat.geo.region import load_region
from lipat.geo.types import Bounds

EXTRACT = Path(__file__).parent / "fixture_extract.osm"
NORTH_WEST = Point(-8.65, 115.21)
SOUTH_EAST = Point(-8.66, 115.22)
SOUTH_WEST = Point(-8.66, 115.21)


@pytest.fixture(scope="module")
def extract_region(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("extract") / "region"
    build_region(EXTRACT, output_directory)
    return load_region(output_directory)


def test_inferred_name_and_time_zone_are_reported(tmp_path):
    messages = []
    build_region(EXTRACT, tmp_path / "region", report_progress=messages.append)
    assert "Region name: Denpasar; time zone: Asia/Makassar (override with --name and --time-zone)" in messages


def test_options_override_the_inferred_name_and_time_zone(tmp_path):
    build_region(EXTRACT, tmp_path / "region", name="Bali Selatan", time_zone="Asia/Jakarta")
    region = load_region(tmp_path / "region")
    assert (region.name, region.time_zone.key) == ("Bali Selatan", "Asia/Jakarta")


def test_extract_outside_indonesia_requires_a_time_zone(tmp_path):
    source = tmp_path / "abroad.osm"
    source.write_text(EXTRACT.read_text().replace('"115.', '"15.'))
    with pytest.raises(RegionError, match="Pass --time-zone"):
        build_region(source, tmp_path / "region")


@pytest.mark.parametrize(
    ("center", "expected"),
    [
        pytest.param(Point(-8.22, 114.37), "Asia/Jakarta", id="Banyuwangi"),
        pytest.param(Point(-3.32, 114.59), "Asia/Makassar", id="Banjarmasin"),
        pytest.param(Point(1.47, 124.84), "Asia/Makassar", id="Manado"),
        pytest.param(Point(-3.7, 128.18), "Asia/Jayapura", id="Ambon"),
    ],
)
def test_time_zone_follows_the_center(center, expected):
    assert infer_time_zone(center).key == expected


def test_bounds_come_from_the_header(extract_region):
    assert extract_region.bounds == Bounds(south=-8.67, west=115.2, north=-8.64, east=115.23)


def test_toll_road_is_avoided(extract_region):
    assert extract_region.find_route(NORTH_WEST, SOUTH_EAST).distance_meters == 2_211


@pytest.mark.parametrize(
    ("origin", "destination", "expected_meters"), [(SOUTH_WEST, NORTH_WEST, 1_112), (NORTH_WEST, SOUTH_WEST, 3_311)]
)
def test_reversed_one_way_runs_against_its_node_order(extract_region, origin, destination, expected_meters):
    assert extract_region.find_route(origin, destination).distance_meters == expected_meters


@pytest.mark.parametrize(
    ("point", "expected"), [(Point(-8.659, 115.219), "Denpasar Barat"), (Point(-8.661, 115.215), "Sanur")]
)
def test_district_is_the_boundary_or_else_the_nearest_village(extract_region, point, expected):
    assert extract_region.find_district(point).name == expected


def test_ways_with_variant_spellings_form_one_street(extract_region):
    assert [place.name for place in extract_region.search_places("gajah mada", None, 5)] == ["Jalan Gajah Mada"]


def test_old_name_finds_the_street(extract_region):
    assert extract_region.search_places("jl pecinan", None, 5)[0].name == "Jalan Gajah Mada"


def test_landmark_outranks_the_neighbor_named_after_its_acronym(extract_region):
    names = [place.name for place in extract_region.search_places("unud", None, 5)]
    assert names == ["Universitas Udayana", "Kafe Unud"]


def test_government_office_with_an_admin_level_is_not_a_locality(extract_region):
    assert extract_region.search_places("kantor bupati", None, 5)[0].kind is PlaceKind.OFFICE


def test_place_with_only_a_name_gets_its_kind_from_the_first_word(extract_region):
    assert extract_region.search_places("udayana", None, 5)[0].kind is PlaceKind.CAMPUS
