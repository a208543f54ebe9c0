from lipat.domain.point import Point
from lipat.errors import InvalidInputError, NotFoundError
from lipat.geo.region import Region
from lipat.schemas.places import PlaceListResponse, PlaceResponse, PlaceSearchRequest, RouteRequest, RouteResponse

RESULT_LIMIT = 10
SUGGESTION_LIMIT = 6


def search_places(region: Region, request: PlaceSearchRequest) -> PlaceListResponse:
    near = None if request.lat is None or request.lng is None else Point(request.lat, request.lng)
    matches = region.search_places(request.query, near, RESULT_LIMIT) if request.query else []
    suggestions = [] if matches else region.suggest_places(near, SUGGESTION_LIMIT)
    return PlaceListResponse(
        items=[PlaceResponse.from_attributes(match) for match in matches],
        suggestions=[PlaceResponse.from_attributes(suggestion) for suggestion in suggestions],
        next_cursor=None,
    )


def find_nearest_place(region: Region, point: Point) -> PlaceResponse:
    nearest_place = region.find_nearest_place(point)
    if nearest_place is None:
        raise NotFoundError("outside_region", region=region.name)
    return PlaceResponse.from_attributes(nearest_place)


def find_route(region: Region, request: RouteRequest) -> RouteResponse:
    route = region.find_route(
        Point(request.origin_lat, request.origin_lng), Point(request.destination_lat, request.destination_lng)
    )
    if route is None:
        raise InvalidInputError("outside_region", region=region.name)
    return RouteResponse.from_attributes(route)
