from itertools import pairwise
from math import inf

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lipat.domain.point import Point
from lipat.geo.distance import measure_great_circle
from tests.geo.fixture_region import locate_point

JAKARTA = Point(-6.1754, 106.8272)
ONE_WAY_UPSTREAM = Point(-6.914, 107.61)
ONE_WAY_DOWNSTREAM = Point(-6.916, 107.61)

region_points = st.builds(Point, st.floats(-7.04, -6.87), st.floats(107.57, 107.64))


def measure_distances(region, origin, destinations, limit_meters):
    return region.measure_distances(origin, region.prepare_destinations(destinations), limit_meters).tolist()


def test_one_degree_of_latitude_is_111_km():
    assert round(measure_great_circle(Point(-6, 107), Point(-7, 107))) == 111_195


def test_distances_follow_the_order_of_destinations(fixture_region):
    destinations = [locate_point(14), locate_point(0), locate_point(0.3)]
    assert measure_distances(fixture_region, locate_point(0), destinations, 20_000) == [14_000, 0, 300]


def test_limit_is_inclusive(fixture_region):
    destinations = [locate_point(10), locate_point(10.001)]
    assert measure_distances(fixture_region, locate_point(0), destinations, 10_000) == [10_000, inf]


def test_one_way_street_is_direct_in_its_direction(fixture_region):
    assert measure_distances(fixture_region, ONE_WAY_UPSTREAM, [ONE_WAY_DOWNSTREAM], 10_000) == [222]


def test_one_way_street_forces_a_detour_against_its_direction(fixture_region):
    assert measure_distances(fixture_region, ONE_WAY_DOWNSTREAM, [ONE_WAY_UPSTREAM], 10_000) == [4_209]


def test_junction_at_the_start_of_a_one_way_street_has_all_its_exits(fixture_region):
    assert measure_distances(fixture_region, Point(-6.91, 107.61), [Point(-6.91, 107.6)], 10_000) == [1_104]


def test_gap_to_the_nearest_road_is_added(fixture_region):
    point_110_meters_west = Point(locate_point(8).lat, 107.599)
    assert measure_distances(fixture_region, locate_point(0), [point_110_meters_west], 10_000) == [8_110]


def test_neighbors_far_from_a_road_are_joined_directly(fixture_region):
    assert measure_distances(fixture_region, Point(-6.97, 107.63), [Point(-6.971, 107.63)], 10_000) == [111]


def test_street_that_ends_near_another_is_joined_to_it(fixture_region):
    assert fixture_region.find_route(Point(-6.93, 107.6), Point(-6.941, 107.61)).distance_meters == 2_327


def test_point_on_a_disconnected_street_snaps_to_the_main_network(fixture_region):
    assert measure_distances(fixture_region, Point(-6.985, 107.6), [Point(-6.985, 107.58)], 10_000) == [2_207]


def test_destination_outside_the_region_has_no_distance(fixture_region):
    assert measure_distances(fixture_region, locate_point(0), [JAKARTA], 500_000) == [inf]


def test_origin_outside_the_region_has_no_distances(fixture_region):
    assert measure_distances(fixture_region, JAKARTA, [locate_point(0), locate_point(1)], 500_000) == [inf, inf]


def test_no_destinations_have_no_distances(fixture_region):
    assert measure_distances(fixture_region, locate_point(0), [], 10_000) == []


def test_single_distance_to_a_point_outside_the_region_is_none(fixture_region):
    assert fixture_region.measure_distance(locate_point(0), JAKARTA) is None


def test_route_to_a_point_outside_the_region_is_none(fixture_region):
    assert fixture_region.find_route(locate_point(0), JAKARTA) is None


def test_route_passes_the_corners_of_a_detour_in_order(fixture_region):
    corners = [Point(-6.92, 107.61), Point(-6.92, 107.6), Point(-6.91, 107.6), Point(-6.91, 107.61)]
    expected = [ONE_WAY_DOWNSTREAM, *corners, ONE_WAY_UPSTREAM]
    polyline = fixture_region.find_route(ONE_WAY_DOWNSTREAM, ONE_WAY_UPSTREAM).polyline
    assert [point for point in polyline if point in expected] == expected


@settings(deadline=None)
@given(origin=region_points, destination=region_points)
def test_route_distance_equals_measured_distance(fixture_region, origin, destination):
    route = fixture_region.find_route(origin, destination)
    assert measure_distances(fixture_region, origin, [destination], 50_000) == [route.distance_meters]
    assert fixture_region.measure_distance(origin, destination) == route.distance_meters


@settings(deadline=None)
@given(origin=region_points, destination=region_points)
def test_polyline_length_equals_route_distance(fixture_region, origin, destination):
    route = fixture_region.find_route(origin, destination)
    length = sum(measure_great_circle(*segment) for segment in pairwise(route.polyline))
    assert length == pytest.approx(route.distance_meters, abs=1)
