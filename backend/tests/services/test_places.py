import pytest

from tests.geo.fixture_region import locate_point
from tests.support.client import read_error


async def test_search_returns_the_matching_place_first(customer):
    assert (await customer.list_items("/places", query=" coblong "))[0]["name"] == "Coblong"


async def test_a_search_without_a_match_suggests_places(customer):
    result = await customer.get_json("/places", query="zzzzqqqq")
    assert (result["items"], len(result["suggestions"]) > 0) == ([], True)


async def test_reverse_lookup_outside_the_region_is_not_found(customer):
    response = await customer.get("/places/nearest", params={"lat": -6.2, "lng": 106.8})
    assert read_error(response) == (404, "outside_region")


async def test_a_route_has_the_road_distance(customer):
    origin, destination = locate_point(2), locate_point(0)
    route = await customer.get_json(
        "/routes",
        originLat=origin.lat,
        originLng=origin.lng,
        destinationLat=destination.lat,
        destinationLng=destination.lng,
    )
    assert route["distanceMeters"] == pytest.approx(2_000, abs=1)
